import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMoveChanges, getSortedItems } from '../lists/positions';

function createItems(positionsById: Record<string, string>) {
  return Object.entries(positionsById).map(([id, position]) => ({
    id,
    position,
    listId: 'list',
    text: id,
    done: false,
  }));
}

function getOrderAfter(items, changes) {
  const updated = items.map((item) => ({
    ...item,
    ...changes.find(({ id }) => id === item.id)?.fields,
  }));
  return getSortedItems(updated, 'list')
    .map(({ id }) => id)
    .join('');
}

test("two phones' moves both hold", () => {
  const items = createItems({ a: 'a0', b: 'a1', c: 'a2', d: 'a3' });
  const changes = [...buildMoveChanges(items, 3, 0), ...buildMoveChanges(items, 0, 2)];
  assert.equal(getOrderAfter(items, changes), 'dbca');
});

test('an item can move between two items with equal positions', () => {
  const items = createItems({ a: 'a0', b: 'a0', c: 'a1' });
  assert.equal(getOrderAfter(items, buildMoveChanges(items, 2, 1)), 'acb');
});
