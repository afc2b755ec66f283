import { getWeekday, getWeekRange, listDates, type LocalDate } from '../calendar/dates';
import { getChoreCheckId } from '../contract/chores';
import type { RecordOf } from '../contract/resources';
import { sortByText } from '../text/names';

export type Chore = RecordOf<'chore'>;

interface ChoreCell {
  date: LocalDate;
  /** A check stays `done`, and keeps its points, when its weekday is later taken off the chore. */
  status: 'done' | 'due' | 'unscheduled';
  /** What the check earned, or what a `due` cell would earn. */
  points: number;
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

function sumPoints(cells: readonly ChoreCell[]): number {
  return cells.reduce((total, { points }) => total + points, 0);
}

function isDone({ status }: ChoreCell): boolean {
  return status === 'done';
}

/**
 * Builds the chart of the week that contains `date`, by member name. A member has a row for each
 * chore that is theirs now, or that they did that week before it was reassigned.
 */
export function buildChoreChart(
  { members, chores, checks }: ChoreRecords,
  date: LocalDate,
): MemberChores[] {
  const weekDates = listDates(getWeekRange(date));
  const sortedChores = sortByText(chores, ({ title }) => title);
  const checksById = new Map(checks.map((check) => [check.id, check]));

  function buildCell(chore: Chore, memberId: string, cellDate: LocalDate): ChoreCell {
    const check = checksById.get(getChoreCheckId(chore.id, cellDate));
    if (check?.assigneeId === memberId) {
      return { date: cellDate, status: 'done', points: check.points };
    }
    const isScheduled = chore.assigneeId === memberId && chore.days.includes(getWeekday(cellDate));
    return isScheduled && !check
      ? { date: cellDate, status: 'due', points: chore.points }
      : { date: cellDate, status: 'unscheduled', points: 0 };
  }

  function buildRows(memberId: string): ChoreRow[] {
    return sortedChores.flatMap((chore) => {
      const cells = weekDates.map((cellDate) => buildCell(chore, memberId, cellDate));
      return chore.assigneeId === memberId || cells.some(isDone) ? { chore, cells } : [];
    });
  }

  return sortByText(members, ({ displayName }) => displayName).flatMap((member) => {
    const rows = buildRows(member.id);
    if (rows.length === 0) return [];
    const cells = rows.flatMap((row) => row.cells);
    const earnedPoints = sumPoints(cells.filter(isDone));
    return { member, rows, earnedPoints, possiblePoints: sumPoints(cells) };
  });
}

/** Lists the chores of `rows` that are due or done on `date`. */
export function listChoresOnDate(rows: readonly ChoreRow[], date: LocalDate) {
  return rows.flatMap(({ chore, cells }) => {
    const status = cells.find((cell) => cell.date === date)?.status ?? 'unscheduled';
    return status === 'unscheduled' ? [] : { chore, isDone: status === 'done' };
  });
}
