import type { ActionOf } from '../contract/assistant';
import type { Change } from '../contract/changes';
import type { RecordOf } from '../contract/resources';
import { buildAppendChanges } from '../lists/itemChanges';
import { getSortedItems, type ListItem } from '../lists/positions';
import { DEFAULT_LISTS } from './defaultLists';

/** Confirm and the editor derive the same ids, so a card's items are added once. */
export function getProposedItemId(proposalId: string, index: number): string {
  return `${proposalId}_${index}`;
}

/** The inverse of `getProposedItemId`. An id without an index is returned as it is. */
export function getProposalId(recordId: string): string {
  return recordId.replace(/_\d+$/, '');
}

/** Builds the changes that append a card's items to `listedItems`, creating the list if it is new. */
export function buildItemAdditions(
  proposalId: string,
  { listId, isNewList, items }: Pick<ActionOf<'listItems'>, 'listId' | 'isNewList' | 'items'>,
  listedItems: readonly ListItem[],
): Change[] {
  const listCreations = DEFAULT_LISTS.filter(({ id }) => isNewList && id === listId).map(
    ({ id, ...fields }): Change => ({ resource: 'list', id, action: 'restore', fields }),
  );
  const sortedItems = getSortedItems(listedItems, listId);
  let index = 0;
  const createId = () => getProposedItemId(proposalId, index++);
  return [...listCreations, ...buildAppendChanges({ listId, sortedItems }, items, createId)];
}

/** Describes those of `listedItems` that the card `proposalId` added to `list`. */
export function createItemsAction(
  proposalId: string,
  list: RecordOf<'list'>,
  listedItems: readonly ListItem[],
): ActionOf<'listItems'> {
  const items = getSortedItems(listedItems, list.id)
    .filter(({ id }) => getProposalId(id) === proposalId)
    .map(({ text }) => text);
  return { kind: 'listItems', listId: list.id, listName: list.name, items, duplicateItems: [] };
}
