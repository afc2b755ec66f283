import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { getSessionEndpoint } from '@alcove/shared/contract/auth';
import {
  deleteAccountEndpoint,
  deleteHouseholdEndpoint,
  leaveHouseholdEndpoint,
  transferOwnershipEndpoint,
} from '@alcove/shared/contract/households';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assistantMessages } from '../src/models/assistant';
import { createInviteToken } from './support/invites';
import { startTestServer } from './support/server';

const server = await startTestServer();

async function createFamily() {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await member.createRecord('list', { name: 'Shopping', kind: 'shopping' });
  return { owner, member, params: { id: owner.householdId } };
}

const getRole = async ({ api }) => (await api.call(getSessionEndpoint)).role;
const transferOwnership = ({ api, householdId }, memberId: string) =>
  api.call(transferOwnershipEndpoint, { params: { id: householdId }, body: { memberId } });

async function listTablesContaining(text: string): Promise<string[]> {
  const { $client } = server.services.database;
  const { rows } = await $client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const query = `select from ${tablename} entry where strpos(entry::text, $1) > 0`;
    if ((await $client.query(query, [text])).rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

test('a member who leaves loses access, and their records stay', async () => {
  const { owner, member, params } = await createFamily();
  await member.api.call(leaveHouseholdEndpoint, { params });

  await assert.rejects(member.pullRecords(), { code: 'household_required' });
  assert.equal((await owner.pullRecords()).list('list').length, 1);
});

test('an owner can leave only after transferring ownership', async () => {
  const { owner, member, params } = await createFamily();
  await assert.rejects(owner.api.call(leaveHouseholdEndpoint, { params }), { status: 403 });

  await transferOwnership(owner, member.id);
  await owner.api.call(leaveHouseholdEndpoint, { params });

  assert.deepEqual([await getRole(owner), await getRole(member)], [null, 'owner']);
});

test('simultaneous transfers leave exactly one owner', async () => {
  const { owner, member } = await createFamily();
  const members = [member, await createMember(server, owner)];

  await Promise.allSettled(members.map(({ id }) => transferOwnership(owner, id)));

  const roles = await Promise.all([owner, ...members].map(getRole));
  assert.deepEqual(roles.sort(), ['member', 'member', 'owner']);
});

test('a child cannot become the owner', async () => {
  const owner = await createOwner(server);
  const childId = await owner.createRecord('member', { displayName: 'Sam' });
  await assert.rejects(transferOwnership(owner, childId), { status: 404 });
});

test('deleting a household leaves none of its rows and keeps the accounts', async () => {
  const { owner, member, params } = await createFamily();
  await createPairedDevice(server, owner, 'frame');
  await createInviteToken(owner);
  assert.notDeepEqual(await listTablesContaining(owner.householdId), []);

  await owner.api.call(deleteHouseholdEndpoint, { params });

  assert.deepEqual(await listTablesContaining(owner.householdId), []);
  assert.equal(await getRole(member), null);
});

test("deleting a member's account erases their address and keeps the household", async () => {
  const { owner, member } = await createFamily();
  await member.api.call(deleteAccountEndpoint);

  await assert.rejects(getRole(member), { status: 401 });
  assert.deepEqual(await listTablesContaining(member.session.user.email), []);
  assert.equal((await owner.pullRecords()).list('member').length, 1);
});

test('deleting an account deletes its assistant messages', async () => {
  const { owner, member } = await createFamily();
  const frame = await createPairedDevice(server, owner, 'frame');
  await server.services.database.insert(assistantMessages).values({
    id: 'message',
    deviceId: frame.id,
    authorId: member.id,
    text: 'add dentist Tuesday',
    reply: {},
    topics: [],
    createdAt: new Date(),
  });

  await member.api.call(deleteAccountEndpoint);

  assert.deepEqual(await listTablesContaining('add dentist Tuesday'), []);
});

test("deleting the only user's account deletes the household", async () => {
  const owner = await createOwner(server);
  await owner.createRecord('member', { displayName: 'Sam' });
  await owner.api.call(deleteAccountEndpoint);

  assert.deepEqual(await listTablesContaining(owner.id), []);
  assert.deepEqual(await listTablesContaining(owner.householdId), []);
});

test('an owner cannot delete their account while the household has members', async () => {
  const { owner } = await createFamily();
  await assert.rejects(owner.api.call(deleteAccountEndpoint), { code: 'household_has_members' });
});
