import { addDays } from '@alcove/shared/calendar/dates';
import type { SentenceContext } from '../../context';
import { ADD_VERB, PLAN_STATEMENT, REMIND_PHRASE, SCHEDULE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { WEEKDAY } from '../../vocabulary/time';
import { parseEventDetails } from '../eventDetails';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { startsWithTask } from '../items';
import { isForeignRequest, isNounPhrase, isRemark } from '../remarks';
import type { IntentParser, Sentence } from '../sentence';
import { hasUnsupportedRepeat } from '../time/repeats';

const REMINDER = compilePattern`^${REMIND_PHRASE}\b|\bremind (?:me|us)\b|^wake (?:me|us)\b|^schedule\b|^(?:mark|save) (?:this|that|the) (?:date|day)`;
const LEADING_REMINDER =
  /^\s*(?:remind (?:me|us)|(?:(?:set|add|create|make|put|give)(?: me| up| in)?(?: an?)? )?reminder)\b/i;
const COMMAND = compilePattern`^\s*(?:${ADD_VERB}|${SCHEDULE_VERB}|new|calendar)\b|\b(?:${ADD_VERB}|set|mark) (?:it|that)\b`;
const PLAN = compilePattern`^[\s,]*${PLAN_STATEMENT}\b`;
const RELATIVE_DATE = compilePattern`\b(?:${WEEKDAY}|week(?:end)?|month|tomorrow)\b`;
const WEEKDAYS_AS_SUBJECT = compilePattern`^${WEEKDAY}s [a-z]+$`;
const OBLIGATION = /\b(?:(?:needs?|ha(?:ve|s)|got) to|gotta|must|should)\b/i;

/** "Music class" and "Christmas lights Friday at 6" are events. */
function outweighsForeignTopic({ text, schedule }: Sentence): boolean {
  return mentionsEvent(text) || Boolean(schedule.date && schedule.startTime);
}

/** Whether a sentence names a time and has no sign of being small talk or about something else. */
export function mayDescribeEvent(sentence: Sentence, { today }: SentenceContext): boolean {
  const { remainder, schedule, isDated, isQuestion, hasForeignTopic } = sentence;
  const isPast = (schedule.endDate ?? schedule.date ?? today) < today;
  const isForeign =
    isForeignRequest(remainder) || (hasForeignTopic && !outweighsForeignTopic(sentence));
  return isDated && !isPast && !isQuestion && !isForeign && !isRemark(remainder.replace(PLAN, ''));
}

/** People name days in all kinds of sentences, so one without a command needs a sign of an event. */
function hasEventEvidence(
  { text, remainder, schedule }: Sentence,
  context: SentenceContext,
): boolean {
  if (OBLIGATION.test(text)) return true;
  const { date, endDate, startTime, repeat } = schedule;
  const { title } = parseEventDetails(remainder, context);
  const isMerelyToday = date === context.today && !startTime && !endDate && !repeat;
  if (isMerelyToday) return mentionsEvent(text) && isNounPhrase(title);

  const isCalendarDate =
    date !== undefined && date > addDays(context.today, 1) && !RELATIVE_DATE.test(text);
  if (mentionsEvent(text) || isCalendarDate || (startTime && (date ?? repeat))) return true;
  if (!title) return PLAN.test(remainder) || startTime !== undefined;
  return startsWithTask(title) || (isNounPhrase(title) && !WEEKDAYS_AS_SUBJECT.test(text));
}

function isEventRequest(sentence: Sentence, context: SentenceContext): boolean {
  const { text, remainder, isDated, hasForeignTopic } = sentence;
  if (REMINDER.test(text)) return isDated || !/^remember (?:that|i)\b/i.test(text);
  if (isForeignRequest(remainder)) return false;
  const isCommand = COMMAND.test(remainder);
  const isStated = isCommand || PLAN.test(remainder);
  if (mentionsCalendar(text)) return isStated || (isDated && !hasForeignTopic);
  if (!isDated)
    return isStated && mentionsEvent(text) && !hasForeignTopic && !/\bplay\b/i.test(text);
  if (isCommand) return !hasForeignTopic || outweighsForeignTopic(sentence);
  return mayDescribeEvent(sentence, context) && hasEventEvidence(sentence, context);
}

export const parseAddEvent: IntentParser = (sentence, context) => {
  const { text, schedule, remainder } = sentence;
  if (!isEventRequest(sentence, context)) return undefined;
  if (hasUnsupportedRepeat(text)) return { intent: 'note', name: 'unsupportedRepeat' };
  return { intent: 'addEvent', schedule, ...parseEventDetails(remainder, context) };
};

/** A dated reminder is an event, even when it speaks of a list, a chore or a cancellation. */
export const parseDatedReminder: IntentParser = (sentence, context) =>
  sentence.isDated && LEADING_REMINDER.test(sentence.remainder)
    ? parseAddEvent(sentence, context)
    : undefined;
