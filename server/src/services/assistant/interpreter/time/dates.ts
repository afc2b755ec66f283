import { DAY_MS, fromEpochDay, type LocalDate } from '@alcove/shared/calendar/dates';
import {
  en,
  type Chrono,
  type ParsedComponents,
  type ParsedResult,
  type Parser,
  type Refiner,
} from 'chrono-node';
import type { Schedule } from '../../commands';
import type { SentenceContext } from '../../context';
import { getLocaleConventions } from '../../locales';
import { compilePattern } from '../../vocabulary/terms';
import { DAY_NAME, MONTH, WEEKDAY, WEEKDAY_NAMED_EVENT } from '../../vocabulary/time';
import { extractMatch, MAX_CLAUSE_LENGTH, removeSpan, type Extraction } from '../text';
import { DATE_PHRASES, type DatePhrase } from './datePhrases';

const PHRASE_TAG = 'alcove/phrase';
const PERIOD_TAG = 'alcove/period';

const DATE_EVIDENCE = compilePattern`\b(?:${DAY_NAME}|yesterday)\b|\d/\d|\d{4}-\d|\d\.\d+\.\d|${MONTH}\W*\d|\d\w* ?(?:of )?${MONTH}|^in .*(?:day|week|month|year)|(?:day|week|month|year)s? (?:from|after|before|ago|later)`;
const NAME_PREFIX = /\b(?:dr|mr|mrs|ms|the|with|i|we|he|she|they)\.? $/i;
const DATE_PREPOSITION =
  /\b(?:(?:starting|starts|beginning) )?(?:(?:on|for|from|by|over|starting|beginning) )?(?:(?:this |the )?(?:up)?coming |the )?$/i;
const WEEKDAY_ALONE = compilePattern`^\W*(?:on )?${WEEKDAY}\W*$`;
const NAMED_EVENT = compilePattern`${WEEKDAY_NAMED_EVENT}`;
const IMPOSSIBLE_DATE = compilePattern`\b(?:on )?(?:${MONTH} \d\d?(?:th)?|\d\d?th ${MONTH}|\d\d?/\d\d)\b`;

function toComponents(date: LocalDate) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

function toLocalDate(components: ParsedComponents): LocalDate {
  return getSystemDate(components.date());
}

// chrono-node computes in the system's zone, so dates pass in and out as system wall-clock values.
function getSystemDate(instant: Date): LocalDate {
  return fromEpochDay(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / DAY_MS,
  );
}

function createPhraseParser(phrase: DatePhrase): Parser {
  return {
    pattern: () => phrase.pattern,
    extract(context, match) {
      const groups = match.slice(1).map((group = '') => group.toLowerCase());
      const dates = phrase.resolve(getSystemDate(context.refDate), ...groups);
      if (!dates) return null;
      const end = dates.endDate ? toComponents(dates.endDate) : undefined;
      const result = context.createParsingResult(
        match.index ?? 0,
        match[0],
        toComponents(dates.date),
        end,
      );
      return result.addTags(dates.isPeriod ? [PHRASE_TAG, PERIOD_TAG] : [PHRASE_TAG]);
    },
  };
}

/** Drops what only resembles a date: "lunch with April", "movie night", "Dr. Sun", "SAT prep". */
const lookalikeRefiner: Refiner = {
  refine: ({ text: sentence }, results) =>
    results.filter((result) => {
      if (result.tags().has(PHRASE_TAG)) return true;
      const isAbbreviation = /^\W*(?:sun|sat|wed|mon)\W*$/i.test(result.text);
      const isName =
        NAME_PREFIX.test(sentence.slice(0, result.index)) ||
        /^SAT [a-z]{3}/.test(sentence.slice(result.index));
      return DATE_EVIDENCE.test(result.text) && !(isAbbreviation && isName);
    }),
};

function extendChrono(base: Chrono): Chrono {
  const chrono = base.clone();
  chrono.parsers.unshift(...DATE_PHRASES.map(createPhraseParser));
  chrono.refiners.unshift(lookalikeRefiner);
  return chrono;
}

const monthFirstChrono = extendChrono(en.casual);
const dayFirstChrono = extendChrono(en.GB);

function getPrepositionLength(text: string, { index }: ParsedResult): number {
  return DATE_PREPOSITION.exec(text.slice(0, index))?.[0].length ?? 0;
}

function isPartOfName(text: string, { index, text: phrase }: ParsedResult): boolean {
  const name = NAMED_EVENT.exec(text);
  return (
    name !== null &&
    index >= name.index &&
    index + phrase.trim().length <= name.index + name[0].length
  );
}

function scoreResult(text: string, result: ParsedResult): number {
  const followingText = text.slice(result.index + result.text.length);
  // Each sign outweighs all those after it.
  const signs = [
    !isPartOfName(text, result),
    !result.tags().has(PERIOD_TAG),
    result.start.isCertain('day') || /^on /i.test(result.text),
    /^[ ,]*(?:\n|$)/.test(followingText),
  ];
  return signs.reduce((score, sign) => score * 2 + Number(sign), 0);
}

/** Extracts the likeliest date or range. In "Sunday school picnic on Saturday" that is Saturday. */
export function extractDates(
  text: string,
  { today, locale }: SentenceContext,
): Extraction<Schedule> {
  const chrono = getLocaleConventions({ locale }).isDayFirst ? dayFirstChrono : monthFirstChrono;
  const [best] = chrono
    .parse(text.slice(0, MAX_CLAUSE_LENGTH), new Date(`${today}T11:00`), { forwardDate: true })
    // "Two days before the party" counts from an event, not from today.
    .filter((result) => !/\b(?:before|after)$/i.test(result.text))
    .sort((first, second) => scoreResult(text, second) - scoreResult(text, first));

  if (!best) {
    // "February 30" is treated as a period, so the reply asks for the day.
    const { value, remainder } = extractMatch(text, IMPOSSIBLE_DATE);
    return { value: value ? { isPeriod: true } : {}, remainder };
  }
  const prefixLength = getPrepositionLength(text, best);
  return {
    value: {
      date: toLocalDate(best.start),
      ...(WEEKDAY_ALONE.test(best.text) && { isWeekdayOnly: true }),
      ...(best.end && { endDate: toLocalDate(best.end) }),
      ...(best.tags().has(PERIOD_TAG) && { isPeriod: true }),
    },
    remainder: isPartOfName(text, best)
      ? text
      : removeSpan(text, best.index - prefixLength, prefixLength + best.text.length),
  };
}
