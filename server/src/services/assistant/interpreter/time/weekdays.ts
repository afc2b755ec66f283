import { DAYS_PER_WEEK } from '@alcove/shared/calendar/dates';
import { compileGlobalPattern, compilePattern } from '../../vocabulary/terms';
import { RANGE_WORD, WEEKDAY, WEEKDAY_SPELLINGS } from '../../vocabulary/time';

const WEEKDAY_GROUPS = Object.entries({
  'week ?days?|week ?nights?|school (?:days?|nights?|mornings?)|work ?days?|m-f': [1, 2, 3, 4, 5],
  'weekends?': [6, 7],
  '(?:every|each) (?:single )?(?:day(?: of the week)?|morning|afternoon|evening|night)|daily|nightly':
    [1, 2, 3, 4, 5, 6, 7],
}).map(([terms, weekdays]) => ({ terms, pattern: compilePattern`^(?:${terms})$`, weekdays }));

const SPAN_SEPARATOR = `(?: ?- ?| ${RANGE_WORD} )`;
const TERM = `(?<!\\b(?:dr|mr|mrs|ms)\\.? )(?:${WEEKDAY}s?(?:${SPAN_SEPARATOR}${WEEKDAY}s?)?|${WEEKDAY_GROUPS.map(({ terms }) => terms).join('|')})\\b`;
const TERM_LIST = `${TERM}(?:(?:,? (?:and on |and |& |\\+ )?(?:every )?|[,/&+])${TERM})*`;
const EXCEPTION = ',? (?:except|but not|but|apart from|other than)(?: on| for)? ';

/** Matches "Mon, Wed and Fri", "Monday to Thursday", "weekends" or "every day except Sunday". */
export const WEEKDAY_SET = `${TERM_LIST}(?:${EXCEPTION}${TERM_LIST})?`;

const WEEKDAY_PATTERNS = WEEKDAY_SPELLINGS.map((spellings) => compilePattern`^${spellings}`);
const WEEKDAY_PAIR = compilePattern`(?<!every |other |${WEEKDAY},? )\b(${WEEKDAY}) (?:and|&) (${WEEKDAY})\b`;
const EVERY_TERM = compileGlobalPattern`\b${TERM}`;
const SPAN_SEPARATOR_PATTERN = compilePattern`${SPAN_SEPARATOR}`;
const EXCEPTION_PATTERN = compilePattern`${EXCEPTION}`;

/** Returns 1 for Monday through 7 for Sunday. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

/** Rewrites "Saturday and Sunday" as "Saturday to Sunday". */
export function joinConsecutiveWeekdays(text: string): string {
  return text.replace(WEEKDAY_PAIR, (pair, first: string, second: string) =>
    expandTerm(`${first}-${second}`).length === 2 ? `${first} to ${second}` : pair,
  );
}

function expandTerm(term: string): number[] {
  const group = WEEKDAY_GROUPS.find(({ pattern }) => pattern.test(term));
  if (group) return group.weekdays;
  const [first = 1, last = first] = term.split(SPAN_SEPARATOR_PATTERN).map(parseWeekday);
  const length = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, offset) => ((first + offset - 1) % DAYS_PER_WEEK) + 1);
}

/** Reads text that matches `WEEKDAY_SET`. */
export function parseWeekdaySet(text: string): number[] {
  const [included = [], excluded = []] = text
    .split(EXCEPTION_PATTERN)
    .map((terms) => terms.match(EVERY_TERM)?.flatMap(expandTerm));
  return [...new Set(included)].filter((weekday) => !excluded.includes(weekday)).sort();
}
