import { isDrawnAsBar } from '@alcove/shared/calendar/blockLayout';
import { addDays, MINUTE_MS, MINUTES_PER_HOUR } from '@alcove/shared/calendar/dates';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useOccurrences, useToday } from '@alcove/shared/react/calendarHooks';
import { useCurrentMinuteMs } from '@alcove/shared/react/clockHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../locales/formatting';
import styles from './calendar.module.css';
import { EventBadges } from './EventBadges';
import { EventSurface } from './EventSurface';

const CARD_COUNT = 2;

function UpNextCard({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation('calendar');
  const { event, time, firstDate } = occurrence;
  const { timeZone } = useHousehold();
  const today = useToday();
  const minutesToStart = Math.ceil((Date.parse(time.start) - useCurrentMinuteMs()) / MINUTE_MS);

  function describeTiming(): [status: string, time: string] {
    const start = formatInstant(time.start, timeZone);
    if (minutesToStart <= 0)
      return [t('now'), t('until', { time: formatInstant(time.end, timeZone) })];
    if (minutesToStart < MINUTES_PER_HOUR) return [t('startsIn', { count: minutesToStart }), start];
    return [t(firstDate === today ? 'today' : 'tomorrow'), start];
  }

  const [status, timeText] = describeTiming();
  return (
    <EventSurface event={event} className={styles.card}>
      <p className={styles.cardDetails}>
        <strong>{status}</strong> <time>{timeText}</time>
        <EventBadges occurrence={occurrence} />
      </p>
      <h2 className={styles.cardTitle}>
        {event.title} <small>{event.location?.text}</small>
      </h2>
    </EventSurface>
  );
}

/** The timed events that are on now or come next, continuing into tomorrow. */
export function UpNext() {
  const { t } = useTranslation('calendar');
  const { timeZone } = useHousehold();
  const today = useToday();
  const nowMs = useCurrentMinuteMs();
  const remaining = useOccurrences({ firstDate: today, lastDate: addDays(today, 1) }).filter(
    (occurrence) => !isDrawnAsBar(occurrence, timeZone) && Date.parse(occurrence.time.end) > nowMs,
  );
  // Long events that are under way must not crowd out the next one to start.
  const startedCount = remaining.filter(({ time }) => Date.parse(time.start) <= nowMs).length;
  const shown = remaining.slice(0, Math.max(startedCount + 1, CARD_COUNT)).slice(-CARD_COUNT);

  return (
    <section aria-label={t('upNext')} className={styles.summary}>
      {shown.map((occurrence) => (
        <UpNextCard key={occurrence.id} occurrence={occurrence} />
      ))}
      {shown.length === 0 && <p className={styles.nothingLeft}>{t('nothingLeft')}</p>}
    </section>
  );
}
