import type { Repeat } from '../contract/events';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  DAYS_PER_WEEK,
  fromEpochDay,
  getWeekday,
  listDates,
  MONTHS_PER_YEAR,
  type DateRange,
  type LocalDate,
} from './dates';

const SHORTEST_MONTH_DAYS = 28;

function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  const [first, second] = [new Date(from), new Date(to)];
  const yearCount = second.getUTCFullYear() - first.getUTCFullYear();
  return yearCount * MONTHS_PER_YEAR + second.getUTCMonth() - first.getUTCMonth();
}

/** The 29th to 31st become the last day of a shorter month. */
function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  const lastDayMs = Date.UTC(year, month + 1, 0);
  return fromEpochDay(Math.min(Date.UTC(year, month, start.getUTCDate()), lastDayMs) / DAY_MS);
}

function isCountedInMonths({ frequency }: Repeat): boolean {
  return frequency === 'monthly' || frequency === 'yearly';
}

/** Returns the length of one period, in months when `isCountedInMonths` and otherwise in days. */
function getPeriodLength({ frequency, interval }: Repeat): number {
  const unitLengths = { daily: 1, weekly: DAYS_PER_WEEK, monthly: 1, yearly: MONTHS_PER_YEAR };
  return interval * unitLengths[frequency];
}

export function addPeriods(repeat: Repeat, date: LocalDate, periodCount: number): LocalDate {
  const addUnits = isCountedInMonths(repeat) ? addMonths : addDays;
  return addUnits(date, periodCount * getPeriodLength(repeat));
}

/** Returns where the occurrence on `date` falls once the one on `fromDate` has moved to `toDate`. */
export function translateDate(
  repeat: Repeat,
  fromDate: LocalDate,
  toDate: LocalDate,
  date: LocalDate,
): LocalDate {
  return isCountedInMonths(repeat)
    ? addMonths(toDate, countMonthsBetween(fromDate, date))
    : addDays(toDate, countDaysBetween(fromDate, date));
}

/** True when some occurrences can fall on a month's last day instead of the day of `startDate`. */
export function canExceedMonthLength({ frequency }: Repeat, startDate: LocalDate): boolean {
  if (frequency === 'yearly') return startDate.endsWith('-02-29');
  return frequency === 'monthly' && new Date(startDate).getUTCDate() > SHORTEST_MONTH_DAYS;
}

export function listRepeatWeekdays({ weekdays }: Repeat, startDate: LocalDate): number[] {
  return weekdays.length > 0 ? weekdays : [getWeekday(startDate)];
}

/** True when the pattern that starts on `startDate` includes `date`. Ignores `from` and `until`. */
export function isRepeatMatch(repeat: Repeat, startDate: LocalDate, date: LocalDate): boolean {
  if (isCountedInMonths(repeat)) {
    const monthIndex = countMonthsBetween(startDate, date);
    return monthIndex % getPeriodLength(repeat) === 0 && addMonths(startDate, monthIndex) === date;
  }
  const dayIndex = countDaysBetween(startDate, date);
  if (repeat.frequency === 'daily') return dayIndex % repeat.interval === 0;

  const { weekStart = 1 } = repeat;
  const startOffset = (getWeekday(startDate) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekIndex = Math.floor((dayIndex + startOffset) / DAYS_PER_WEEK);
  return (
    weekIndex % repeat.interval === 0 &&
    listRepeatWeekdays(repeat, startDate).includes(getWeekday(date))
  );
}

/** Lists the dates in `range` on which the series occurs. The cost does not depend on its age. */
export function listRepeatDates(
  repeat: Repeat,
  startDate: LocalDate,
  range: DateRange,
): LocalDate[] {
  const lowerBound = repeat.from && repeat.from > startDate ? repeat.from : startDate;
  const firstDate = lowerBound > range.firstDate ? lowerBound : range.firstDate;
  const lastDate = repeat.until && repeat.until < range.lastDate ? repeat.until : range.lastDate;
  return listDates({ firstDate, lastDate }).filter((date) =>
    isRepeatMatch(repeat, startDate, date),
  );
}
