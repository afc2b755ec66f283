import { addDays, DAY_MS, toEpochDay, type DateRange, type LocalDate } from './dates';
import { getCoveredDates } from './eventTimes';
import {
  compareOccurrences,
  listOccurrences,
  type CalendarEvent,
  type EventSource,
  type Occurrence,
} from './occurrences';

/** A series is expanded over growing windows, so that a frequent one costs only the first. */
const WINDOW_SIZES_IN_DAYS = [7, 62, 366, 3660];
const MAX_RESULT_COUNT = 500;

/** Ignores case, accents and the kind of apostrophe. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/** Returns the next occurrence of `event`, or its last one when none is left. */
function findNearestOccurrence(
  records: Pick<EventSource, 'has'>,
  event: CalendarEvent,
  today: LocalDate,
  timeZone: string,
): Occurrence | undefined {
  const source: EventSource = {
    listCandidateEvents: () => [event],
    has: (resource, id) => records.has(resource, id),
  };
  const listInRange = (range: DateRange) => listOccurrences(source, range, timeZone);
  const firstDates = getCoveredDates(event.time, timeZone);
  if (!event.repeat) return listInRange(firstDates)[0];

  const { until } = event.repeat;
  const firstDate = firstDates.firstDate > today ? firstDates.firstDate : today;
  const lastDate = until && until < today ? until : today;
  let nearest: Occurrence | undefined;
  for (const dayCount of WINDOW_SIZES_IN_DAYS) {
    nearest ??= listInRange({ firstDate, lastDate: addDays(firstDate, dayCount) })[0];
  }
  for (const dayCount of WINDOW_SIZES_IN_DAYS) {
    nearest ??= listInRange({ firstDate: addDays(lastDate, -dayCount), lastDate }).at(-1);
  }
  return nearest;
}

/** Zero for a series that is running on `today`. */
function getDistanceMs({ time, repeat }: CalendarEvent, today: LocalDate): number {
  const todayMs = toEpochDay(today) * DAY_MS;
  const end = repeat ? repeat.until : time.end;
  return Math.max(Date.parse(time.start) - todayMs, end ? todayMs - Date.parse(end) : 0, 0);
}

/**
 * Returns a function that finds the events whose title or location holds every word of a query.
 * The `MAX_RESULT_COUNT` nearest to `today` are listed once each, and both lists start nearest.
 */
export function createEventSearch(
  records: Pick<EventSource, 'has'>,
  events: readonly CalendarEvent[],
  today: LocalDate,
  timeZone: string,
) {
  const entries = events.map((event) => ({
    event,
    distanceMs: getDistanceMs(event, today),
    text: foldText(`${event.title} ${event.location?.text ?? ''}`),
  }));

  return (query: string) => {
    const words = foldText(query).match(/\S+/g);
    const occurrences = entries
      .filter(({ text }) => words?.every((word) => text.includes(word)))
      .sort((first, second) => first.distanceMs - second.distanceMs)
      .slice(0, MAX_RESULT_COUNT)
      .flatMap(({ event }) => findNearestOccurrence(records, event, today, timeZone) ?? [])
      .sort(compareOccurrences);
    return {
      upcoming: occurrences.filter(({ lastDate }) => lastDate >= today),
      past: occurrences.filter(({ lastDate }) => lastDate < today).reverse(),
    };
  };
}
