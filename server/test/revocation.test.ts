import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { acceptInviteEndpoint } from '@alcove/shared/contract/invites';
import { LIVE_SOCKET_PATH } from '@alcove/shared/contract/live';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { revokeInvites } from '../src/services/households/invites';
import { removeMember } from '../src/services/households/membership';
import { writeRecords } from '../src/services/records/writeRecords';
import { createInviteToken } from './support/invites';
import { startTestServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const server = await startTestServer();
const { services } = server;
const pool = services.database.$client;
const LIST_FIELDS = { name: 'Shopping', kind: 'shopping' } as const;

async function isRequestWaitingForLock() {
  const { rowCount } = await pool.query(
    `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like '%households%'`,
  );
  return rowCount > 0;
}

/** Commits `revokeAccess` after the request has been authorized and before it can write. */
async function revokeDuringRequest({ householdId }, sendRequest, revokeAccess) {
  let outcome: Promise<unknown>;
  await writeRecords(services, { householdId }, async (writer) => {
    outcome = sendRequest().catch((error) => error);
    await waitUntil(isRequestWaitingForLock);
    await revokeAccess(writer);
  });
  return outcome;
}

test('the running write of a member who is removed is refused', async () => {
  const member = await createMember(server, await createOwner(server));

  const outcome = await revokeDuringRequest(
    member,
    () => member.createRecord('list', LIST_FIELDS),
    (writer) => removeMember(writer, member.id),
  );

  assert.equal(outcome?.code, 'household_not_found');
});

test('the running write of a wall that is removed is refused', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'calendar');
  const listId = await owner.createRecord('list', LIST_FIELDS);
  const id = await owner.createRecord('listItem', { listId, text: 'Milk', position: 'a0' });

  const outcome = await revokeDuringRequest(
    wall,
    () =>
      wall.submitChanges([{ resource: 'listItem', id, action: 'update', fields: { done: true } }]),
    (writer) => writer.apply([{ resource: 'device', id: wall.id, action: 'delete' }]),
  );

  assert.equal(outcome?.code, 'household_not_found');
});

test('an invite that is revoked while it is being accepted admits nobody', async () => {
  const owner = await createOwner(server);
  const invitee = await createOwner(server);
  const params = { token: await createInviteToken(owner) };

  const outcome = await revokeDuringRequest(
    owner,
    () => invitee.api.call(acceptInviteEndpoint, { params, body: { displayName: 'Robin' } }),
    ({ transaction }) => revokeInvites(transaction, owner.householdId),
  );

  assert.equal(outcome?.code, 'invite_unknown');
});

test('the socket of a member who is removed while it authenticates is closed', async (context) => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const runQuery = pool.query.bind(pool);
  let hasDeliveredRevocation = false;
  services.liveBus.on('envelope', ({ recipientId }) => {
    hasDeliveredRevocation ||= recipientId === member.id;
  });
  const queryMock = context.mock.method(pool, 'query', async (statement, ...rest) => {
    const result = await runQuery(statement, ...rest);
    if (statement.name !== 'find_user_caller') return result;
    queryMock.mock.restore();
    await owner.submitChanges([{ resource: 'member', id: member.id, action: 'delete' }]);
    await waitUntil(() => hasDeliveredRevocation);
    return result;
  });

  const socket = new WebSocket(server.url + LIVE_SOCKET_PATH);
  context.after(() => socket.terminate());
  const messageTypes = [];
  socket.on('message', (data) => messageTypes.push(JSON.parse(data).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: member.token }));
  await waitUntil(() => socket.readyState === WebSocket.CLOSED || messageTypes.includes('ready'));

  assert.equal(messageTypes.includes('ready'), false);
});

test('restoring a member in the operation that removes them does not skip the cascade', async () => {
  const owner = await createOwner(server);
  const { id } = await createMember(server, owner);
  await owner.createRecord('chore', { title: 'Dishes', assigneeId: id, days: [1], points: 3 });

  await owner.submitChanges([
    { resource: 'member', id, action: 'delete' },
    { resource: 'member', id, action: 'restore', fields: { displayName: 'Priya' } },
  ]);

  assert.deepEqual((await owner.pullRecords()).list('chore'), []);
});
