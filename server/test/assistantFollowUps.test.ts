import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssistantHousehold } from './support/assistantHousehold';
import { startTestServer } from './support/server';

const server = await startTestServer();

async function createHouseholdWith(...requests: string[]) {
  const household = await createAssistantHousehold(server);
  for (const text of requests) await household.confirmRequest(text);
  return household;
}

const CORRECTED_RESULTS = {
  'an hour later': { start: '2029-10-27T11:00' },
  pm: { start: '2029-10-27T22:00' },
  'the day after': { start: '2029-10-28T10:00' },
  'mvoe the swim to 11': { start: '2029-10-27T11:00' },
  'no, swim meet': { title: 'Swim meet' },
};

for (const [correction, expected] of Object.entries(CORRECTED_RESULTS)) {
  test(`"${correction}" corrects the open event card`, async () => {
    const { getSummary } = await createHouseholdWith();
    const summary = await getSummary('swim Saturday at 10', correction);
    assert.deepEqual(summary, { ...summary, kind: 'event', ...expected });
  });
}

test('"and Sunday" leaves the card for Saturday open', async () => {
  const { sendMessage } = await createHouseholdWith();
  await sendMessage('swim Saturday at 10');
  const { reply, closedProposals } = await sendMessage('and Sunday');
  assert.match(reply.text, /Swim on Sunday/);
  assert.deepEqual(closedProposals, []);
});

test('an item of the open card can be substituted', async () => {
  const { getSummary } = await createHouseholdWith();
  const { items } = await getSummary('add apples and pears', 'plums instead of apples');
  assert.deepEqual(items, ['Plums', 'Pears']);
});

test('"and napkins" continues a confirmed list card', async () => {
  const { getSummary } = await createHouseholdWith('add socks to packing');
  assert.deepEqual(await getSummary('and napkins'), {
    kind: 'listItems',
    list: 'Packing 🧳',
    items: ['Napkins'],
  });
});

test('a day offered for a period answers the question', async () => {
  const { getReply, getSummary } = await createHouseholdWith();
  const { choices } = await getReply('add vet next week');
  assert.equal((await getSummary(choices.at(-1))).start, '2029-11-04');
});

test('"it" means the event of the last answer', async () => {
  const { getSummary } = await createHouseholdWith('haircut Friday at 11', 'vet tomorrow at 9');
  const { title, start } = await getSummary('when is the haircut', 'move it to 2');
  assert.deepEqual([title, start], ['Haircut', '2029-10-26T14:00']);
});

test('one of several matching events can be chosen by its member', async () => {
  const { getReply } = await createHouseholdWith(
    'Maya dentist Friday at 3',
    'José dentist Monday at 4',
  );
  assert.match((await getReply('cancel the dentist', 'jose’s')).text, /^Delete José dentist/);
});

test('"no soccer" deletes the soccer practice of that day', async () => {
  const { getReply } = await createHouseholdWith('soccer practice every Friday at 5');
  assert.match((await getReply('no soccer friday')).text, /^Delete Soccer practice/);
});

test('"no school" is added beside the school play', async () => {
  const { getReply } = await createHouseholdWith('school play Friday at 5');
  assert.match((await getReply('no school friday')).text, /^Add No school/);
});

test('a series moved "from now on" keeps its new time after the clock change', async () => {
  const { getReply } = await createHouseholdWith(
    'piano every Friday at 4',
    'move piano to 6 from now on',
  );
  assert.match((await getReply('what is on November 9')).text, /at 6\sPM/);
});

test('a series can move to another weekday', async () => {
  const { getReply } = await createHouseholdWith(
    'piano every Friday at 4',
    'move piano to Thursdays',
  );
  assert.match((await getReply('what is on next week')).text, /^Piano is on Thursday, November 1/);
});

test('a series deleted from a date keeps its earlier occurrences', async () => {
  const { getReply } = await createHouseholdWith(
    'piano every Friday at 4',
    'cancel piano from November 9 for good',
  );
  assert.match((await getReply('what is on in November')).text, /^Piano is on Friday, November 2/);
});

test('Undo restores a deleted series', async () => {
  const { getProposal, decideProposal, getReply } =
    await createHouseholdWith('piano every Friday at 4');
  const { choices } = await getReply('cancel piano');
  const { id } = await getProposal(choices[0]);
  await decideProposal(id, 'confirm');
  assert.match((await getReply('what is on next week')).text, /nothing/);
  await decideProposal(id, 'undo');
  assert.match((await getReply('what is on next week')).text, /^Piano/);
});
