import { MINUTES_PER_DAY } from '@alcove/shared/calendar/dates';
import { compileGlobalPattern, compilePattern } from '../../vocabulary/terms';
import { NUMBER, parseNumber } from '../numbers';
import { extractMatch, type Extraction } from '../text';

const COUNT = `(?:${NUMBER}|a couple(?: of)?|an?(?= ))`;
const HALF = '(?: and a half)?';
const MINUTES = `${COUNT}[ -]?(?:minutes?|mins?)`;

export const CLOCK_DURATION = `(?:(?:a )?half(?: an)?[ -]hour|${COUNT}${HALF}[ -]?(?:hours?|hrs?|(?<=\\d ?)h)${HALF}(?: (?:and )?${MINUTES})?|${MINUTES})`;
export const DURATION = `(?:${CLOCK_DURATION}|${COUNT}[ -](?:days?|weeks?))`;

const UNIT_MINUTES: Record<string, number> = {
  min: 1,
  h: 60,
  day: MINUTES_PER_DAY,
  week: 7 * MINUTES_PER_DAY,
};
const DURATION_TERM = compileGlobalPattern`\b(${COUNT})${HALF}[ -]?(min|h(?!alf)|day|week)`;
const LENGTH_PHRASE = compilePattern`\b(?:(?:for|lasting|lasts) (?:about )?(${DURATION})|(${CLOCK_DURATION})(?:[ -]long)?)\b(?! (?:from|before|after|early|earlier|later|ahead|prior|in advance))`;
const OFFSET_PHRASE = compilePattern`\b(?:(back|up|forward|earlier|later) (?:by )?|by )(${DURATION})$|\b(${DURATION}) (earlier|later|back|forward|sooner|before|after)$`;

/** Reads text that matches `DURATION`. */
export function parseDurationMinutes(text: string): number {
  if (/^(?:a )?half/i.test(text)) return 30;
  const minutes = [...text.toLowerCase().matchAll(DURATION_TERM)].reduce(
    (sum, [, count = '', unit = '']) => sum + parseNumber(count) * (UNIT_MINUTES[unit] ?? 0),
    /and a half/i.test(text) ? 30 : 0,
  );
  return Math.round(minutes);
}

/** Extracts the length of an event, in minutes. */
export function extractDuration(text: string): Extraction<number | undefined> {
  const { value, remainder } = extractMatch(text, LENGTH_PHRASE);
  const phrase = value?.[1] ?? value?.[2];
  return { value: phrase ? parseDurationMinutes(phrase) : undefined, remainder };
}

/** Extracts "an hour later" or "up by 15 minutes", as minutes that are negative for earlier. */
export function extractOffset(text: string): Extraction<number | undefined> {
  const { value, remainder } = extractMatch(
    text.replace(/\bthe (day|week) (after|before)$/i, 'a $1 $2'),
    OFFSET_PHRASE,
  );
  if (!value) return { value: undefined, remainder };
  const sign = /up|forward|earlier|sooner|before/i.test(value[1] ?? value[4] ?? '') ? -1 : 1;
  return { value: sign * parseDurationMinutes(value[2] ?? value[3] ?? ''), remainder };
}
