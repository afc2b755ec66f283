import type { LocalDate } from '../calendar/dates';
import type { Change } from '../contract/changes';
import { getChoreCheckId } from '../contract/chores';

/** Builds the change that checks (`isDone`) or unchecks a chore on `date`. */
export function buildChoreCheckChange(choreId: string, date: LocalDate, isDone: boolean): Change {
  const id = getChoreCheckId(choreId, date);
  return isDone
    ? { resource: 'choreCheck', id, action: 'restore', fields: { choreId, date } }
    : { resource: 'choreCheck', id, action: 'delete' };
}
