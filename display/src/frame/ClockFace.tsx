import { useLocalNow } from '@alcove/shared/react/calendarHooks';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/deviceHooks';
import { formatDate, formatTime } from '../locales/formatting';
import styles from './ClockFace.module.css';

/** Captures the digits of a formatted time, apart from its day period, such as "PM". */
const DIGITS_PATTERN = /(\p{Nd}.*\p{Nd})/u;

/** What a frame shows while it has no photo or video: a clock in a lit alcove. */
export function ClockFace() {
  const { t } = useTranslation('frame');
  const { name } = useDevice();
  const { date, minutes } = useLocalNow();
  const [prefix, digits, suffix] = formatTime(minutes).split(DIGITS_PATTERN);

  return (
    <div className={styles.face}>
      <div className={styles.arch}>
        <h1 className={styles.time}>
          <small>{prefix}</small>
          {digits}
          <small>{suffix}</small>
        </h1>
        <p className={styles.date}>{formatDate(date, 'long')}</p>
      </div>
      <p className={styles.hint}>{t('emptyHint', { name })}</p>
    </div>
  );
}
