import {
  addDays,
  DAYS_PER_WEEK,
  fromEpochDay,
  DAY_MS,
  getWeekRange,
  type LocalDate,
} from '@alcove/shared/calendar/dates';
import { getNextWeekdayDate } from '../../schedules';
import { compilePattern } from '../../vocabulary/terms';
import { COUNTED_NOUN, FIXED_HOLIDAYS, MONTH, RANGE_WORD, WEEKDAY } from '../../vocabulary/time';
import { NUMBER, ORDINAL, parseNumber } from '../numbers';
import { parseWeekday } from './weekdays';

interface PhraseDates {
  date: LocalDate;
  endDate?: LocalDate;
  isPeriod?: boolean;
}

export interface DatePhrase {
  pattern: RegExp;
  /** `groups` holds the pattern's lower-case captures, with '' for those that did not match. */
  resolve(today: LocalDate, ...groups: string[]): PhraseDates | undefined;
}

const OFFSETS: Record<string, number> = { last: -1, next: 1 };
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function getWeekDate(today: LocalDate, modifier: string, weekday: number): LocalDate {
  return addDays(
    getWeekRange(today).firstDate,
    (OFFSETS[modifier] ?? 0) * DAYS_PER_WEEK + weekday - 1,
  );
}

function getMonthDates(today: LocalDate, monthOffset: number) {
  const start = new Date(today);
  const getDate = (offset: number, day: number) =>
    fromEpochDay(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + offset, day) / DAY_MS);
  return { date: getDate(monthOffset, 1), endDate: getDate(monthOffset + 1, 0) };
}

/** `name` is a month's name, or a modifier such as "next". */
function getNamedMonthDates(today: LocalDate, name: string) {
  const monthIndex = MONTH_PREFIXES.indexOf(name.slice(0, 3));
  const namedOffset = (monthIndex - new Date(today).getUTCMonth() + 12) % 12;
  return getMonthDates(today, monthIndex < 0 ? (OFFSETS[name] ?? 0) : namedOffset);
}

function resolveDayOfMonth(today: LocalDate, ordinal: string, modifier = '') {
  for (const monthOffset of modifier === 'next' ? [1] : [0, 1, 2]) {
    const month = getMonthDates(today, monthOffset);
    const date = addDays(month.date, parseNumber(ordinal) - 1);
    if (date >= today && date <= month.endDate) return { date };
  }
  return undefined;
}

const DAY_OF_MONTH = `(${ORDINAL})(?: (?:of )?(this|next|the) month)?\\b(?! (?:of|${MONTH}|${COUNTED_NOUN}|${WEEKDAY})\\b)`;

/** The date phrases that chrono-node lacks, or reads otherwise than a family means them. */
export const DATE_PHRASES: DatePhrase[] = [
  {
    pattern: compilePattern`\b(?:the )?day after tomorrow\b`,
    resolve: (today) => ({ date: addDays(today, 2) }),
  },
  {
    pattern: compilePattern`\b(?:${WEEKDAY},? (?:the )?|(?<=\b(?:on|for|by|from|is|due|starting|${RANGE_WORD}) )the |(?<=\bon ))${DAY_OF_MONTH}`,
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePattern`\b(?:the |(?=\d))${DAY_OF_MONTH}(?= ?(?:$|[\n,-])| (?:at|as|is|in|for|with|${RANGE_WORD})\b)`,
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePattern`\b(this|next|last) week,?\s+(?:on )?(${WEEKDAY})\b`,
    resolve: (today, modifier, name) => ({
      date: getWeekDate(today, modifier, parseWeekday(name)),
    }),
  },
  {
    pattern: compilePattern`\b(${WEEKDAY})\s+(?:of )?(this|next|last) week\b`,
    resolve: (today, name, modifier) => ({
      date: getWeekDate(today, modifier, parseWeekday(name)),
    }),
  },
  {
    pattern: compilePattern`\b(a|${NUMBER}) weeks? (?:from|on|after) (?:this |next )?(${WEEKDAY})\b`,
    resolve: (today, count, name) => ({
      date: addDays(
        getNextWeekdayDate(today, parseWeekday(name)),
        Math.round(parseNumber(count)) * DAYS_PER_WEEK,
      ),
    }),
  },
  {
    pattern: compilePattern`\b(?:the )?(${WEEKDAY}) (?:after next|week)\b`,
    resolve: (today, name) => ({
      date: getNextWeekdayDate(addDays(today, DAYS_PER_WEEK + 1), parseWeekday(name)),
    }),
  },
  {
    pattern: compilePattern`\blast (${WEEKDAY})\b`,
    resolve: (today, name) => ({
      date: getNextWeekdayDate(addDays(today, -DAYS_PER_WEEK), parseWeekday(name)),
    }),
  },
  {
    pattern: compilePattern`\b(?:the )?(${ORDINAL}|last) (${WEEKDAY}) (?:of|in) (${MONTH}|this|next)(?: month)?\b`,
    resolve(today, ordinal, name, monthName) {
      const { date, endDate } = getNamedMonthDates(today, monthName);
      const earliestDate =
        ordinal === 'last'
          ? addDays(endDate, 1 - DAYS_PER_WEEK)
          : addDays(date, (parseNumber(ordinal) - 1) * DAYS_PER_WEEK);
      return { date: getNextWeekdayDate(earliestDate, parseWeekday(name)) };
    },
  },
  {
    pattern: compilePattern`\b(?:the )?(?:end|last day) of (${MONTH}|(?:the|this|next)(?= month))(?: month)?\b`,
    resolve: (today, name) => ({ date: getNamedMonthDates(today, name).endDate }),
  },
  {
    pattern: compilePattern`\b(this|next|last|the|all|my|our)(?: coming)? weekend(?:'s)?\b`,
    resolve: (today, modifier) => ({
      date: getWeekDate(today, modifier, 6),
      endDate: getWeekDate(today, modifier, 7),
    }),
  },
  {
    pattern: compilePattern`\b(?:the rest of )?(this|next|last|the|my|our) week(?:'?s)?\b`,
    resolve: (today, modifier) => ({
      date: modifier in OFFSETS ? getWeekDate(today, modifier, 1) : today,
      endDate: getWeekDate(today, modifier, 7),
      isPeriod: true,
    }),
  },
  {
    pattern: compilePattern`\b(?:(?:the rest of )?(this|next|last) month(?:'?s)?|(?:in |during |(?<=\b(?:until|till?|through) ))(${MONTH})\b(?! \d))\b`,
    resolve(today, modifier, name) {
      const { date, endDate } = getNamedMonthDates(today, modifier || name);
      return { date: modifier === 'this' ? today : date, endDate, isPeriod: true };
    },
  },
  {
    pattern: compilePattern`\b(?:the )?(?:next|coming) (few|couple(?: of)?|${NUMBER}) (day|week)s\b`,
    resolve(today, count, unit) {
      const dayCount =
        (count === 'few' ? 3 : parseNumber(count)) * (unit === 'week' ? DAYS_PER_WEEK : 1);
      return { date: today, endDate: addDays(today, dayCount), isPeriod: true };
    },
  },
  ...Object.entries(FIXED_HOLIDAYS).map(([name, monthAndDay]) => ({
    pattern: compilePattern`\bon ${name}\b`,
    resolve(today: LocalDate) {
      const year = new Date(today).getUTCFullYear() + Number(monthAndDay < today.slice(5));
      return { date: `${year}-${monthAndDay}` };
    },
  })),
];
