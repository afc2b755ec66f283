import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { buildChoreCheckChange } from '@alcove/shared/chores/choreChecks';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const DATE = '2027-03-01';

const server = await startTestServer();
const owner = await createOwner(server);
const wall = await createPairedDevice(server, owner, 'calendar');

const createChore = () =>
  owner.createRecord('chore', { title: 'Dishes', assigneeId: owner.id, days: [1], points: 3 });
const listChecks = async (choreId) =>
  (await owner.pullRecords()).list('choreCheck').filter((check) => check.choreId === choreId);

test('a check whose id does not match its chore and date is refused', async () => {
  const change = { ...buildChoreCheckChange(await createChore(), DATE, true), id: 'other-id' };
  await assert.rejects(owner.submitChanges([change]), { status: 400 });
});

test('a phone and a wall that check the same date make one check', async () => {
  const choreId = await createChore();
  const changes = [buildChoreCheckChange(choreId, DATE, true)];
  await Promise.all([owner.submitChanges(changes), wall.submitChanges(changes)]);
  assert.equal((await listChecks(choreId)).length, 1);
});

test('a chore can be checked again after it was unchecked', async () => {
  const choreId = await createChore();
  await owner.submitChanges([buildChoreCheckChange(choreId, DATE, true)]);
  await owner.submitChanges([buildChoreCheckChange(choreId, DATE, false)]);
  assert.deepEqual(await listChecks(choreId), []);
  await wall.submitChanges([buildChoreCheckChange(choreId, DATE, true)]);
  assert.equal((await listChecks(choreId))[0].doneBy, wall.id);
});

test('deleting a chore deletes its checks', async () => {
  const id = await createChore();
  await owner.submitChanges([buildChoreCheckChange(id, DATE, true)]);
  await owner.submitChanges([{ resource: 'chore', id, action: 'delete' }]);
  assert.deepEqual(await listChecks(id), []);
});
