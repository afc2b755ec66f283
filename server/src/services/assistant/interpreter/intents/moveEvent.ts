import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { isScheduleEmpty, mergeSchedules } from '../../schedules';
import { MOVE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent, parseEventSearch } from '../eventSearch';
import type { FollowUp, IntentParser } from '../sentence';
import { extractMatch, listKeywords } from '../text';
import { DURATION, parseDurationMinutes } from '../time/durations';
import { extractSchedule } from '../time/extractSchedule';

const REQUEST = compilePattern`^${MOVE_VERB} `;
const REPORT =
  /\b(?:(?:is|was|got|has|has been) )?(?:moved|rescheduled|changed|postponed|pushed)(?= (?:to|from|until|back))|\bis now\b/i;
const OFFSET = compilePattern`\b(?:(back|up|forward|earlier|later) (?:by )?|by )(${DURATION})$|\b(${DURATION}) (earlier|later|back|forward|sooner)$`;

/** Divides "the dentist on Tuesday to Friday at 3" where only a time follows. */
function splitAtNewSchedule(text: string, separators: RegExp, context: SentenceContext) {
  for (const { 0: separator, index } of [...text.matchAll(separators)].slice(-3)) {
    const { value, remainder } = extractSchedule(text.slice(index + separator.length), context);
    const isTimeAlone =
      listKeywords(remainder.replace(/\b(?:instead|same time)\b/i, '')).length === 0;
    if (isTimeAlone && !isScheduleEmpty(value))
      return { target: text.slice(0, index), newSchedule: value };
  }
  return undefined;
}

function splitAtOffset(text: string) {
  const { value, remainder } = extractMatch(text, OFFSET);
  if (!value) return undefined;
  const sign = /up|forward|earlier|sooner/i.test(value[1] ?? value[4] ?? '') ? -1 : 1;
  return {
    target: remainder,
    offsetMinutes: sign * parseDurationMinutes(value[2] ?? value[3] ?? ''),
  };
}

export const parseMoveEvent: IntentParser = ({ text }, context) => {
  if (!REQUEST.test(text) && !REPORT.test(text)) return undefined;
  const rest = text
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
    ...parseEventSearch(remainder, context),
    ...destination,
  };
};

export function amendMoveEvent(command: CommandOf<'moveEvent'>, { schedule, remainder }: FollowUp) {
  if (isScheduleEmpty(schedule) || listKeywords(remainder).length > 0) return undefined;
  return { ...command, newSchedule: mergeSchedules(command.newSchedule, schedule) };
}
