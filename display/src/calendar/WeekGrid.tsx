import { findBusyHours, layOutBlocks, listHourStarts } from '@alcove/shared/calendar/blockLayout';
import {
  listDates,
  MINUTES_PER_HOUR,
  type DateRange,
  type LocalDate,
} from '@alcove/shared/calendar/dates';
import { getDayWeights } from '@alcove/shared/calendar/dayWeights';
import type { LocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useOccurrences } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { formatDate, formatShortTime } from '../locales/formatting';
import { AllDayStrip } from './AllDayStrip';
import { DayColumn } from './DayColumn';
import styles from './week.module.css';

/** A wall is never scrolled, so it shows these hours and grows to hold the week's events. */
const MINIMUM_HOURS = { startMinutes: 8 * MINUTES_PER_HOUR, endMinutes: 20 * MINUTES_PER_HOUR };
/** The share of the grid's height that one line of a title needs. */
const MIN_BLOCK_FRACTION = 1 / 20;

/** Today is always wide, and the days that have passed give up space to the rest. */
function getColumnWeight(date: LocalDate, today: LocalDate, contentWeight = 1): number {
  if (date === today) return 1.6;
  return date < today ? 0.8 : contentWeight;
}

export function WeekGrid({ week, now }: { week: DateRange; now: LocalDateTime }) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useHousehold();
  const dates = listDates(week);
  const occurrences = useOccurrences(week);
  const hours = findBusyHours(occurrences, timeZone, MINIMUM_HOURS);
  const minBlockMinutes = (hours.endMinutes - hours.startMinutes) * MIN_BLOCK_FRACTION;
  const blocks = layOutBlocks(occurrences, week, timeZone, { ...hours, minBlockMinutes });
  const weights = getDayWeights(dates, blocks, now.date);
  const dayTracks = dates.map(
    (date, index) => `minmax(0, ${getColumnWeight(date, now.date, weights[index])}fr)`,
  );

  return (
    <section
      aria-label={t('week')}
      className={styles.week}
      style={{ gridTemplateColumns: `auto ${dayTracks.join(' ')}` }}
    >
      <div className={styles.headings}>
        {dates.map((date) => (
          <h2 key={date} aria-current={date === now.date && 'date'} data-past={date < now.date}>
            {formatDate(date, 'weekdayShort')} <strong>{formatDate(date, 'day')}</strong>
          </h2>
        ))}
      </div>
      <div className={styles.strip}>
        <AllDayStrip week={week} occurrences={occurrences} />
      </div>
      <ol aria-hidden className={styles.hours}>
        {listHourStarts(hours).map((minutes) => (
          <li key={minutes}>
            <time>{formatShortTime(minutes)}</time>
          </li>
        ))}
      </ol>
      <div className={styles.days}>
        {dates.map((date) => (
          <DayColumn
            key={date}
            date={date}
            blocks={blocks.filter((block) => block.date === date)}
            hours={hours}
            now={now}
          />
        ))}
      </div>
      {occurrences.length === 0 && <p className={styles.empty}>{t('empty')}</p>}
    </section>
  );
}
