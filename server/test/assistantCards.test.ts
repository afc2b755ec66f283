import { createMember, createOwner, setTier } from '@alcove/dev/server/accounts';
import { createAssistantClient } from '@alcove/dev/server/assistantClient';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssistantHousehold } from './support/assistantHousehold';
import { startTestServer } from './support/server';

const server = await startTestServer();
const createHousehold = () => createAssistantHousehold(server);
const listRecords = async (owner, resource) => (await owner.pullRecords()).list(resource);

test('a card confirmed on two phones at once applies once', async () => {
  const { owner, wall, getProposal, decideProposal } = await createHousehold();
  const otherPhone = createAssistantClient(await createMember(server, owner), wall.id);
  const { id } = await getProposal('add milk');
  await Promise.all([
    decideProposal(id, 'confirm'),
    decideProposal(id, 'confirm'),
    otherPhone.decideProposal(id, 'confirm'),
  ]);
  assert.equal((await listRecords(owner, 'listItem')).length, 1);
});

for (const [status, decisions] of Object.entries({
  cancelled: ['cancel'],
  undone: ['confirm', 'undo'],
})) {
  test(`a card that is ${status} cannot be confirmed`, async () => {
    const { owner, getProposal, decideProposal } = await createHousehold();
    const { id } = await getProposal('add milk');
    for (const decision of decisions) await decideProposal(id, decision);
    assert.equal((await decideProposal(id, 'confirm')).status, status);
    assert.deepEqual(await listRecords(owner, 'listItem'), []);
  });
}

for (const creation of ['piano Friday at 3', 'piano every Friday at 3']) {
  for (const request of ['move piano to Monday', 'cancel piano']) {
    test(`Undo of "${request}" restores "${creation}"`, async () => {
      const { confirmRequest, decideProposal, getReply } = await createHousehold();
      await confirmRequest(creation);
      const { id } = await confirmRequest(request);
      assert.match((await getReply('what’s on Friday')).text, /nothing/);
      await decideProposal(id, 'undo');
      assert.match((await getReply('what’s on Friday')).text, /Piano .* 3\sPM/);
    });
  }
}

test('a card warns of a clash, but not of an adjacent event', async () => {
  const { confirmRequest, getProposal } = await createHousehold();
  await confirmRequest('piano Friday 2-3');
  await confirmRequest('tennis Friday 3:30-5');
  assert.deepEqual((await getProposal('dentist Friday at 3')).action.clashTitles, ['Tennis']);
});

test('a card warns of an item that is already listed', async () => {
  const { confirmRequest, getProposal } = await createHousehold();
  await confirmRequest('add lemons');
  assert.deepEqual((await getProposal('add a LEMON and tea')).action.duplicateItems, ['LEMON']);
});

test('a card whose event has since moved is outdated and deletes nothing', async () => {
  const { owner, confirmRequest, getProposal, decideProposal } = await createHousehold();
  await confirmRequest('dentist Friday at 3');
  const deletion = await getProposal('cancel the dentist');
  await confirmRequest('move the dentist to 5pm');
  assert.equal((await decideProposal(deletion.id, 'confirm')).status, 'outdated');
  assert.equal((await listRecords(owner, 'event')).length, 1);
});

test('a card whose list has since been deleted is outdated', async () => {
  const { owner, getProposal, decideProposal } = await createHousehold();
  const { id } = await getProposal('add milk');
  await owner.submitChanges([{ resource: 'list', id: 'groceries', action: 'delete' }]);
  assert.equal((await decideProposal(id, 'confirm')).status, 'outdated');
});

test('cards create one shopping list in a household that has none', async () => {
  const { owner, getProposal, decideProposal, getReply } = await createHousehold();
  await owner.submitChanges([{ resource: 'list', id: 'groceries', action: 'delete' }]);
  const proposals = [
    await getProposal('add milk to shopping'),
    await getProposal('add tea to shopping'),
  ];
  for (const { id } of proposals) await decideProposal(id, 'confirm');
  assert.equal(
    (await getReply('read the shopping list')).text,
    'Shopping has 2 items:\n• Milk\n• Tea',
  );
});

test('saving a card in an editor confirms it as edited', async () => {
  const { owner, getProposal, decideProposal } = await createHousehold();
  const { id, action } = await getProposal('dentist Friday at 3');
  await owner.submitChanges([
    { resource: 'event', id, action: 'create', fields: { ...action.fields, title: 'Braces' } },
  ]);
  const proposal = await decideProposal(id, 'cancel');
  assert.deepEqual([proposal.status, proposal.action.fields.title], ['confirmed', 'Braces']);
});

test('another household’s record with the same id leaves a card alone', async () => {
  const { getProposal, decideProposal } = await createHousehold();
  const { id, action } = await getProposal('piano Friday at 3');
  await (
    await createOwner(server)
  ).submitChanges([{ resource: 'event', id, action: 'create', fields: action.fields }]);
  assert.equal((await decideProposal(id, 'cancel')).status, 'cancelled');
});

test('a wall confirms its own card although it cannot create records', async () => {
  const { owner, wall } = await createHousehold();
  const frame = createAssistantClient(wall, wall.id);
  const { reply } = await frame.sendMessage('add milk');
  await frame.decideProposal(reply.proposedAction.cards[0].id, 'confirm');
  assert.equal((await listRecords(owner, 'listItem'))[0].text, 'Milk');
});

test('a wall’s confirmed check is recorded under the device', async () => {
  const { owner, wall, confirmRequest } = await createHousehold();
  await confirmRequest('Maya dishes daily 2 points');
  const frame = createAssistantClient(wall, wall.id);
  const { reply } = await frame.sendMessage('tick off the dishes');
  await frame.decideProposal(reply.proposedAction.cards[0].id, 'confirm');
  assert.equal((await listRecords(owner, 'choreCheck'))[0].doneBy, wall.id);
});

test('Confirm is refused once the plan no longer includes the assistant', async () => {
  const { owner, getProposal, decideProposal } = await createHousehold();
  const { id } = await getProposal('add milk');
  await setTier(server, owner.id, 'premium');
  await assert.rejects(decideProposal(id, 'confirm'), { code: 'tier_required' });
});
