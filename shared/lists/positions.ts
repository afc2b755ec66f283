import { generateNKeysBetween } from 'fractional-indexing';
import type { Change } from '../contract/changes';
import type { RecordOf } from '../contract/resources';

export type ListItem = RecordOf<'listItem'>;

/** Two phones can choose the same position; the id then gives every client the same order. */
function compareItems(first: ListItem, second: ListItem): number {
  if (first.position !== second.position) return first.position < second.position ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function getSortedItems(items: readonly ListItem[], listId: string): ListItem[] {
  return items.filter((item) => item.listId === listId).sort(compareItems);
}

/** Returns `count` ascending positions after the last of `sortedItems`. */
export function createEndPositions(sortedItems: readonly ListItem[], count: number): string[] {
  return generateNKeysBetween(sortedItems.at(-1)?.position ?? null, null, count);
}

/** Builds the changes that move the item at `fromIndex` of `sortedItems` to `toIndex`. */
export function buildMoveChanges(
  sortedItems: readonly ListItem[],
  fromIndex: number,
  toIndex: number,
): Change[] {
  const others = [...sortedItems];
  const moved = others.splice(fromIndex, 1);
  const lowerBound = others[toIndex - 1]?.position ?? null;
  const following = others.slice(toIndex);
  // No key fits between two equal positions, so the tied items that follow are moved too.
  const tied = following.filter(({ position }) => position === lowerBound);
  const items = [...moved, ...tied];
  const positions = generateNKeysBetween(
    lowerBound,
    following[tied.length]?.position ?? null,
    items.length,
  );
  return items.map(({ id }, index) => ({
    resource: 'listItem',
    id,
    action: 'update',
    fields: { position: positions[index] },
  }));
}
