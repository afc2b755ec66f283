import { findCategory, listMemberNames } from '@alcove/shared/assistant/actions';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { eventTimeSchema } from '@alcove/shared/contract/events';
import type { CommandOf } from '../commands';
import type { ReplyContext } from '../context';
import { extractMembers } from '../interpreter/mentions';
import { countMatchingKeywords } from '../matching';
import {
  isScheduleEmpty,
  mergeSchedules,
  resolveEventTime,
  shiftSchedule,
  toSchedule,
} from '../schedules';
import { NOTES } from '../vocabulary/notes';
import { askForSchedule, describeClashes, findClashTitles, proposeEvent } from './eventProposals';
import {
  createExactSearch,
  describeNoMatch,
  findOccurrences,
  listSpecificKeywords,
} from './findOccurrences';
import { askForPart, declineCommand, offerOptions, proposeAction, type Outcome } from './outcome';
import { describeStart, joinTexts } from './wording';

type OccurrenceCommand = CommandOf<'moveEvent' | 'deleteEvent'>;

const SERIES_CHOICE = 'All later repeats too';

function describeTarget(
  command: OccurrenceCommand,
  { id, event, time, series }: Occurrence,
  { records }: ReplyContext,
) {
  return {
    occurrenceId: id,
    title: event.title,
    time,
    isRepeating: series !== null,
    includesFollowing: series !== null && command.includesFollowing,
    category: findCategory(event.categoryId, records),
  };
}

function describeScope({ includesFollowing }: { includesFollowing?: boolean }): string {
  return includesFollowing ? ', and every later repeat' : '';
}

/** A card shows one date, so it cannot show what a change of days does to the other weekdays. */
function repeatsOnSeveralWeekdays({ event: { repeat } }: Occurrence): boolean {
  return repeat !== null && (repeat.frequency === 'daily' || repeat.weekdays.length > 1);
}

async function proposeMove(
  command: CommandOf<'moveEvent'>,
  occurrence: Occurrence,
  context: ReplyContext,
) {
  const { title } = occurrence.event;
  const current = toSchedule(occurrence.time, context.timeZone);
  const correction = command.offsetMinutes
    ? shiftSchedule(current, command.offsetMinutes)
    : command.newSchedule;
  if (isScheduleEmpty(correction))
    return askForPart(command, 'date', `When should I move ${title} to?`);
  const schedule = mergeSchedules(current, correction);
  const question = askForSchedule(command, schedule, title, context);
  if (question) return question;

  const newTime = eventTimeSchema.parse(resolveEventTime(schedule, title, context));
  const newSchedule = toSchedule(newTime, context.timeZone);
  const target = describeTarget(command, occurrence, context);
  const movesDays = target.includesFollowing && newSchedule.date !== current.date;
  if (correction.repeat ?? (movesDays && repeatsOnSeveralWeekdays(occurrence)))
    return declineCommand(NOTES.changeRepeat);

  const clashTitles = await findClashTitles(newTime, context, occurrence.id);
  const destination = describeStart(newTime, context).replace(/^(?:on|from) /, '');
  return proposeAction(
    { ...command, offsetMinutes: undefined, newSchedule },
    { kind: 'moveEvent', ...target, newTime, clashTitles },
    `Move ${title} to ${destination}${describeScope(target)}?${describeClashes(clashTitles)}`,
    { query: title, schedule: { date: newSchedule.date } },
  );
}

function proposeDeletion(
  command: CommandOf<'deleteEvent'>,
  occurrence: Occurrence,
  context: ReplyContext,
) {
  const target = describeTarget(command, occurrence, context);
  return proposeAction(
    command,
    { kind: 'deleteEvent', ...target },
    `Delete ${target.title} ${describeStart(target.time, context)}${describeScope(target)}?`,
  );
}

async function proposeChange(
  command: OccurrenceCommand,
  occurrence: Occurrence,
  context: ReplyContext,
): Promise<Outcome> {
  const { title, external } = occurrence.event;
  if (external)
    return declineCommand(
      `${title} comes from a synced calendar, so it can only be changed there.`,
    );
  if (command.schedule.repeat?.weekdays.length && repeatsOnSeveralWeekdays(occurrence))
    return declineCommand(NOTES.changeRepeat);

  const exactCommand = { ...command, ...createExactSearch(occurrence) };
  const outcome =
    exactCommand.intent === 'moveEvent'
      ? await proposeMove(exactCommand, occurrence, context)
      : proposeDeletion(exactCommand, occurrence, context);
  const offersSeries = outcome.action && occurrence.series && !command.includesFollowing;
  return offersSeries ? { ...outcome, choices: [SERIES_CHOICE] } : outcome;
}

function askWhichOccurrence(
  command: OccurrenceCommand,
  occurrences: Occurrence[],
  context: ReplyContext,
) {
  const options = occurrences.map((occurrence) => {
    const { event, time } = occurrence;
    const names = joinTexts(
      listMemberNames(event.memberIds, context.records).filter(
        (name) => !event.title.includes(name),
      ),
    );
    return {
      label: `${event.title}${names && ` (${names})`} ${describeStart(time, context)}`,
      command: { ...command, ...createExactSearch(occurrence) },
    };
  });
  return offerOptions(command, 'target', 'Which one do you mean?', options);
}

/** Without a date, a series is represented by its next occurrence. */
function removeLaterRepeats(occurrences: Occurrence[]): Occurrence[] {
  const seenIds = new Set<string>();
  return occurrences.filter(({ id, series }) => {
    const isFirst = !seenIds.has(series?.id ?? id);
    seenIds.add(series?.id ?? id);
    return isFirst;
  });
}

/** "No soccer" cancels "Sam's soccer practice", but "no school" leaves "School play" alone. */
function isFullyNamed({ event }: Occurrence, query: string, context: ReplyContext): boolean {
  const keywords = listSpecificKeywords(extractMembers(event.title, context).remainder);
  return countMatchingKeywords(keywords, query) === keywords.length;
}

/** Proposes to move or delete the occurrence that `command` describes. */
export async function proposeOccurrenceChange(
  command: OccurrenceCommand,
  context: ReplyContext,
): Promise<Outcome | undefined> {
  const { schedule, query, isTentative } = command;
  const matches = await findOccurrences(command, context);
  const title = command.intent === 'deleteEvent' && command.fallbackTitle;
  if (title && !matches.some((match) => isFullyNamed(match, query, context)))
    return proposeEvent({ intent: 'addEvent', title, schedule, memberIds: [] }, context);

  const candidates =
    schedule.date && !command.includesFollowing ? matches : removeLaterRepeats(matches);
  if (candidates.length > 1) return askWhichOccurrence(command, candidates, context);
  if (candidates[0]) return proposeChange(command, candidates[0], context);
  return isTentative ? undefined : declineCommand(describeNoMatch(command, context));
}
