import { findCategory } from '@alcove/shared/assistant/actions';
import { addDays, MINUTES_PER_DAY } from '@alcove/shared/calendar/dates';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { parseTimeOfDay, toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import { eventTimeSchema } from '@alcove/shared/contract/events';
import type { CommandOf, Schedule } from '../commands';
import type { ReplyContext } from '../context';
import { isScheduleEmpty, mergeSchedules, resolveEventTime, toSchedule } from '../schedules';
import { askForSchedule, describeClashes, findClashTitles } from './eventProposals';
import { describeNoMatch, findOccurrences } from './findOccurrences';
import { askForPart, declineCommand, offerOptions, proposeAction, type Outcome } from './outcome';
import { describeStart } from './wording';

type OccurrenceCommand = CommandOf<'moveEvent' | 'deleteEvent'>;

function describeTarget({ id, event, time, series }: Occurrence, { records }: ReplyContext) {
  const category = findCategory(event.categoryId, records);
  return { occurrenceId: id, title: event.title, time, isRepeating: series !== null, category };
}

function narrowCommand<Narrowed extends OccurrenceCommand>(
  command: Narrowed,
  { id, firstDate }: Occurrence,
): Narrowed {
  return { ...command, occurrenceId: id, schedule: { date: firstDate } };
}

function shiftSchedule({ date = '', startTime }: Schedule, offsetMinutes: number): Schedule {
  const minutes = parseTimeOfDay(startTime ?? '12:00') + offsetMinutes;
  return {
    date: addDays(date, Math.floor(minutes / MINUTES_PER_DAY)),
    ...(startTime && { startTime: toTimeOfDay(minutes) }),
  };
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
  const clashTitles = await findClashTitles(newTime, context, occurrence.id);
  return proposeAction(
    { ...command, offsetMinutes: undefined, newSchedule: toSchedule(newTime, context.timeZone) },
    { kind: 'moveEvent', ...describeTarget(occurrence, context), newTime, clashTitles },
    `Move ${title} to ${describeStart(newTime, context).replace(/^(?:on|from) /, '')}?${describeClashes(clashTitles)}`,
  );
}

/** Proposes to move or delete the one occurrence that `command` describes. */
export async function proposeOccurrenceChange(
  command: OccurrenceCommand,
  context: ReplyContext,
): Promise<Outcome | undefined> {
  const { occurrenceId, schedule, isTentative } = command;
  const matches = (await findOccurrences(command, context)).filter(
    ({ id }) => !occurrenceId || id === occurrenceId,
  );
  const [occurrence] = matches;
  if (!occurrence)
    return isTentative ? undefined : declineCommand(describeNoMatch(command, context));

  // Without a date, a series means its next occurrence.
  const isOneSeries =
    !schedule.date && matches.every(({ series }) => series && series.id === occurrence.series?.id);
  if (matches.length > 1 && !isOneSeries) {
    const options = matches.map((match) => ({
      label: `${match.event.title} ${describeStart(match.time, context)}`,
      command: narrowCommand(command, match),
    }));
    return offerOptions(command, 'target', 'Which one do you mean?', options);
  }
  const { title, external } = occurrence.event;
  if (external)
    return declineCommand(
      `${title} comes from a synced calendar, so it can only be changed there.`,
    );
  if (command.intent === 'moveEvent')
    return proposeMove(narrowCommand(command, occurrence), occurrence, context);
  const action = { kind: 'deleteEvent', ...describeTarget(occurrence, context) } as const;
  return proposeAction(
    command,
    action,
    `Delete ${title} ${describeStart(occurrence.time, context)}?`,
  );
}
