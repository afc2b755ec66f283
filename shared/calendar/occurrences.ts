import type { EventTime, Repeat } from '../contract/events';
import type { RecordOf } from '../contract/resources';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from './dates';
import { getCoveredDates, moveTimeToDate } from './eventTimes';
import { listRepeatDates, translateDate } from './repeats';

export type CalendarEvent = RecordOf<'event'>;

/** One appearance of an event on the calendar, with the local dates that it covers. */
export interface Occurrence extends DateRange {
  /** The event's id, or `getOccurrenceId` in a series. Moving an occurrence does not change it. */
  id: string;
  event: CalendarEvent;
  time: EventTime;
  /** Null for an event that is not part of a series. */
  series: { id: string; originalDate: LocalDate } | null;
}

/** The lookups that expansion needs. `HouseholdCopy` implements them. */
export interface EventSource {
  /** Returns a superset of the events that have an occurrence in `range`. */
  listCandidateEvents(range: DateRange): CalendarEvent[];
  has(resource: 'event' | 'skippedOccurrence', id: string): boolean;
}

/** The id of the record that changes or skips one occurrence. */
export function getOccurrenceId(seriesId: string, originalDate: LocalDate): string {
  return `${seriesId}_${originalDate}`;
}

export function getSeriesId(event: CalendarEvent): string {
  return event.seriesId ?? event.id;
}

function createSingleOccurrence(event: CalendarEvent, timeZone: string): Occurrence {
  const { id, time, seriesId, originalDate } = event;
  const series = seriesId && originalDate ? { id: seriesId, originalDate } : null;
  return { id, event, time, series, ...getCoveredDates(time, timeZone) };
}

function expandSeries(
  event: CalendarEvent,
  repeat: Repeat,
  range: DateRange,
  timeZone: string,
): Occurrence[] {
  const first = getCoveredDates(event.time, timeZone);
  // A multi-day occurrence can start before the range and extend into it.
  const earliestStart = addDays(range.firstDate, countDaysBetween(first.lastDate, first.firstDate));
  const startDates = listRepeatDates(repeat, first.firstDate, {
    firstDate: earliestStart,
    lastDate: range.lastDate,
  });
  const originalStartDate = event.originalDate ?? first.firstDate;
  return startDates.map((date) => {
    const originalDate = translateDate(repeat, first.firstDate, originalStartDate, date);
    const series = { id: getSeriesId(event), originalDate };
    const time = moveTimeToDate(event.time, date, timeZone);
    const id = getOccurrenceId(series.id, originalDate);
    return { id, event, time, series, ...getCoveredDates(time, timeZone) };
  });
}

export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    countDaysBetween(second.firstDate, first.firstDate) ||
    Number(second.time.allDay) - Number(first.time.allDay) ||
    Date.parse(first.time.start) - Date.parse(second.time.start) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Lists the occurrences that overlap `range` by date, all-day first, then by start. */
export function listOccurrences(
  source: EventSource,
  range: DateRange,
  timeZone: string,
): Occurrence[] {
  const expandEvent = (event: CalendarEvent) =>
    event.repeat
      ? expandSeries(event, event.repeat, range, timeZone).filter(
          // A changed occurrence is listed from its own record.
          ({ id }) => !source.has('event', id),
        )
      : [createSingleOccurrence(event, timeZone)];

  return source
    .listCandidateEvents(range)
    .flatMap(expandEvent)
    .filter(({ firstDate, lastDate }) => firstDate <= range.lastDate && lastDate >= range.firstDate)
    .filter(({ id }) => !source.has('skippedOccurrence', id))
    .sort(compareOccurrences);
}

/** `date` is any of the dates that the occurrence covers. */
export function findOccurrence(
  source: EventSource,
  id: string,
  date: LocalDate,
  timeZone: string,
): Occurrence | undefined {
  const occurrences = listOccurrences(source, { firstDate: date, lastDate: date }, timeZone);
  return occurrences.find((occurrence) => occurrence.id === id);
}
