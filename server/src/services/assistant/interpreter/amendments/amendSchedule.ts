import { parseTimeOfDay, toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import type { Schedule } from '../../commands';
import type { SentenceContext } from '../../context';
import { HALF_DAY_MINUTES, mergeSchedules, shiftSchedule } from '../../schedules';
import { NO_REPEAT } from '../../vocabulary/changes';
import { compilePattern } from '../../vocabulary/terms';
import type { Sentence } from '../sentence';
import { listKeywords, type Extraction } from '../text';
import { extractDates } from '../time/dates';
import { extractOffset } from '../time/durations';

/** Reads a correction that has a meaning only in relation to `base`. */
type CorrectionParser = (
  text: string,
  base: Schedule,
  context: SentenceContext,
) => Schedule | undefined;

const WHOLE_NO_REPEAT = compilePattern`^${NO_REPEAT}$`;

const parseOffset: CorrectionParser = (text, base) => {
  const { value, remainder } = extractOffset(text);
  return value && listKeywords(remainder).length === 0 ? shiftSchedule(base, value) : undefined;
};

const parseMeridiem: CorrectionParser = (text, { startTime }) => {
  const meridiem = /^([ap]m)(?:,? not [ap]m)?$/.exec(text.toLowerCase())?.[1];
  if (!meridiem || !startTime) return undefined;
  const morningMinutes = parseTimeOfDay(startTime) % HALF_DAY_MINUTES;
  return { startTime: toTimeOfDay(morningMinutes + (meridiem === 'pm' ? HALF_DAY_MINUTES : 0)) };
};

const parseRepeatRemoval: CorrectionParser = (text) =>
  WHOLE_NO_REPEAT.test(text) ? { repeat: undefined } : undefined;

const parseRepeatEnd: CorrectionParser = (text, { repeat }, context) => {
  if (!repeat || !/^(?:until|till?|through|ending) /i.test(text)) return undefined;
  const { date, endDate: until = date } = extractDates(text, context).value;
  return until ? { repeat: { ...repeat, until } } : undefined;
};

const CORRECTION_PARSERS = [parseOffset, parseMeridiem, parseRepeatRemoval, parseRepeatEnd];

/** Applies what a follow-up says about time to `base`: "at 4", "an hour later", "pm", "until June". */
export function amendSchedule(
  base: Schedule,
  { text, schedule, remainder }: Sentence,
  context: SentenceContext,
): Extraction<Schedule> {
  const correction = CORRECTION_PARSERS.map((parse) => parse(text, base, context)).find(Boolean);
  return {
    value: mergeSchedules(base, correction ?? schedule),
    remainder: correction ? '' : remainder,
  };
}
