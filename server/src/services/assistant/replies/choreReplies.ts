import { createChoreAction } from '@alcove/shared/assistant/actions';
import { formatWeekdays } from '@alcove/shared/assistant/cardContent';
import { DAYS_PER_WEEK, getWeekRange, isDateInRange } from '@alcove/shared/calendar/dates';
import { listChoresOnDate, type MemberChores } from '@alcove/shared/chores/choreChart';
import { choreResource } from '@alcove/shared/contract/chores';
import { MAX_CHORE_POINTS } from '@alcove/shared/contract/limits';
import type { CommandOf } from '../commands';
import type { ReplyContext } from '../context';
import { readChoreChart } from '../householdQueries';
import { askForPart, giveAnswer, proposeAction, type Outcome } from './outcome';
import { describeDate, describeDates, formatCount, formatLines, joinTexts } from './wording';

const DEFAULT_POINTS = 1;

function describeDays(days: number[], context: ReplyContext): string {
  return days.length === DAYS_PER_WEEK
    ? 'every day'
    : `every ${joinTexts(formatWeekdays(days, context))}`;
}

export function proposeChore(command: CommandOf<'addChore'>, context: ReplyContext): Outcome {
  const { title, days, points = DEFAULT_POINTS } = command;
  const member = context.records.get('member', command.memberId ?? '');
  if (!title) return askForPart(command, 'title', 'What is the chore?');
  // An overlong title is refused before any other question is asked.
  choreResource.fields.shape.title.parse(title);
  if (!member) {
    const names = context.records.list('member').map(({ displayName }) => displayName);
    return askForPart(command, 'member', `Who should do “${title}”?`, names.sort());
  }
  if (days.length === 0)
    return askForPart(command, 'days', 'On which days?', ['Every day', 'Weekdays', 'Weekends']);
  if (!choreResource.fields.shape.points.safeParse(points).success) {
    return askForPart(
      command,
      'points',
      `A chore is worth 0 to ${MAX_CHORE_POINTS} points. How many for this one?`,
    );
  }
  return proposeAction(
    command,
    createChoreAction({ title, assigneeId: member.id, days, points }, context.records),
    `Give ${member.displayName} the chore “${title}” ${describeDays(days, context)}, for ${formatCount(points, 'point')}?`,
  );
}

async function readRequestedChart(
  { schedule, memberId }: CommandOf<'askChores' | 'askPoints'>,
  context: ReplyContext,
) {
  const date = schedule.date ?? context.today;
  const week = getWeekRange(date);
  const chart = await readChoreChart(context, date);
  return {
    date,
    chart: chart.filter(({ member }) => !memberId || member.id === memberId),
    name: context.records.get('member', memberId ?? '')?.displayName,
    weekDescription: isDateInRange(context.today, week)
      ? 'this week'
      : describeDates(week, context),
  };
}

export async function answerChores(
  command: CommandOf<'askChores'>,
  context: ReplyContext,
): Promise<Outcome> {
  const { date, chart, name, weekDescription } = await readRequestedChart(command, context);
  const isOneDay = command.schedule.date !== undefined && !command.schedule.endDate;
  const describeChores = ({ rows }: MemberChores) =>
    isOneDay
      ? listChoresOnDate(rows, date).map(
          ({ chore, isDone }) => `${chore.title}${isDone ? ' (done)' : ''}`,
        )
      : rows.map(({ chore }) => `${chore.title}, ${describeDays(chore.days, context)}`);
  const lines = chart.flatMap((entry) =>
    describeChores(entry).map((line) => (name ? line : `${entry.member.displayName}: ${line}`)),
  );
  const period = isOneDay ? describeDate(date, context) : weekDescription;
  if (lines.length === 0)
    return giveAnswer(command, `${name ? `${name} has` : 'There are'} no chores ${period}.`);
  return giveAnswer(
    command,
    formatLines(`${name ? `${name}’s chores` : 'Chores'} ${period}`, lines),
  );
}

export async function answerPoints(
  command: CommandOf<'askPoints'>,
  context: ReplyContext,
): Promise<Outcome> {
  const { chart, name, weekDescription } = await readRequestedChart(command, context);
  if (chart.length === 0)
    return giveAnswer(
      command,
      `${name ? `${name} has` : 'There are'} no chores, and so no points.`,
    );
  const totals = chart
    .sort((first, second) => second.earnedPoints - first.earnedPoints)
    .map(
      ({ member, earnedPoints }) =>
        `${member.displayName} has ${formatCount(earnedPoints, 'point')}`,
    );
  return giveAnswer(command, `${joinTexts(totals)} ${weekDescription}.`);
}
