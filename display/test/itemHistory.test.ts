import { createMemoryKeyValueStorage } from '@alcove/dev/server/memoryStorage';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateItemHistory } from '../src/voice/itemHistory';

test('keeps an item after it is cleared from its list', async () => {
  const storage = createMemoryKeyValueStorage();
  await updateItemHistory(storage, ['2 Jalapeños']);
  assert.deepEqual(await updateItemHistory(storage, ['Tofu']), ['tofu', 'jalapenos']);
});

test('evicts the oldest items at its limit', async () => {
  const storage = createMemoryKeyValueStorage();
  await updateItemHistory(storage, ['tofu']);
  const newItems = Array.from({ length: 300 }, (_, index) => 'a'.repeat(index + 1));
  assert.deepEqual(await updateItemHistory(storage, newItems), newItems);
});
