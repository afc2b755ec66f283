import { memoize } from './memoize';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const FIRST_EPOCH_MONDAY = '1970-01-05';

// Both conversions are memoized, because expanding repeats converts the same few dates many times.

/** Returns the number of days from 1970-01-01 to `date`. */
export const toEpochDay = memoize((date: LocalDate) => Date.parse(date) / DAY_MS);

export const fromEpochDay = memoize((epochDay: number): LocalDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(toEpochDay(date) * DAY_MS).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns Monday through Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const firstDate = addDays(date, 1 - getWeekday(date));
  return { firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1) };
}

/** Numbers weeks consecutively, so that the week after index `n` has index `n + 1`. */
export function toWeekIndex(date: LocalDate): number {
  return Math.floor(countDaysBetween(FIRST_EPOCH_MONDAY, date) / DAYS_PER_WEEK);
}

export function fromWeekIndex(weekIndex: number): DateRange {
  return getWeekRange(addDays(FIRST_EPOCH_MONDAY, weekIndex * DAYS_PER_WEEK));
}

export function isDateInRange(date: LocalDate, { firstDate, lastDate }: DateRange): boolean {
  return firstDate <= date && date <= lastDate;
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}
