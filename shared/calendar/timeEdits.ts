import type { EventTime } from '../contract/events';
import { HOUR_MS, MINUTES_PER_HOUR, type LocalDate } from './dates';
import { createTimedEventTime, getCoveredDates, moveTimeToDate } from './eventTimes';
import { toInstantMs, toLocalDateTime, type LocalDateTime } from './timeZones';

export type TimeBoundary = 'start' | 'end';

/** Returns one hour that begins at the next full local hour. */
export function createDefaultTime(nowMs: number, timeZone: string): EventTime {
  const { date, minutes } = toLocalDateTime(nowMs, timeZone);
  const nextHour = Math.floor(minutes / MINUTES_PER_HOUR) + 1;
  const startMs = toInstantMs({ date, minutes: nextHour * MINUTES_PER_HOUR }, timeZone);
  return createTimedEventTime(startMs, startMs + HOUR_MS);
}

export function getBoundary(
  time: EventTime,
  boundary: TimeBoundary,
  timeZone: string,
): LocalDateTime {
  if (time.allDay) return { date: time[boundary], minutes: 0 };
  return toLocalDateTime(Date.parse(time[boundary]), timeZone);
}

/** Moving the start keeps the length, unless the end is before it: then the move may correct that. */
export function setBoundary(
  time: EventTime,
  boundary: TimeBoundary,
  change: { date: LocalDate } | { minutes: number },
  timeZone: string,
): EventTime {
  const value = { ...getBoundary(time, boundary, timeZone), ...change };
  const durationMs = Date.parse(time.end) - Date.parse(time.start);
  const keepsLength = boundary === 'start' && durationMs >= 0;
  if (keepsLength && 'date' in change) return moveTimeToDate(time, value.date, timeZone);
  if (time.allDay) return { ...time, [boundary]: value.date };

  const instantMs = toInstantMs(value, timeZone);
  if (keepsLength) return createTimedEventTime(instantMs, instantMs + durationMs);
  return { ...time, [boundary]: new Date(instantMs).toISOString() };
}

export function toAllDayTime(time: EventTime, timeZone: string): EventTime {
  const { firstDate, lastDate } = getCoveredDates(time, timeZone);
  return { allDay: true, start: firstDate, end: lastDate };
}

/** Gives the dates of the all-day `time` the hours of `timedTemplate`. */
export function toTimedTime(
  time: EventTime,
  timedTemplate: EventTime,
  timeZone: string,
): EventTime {
  const movedTime = moveTimeToDate(timedTemplate, time.start, timeZone);
  const coversEnd = getCoveredDates(movedTime, timeZone).lastDate >= time.end;
  return coversEnd ? movedTime : setBoundary(movedTime, 'end', { date: time.end }, timeZone);
}
