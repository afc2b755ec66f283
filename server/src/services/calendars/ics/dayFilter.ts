import { DAY_MS, DAYS_PER_WEEK } from '@alcove/shared/calendar/dates';
import type { Rule } from './parseRule';

/** A position counted from the start (1 is the first) and from the end (-1 is the last). */
type Position = [fromStart: number, fromEnd: number];

/** `dayMs` is a midnight. */
function getDayPosition(dayMs: number, scope: 'month' | 'year'): Position {
  const date = new Date(dayMs);
  const [firstMonth, monthCount] = scope === 'month' ? [date.getUTCMonth(), 1] : [0, 12];
  return [
    (dayMs - Date.UTC(date.getUTCFullYear(), firstMonth)) / DAY_MS + 1,
    (dayMs - Date.UTC(date.getUTCFullYear(), firstMonth + monthCount)) / DAY_MS,
  ];
}

/** Returns the position of a day among the days of its weekday. */
function getWeekdayPosition(dayMs: number, scope: 'month' | 'year'): Position {
  const [fromStart, fromEnd] = getDayPosition(dayMs, scope);
  return [Math.ceil(fromStart / DAYS_PER_WEEK), Math.floor(fromEnd / DAYS_PER_WEEK)];
}

function includesPosition(values: number[], [fromStart, fromEnd]: Position): boolean {
  return values.includes(fromStart) || values.includes(fromEnd);
}

export function getWeekStartMs(dayMs: number, firstWeekday: number): number {
  const dayIndex = (new Date(dayMs).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return dayMs - dayIndex * DAY_MS;
}

/** A rule that names no days takes them from its start. */
function addImpliedDays(rule: Rule, start: Date): Rule {
  if (rule.BYDAY || rule.BYMONTHDAY || rule.BYYEARDAY) return rule;
  if (rule.FREQ === 'WEEKLY' || rule.BYWEEKNO) {
    return { ...rule, BYDAY: [{ ordinal: 0, weekday: start.getUTCDay() }] };
  }
  const BYMONTHDAY = [start.getUTCDate()];
  if (rule.FREQ === 'MONTHLY') return { ...rule, BYMONTHDAY };
  if (rule.FREQ !== 'YEARLY') return rule;
  return { ...rule, BYMONTHDAY, BYMONTH: rule.BYMONTH ?? [start.getUTCMonth() + 1] };
}

/** Returns a test of whether the rule's BY parts allow the day that starts at `dayMs`. */
export function createDayFilter(rule: Rule, startMs: number): (dayMs: number) => boolean {
  const { FREQ, WKST, BYMONTH, BYWEEKNO, BYYEARDAY, BYMONTHDAY, BYDAY } = addImpliedDays(
    rule,
    new Date(startMs),
  );
  const allowsOrdinals = FREQ === 'MONTHLY' || FREQ === 'YEARLY';
  const ordinalScope = FREQ === 'MONTHLY' || BYMONTH ? 'month' : 'year';
  const hasOrdinal = (dayMs: number, ordinal: number) =>
    !allowsOrdinals || ordinal === 0 || getWeekdayPosition(dayMs, ordinalScope).includes(ordinal);
  // A week belongs to the year that holds its fourth day.
  const getWeekPosition = (dayMs: number) =>
    getWeekdayPosition(getWeekStartMs(dayMs, WKST) + 3 * DAY_MS, 'year');

  return (dayMs) => {
    const date = new Date(dayMs);
    return (
      (!BYMONTH || BYMONTH.includes(date.getUTCMonth() + 1)) &&
      (!BYDAY ||
        BYDAY.some((day) => day.weekday === date.getUTCDay() && hasOrdinal(dayMs, day.ordinal))) &&
      (!BYMONTHDAY || includesPosition(BYMONTHDAY, getDayPosition(dayMs, 'month'))) &&
      (!BYYEARDAY || includesPosition(BYYEARDAY, getDayPosition(dayMs, 'year'))) &&
      (!BYWEEKNO || includesPosition(BYWEEKNO, getWeekPosition(dayMs)))
    );
  };
}
