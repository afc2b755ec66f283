import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import { reportDeviceStateEndpoint } from '@alcove/shared/contract/devices';
import { getChangesEndpoint } from '@alcove/shared/contract/sync';
import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteOldCommitsJob } from '../src/jobs/deleteOldCommits';
import { commits } from '../src/models/records';
import { startTestServer } from './support/server';

const server = await startTestServer();
const LIST_FIELDS = { name: 'Shopping', kind: 'shopping' } as const;

const countCommits = ({ householdId }) =>
  server.services.database.$count(commits, eq(commits.householdId, householdId));
const pullPage = ({ api, householdId }, cursor = {}) =>
  api.call(getChangesEndpoint, { params: { id: householdId }, query: cursor });

function runDeletionAfterDays(dayCount: number) {
  const clock = { now: () => Date.now() + dayCount * DAY_MS };
  return deleteOldCommitsJob.run({ ...server.services, clock });
}

test('a server write that changes nothing adds no commit', async () => {
  const wall = await createPairedDevice(server, await createOwner(server), 'frame');
  const commitCount = await countCommits(wall);

  await wall.api.call(reportDeviceStateEndpoint, { body: { hasMicrophone: true } });

  assert.equal(await countCommits(wall), commitCount);
});

test('a commit is kept for 90 days', async () => {
  const owner = await createOwner(server);
  await runDeletionAfterDays(89);
  assert.equal(await countCommits(owner), 1);
  await runDeletionAfterDays(91);
  assert.equal(await countCommits(owner), 0);
});

test('a cursor outlives its commit while its record is unchanged', async () => {
  const owner = await createOwner(server);
  const { cursor } = await pullPage(owner);
  await runDeletionAfterDays(91);
  const listId = await owner.createRecord('list', LIST_FIELDS);

  const { records } = await pullPage(owner, cursor);

  assert.deepEqual(records, [{ resource: 'list', id: listId, data: LIST_FIELDS }]);
});

test('a cursor whose commit is deleted and whose record has changed restarts the feed', async () => {
  const owner = await createOwner(server);
  const id = await owner.createRecord('list', LIST_FIELDS);
  const { cursor } = await pullPage(owner);
  await owner.submitChanges([{ resource: 'list', id, action: 'delete' }]);
  await runDeletionAfterDays(91);

  assert.equal((await pullPage(owner, cursor)).isReset, true);
});
