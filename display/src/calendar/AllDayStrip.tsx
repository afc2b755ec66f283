import { foldBars, layOutBars, type Bar } from '@alcove/shared/calendar/barLayout';
import type { DateRange } from '@alcove/shared/calendar/dates';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useHolidays } from '@alcove/shared/react/holidayHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import styles from './event.module.css';
import { EventBadges } from './EventBadges';
import { EventSurface } from './EventSurface';

const MAX_ROW_COUNT = 3;

function AllDayBar({ bar }: { bar: Bar }) {
  const { occurrence, firstColumn, lastColumn, row } = bar;
  const isPast = bar.lastDate < useToday();
  const style = { gridRow: row + 1, gridColumn: `${firstColumn + 1} / ${lastColumn + 2}` };
  if (!occurrence) {
    return (
      <p className={styles.holiday} style={style}>
        {bar.title}
      </p>
    );
  }
  return (
    <EventSurface event={occurrence.event} isPast={isPast} className={styles.bar} style={style}>
      <span className={styles.barTitle}>{bar.title}</span>
      <EventBadges occurrence={occurrence} />
    </EventSurface>
  );
}

/** Renders the items of a grid that has one column a day. */
export function AllDayStrip({ week, occurrences }: { week: DateRange; occurrences: Occurrence[] }) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useHousehold();
  const holidays = useHolidays(week, useServices().keyValueStorage);
  const { visibleBars, hiddenCounts } = foldBars(
    layOutBars(occurrences, holidays, week, timeZone),
    MAX_ROW_COUNT,
  );
  return (
    <>
      {visibleBars.map((bar) => (
        <AllDayBar key={bar.key} bar={bar} />
      ))}
      {hiddenCounts.map(
        (count, column) =>
          count > 0 && (
            <p
              key={column}
              className={styles.hiddenCount}
              style={{ gridRow: MAX_ROW_COUNT, gridColumn: column + 1 }}
            >
              {t('hiddenCount', { count })}
            </p>
          ),
      )}
    </>
  );
}
