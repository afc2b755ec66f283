import type { EventTime } from '../contract/events';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from './dates';
import { toInstantMs, toLocalDateTime } from './timeZones';

export function createTimedEventTime(startMs: number, endMs: number): EventTime {
  return {
    allDay: false,
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
  };
}

/** Returns the local dates that `time` covers. An end at midnight does not cover the next date. */
export function getCoveredDates(time: EventTime, timeZone: string): DateRange {
  if (time.allDay) return { firstDate: time.start, lastDate: time.end };
  const startMs = Date.parse(time.start);
  const lastMs = Math.max(startMs, Date.parse(time.end) - 1);
  return {
    firstDate: toLocalDateTime(startMs, timeZone).date,
    lastDate: toLocalDateTime(lastMs, timeZone).date,
  };
}

/** Moves `time` to start on `date`, keeping the wall-clock times of its start and end. */
export function moveTimeToDate(time: EventTime, date: LocalDate, timeZone: string): EventTime {
  if (time.allDay) {
    return {
      allDay: true,
      start: date,
      end: addDays(date, countDaysBetween(time.start, time.end)),
    };
  }
  const start = toLocalDateTime(Date.parse(time.start), timeZone);
  // The wall-clock time alone cannot identify the second pass through a repeated hour.
  if (start.date === date) return time;
  const end = toLocalDateTime(Date.parse(time.end), timeZone);
  const endDate = addDays(date, countDaysBetween(start.date, end.date));
  const startMs = toInstantMs({ date, minutes: start.minutes }, timeZone);
  const endMs = toInstantMs({ date: endDate, minutes: end.minutes }, timeZone);
  // A start in a skipped hour moves forward, which must not shorten the event.
  const keepsEnd = endMs > startMs && toLocalDateTime(startMs, timeZone).minutes === start.minutes;
  const durationMs = Date.parse(time.end) - Date.parse(time.start);
  return createTimedEventTime(startMs, keepsEnd ? endMs : startMs + durationMs);
}
