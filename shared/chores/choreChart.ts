import { getWeekday, getWeekRange, listDates, type LocalDate } from '../calendar/dates';
import { getChoreCheckId } from '../contract/chores';
import type { RecordOf } from '../contract/resources';
import { sortByText } from '../text/names';

export type Chore = RecordOf<'chore'>;

export interface ChoreCell {
  date: LocalDate;
  /** A check stays `done`, and keeps its points, when its weekday is later taken off the chore. */
  status: 'done' | 'due' | 'unscheduled';
}

export interface ChoreRow {
  chore: Chore;
  /** Monday through Sunday. */
  cells: ChoreCell[];
}

export interface MemberChores {
  member: RecordOf<'member'>;
  rows: ChoreRow[];
  earnedPoints: number;
  /** `earnedPoints` once every chore of the week is done. */
  possiblePoints: number;
}

interface ChoreRecords {
  members: readonly RecordOf<'member'>[];
  chores: readonly Chore[];
  checks: readonly RecordOf<'choreCheck'>[];
}

function sumPoints(rows: readonly ChoreRow[], status: ChoreCell['status']): number {
  return rows.reduce(
    (total, { chore, cells }) =>
      total + chore.points * cells.filter((cell) => cell.status === status).length,
    0,
  );
}

/** Builds the chart of the week that contains `date`: each member who has chores, by name. */
export function buildChoreChart(
  { members, chores, checks }: ChoreRecords,
  date: LocalDate,
): MemberChores[] {
  const weekDates = listDates(getWeekRange(date));
  const checkIds = new Set(checks.map(({ id }) => id));

  function buildCell(chore: Chore, cellDate: LocalDate): ChoreCell {
    if (checkIds.has(getChoreCheckId(chore.id, cellDate)))
      return { date: cellDate, status: 'done' };
    const isDue = chore.days.includes(getWeekday(cellDate));
    return { date: cellDate, status: isDue ? 'due' : 'unscheduled' };
  }

  const allRows = sortByText(chores, ({ title }) => title).map((chore) => ({
    chore,
    cells: weekDates.map((cellDate) => buildCell(chore, cellDate)),
  }));
  return sortByText(members, ({ displayName }) => displayName).flatMap((member) => {
    const rows = allRows.filter(({ chore }) => chore.assigneeId === member.id);
    if (rows.length === 0) return [];
    const earnedPoints = sumPoints(rows, 'done');
    return { member, rows, earnedPoints, possiblePoints: earnedPoints + sumPoints(rows, 'due') };
  });
}

/** Lists the chores of `rows` that are due or done on `date`. */
export function listChoresOnDate(rows: readonly ChoreRow[], date: LocalDate) {
  return rows.flatMap(({ chore, cells }) => {
    const status = cells.find((cell) => cell.date === date)?.status ?? 'unscheduled';
    return status === 'unscheduled' ? [] : { chore, isDone: status === 'done' };
  });
}
