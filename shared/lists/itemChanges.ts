import type { Change } from '../contract/changes';
import type { FieldsOf } from '../contract/resources';
import { createEndPositions, type ListItem } from './positions';

export function buildItemUpdate(id: string, fields: Partial<FieldsOf<'listItem'>>): Change {
  return { resource: 'listItem', id, action: 'update', fields };
}

export function buildItemDeletion({ id }: ListItem): Change {
  return { resource: 'listItem', id, action: 'delete' };
}

/** Builds the changes that add one item for each of `texts` after the last of `sortedItems`. */
export function buildAppendChanges(
  { listId, sortedItems }: { listId: string; sortedItems: readonly ListItem[] },
  texts: readonly string[],
  createId: () => string,
): Change[] {
  const positions = createEndPositions(sortedItems, texts.length);
  return texts.map((text, index) => ({
    resource: 'listItem',
    id: createId(),
    action: 'create',
    fields: { listId, text, position: positions[index] ?? '' },
  }));
}
