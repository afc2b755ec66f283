import { generateNKeysBetween } from 'fractional-indexing';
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
