import type { RecordOf } from '../contract/resources';
import type { RecordIndex } from '../sync/RecordIndex';

/** A card that adds to one of these creates it, if the household has no list of that kind. */
export const DEFAULT_LISTS: RecordOf<'list'>[] = [
  { id: 'default-shopping', name: 'Shopping', kind: 'shopping' },
  { id: 'default-todo', name: 'To-do', kind: 'todo' },
];

export function findListById(listId: string | undefined, records: Pick<RecordIndex, 'get'>) {
  return records.get('list', listId ?? '') ?? DEFAULT_LISTS.find(({ id }) => id === listId);
}
