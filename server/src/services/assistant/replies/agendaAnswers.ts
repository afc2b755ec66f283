import { addDays, DAYS_PER_WEEK } from '@alcove/shared/calendar/dates';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import type { CommandOf } from '../commands';
import type { ReplyContext } from '../context';
import { capitalizeText } from '../interpreter/text';
import { isScheduleEmpty } from '../schedules';
import {
  createExactSearch,
  describeNoMatch,
  findOccurrences,
  involvesMember,
  readPeriod,
  resolvePeriod,
  selectMatches,
} from './findOccurrences';
import { giveAnswer } from './outcome';
import { describeStart, formatCount, formatLines, joinTexts } from './wording';

function formatAgenda(
  heading: string,
  occurrences: Occurrence[],
  showsDates: boolean,
  context: ReplyContext,
) {
  const lines = occurrences.map(({ event, time, firstDate }) => {
    const date = showsDates ? `${context.formatDate(firstDate, 'short')}: ` : '';
    return `${date}${event.title}, ${time.allDay ? 'all day' : context.formatInstant(time.start, context.timeZone)}`;
  });
  return formatLines(heading, lines);
}

function describeOccurrence({ event, time }: Occurrence, context: ReplyContext): string {
  const end =
    time.allDay || time.start === time.end
      ? ''
      : `, until ${context.formatInstant(time.end, context.timeZone)}`;
  const place = event.location ? `, at ${event.location.text}` : '';
  return `${event.title} is ${describeStart(time, context)}${end}${place}.`;
}

async function answerNextOccurrence(command: CommandOf<'askAgenda'>, context: ReplyContext) {
  const [next] = await findOccurrences(command, context);
  if (next) return giveAnswer(command, describeOccurrence(next, context), createExactSearch(next));
  return command.isTentative ? undefined : giveAnswer(command, describeNoMatch(command, context));
}

export async function answerAgenda(command: CommandOf<'askAgenda'>, context: ReplyContext) {
  const { schedule, query, isNextOnly, isTentative, memberId = '' } = command;
  const isUndated = isScheduleEmpty(schedule);
  if (isUndated && (isNextOnly || isTentative || /[^s]$/.test(query)))
    return answerNextOccurrence(command, context);

  const comingWeek = { date: context.today, endDate: addDays(context.today, DAYS_PER_WEEK - 1) };
  const period = resolvePeriod(isUndated ? comingWeek : schedule, context);
  const occurrences = await readPeriod(period, context);
  const matches = selectMatches(occurrences, command, context);
  if (matches.length === 0 && isTentative) return undefined;
  if (occurrences.length === 0)
    return giveAnswer(command, `There’s nothing on the calendar ${period.description}.`);
  if (matches.length === 1 && matches[0])
    return giveAnswer(
      command,
      describeOccurrence(matches[0], context),
      createExactSearch(matches[0]),
    );

  // When nothing matches, the whole period is listed, in case the event has another title.
  const subject = query
    ? `“${query}”`
    : `anything for ${context.records.get('member', memberId)?.displayName}`;
  const heading =
    matches.length > 0
      ? `${capitalizeText(period.description)}, there are ${formatCount(matches.length, 'event')}`
      : `I can’t find ${subject} ${period.description}. The calendar has`;
  const showsDates = period.range.firstDate !== period.range.lastDate;
  return giveAnswer(
    command,
    formatAgenda(heading, matches.length > 0 ? matches : occurrences, showsDates, context),
  );
}

export async function answerAvailability(
  command: CommandOf<'askAvailability'>,
  context: ReplyContext,
) {
  const member = context.records.get('member', command.memberId ?? '');
  const period = resolvePeriod(command.schedule, context);
  const occurrences = (await readPeriod(period, context)).filter(
    (occurrence) =>
      !member ||
      occurrence.event.memberIds.length === 0 ||
      involvesMember(occurrence, member.id, context),
  );
  if (occurrences.some(({ time }) => !time.allDay)) {
    const heading = `${capitalizeText(period.description)}, the calendar has`;
    return giveAnswer(
      command,
      formatAgenda(heading, occurrences, period.range.firstDate !== period.range.lastDate, context),
    );
  }
  const titles = occurrences.map(({ event }) => event.title);
  const exception = titles.length > 0 ? `, apart from ${joinTexts(titles)} (all day)` : '';
  return giveAnswer(
    command,
    `${member ? `${member.displayName} is` : 'You’re'} free ${period.description}${exception}.`,
  );
}
