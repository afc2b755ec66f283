import type { KeyValueStorage } from '@alcove/shared/sync/storage';
import { normalizePhrase } from './phrases';

const STORAGE_KEY = 'voice-items/v1';
/** Bounds the size of the grammar, and so the time to decode a command. */
const MAX_ITEM_COUNT = 300;
const MAX_WORD_COUNT = 5;

/**
 * Adds `currentItems` to the items that this wall has seen listed, and returns them all, current
 * ones first. An item therefore stays recognisable after it is cleared from its list.
 */
export async function updateItemHistory(
  storage: KeyValueStorage,
  currentItems: string[],
): Promise<string[]> {
  const storedPhrases = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
  const currentPhrases = currentItems
    .map(normalizePhrase)
    .filter((phrase) => phrase && phrase.split(' ').length <= MAX_WORD_COUNT);
  const phrases = [...new Set([...currentPhrases, ...storedPhrases])].slice(0, MAX_ITEM_COUNT);
  await storage.setItem(STORAGE_KEY, JSON.stringify(phrases));
  return phrases;
}

export function eraseItemHistory(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
