import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { countMatchingKeywords } from '../../matching';
import { mergeSchedules } from '../../schedules';
import {
  ADD_VERB,
  FOREIGN_COMMAND,
  PLAN_STATEMENT,
  REMIND_PHRASE,
  SCHEDULE_VERB,
} from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { parseEventDetails } from '../eventDetails';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { extractMembers } from '../mentions';
import { analyzeSentence, type FollowUp, type IntentParser, type Sentence } from '../sentence';
import { capitalizeText, listKeywords } from '../text';
import { hasUnsupportedRepeat } from '../time/repeats';

const REMINDER = compilePattern`^${REMIND_PHRASE}\b|\bremind (?:me|us)\b|^wake (?:me|us)\b|^schedule\b|^(?:mark|save) (?:this|that|the) (?:date|day)`;
const LEADING_REMINDER =
  /^\s*(?:remind (?:me|us)|(?:(?:set|add|create|make|put|give)(?: me| up| in)?(?: an?)? )?reminder)\b/i;
const COMMAND = compilePattern`^\s*(?:${ADD_VERB}|${SCHEDULE_VERB}|new|calendar)\b`;
const FOREIGN_REQUEST = compilePattern`^${FOREIGN_COMMAND}\b`;
const PLAN = compilePattern`^[\s,]*${PLAN_STATEMENT}\b`;
/** Marks small talk that happens to name a day: "see you tomorrow", "today was long". */
const REMARK =
  /\b(?:you|your|was|were|had|went|happy(?! hour)|love|hate|hope|wish|feel(?:ing|s)?|tired|tgif|can'?t wait)\b|^\s*(?:i|it|it'?s|that|this|good|nice|great|what)\b(?! friday)|\b(?:is|be|have) (?:a |an |so |such a |very |really |too )*(?:good|bad|nice|great|long|fun|hot|cold|busy|boring|beautiful|lovely|another)\b/i;
const TITLED_CORRECTION = /^(?:make|change|move) (.+? to|(?:the )?\S+) (.+)/i;
const RENAME =
  /^(?:(?:call|name|title|rename) (?:it|that)(?: to)?|change the (?:title|name) to|called) (.+)/i;

/** Decides whether a sentence asks for an event. A date alone is not enough. */
function isEventRequest(
  { text, remainder, schedule, isDated, hasForeignTopic }: Sentence,
  today: string,
): boolean {
  if (REMINDER.test(text)) return isDated || !/^remember (?:that|i)\b/i.test(text);
  if (FOREIGN_REQUEST.test(text)) return false;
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
  const isPast = schedule.date !== undefined && (schedule.endDate ?? schedule.date) < today;
  const isAppointment = mentionsEvent(text) && schedule.startTime !== undefined;
  return isStated || (!isPast && (isAppointment || !REMARK.test(remainder)));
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

/** Reads "make the dentist 4pm" as "4pm" for the card titled "Dentist". */
function removeTitleReference(
  title: string,
  followUp: FollowUp,
  context: SentenceContext,
): Sentence {
  const [, subject = '', correction = ''] = TITLED_CORRECTION.exec(followUp.text) ?? [];
  return countMatchingKeywords(listKeywords(subject), title) > 0
    ? analyzeSentence(correction, context)
    : followUp;
}

/** "Make it 4pm", "at the library", "for Leo", "call it check-up". */
export function amendAddEvent(
  command: CommandOf<'addEvent'>,
  followUp: FollowUp,
  context: SentenceContext,
) {
  const newTitle = RENAME.exec(followUp.text)?.[1];
  if (newTitle) return { ...command, title: capitalizeText(newTitle) };

  const { schedule, remainder } = removeTitleReference(command.title, followUp, context);
  const details = parseEventDetails(remainder, context);
  const otherWords = listKeywords(
    extractMembers(details.title.replace(/^(?:at|in) .*/i, ''), context).remainder,
  );
  const isTitle = followUp.missingPart === 'title' && details.title !== '';
  if (otherWords.length > 0 && !isTitle) return undefined;
  return {
    ...command,
    title: isTitle ? details.title : command.title,
    schedule: mergeSchedules(command.schedule, schedule),
    location: details.location ?? command.location,
    categoryId: details.title
      ? (command.categoryId ?? details.categoryId)
      : (details.categoryId ?? command.categoryId),
    memberIds: [...new Set([...command.memberIds, ...details.memberIds])],
  };
}
