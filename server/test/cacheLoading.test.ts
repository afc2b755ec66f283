import { createOwner } from '@alcove/dev/server/accounts';
import { createMemoryCopyStorage } from '@alcove/dev/server/memoryStorage';
import { loadNodeSyncClient } from '@alcove/dev/server/nodeSyncClient';
import { getWeekRange } from '@alcove/shared/calendar/dates';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const DISTANT_DATE = '2040-06-01';

const server = await startTestServer();

async function restartWithDistantEvent() {
  const owner = await createOwner(server);
  const time = { allDay: true as const, start: DISTANT_DATE, end: DISTANT_DATE };
  const id = await owner.createRecord('event', { title: 'Reunion', time });
  const copyStorage = createMemoryCopyStorage();
  await (await loadNodeSyncClient(owner, { copyStorage })).synchronize();
  return { owner, id, copyStorage, client: await loadNodeSyncClient(owner, { copyStorage }) };
}

test('a distant week is read from the cache on request, not at start-up', async () => {
  const { client, id } = await restartWithDistantEvent();
  assert.equal(client.copy.has('event', id), false);

  await client.loadRange(getWeekRange(DISTANT_DATE));

  assert.equal(client.copy.has('event', id), true);
});

test('a slow cache read does not revive an event that a pull has deleted', async () => {
  const { owner, client, copyStorage, id } = await restartWithDistantEvent();
  await owner.submitChanges([{ resource: 'event', id, action: 'delete' }]);
  const { readPartitions } = copyStorage;
  copyStorage.readPartitions = (partitions) =>
    readPartitions(partitions).finally(() => client.synchronize());

  await client.loadRange(getWeekRange(DISTANT_DATE));

  assert.equal(client.copy.has('event', id), false);
});
