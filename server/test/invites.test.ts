import { createMember, createOwner, createUserWithoutHousehold } from '@alcove/dev/server/accounts';
import { createApiClient } from '@alcove/shared/api/client';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import {
  acceptInviteEndpoint,
  findInviteToken,
  revokeInvitesEndpoint,
} from '@alcove/shared/contract/invites';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invites } from '../src/models/invites';
import { readRecord } from '../src/services/records/readRecords';
import { createInviteToken } from './support/invites';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { database } = server.services;

async function createNewUser() {
  const { token, user } = await createUserWithoutHousehold(server);
  return { id: user.id, api: createApiClient({ baseUrl: server.url, token }) };
}

function acceptInvite({ api }, token: string) {
  return api.call(acceptInviteEndpoint, { params: { token }, body: { displayName: 'Robin' } });
}

test('one invite admits several users as members', async () => {
  const owner = await createOwner(server);
  const token = await createInviteToken(owner);

  for (const newUser of [await createNewUser(), await createNewUser()]) {
    const { householdId, role, displayName } = await acceptInvite(newUser, token);
    assert.deepEqual([householdId, role, displayName], [owner.householdId, 'member', 'Robin']);
  }
  assert.equal((await owner.pullRecords()).list('member').length, 3);
});

test('an invite expires after seven days', async () => {
  const token = await createInviteToken(await createOwner(server));
  server.clock.advanceTime(7 * DAY_MS);
  await assert.rejects(acceptInvite(await createNewUser(), token), { code: 'invite_unknown' });
});

test('a revoked invite admits nobody', async () => {
  const owner = await createOwner(server);
  const token = await createInviteToken(owner);
  await owner.api.call(revokeInvitesEndpoint);
  await assert.rejects(acceptInvite(await createNewUser(), token), { code: 'invite_unknown' });
});

test('a removed member can return only through a new invite', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const oldToken = await createInviteToken(owner);
  await owner.submitChanges([{ resource: 'member', id: member.id, action: 'delete' }]);

  await assert.rejects(acceptInvite(member, oldToken), { code: 'invite_unknown' });
  assert.equal((await acceptInvite(member, await createInviteToken(owner))).role, 'member');
});

test('an owner who accepts their own invite stays the owner', async () => {
  const owner = await createOwner(server);
  assert.deepEqual(await acceptInvite(owner, await createInviteToken(owner)), owner.session.user);
});

test('joining deletes the empty household that the user was alone in', async () => {
  const [owner, guest] = [await createOwner(server), await createOwner(server)];
  const user = await acceptInvite(guest, await createInviteToken(owner));

  assert.equal(user.householdId, owner.householdId);
  assert.equal(
    await readRecord(database, guest.householdId, 'household', guest.householdId),
    undefined,
  );
});

test('joining is refused while the current household has content', async () => {
  const [owner, guest] = [await createOwner(server), await createOwner(server)];
  await guest.createRecord('list', { name: 'Shopping', kind: 'shopping' });

  await assert.rejects(acceptInvite(guest, await createInviteToken(owner)), {
    code: 'household_not_empty',
  });
  assert.equal((await guest.pullRecords()).list('list').length, 1);
});

test("of two owners who accept each other's invites at once, one joins", async () => {
  const [first, second] = [await createOwner(server), await createOwner(server)];
  const [firstToken, secondToken] = await Promise.all([first, second].map(createInviteToken));

  const results = await Promise.allSettled([
    acceptInvite(first, secondToken),
    acceptInvite(second, firstToken),
  ]);

  assert.deepEqual(results.map(({ reason }) => reason?.status ?? 200).sort(), [200, 404]);
});

test('invite tokens are not stored', async () => {
  const token = await createInviteToken(await createOwner(server));
  assert.ok(!JSON.stringify(await database.select().from(invites)).includes(token));
});

test('the invite page escapes names', async () => {
  const owner = await createOwner(server, { name: '<b>Home</b>', displayName: 'Al & <i>Jo' });
  const response = await fetch(`${server.url}/join/${await createInviteToken(owner)}`);
  const html = await response.text();

  assert.match(html, /<h1>Join &lt;b&gt;Home&lt;\/b&gt;/);
  assert.match(html, /Al &amp; &lt;i&gt;Jo invited you/);
});

test('findInviteToken reads links as people paste them', () => {
  const token = '0123456789abcdef0123456789abcdef';
  for (const text of [
    ` ${token}\n`,
    `alcove://join/${token}`,
    `Come along! https://example.com/join/${token}?source=chat. Bye`,
    `<HTTPS://EXAMPLE.COM/JOIN/${token.toUpperCase()}>`,
    `https://example.com/join/${token.slice(0, 9)}\r\n${token.slice(9)}`,
  ]) {
    assert.equal(findInviteToken(text), token, text);
  }
  assert.equal(findInviteToken(`https://example.com/join/${token.slice(1)}`), undefined);
});
