import { DAYS_PER_WEEK, type LocalDate } from '@alcove/shared/calendar/dates';
import type { Repeat } from '@alcove/shared/contract/events';
import { getNextWeekdayDate } from '../../schedules';
import { compileGlobalPattern, compilePattern } from '../../vocabulary/terms';
import { WEEKDAY } from '../../vocabulary/time';
import { NUMBER, ORDINAL, parseNumber } from '../numbers';
import { extractMatch, removeSpan, type Extraction } from '../text';
import { parseWeekdaySet, WEEKDAY_SET } from './weekdays';

const FREQUENCY_STEMS: [RegExp, Repeat['frequency']][] = [
  [/week|fortnight/i, 'weekly'],
  [/month/i, 'monthly'],
  [/year|annual/i, 'yearly'],
];
const REPEAT_VERB = '(?:(?:and |that )?(?:repeat(?:s|ing|ed)?|recurring|make)(?: it)? )?';
const EVERY = `(?:every|each)(?: (?<interval>other|second|third|${NUMBER}))?`;
const FREQUENCY_PHRASE = compilePattern`\b${REPEAT_VERB}(?:(?:of )?(?:${EVERY}|once a) (?:day|week|fortnight|month|year)s?|(?:bi-?)?weekly|fortnightly|monthly|yearly|annually)\b`;
const WEEKDAYS_PHRASE = compileGlobalPattern`\b${REPEAT_VERB}(?:on )?(?:${EVERY} )??(?<weekdays>${WEEKDAY_SET})`;
const UNSUPPORTED_REPEAT = compilePattern`\b(?:(?:${ORDINAL}|last) (?:${WEEKDAY}|day) (?:of|in) (?:every|each)|(?:${ORDINAL}|last) ${WEEKDAY} of the month|every (?:first|1st|last) ${WEEKDAY}|every (?:${NUMBER} )?(?:hour|minute)s?|hourly)\b`;

/** Whether `text` asks for a repeat that events cannot store, such as each first Monday. */
export function hasUnsupportedRepeat(text: string): boolean {
  return UNSUPPORTED_REPEAT.test(text);
}

function parseInterval({ 0: phrase, groups }: RegExpExecArray): number {
  return /\bbi|fortnight/i.test(phrase) ? 2 : parseNumber(groups?.interval ?? '1');
}

function parseWeekdayRepeat(match: RegExpExecArray, today: LocalDate): Repeat | undefined {
  const weekdays = parseWeekdaySet(match.groups?.weekdays ?? '');
  const isEndless = /every|each|daily|nightly|m-f|(?:day|night|end|morning)s\b/i.test(match[0]);
  const isEnumeration =
    weekdays.length > 1 && !/week|school|work|-| (?:to|un|til|thr)/i.test(match[0]);
  if (!isEndless && !isEnumeration) return undefined;

  const interval = parseInterval(match);
  if (weekdays.length === DAYS_PER_WEEK)
    return { frequency: 'daily', interval, weekdays: [], until: null };
  // "Tuesday and Thursday" means those two dates; a longer enumeration is a routine.
  const dates = weekdays.map((weekday) => getNextWeekdayDate(today, weekday)).sort();
  const until = isEndless || dates.length > 2 ? null : (dates[1] ?? null);
  return { frequency: 'weekly', interval, weekdays, until };
}

function extractWeekdayRepeat(text: string, today: LocalDate): Extraction<Repeat | undefined> {
  for (const match of text.matchAll(WEEKDAYS_PHRASE)) {
    const value = parseWeekdayRepeat(match, today);
    if (value) return { value, remainder: removeSpan(text, match.index, match[0].length) };
  }
  return { value: undefined, remainder: text };
}

export function extractRepeat(text: string, today: LocalDate): Extraction<Repeat | undefined> {
  const weekdayRepeat = extractWeekdayRepeat(text, today);
  const { value: match, remainder } = extractMatch(weekdayRepeat.remainder, FREQUENCY_PHRASE);
  if (!match) return weekdayRepeat;

  const frequency = FREQUENCY_STEMS.find(([stem]) => stem.test(match[0]))?.[1] ?? 'daily';
  const weekdays = (frequency === 'weekly' && weekdayRepeat.value?.weekdays) || [];
  return { value: { frequency, interval: parseInterval(match), weekdays, until: null }, remainder };
}
