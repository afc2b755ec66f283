import type { Command, CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { isScheduleEmpty } from '../../schedules';
import { parseEventSearch } from '../eventSearch';
import { analyzeSentence, type FollowUp } from '../sentence';
import { extractSeriesScope } from '../seriesScope';
import { listKeywords } from '../text';
import { extractOffset } from '../time/durations';
import { amendSchedule } from './amendSchedule';

type SearchCommand = Exclude<Extract<Command, { schedule: unknown }>, { intent: 'addEvent' }>;

const REPETITION_OPENER = /\b(?:and|about|meant?)\b/i;

/** Directs `command` at the day or member that `followUp` names. */
function redirectSearch(
  command: SearchCommand,
  { remainder, schedule }: FollowUp,
  context: SentenceContext,
) {
  const { query, memberId } = parseEventSearch(remainder, context);
  if (query || (!memberId && isScheduleEmpty(schedule))) return undefined;
  // The date of a chosen occurrence says nothing about the next one to find.
  const hasOccurrence = 'occurrenceId' in command;
  const keptSchedule = hasOccurrence ? {} : command.schedule;
  return {
    ...command,
    ...(hasOccurrence && { occurrenceId: undefined }),
    schedule: isScheduleEmpty(schedule) ? keptSchedule : { date: keptSchedule.date, ...schedule },
    memberId: memberId ?? command.memberId,
  };
}

/** "What about Friday?", "and Sam?" and "and soccer?" repeat a question for another subject. */
export function amendQuestion(
  command: SearchCommand,
  followUp: FollowUp,
  context: SentenceContext,
) {
  const isRepetition = REPETITION_OPENER.test(followUp.opener);
  if (followUp.opener && !isRepetition) return undefined;
  const search = parseEventSearch(followUp.remainder, context);
  if (command.intent === 'askAgenda' && isRepetition && search.query && !followUp.isRequest)
    return { ...command, ...search, occurrenceId: undefined, isTentative: true };
  return redirectSearch(command, followUp, context);
}

/** "And bread" ticks off one more item. */
export function amendCheckOff(
  command: CommandOf<'checkOff'>,
  followUp: FollowUp,
  context: SentenceContext,
) {
  const isAddition = /^(?:and|also)$/i.test(followUp.opener) && !followUp.isRequest;
  return (
    redirectSearch(command, followUp, context) ??
    (isAddition ? { ...command, query: `${command.query} and ${followUp.text}` } : undefined)
  );
}

function amendDestination(command: CommandOf<'moveEvent'>, text: string, context: SentenceContext) {
  const { value: newSchedule, remainder } = amendSchedule(
    command.newSchedule,
    analyzeSentence(text, context),
    context,
  );
  if (listKeywords(remainder).length > 0) return undefined;
  // Without a proposed time, an offset counts from the event's own time.
  return isScheduleEmpty(newSchedule)
    ? { ...command, offsetMinutes: extractOffset(text).value }
    : { ...command, newSchedule };
}

/** "Make it 4", "the Tuesday one", "all of them". */
export function amendEventChange(
  command: CommandOf<'moveEvent' | 'deleteEvent'>,
  followUp: FollowUp,
  context: SentenceContext,
) {
  const scope = extractSeriesScope(followUp.text);
  const scopedCommand = { ...command, includesFollowing: scope.value ?? command.includesFollowing };
  if (!scope.remainder) return scopedCommand;
  const isMove = command.intent === 'moveEvent' || /\b(?:move|push)\b/i.test(followUp.opener);
  if (!isMove || followUp.isSelection || followUp.missingPart === 'target')
    return redirectSearch(command, followUp, context);
  return amendDestination(
    { newSchedule: {}, ...scopedCommand, intent: 'moveEvent' },
    scope.remainder,
    context,
  );
}
