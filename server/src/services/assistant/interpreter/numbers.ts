import { defineTerms } from '../vocabulary/terms';

const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WORD_VALUES = new Map([
  ...CARDINALS.map((word, index) => [word, index] as const),
  ...ORDINALS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ['thirtieth', 30],
  ['couple', 2],
  ['other', 2],
]);

const joinWords = (words: string[]) => defineTerms(words.join(', '));

export const DIGIT_WORD = joinWords(CARDINALS.slice(1, 10));
export const HOUR_WORD = joinWords(CARDINALS.slice(1, 13));
export const CARDINAL_WORD = `(?:${joinWords(TENS)}(?:[ -]${DIGIT_WORD}\\b)?|${joinWords(CARDINALS)})`;
export const NUMBER = `(?:\\d{1,3}(?:\\.\\d+)?|${CARDINAL_WORD})`;
export const ORDINAL = `(?:\\d\\d?(?:st|nd|rd|th)|(?:(?:twenty|thirty)[ -])?${joinWords(ORDINALS)}|thirtieth)`;

/** Reads digits, "21st", "twenty-one", "twenty first" or "a couple". An article alone is 1. */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) return parseFloat(text);
  const values = text
    .toLowerCase()
    .split(/[ -]/)
    .flatMap((word) => WORD_VALUES.get(word) ?? []);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) : 1;
}
