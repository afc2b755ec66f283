import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HouseholdCopy } from '../sync/HouseholdCopy';

function createCopyWithList() {
  const copy = new HouseholdCopy('alex');
  copy.applySnapshots([{ resource: 'list', id: 'list', data: { name: 'Shopping', kind: 'todo' } }]);
  return copy;
}

function buildListUpdate(fields: object) {
  const changes = [{ resource: 'list', id: 'list', action: 'update', fields }];
  return { key: 'key', editedAtMs: 0, changes };
}

test('the later of two pending edits of a field is shown', () => {
  const copy = createCopyWithList();
  const firstEdit = buildListUpdate({ name: 'Food' });
  copy.setPendingOperations([firstEdit]);

  copy.setPendingOperations([firstEdit, buildListUpdate({ name: 'Groceries' })]);

  assert.equal(copy.get('list', 'list').name, 'Groceries');
});

test('removing one pending edit of a record keeps its others', () => {
  const copy = createCopyWithList();
  const kindEdit = buildListUpdate({ kind: 'other' });
  copy.setPendingOperations([buildListUpdate({ name: 'Food' }), kindEdit]);

  copy.setPendingOperations([kindEdit]);

  assert.deepEqual(copy.get('list', 'list'), { id: 'list', name: 'Shopping', kind: 'other' });
});
