import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { buildChoreCheckChange } from '@alcove/shared/chores/choreChecks';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const DATE = '2027-03-01';

const server = await startTestServer();
const owner = await createOwner(server);
const wall = await createPairedDevice(server, owner, 'calendar');

async function createChore() {
  const fields = { title: 'Dishes', assigneeId: owner.id, days: [1], points: 3 };
  return { ...fields, id: await owner.createRecord('chore', fields) };
}

const listChecks = async (chore) =>
  (await owner.pullRecords()).list('choreCheck').filter((check) => check.choreId === chore.id);

test('a check whose id does not match its chore and date is refused', async () => {
  const change = { ...buildChoreCheckChange(await createChore(), DATE, true), id: 'other-id' };
  await assert.rejects(owner.submitChanges([change]), { status: 400 });
});

test('a phone and a wall that check the same date make one check', async () => {
  const chore = await createChore();
  const changes = [buildChoreCheckChange(chore, DATE, true)];
  await Promise.all([owner.submitChanges(changes), wall.submitChanges(changes)]);
  assert.equal((await listChecks(chore)).length, 1);
});

test('a chore can be checked again after it was unchecked', async () => {
  const chore = await createChore();
  await owner.submitChanges([buildChoreCheckChange(chore, DATE, true)]);
  await owner.submitChanges([buildChoreCheckChange(chore, DATE, false)]);
  assert.deepEqual(await listChecks(chore), []);
  await wall.submitChanges([buildChoreCheckChange(chore, DATE, true)]);
  assert.equal((await listChecks(chore))[0].doneBy, wall.id);
});

test('deleting a chore deletes its checks', async () => {
  const chore = await createChore();
  await owner.submitChanges([buildChoreCheckChange(chore, DATE, true)]);
  await owner.submitChanges([{ resource: 'chore', id: chore.id, action: 'delete' }]);
  assert.deepEqual(await listChecks(chore), []);
});
