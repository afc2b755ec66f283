import { createMember, createOwner } from '@alcove/dev/server/accounts';
import {
  createMemoryCopyStorage,
  createMemoryKeyValueStorage,
} from '@alcove/dev/server/memoryStorage';
import { loadNodeSyncClient } from '@alcove/dev/server/nodeSyncClient';
import { ApiError } from '@alcove/shared/contract/errors';
import assert from 'node:assert/strict';
import { afterEach, mock, test } from 'node:test';
import { startTestServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const server = await startTestServer();
const clients = [];
afterEach(() => clients.splice(0).forEach((client) => client.stop()));

async function loadClient(actor, overrides = {}) {
  const client = await loadNodeSyncClient(actor, overrides);
  clients.push(client);
  return client;
}

/** Wraps the actor's API so that the requests that `shouldFail` selects fail with `status`. */
function createFailingApi({ api }, status, shouldFail = () => true) {
  const call = (endpoint, request) =>
    shouldFail(request)
      ? Promise.reject(new ApiError(status, 'injected', 'injected failure'))
      : api.call(endpoint, request);
  return { ...api, call };
}

const buildListCreation = (id) => [
  { resource: 'list', id, action: 'create', fields: { name: id, kind: 'todo' } },
];

test('an edit reaches another client over the socket', async () => {
  const owner = await createOwner(server);
  const client = await loadClient(owner);
  client.connect();
  await new Promise((resolve) => client.subscribeToMessages(resolve));
  await client.synchronize();

  await owner.submitChanges(buildListCreation('a'));

  await waitUntil(() => client.copy.has('list', 'a'));
  assert.equal(client.copy.get('list', 'a').name, 'a');
});

test('an offline edit is sent after a restart', async () => {
  const owner = await createOwner(server);
  const queueStorage = createMemoryKeyValueStorage();
  const offlineClient = await loadClient(owner, { queueStorage, api: createFailingApi(owner, 0) });
  await offlineClient.submit(buildListCreation('a'));
  offlineClient.stop();

  await (await loadClient(owner, { queueStorage })).synchronize();

  assert.ok((await owner.pullRecords()).has('list', 'a'));
});

test("one user's queue is not sent by the next user of the phone", async () => {
  const owner = await createOwner(server);
  const queueStorage = createMemoryKeyValueStorage();
  const offlineClient = await loadClient(owner, { queueStorage, api: createFailingApi(owner, 0) });
  await offlineClient.submit(buildListCreation('a'));

  await (await loadClient(await createMember(server, owner), { queueStorage })).synchronize();

  assert.deepEqual((await owner.pullRecords()).list('list'), []);
});

test('a refused edit is rolled back and reported, and later edits are sent', async () => {
  const member = await createMember(server, await createOwner(server));
  const onRejected = mock.fn();
  const client = await loadClient(member, { onRejected });

  await client.submit([
    { resource: 'member', id: 'child', action: 'create', fields: { displayName: 'Sam' } },
  ]);
  await client.submit(buildListCreation('a'));
  await client.synchronize();

  assert.equal(onRejected.mock.callCount(), 1);
  assert.equal(client.copy.has('member', 'child'), false);
  assert.ok((await member.pullRecords()).has('list', 'a'));
});

test('an edit that a healthy server keeps failing is set aside with the edits that depend on it', async () => {
  const owner = await createOwner(server);
  const api = createFailingApi(owner, 500, ({ body }) => body?.changes[0].id === 'failing');
  const client = await loadClient(owner, { api });

  await client.submit(buildListCreation('failing'));
  await client.submit([
    {
      resource: 'listItem',
      id: 'item',
      action: 'create',
      fields: { listId: 'failing', text: 'Milk', position: 'a0' },
    },
  ]);
  await client.submit(buildListCreation('independent'));
  await waitUntil(() => client.status.getState().pendingCount === 1);

  assert.equal(client.status.getState().failedEntries.length, 1);
  assert.ok(client.copy.has('listItem', 'item'));
  assert.ok((await owner.pullRecords()).has('list', 'independent'));
});

test('an outage never sets an edit aside', async () => {
  const owner = await createOwner(server);
  const client = await loadClient(owner, { api: createFailingApi(owner, 503) });
  await client.submit(buildListCreation('a'));

  for (let attempt = 0; attempt < 10; attempt++) await client.synchronize();

  assert.equal(client.status.getState().pendingCount, 1);
});

test('a failed cache write leaves no gap in the cache', async () => {
  const owner = await createOwner(server);
  const copyStorage = createMemoryCopyStorage();
  const client = await loadClient(owner, { copyStorage, onUnexpectedError: mock.fn() });
  await client.synchronize();
  mock.method(copyStorage, 'write', () => Promise.reject(new Error('storage is full')), {
    times: 1,
  });

  for (const id of ['a', 'b']) {
    await owner.submitChanges(buildListCreation(id));
    await client.synchronize();
  }

  assert.equal((await loadClient(owner, { copyStorage })).copy.list('list').length, 2);
});

test('a removed member loses access at once', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const onAccessLost = mock.fn();
  const client = await loadClient(member, { onAccessLost });
  client.connect();
  await new Promise((resolve) => client.subscribeToMessages(resolve));

  await owner.submitChanges([{ resource: 'member', id: member.id, action: 'delete' }]);

  await waitUntil(() => onAccessLost.mock.callCount() > 0);
  assert.equal(onAccessLost.mock.calls[0].arguments[0].code, 'household_required');
});
