import { createMember, createPairedDevice } from '@alcove/dev/server/accounts';
import { createAssistantClient } from '@alcove/dev/server/assistantClient';
import { HOUR_MS } from '@alcove/shared/calendar/dates';
import { listMessagesEndpoint } from '@alcove/shared/contract/assistant';
import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assistantMessages } from '../src/models/assistant';
import { createAssistantHousehold } from './support/assistantHousehold';
import { startTestServer } from './support/server';

const server = await startTestServer();
const createHousehold = () => createAssistantHousehold(server);

test('one message can give two cards', async () => {
  const { getReply } = await createHousehold();
  const { proposedAction } = await getReply('Add milk and book the dentist Friday at 3');
  assert.deepEqual(
    proposedAction.cards.map(({ action }) => action.kind),
    ['listItems', 'event'],
  );
});

test('an event takes its category and members from the household', async () => {
  const { getProposal } = await createHousehold();
  const { fields } = (await getProposal('Maya’s dentist Friday at 3')).action;
  assert.deepEqual([fields.categoryId, fields.memberIds], ['health', ['maya']]);
});

test('a correction replaces the open card and keeps its other parts', async () => {
  const { getProposal, sendMessage } = await createHousehold();
  const first = await getProposal('dentist Friday at 3 for 30 minutes');
  const { reply, closedProposals } = await sendMessage('make it 4pm');
  assert.deepEqual(closedProposals, [{ ...first, status: 'replaced' }]);
  assert.deepEqual(reply.proposedAction.cards[0].action.fields.time, {
    allDay: false,
    start: '2029-10-26T20:00:00.000Z',
    end: '2029-10-26T20:30:00.000Z',
  });
});

test('a card stays correctable across a question', async () => {
  const { getSummary } = await createHousehold();
  assert.equal(
    (await getSummary('dentist Friday at 3', 'am I free Friday at 4', 'make it 4')).start,
    '2029-10-26T16:00',
  );
});

test('items can be added to and removed from the open card', async () => {
  const { getSummary } = await createHousehold();
  assert.deepEqual((await getSummary('add milk and jam', 'and eggs', 'not the milk')).items, [
    'Jam',
    'Eggs',
  ]);
});

test('a correction after Confirm proposes to move the event', async () => {
  const { confirmRequest, getSummary } = await createHousehold();
  await confirmRequest('dentist Friday at 3');
  const { kind, start } = await getSummary('actually make it 5');
  assert.deepEqual([kind, start], ['moveEvent', '2029-10-26T17:00']);
});

test('missing parts are asked for one at a time', async () => {
  const { getReply, getSummary } = await createHousehold();
  assert.deepEqual((await getReply('new chore dust the shelves')).choices, [
    'Alex',
    'José',
    'Maya',
  ]);
  assert.deepEqual(await getSummary('Maya', 'weekends'), {
    kind: 'chore',
    title: 'Dust the shelves',
    assignee: 'Maya',
    days: [6, 7],
    points: 1,
  });
});

test('a weekday that answers a question about next week falls in next week', async () => {
  const { getSummary } = await createHousehold();
  assert.equal((await getSummary('book a haircut next week', 'friday')).start, '2029-11-02');
});

test('a message does not continue another member’s card', async () => {
  const { owner, wall, getReply } = await createHousehold();
  await getReply('dentist Friday at 3');
  const other = createAssistantClient(await createMember(server, owner), wall.id);
  assert.deepEqual((await other.sendMessage('make it 4pm')).reply.proposedAction, undefined);
});

test('a message does not continue a card from an hour ago', async () => {
  const { getReply } = await createHousehold();
  await getReply('dentist Friday at 3');
  server.clock.advanceTime(HOUR_MS);
  assert.deepEqual((await getReply('make it 4pm')).proposedAction, undefined);
});

test('several matching events are offered as choices', async () => {
  const { confirmRequest, getReply, getProposal } = await createHousehold();
  await confirmRequest('lunch with Ana tomorrow at 12');
  await confirmRequest('lunch with Bo Friday at 1');
  const { choices } = await getReply('cancel lunch');
  assert.equal(choices.length, 2);
  assert.equal((await getProposal(choices[1])).action.title, 'Lunch with Bo');
});

test('an event months ahead is found whatever its accents', async () => {
  const { confirmRequest, getReply } = await createHousehold();
  await confirmRequest('Crèche check-up June 5 at 2pm');
  assert.match(
    (await getReply('when is the creche checkup')).text,
    /Wednesday, June 5, 2030 at 2\sPM/,
  );
});

test('answers follow skipped and moved occurrences', async () => {
  const { confirmRequest, getReply } = await createHousehold();
  await confirmRequest('swimming every day at 5');
  await confirmRequest('cancel swimming tomorrow');
  await confirmRequest('move swimming on Thursday to December 25 at 9am');
  assert.match((await getReply('what’s on tomorrow')).text, /nothing/);
  assert.match((await getReply('what about Thursday')).text, /nothing/);
  assert.match((await getReply('and Friday')).text, /Swimming/);
});

test('availability considers only the hours asked about', async () => {
  const { confirmRequest, getReply } = await createHousehold();
  await confirmRequest('recital Saturday at 2');
  assert.match((await getReply('am I free Saturday morning')).text, /^You’re free/);
  assert.match((await getReply('am I free Saturday afternoon')).text, /Recital, 2\sPM/);
});

test('"after" and "before" a time cover the rest of the day', async () => {
  const { confirmRequest, getReply } = await createHousehold();
  await confirmRequest('recital Saturday at 8pm');
  assert.match((await getReply('am I free after 5 on Saturday')).text, /Recital/);
  assert.match((await getReply('am I free before 5 on Saturday')).text, /^You’re free/);
});

test('a list is read in order, without its ticked items', async () => {
  const { confirmRequest, getReply } = await createHousehold();
  await confirmRequest('add tea, jam and bread to groceries');
  await confirmRequest('tick off the jam');
  assert.equal(
    (await getReply('what is on the shopping list')).text,
    'Groceries has 2 items:\n• Tea\n• Bread',
  );
});

test('a ticked chore counts towards the points', async () => {
  const { confirmRequest, getReply } = await createHousehold();
  await confirmRequest('Maya feeds the fish daily for 3 points');
  await confirmRequest('Maya fed the fish');
  assert.equal(
    (await getReply('how many points does Maya have')).text,
    'Maya has 3 points this week.',
  );
});

test('a resent message is stored once', async () => {
  const { sendMessage } = await createHousehold();
  const [first, second] = await Promise.all([
    sendMessage('add milk', 'same'),
    sendMessage('add milk', 'same'),
  ]);
  assert.deepEqual(second, first);
});

test('history is paged from the newest message', async () => {
  const { owner, wall, getReply } = await createHousehold();
  const texts = Array.from({ length: 25 }, (_, index) => `note ${index}`);
  await getReply(...texts);
  const first = await owner.api.call(listMessagesEndpoint, { query: { deviceId: wall.id } });
  const second = await owner.api.call(listMessagesEndpoint, {
    query: { deviceId: wall.id, cursor: first.nextCursor },
  });
  assert.deepEqual(
    [...first.messages, ...second.messages].map(({ text }) => text),
    texts.toReversed(),
  );
  assert.equal(second.nextCursor, null);
});

test('history is deleted with its device', async () => {
  const { owner, wall, getReply } = await createHousehold();
  await getReply('add milk');
  await owner.submitChanges([{ resource: 'device', id: wall.id, action: 'delete' }]);
  assert.equal(
    await server.services.database.$count(
      assistantMessages,
      eq(assistantMessages.deviceId, wall.id),
    ),
    0,
  );
});

test('a wall cannot write to another device’s history', async () => {
  const { owner, wall } = await createHousehold();
  const otherWall = await createPairedDevice(server, owner, 'frame');
  await assert.rejects(createAssistantClient(otherWall, wall.id).sendMessage('help'), {
    status: 403,
  });
});
