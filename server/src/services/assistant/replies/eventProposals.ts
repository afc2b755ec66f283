import { createEventAction } from '@alcove/shared/assistant/actions';
import { addDays, DAYS_PER_WEEK, MINUTES_PER_DAY } from '@alcove/shared/calendar/dates';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import {
  eventDetailsSchema,
  eventTimeSchema,
  type EventTime,
} from '@alcove/shared/contract/events';
import type { Command, CommandOf, Schedule } from '../commands';
import type { ReplyContext } from '../context';
import { readOccurrences } from '../householdQueries';
import { resolveEventTime, toSchedule } from '../schedules';
import { DAY_PARTS } from '../vocabulary/time';
import { isOverlapping } from './findOccurrences';
import { askForPart, proposeAction, type Outcome } from './outcome';
import { describeStart, joinTexts } from './wording';

const MAX_CLASH_COUNT = 3;

function suggestDates({ date, endDate }: Schedule, { formatDate }: ReplyContext): string[] {
  if (!date) return ['Today', 'Tomorrow'];
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(date, offset))
    .filter((choice) => choice <= (endDate ?? date))
    .map((choice) => formatDate(choice, 'short'));
}

/** Asks for the day or the time if `schedule` does not settle it. */
export function askForSchedule(
  command: Command,
  schedule: Schedule,
  title: string,
  context: ReplyContext,
): Outcome | undefined {
  const {
    date,
    endDate,
    startTime,
    endTime,
    dayPart,
    durationMinutes = MINUTES_PER_DAY,
    repeat,
  } = schedule;
  const impliesDate = repeat
    ? repeat.frequency === 'daily' || repeat.weekdays.length > 0
    : startTime !== undefined;
  if (schedule.isPeriod || (!date && !impliesDate) || (endDate && startTime && !endTime)) {
    const question = date || startTime ? 'Which day' : 'When';
    return askForPart(
      command,
      'date',
      `${question} is “${title}”?`,
      suggestDates(schedule, context),
    );
  }
  if (startTime || schedule.isAllDay || !(dayPart ?? endTime ?? durationMinutes < MINUTES_PER_DAY))
    return undefined;
  const times = DAY_PARTS[dayPart ?? 'afternoon'].suggestedHours.map((hour) =>
    context.formatShortTime(hour * 60),
  );
  return askForPart(command, 'time', `What time is “${title}”?`, [...times, 'All day']);
}

/** Checks the first day only. All-day events do not take up hours, so they never clash. */
export async function findClashTitles(
  time: EventTime,
  context: ReplyContext,
  ownId?: string,
): Promise<string[]> {
  if (time.allDay) return [];
  const { firstDate } = getCoveredDates(time, context.timeZone);
  const occurrences = await readOccurrences(context, { firstDate, lastDate: firstDate });
  const clashes = occurrences.filter(
    (other) => other.id !== ownId && !other.time.allDay && isOverlapping(other.time, time),
  );
  return [...new Set(clashes.map(({ event }) => event.title))].slice(0, MAX_CLASH_COUNT);
}

export function describeClashes(clashTitles: string[]): string {
  return clashTitles.length > 0 ? ` It clashes with ${joinTexts(clashTitles)}.` : '';
}

export async function proposeEvent(
  command: CommandOf<'addEvent'>,
  context: ReplyContext,
): Promise<Outcome> {
  const { title, schedule, location, categoryId, memberIds } = command;
  if (!title) return askForPart(command, 'title', 'What should I call it?');
  const question = askForSchedule(command, schedule, title, context);
  if (question) return question;

  const time = eventTimeSchema.parse(resolveEventTime(schedule, title, context));
  const { repeat } = schedule;
  const { firstDate } = getCoveredDates(time, context.timeZone);
  if (repeat?.until && repeat.until < firstDate) {
    return askForPart(
      command,
      'date',
      `The repeat would end before it starts. When does “${title}” start?`,
    );
  }
  const fields = eventDetailsSchema.parse({
    title,
    time,
    categoryId,
    memberIds,
    repeat,
    location: location ? { text: location, place: null } : null,
  });
  const clashTitles = await findClashTitles(time, context);
  return proposeAction(
    { ...command, schedule: { ...toSchedule(time, context.timeZone), repeat } },
    { ...createEventAction(fields, context.records), clashTitles },
    `Add ${title} ${describeStart(time, context)}${repeat ? ', repeating' : ''}?${describeClashes(clashTitles)}`,
    { query: title, schedule: { date: firstDate } },
  );
}
