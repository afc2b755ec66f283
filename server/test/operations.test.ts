import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { getChangesEndpoint } from '@alcove/shared/contract/sync';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const server = await startTestServer();
const owner = await createOwner(server);
const member = await createMember(server, owner);
const wall = await createPairedDevice(server, owner, 'calendar');

const LIST_FIELDS = { name: 'Shopping', kind: 'shopping' } as const;
const EVENT_FIELDS = {
  title: 'Trip',
  time: { allDay: true, start: '2027-03-01', end: '2027-03-01' },
} as const;

const createList = () => owner.createRecord('list', LIST_FIELDS);
const createItem = (listId) =>
  owner.createRecord('listItem', { listId, text: 'Milk', position: 'a0' });
const buildUpdate = (resource, id, fields) => [{ resource, id, action: 'update' as const, fields }];
const deleteRecord = (resource, id) => owner.submitChanges([{ resource, id, action: 'delete' }]);
const getRecord = async (resource, id) => (await owner.pullRecords()).get(resource, id);

test('an older edit that arrives later changes only the fields that nobody edited since', async () => {
  const id = await createList();
  await owner.submitChanges(buildUpdate('list', id, { name: 'Newer' }));
  await member.submitChanges(buildUpdate('list', id, { name: 'Older', kind: 'todo' }), {
    ageMs: 60_000,
  });
  assert.deepEqual(await getRecord('list', id), { id, name: 'Newer', kind: 'todo' });
});

test('an edit dated in the future does not block later edits', async () => {
  const id = await createList();
  await owner.submitChanges(buildUpdate('list', id, { name: 'Future' }), { ageMs: -3_600_000 });
  await member.submitChanges(buildUpdate('list', id, { name: 'Later' }));
  assert.equal((await getRecord('list', id)).name, 'Later');
});

test('a repeated operation key applies once', async () => {
  const id = await createList();
  const key = randomUUID();
  await owner.submitChanges(buildUpdate('list', id, { name: 'First' }), { key });
  await owner.submitChanges(buildUpdate('list', id, { name: 'Second' }));
  await owner.submitChanges(buildUpdate('list', id, { name: 'First' }), { key });
  assert.equal((await getRecord('list', id)).name, 'Second');
});

test('a refused operation applies none of its changes', async () => {
  const id = randomUUID();
  const creation = { resource: 'list', id, action: 'create', fields: LIST_FIELDS } as const;
  await assert.rejects(
    owner.submitChanges([creation, ...buildUpdate('list', 'unknown', { name: 'A' })]),
    { status: 404 },
  );
  assert.equal(await getRecord('list', id), undefined);
});

for (const [action, shouldRevive] of [
  ['update', false],
  ['create', false],
  ['restore', true],
] as const) {
  test(`${action} ${shouldRevive ? 'revives' : 'does not revive'} a deleted record`, async () => {
    const id = await createList();
    await deleteRecord('list', id);
    await member.submitChanges([{ resource: 'list', id, action, fields: LIST_FIELDS }]);
    assert.equal((await owner.pullRecords()).has('list', id), shouldRevive);
  });
}

test('an update does not reset other fields to their defaults', async () => {
  const id = await createItem(await createList());
  await owner.submitChanges(buildUpdate('listItem', id, { done: true }));
  await owner.submitChanges(buildUpdate('listItem', id, { text: 'Oat milk' }));
  assert.equal((await getRecord('listItem', id)).done, true);
});

test('deleting a list deletes its items', async () => {
  const listId = await createList();
  const itemId = await createItem(listId);
  await deleteRecord('list', listId);
  assert.equal(await getRecord('listItem', itemId), undefined);
});

test('an item for a deleted list is refused', async () => {
  const listId = await createList();
  await deleteRecord('list', listId);
  await assert.rejects(createItem(listId), { code: 'parent_deleted' });
});

test('an event queued with a deleted category is saved without it', async () => {
  const categoryId = await owner.createRecord('category', { name: 'School', color: '#336699' });
  await deleteRecord('category', categoryId);
  const id = await member.createRecord('event', { ...EVENT_FIELDS, categoryId });
  assert.equal((await getRecord('event', id)).categoryId, null);
});

test('a removed member is cleared from events, which stay', async () => {
  const childId = await owner.createRecord('member', { displayName: 'Sam' });
  const id = await owner.createRecord('event', { ...EVENT_FIELDS, memberIds: [childId, owner.id] });
  await deleteRecord('member', childId);
  assert.deepEqual((await getRecord('event', id)).memberIds, [owner.id]);
});

test("another household's record is not found", async () => {
  const otherOwner = await createOwner(server);
  await assert.rejects(
    otherOwner.submitChanges(buildUpdate('list', await createList(), { name: 'A' })),
    { status: 404 },
  );
});

test('a wall may not edit the text of an item', async () => {
  const id = await createItem(await createList());
  await assert.rejects(wall.submitChanges(buildUpdate('listItem', id, { text: 'A' })), {
    code: 'role_forbidden',
  });
});

test('a text limit counts an emoji as one character', async () => {
  const name = '👨‍👩‍👧‍👦'.repeat(40);
  assert.equal(
    (await getRecord('list', await owner.createRecord('list', { ...LIST_FIELDS, name }))).name,
    name,
  );
  await assert.rejects(owner.createRecord('list', { ...LIST_FIELDS, name: `${name}x` }), {
    status: 400,
  });
});

test('control characters and lone surrogates are stored as spaces', async () => {
  const id = await owner.createRecord('list', { ...LIST_FIELDS, name: ' A\0B\r\nC\ud800 ' });
  assert.equal((await getRecord('list', id)).name, 'A B C');
});

test('a cursor from a history that the database does not hold restarts the feed', async () => {
  const query = { revision: 1, commitId: randomUUID() };
  const page = await owner.api.call(getChangesEndpoint, {
    params: { id: owner.householdId },
    query,
  });
  assert.equal(page.isReset, true);
});
