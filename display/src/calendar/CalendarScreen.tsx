import { useLocalNow } from '@alcove/shared/react/calendarHooks';
import { formatDate, formatTime } from '../locales/formatting';
import { HouseholdPanels } from '../panels/HouseholdPanels';
import styles from './calendar.module.css';
import { UpNext } from './UpNext';
import { WeekGrid } from './WeekGrid';

export function CalendarScreen() {
  const now = useLocalNow();
  return (
    <div className={styles.screen}>
      <header className={styles.header}>
        <time className={styles.clock}>{formatTime(now.minutes)}</time>
        <h1 className={styles.date}>
          <strong>{formatDate(now.date, 'weekdayLong')}</strong>{' '}
          {formatDate(now.date, 'monthLongDay')}
        </h1>
        <UpNext />
      </header>
      <WeekGrid now={now} />
      <div className={styles.panels}>
        <HouseholdPanels />
      </div>
    </div>
  );
}
