import type { Repeat } from '../contract/events';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from './dates';

const MONTHS_PER_YEAR = 12;

function isWeeklyMatch(repeat: Repeat, startDate: LocalDate, date: LocalDate): boolean {
  const startWeekday = getWeekday(startDate);
  const weekdays = repeat.weekdays.length > 0 ? repeat.weekdays : [startWeekday];
  const daysSinceFirstMonday = countDaysBetween(startDate, date) + startWeekday - 1;
  const weekIndex = Math.floor(daysSinceFirstMonday / DAYS_PER_WEEK);
  return weekIndex % repeat.interval === 0 && weekdays.includes(getWeekday(date));
}

/** A start on the 29th to 31st matches the last day of a shorter month. */
function isMonthlyMatch(monthInterval: number, startDate: LocalDate, date: LocalDate): boolean {
  const start = new Date(startDate);
  const candidate = new Date(date);
  const year = candidate.getUTCFullYear();
  const month = candidate.getUTCMonth();
  const monthIndex =
    (year - start.getUTCFullYear()) * MONTHS_PER_YEAR + month - start.getUTCMonth();
  const monthLength = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  const expectedDay = Math.min(start.getUTCDate(), monthLength);
  return monthIndex % monthInterval === 0 && candidate.getUTCDate() === expectedDay;
}

function isRepeatMatch(repeat: Repeat, startDate: LocalDate, date: LocalDate): boolean {
  switch (repeat.frequency) {
    case 'daily':
      return countDaysBetween(startDate, date) % repeat.interval === 0;
    case 'weekly':
      return isWeeklyMatch(repeat, startDate, date);
    case 'monthly':
      return isMonthlyMatch(repeat.interval, startDate, date);
    case 'yearly':
      return isMonthlyMatch(repeat.interval * MONTHS_PER_YEAR, startDate, date);
  }
}

/** Lists the dates in `range` on which the series occurs. The cost does not depend on its age. */
export function listRepeatDates(
  repeat: Repeat,
  startDate: LocalDate,
  range: DateRange,
): LocalDate[] {
  const firstDate = startDate > range.firstDate ? startDate : range.firstDate;
  const lastDate = repeat.until && repeat.until < range.lastDate ? repeat.until : range.lastDate;
  return listDates({ firstDate, lastDate }).filter((date) =>
    isRepeatMatch(repeat, startDate, date),
  );
}
