import { tzOffset } from '@date-fns/tz';
import { DAY_MS, fromEpochDay, MINUTE_MS, type LocalDate } from './dates';
import { memoize } from './memoize';

/** A wall-clock reading. `minutes` counts from 00:00. */
export interface LocalDateTime {
  date: LocalDate;
  minutes: number;
}

function lookUpOffsetMs(instantMs: number, timeZone: string): number {
  return Math.round(tzOffset(timeZone, new Date(instantMs)) * MINUTE_MS);
}

// `Intl` lookups are slow on Hermes, so each zone's offset at each UTC midnight is cached.
const getMidnightOffsetLookup = memoize((timeZone: string) =>
  memoize((epochDay: number) => lookUpOffsetMs(epochDay * DAY_MS, timeZone)),
);

function getOffsetMs(instantMs: number, timeZone: string): number {
  const epochDay = Math.floor(instantMs / DAY_MS);
  const getMidnightOffsetMs = getMidnightOffsetLookup(timeZone);
  const offsetMs = getMidnightOffsetMs(epochDay);
  const hasTransition = offsetMs !== getMidnightOffsetMs(epochDay + 1);
  return hasTransition ? lookUpOffsetMs(instantMs, timeZone) : offsetMs;
}

export function toLocalDateTime(instantMs: number, timeZone: string): LocalDateTime {
  const localMs = instantMs + getOffsetMs(instantMs, timeZone);
  const epochDay = Math.floor(localMs / DAY_MS);
  return { date: fromEpochDay(epochDay), minutes: (localMs - epochDay * DAY_MS) / MINUTE_MS };
}

/**
 * Resolves clock changes as RFC 5545 does: a repeated time means its first instant, and a skipped
 * time uses the offset from before the change (02:30 becomes 03:30).
 */
export function resolveLocalMs(localMs: number, timeZone: string): number {
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? earlierOffsetMs);
}

export function toInstantMs({ date, minutes }: LocalDateTime, timeZone: string): number {
  return resolveLocalMs(Date.parse(date) + Math.round(minutes * MINUTE_MS), timeZone);
}

/** Converts `HH:mm` to minutes from 00:00. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Date.parse(`1970-01-01T${timeOfDay}Z`) / MINUTE_MS;
}

/** Converts minutes from 00:00 to `HH:mm`. */
export function toTimeOfDay(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}
