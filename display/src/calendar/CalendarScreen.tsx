import { fromWeekIndex, MINUTE_MS, toWeekIndex } from '@alcove/shared/calendar/dates';
import { useLocalNow } from '@alcove/shared/react/calendarHooks';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../locales/formatting';
import { HouseholdPanels } from '../panels/HouseholdPanels';
import styles from './calendar.module.css';
import { UpNext } from './UpNext';
import { WeekGrid } from './WeekGrid';

/** Counts weeks from the current one, and returns to it when nobody has paged for a minute. */
function useWeekOffset() {
  const [weekOffset, setWeekOffset] = useState(0);
  useEffect(() => {
    if (weekOffset === 0) return;
    const timer = setTimeout(() => setWeekOffset(0), MINUTE_MS);
    return () => clearTimeout(timer);
  }, [weekOffset]);
  return [weekOffset, setWeekOffset] as const;
}

export function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const now = useLocalNow();
  const [weekOffset, setWeekOffset] = useWeekOffset();
  const week = fromWeekIndex(toWeekIndex(now.date) + weekOffset);
  return (
    <div className={styles.screen}>
      <header className={styles.header}>
        <time className={styles.clock}>{formatTime(now.minutes)}</time>
        <h1 className={styles.date}>
          <strong>{formatDate(now.date, 'weekdayLong')}</strong>{' '}
          {formatDate(now.date, 'monthLongDay')}
        </h1>
        <nav className={styles.paging}>
          <button aria-label={t('previousWeek')} onClick={() => setWeekOffset(weekOffset - 1)}>
            <ChevronLeft size="1em" />
          </button>
          <button aria-label={t('nextWeek')} onClick={() => setWeekOffset(weekOffset + 1)}>
            <ChevronRight size="1em" />
          </button>
        </nav>
        {weekOffset === 0 ? (
          <UpNext />
        ) : (
          <p className={styles.summary}>
            {t('weekOf', { date: formatDate(week.firstDate, 'monthLongDay') })}
            <button onClick={() => setWeekOffset(0)}>{t('today')}</button>
          </p>
        )}
      </header>
      <WeekGrid week={week} now={now} />
      <div className={styles.panels}>
        <HouseholdPanels />
      </div>
      <small className={styles.attribution}>{t('weatherAttribution')}</small>
    </div>
  );
}
