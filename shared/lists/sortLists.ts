import { LIST_KINDS } from '../contract/lists';
import type { RecordOf } from '../contract/resources';
import { sortByText } from '../text/names';

/** Returns shopping lists, then to-do lists, then the others, each kind by name. */
export function sortLists(lists: readonly RecordOf<'list'>[]): RecordOf<'list'>[] {
  const listsByName = sortByText(lists, ({ name }) => name);
  return LIST_KINDS.flatMap((kind) => listsByName.filter((list) => list.kind === kind));
}
