import type { Schedule } from '../../commands';
import type { SentenceContext } from '../../context';
import { getFirstRepeatDate, isScheduleEmpty } from '../../schedules';
import { MOVE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent, parseEventSearch } from '../eventSearch';
import type { IntentParser } from '../sentence';
import { extractSeriesScope } from '../seriesScope';
import { listKeywords } from '../text';
import { extractOffset } from '../time/durations';
import { extractSchedule } from '../time/extractSchedule';

const REQUEST = compilePattern`^${MOVE_VERB} `;
const REPORT =
  /\b(?:(?:is|was|got|has|has been) )?(?:moved|rescheduled|changed|postponed|pushed)(?= (?:to|from|until|back))|\bis now\b/i;

/** "To Wednesdays" moves the rest of a series to that weekday. */
function toDestination(newSchedule: Schedule, { today }: SentenceContext) {
  const { repeat, ...otherParts } = newSchedule;
  if (repeat?.weekdays.length !== 1 || repeat.interval !== 1) return { newSchedule };
  const date = getFirstRepeatDate(today, repeat);
  return { newSchedule: { ...otherParts, date, isWeekdayOnly: true }, includesFollowing: true };
}

/** Divides "the dentist on Tuesday to Friday at 3" where only a time follows. */
function splitAtNewSchedule(text: string, separators: RegExp, context: SentenceContext) {
  for (const { 0: separator, index } of [...text.matchAll(separators)].slice(-3)) {
    const { value, remainder } = extractSchedule(text.slice(index + separator.length), context);
    const isTimeAlone =
      listKeywords(remainder.replace(/\b(?:instead|same time)\b/i, '')).length === 0;
    if (isTimeAlone && !isScheduleEmpty(value))
      return { target: text.slice(0, index), ...toDestination(value, context) };
  }
  return undefined;
}

function splitAtOffset(text: string) {
  const { value: offsetMinutes, remainder: target } = extractOffset(text);
  return offsetMinutes === undefined ? undefined : { target, offsetMinutes };
}

export const parseMoveEvent: IntentParser = ({ text }, context) => {
  if (!REQUEST.test(text) && !REPORT.test(text)) return undefined;
  const scope = extractSeriesScope(text);
  const rest = scope.remainder
    .replace(REQUEST, '')
    .replace(REPORT, (phrase) => (/now/i.test(phrase) ? 'to' : ''));
  const isRescheduling = /^(?:resched|postpone)/i.test(text);
  const hasEvidence = isRescheduling || mentionsEvent(text) || mentionsCalendar(text);
  const separators = isRescheduling ? / (?:to|until|till|for) /gi : / (?:to|until|till) /gi;
  const parts = splitAtOffset(rest) ?? splitAtNewSchedule(rest, separators, context);
  // "Change the oil on Saturday" is a new event.
  if (!parts && !isRescheduling && !(hasEvidence && /^move/i.test(text))) return undefined;

  const { target, ...destination } = parts ?? { target: rest };
  const { value: schedule, remainder } = extractSchedule(
    target.replace(/ (?:back|forward|over)$/i, ''),
    context,
  );
  return {
    intent: 'moveEvent',
    schedule,
    isTentative: !hasEvidence,
    newSchedule: {},
    includesFollowing: scope.value ?? (!schedule.date && /\b(?:all|every)\b/i.test(target)),
    ...parseEventSearch(remainder, context),
    ...destination,
  };
};
