import { addDays } from '@alcove/shared/calendar/dates';
import { ADD_VERB, PLAN_STATEMENT, REMIND_PHRASE, SCHEDULE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { parseEventDetails } from '../eventDetails';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { isDescription, isForeignRequest, isRemark } from '../remarks';
import type { IntentParser, Sentence } from '../sentence';
import { hasUnsupportedRepeat } from '../time/repeats';

const REMINDER = compilePattern`^${REMIND_PHRASE}\b|\bremind (?:me|us)\b|^wake (?:me|us)\b|^schedule\b|^(?:mark|save) (?:this|that|the) (?:date|day)`;
const LEADING_REMINDER =
  /^\s*(?:remind (?:me|us)|(?:(?:set|add|create|make|put|give)(?: me| up| in)?(?: an?)? )?reminder)\b/i;
const COMMAND = compilePattern`^\s*(?:${ADD_VERB}|${SCHEDULE_VERB}|new|calendar)\b`;
const PLAN = compilePattern`^[\s,]*${PLAN_STATEMENT}\b`;

/** A sentence that names a day without a command is an event only if the rest reads as one. */
function describesEvent({ text, remainder, schedule }: Sentence, today: string): boolean {
  const { date, endDate, startTime, isWeekdayOnly } = schedule;
  if (date !== undefined && (endDate ?? date) < today) return false;
  if (isRemark(remainder)) return mentionsEvent(text) && startTime !== undefined;
  const isCalendarDate =
    date !== undefined && date > addDays(today, 1) && !isWeekdayOnly && !endDate;
  return (
    !isDescription(remainder) || mentionsEvent(text) || isCalendarDate || startTime !== undefined
  );
}

/** Decides whether a sentence asks for an event. A date alone is not enough. */
function isEventRequest(sentence: Sentence, today: string): boolean {
  const { text, remainder, schedule, isDated, hasForeignTopic } = sentence;
  if (REMINDER.test(text)) return isDated || !/^remember (?:that|i)\b/i.test(text);
  if (isForeignRequest(remainder.trim()) || isForeignRequest(text)) return false;
  const isStated = COMMAND.test(remainder) || PLAN.test(remainder);
  if (mentionsCalendar(text)) return isStated || (isDated && !hasForeignTopic);
  if (!isDated)
    return isStated && mentionsEvent(text) && !hasForeignTopic && !/\bplay\b/i.test(text);
  if (hasForeignTopic && !mentionsEvent(text) && !(schedule.date && schedule.startTime))
    return false;
  // People say "today" in all kinds of remarks, so it needs a second sign of an event.
  const isMerelyToday =
    schedule.date === today && !schedule.startTime && !schedule.endDate && !schedule.repeat;
  if (
    isMerelyToday &&
    !COMMAND.test(remainder) &&
    !mentionsEvent(text) &&
    !/\b(?:need|have) to\b/i.test(text)
  )
    return false;
  return isStated || describesEvent(sentence, today);
}

export const parseAddEvent: IntentParser = (sentence, context) => {
  const { text, schedule, remainder } = sentence;
  if (!isEventRequest(sentence, context.today)) return undefined;
  if (hasUnsupportedRepeat(text)) return { intent: 'note', name: 'unsupportedRepeat' };
  return { intent: 'addEvent', schedule, ...parseEventDetails(remainder, context) };
};

/** A dated reminder is an event, even when it speaks of a list, a chore or a cancellation. */
export const parseDatedReminder: IntentParser = (sentence, context) =>
  sentence.isDated && LEADING_REMINDER.test(sentence.remainder)
    ? parseAddEvent(sentence, context)
    : undefined;
