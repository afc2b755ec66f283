import { MINUTES_PER_DAY } from '@alcove/shared/calendar/dates';
import { toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import type { Schedule } from '../../commands';
import { HALF_DAY_MINUTES } from '../../schedules';
import { compileGlobalPattern, compilePattern } from '../../vocabulary/terms';
import { COUNTED_NOUN, DAY_NAME, MONTH, RANGE_WORD, STREET_TYPE } from '../../vocabulary/time';
import { HOUR_WORD, parseNumber } from '../numbers';
import { removeSpan, type Extraction } from '../text';

const CLOCK = `(?:2[0-3]|[01]?\\d|${HOUR_WORD})(?::[0-5]\\d)?(?: ?[ap]m)?`;
const END_PREFIX = '(?:and )?(?:end|finish)(?:s|es|ing)? at|until|till?';
const CANDIDATE = compileGlobalPattern`(?:\b(?<prefix>${END_PREFIX}|(?:start(?:s|ing)? )?(?:at|from)|by|around|between|before|after|for|to) )?(?<![\w/:$#]|\d[.-])(?<start>${CLOCK})(?:(?: ?- ?| ${RANGE_WORD} |(?<=between .{1,9}) and )(?<end>${CLOCK}))?(?![\w/%']|[:.-]\d)`;

const ENDS_WITH_MONTH = compilePattern`(?<!\d(?:th)? )\b${MONTH}\.? (?:\d+(?:th)? ?-? ?)?$`;
const STARTS_WITH_NON_TIME = compilePattern`^(?:[ -]${COUNTED_NOUN}|(?: of)? ${MONTH}\b(?! \d)|(?: (?!at|on|in)\w+){1,2} ${STREET_TYPE})\b`;
const ENDS_WITH_DAY = compilePattern`(?:^|\b(?:${DAY_NAME}s?|morning|afternoon|evening|night|daily|weekdays|\d+/\d+|\d+(?:st|nd|rd|th)|${MONTH} \d+),? )$`;
const STARTS_WITH_DAY = compilePattern`^ (?:(?:on |this |next |every )?${DAY_NAME}|(?:in the|this) (?:morning|afternoon|evening)|at night)\b`;
const WHOLE_END_PREFIX = compilePattern`^(?:${END_PREFIX})$`;

/** Counts the evidence that a number is a clock time. Zero means that it is not one. */
function scoreCandidate({ 0: phrase, index, input, groups }: RegExpExecArray): number {
  if (/:|[ap]m\b/i.test(phrase)) return 4;
  const before = input.slice(0, index);
  const after = input.slice(index + phrase.length);
  const prefix = groups?.prefix ?? '';
  const hasTimePrefix = !/^(?:for|to|)$/i.test(prefix);
  const continuesDate =
    /^(?:to|until|till?)$/i.test(prefix) || (!prefix && !/\d(?:th)? $/.test(before));
  if (STARTS_WITH_NON_TIME.test(after) || (continuesDate && ENDS_WITH_MONTH.test(before))) return 0;

  const endsPhrase =
    groups?.end !== undefined ||
    /^(?:$|,| (?:at|in|with|for|on|field|court|pitch|room)\b)/i.test(after);
  const isNextToDay = (ENDS_WITH_DAY.test(before) && endsPhrase) || STARTS_WITH_DAY.test(after);
  const isFinalRange = groups?.end !== undefined && after === '';
  return Number(hasTimePrefix) * 2 + Number(isNextToDay || isFinalRange);
}

function parseClock(text: string) {
  const [, hourText = '', minuteText = '0', meridiem] =
    /^(.+?)(?::(\d\d))? ?([ap]m)?$/.exec(text.toLowerCase()) ?? [];
  const hour = parseNumber(hourText);
  const is24Hour = hour > 12 || (hourText.startsWith('0') && !meridiem);
  const hourOfDay = is24Hour ? hour : (hour % 12) + (meridiem === 'pm' ? 12 : 0);
  return { minutes: hourOfDay * 60 + Number(minuteText), isAmbiguous: !is24Hour && !meridiem };
}

function parseEnd(text: string): Schedule {
  const { minutes, isAmbiguous } = parseClock(text);
  return { endTime: toTimeOfDay(minutes), isEndAmbiguous: isAmbiguous };
}

function parseRange(startText: string, endText: string | undefined): Schedule {
  let { minutes, isAmbiguous } = parseClock(startText);
  const end = endText ? parseClock(endText) : undefined;
  if (isAmbiguous && end && !end.isAmbiguous) {
    // "11-1pm" starts at the last 11 o'clock before its end.
    const durationMinutes =
      (end.minutes - minutes + MINUTES_PER_DAY) % HALF_DAY_MINUTES || HALF_DAY_MINUTES;
    minutes = (end.minutes - durationMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    isAmbiguous = false;
  }
  return {
    startTime: toTimeOfDay(minutes),
    isStartAmbiguous: isAmbiguous,
    ...(endText && parseEnd(endText)),
  };
}

/** Extracts the likeliest clock time or range. In "table for 4 at 7" that is the 7. */
export function extractClockTime(text: string): Extraction<Schedule> {
  const [best] = [...text.matchAll(CANDIDATE)]
    .map((match) => ({ match, score: scoreCandidate(match) }))
    .sort((first, second) => second.score - first.score);
  if (!best?.score) return { value: {}, remainder: text };

  const { prefix = '', start = '', end } = best.match.groups ?? {};
  return {
    value: WHOLE_END_PREFIX.test(prefix) ? parseEnd(start) : parseRange(start, end),
    remainder: removeSpan(text, best.match.index, best.match[0].length),
  };
}
