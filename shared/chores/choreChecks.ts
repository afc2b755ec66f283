import type { LocalDate } from '../calendar/dates';
import type { Change } from '../contract/changes';
import { getChoreCheckId } from '../contract/chores';
import type { Chore } from './choreChart';

/** Builds the change that checks (`isDone`) or unchecks `chore` on `date`. */
export function buildChoreCheckChange(chore: Chore, date: LocalDate, isDone: boolean): Change {
  const { id: choreId, assigneeId, points } = chore;
  const target = { resource: 'choreCheck', id: getChoreCheckId(choreId, date) } as const;
  return isDone
    ? { ...target, action: 'restore', fields: { choreId, date, assigneeId, points } }
    : { ...target, action: 'delete' };
}
