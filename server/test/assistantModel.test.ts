import { createOwner } from '@alcove/dev/server/accounts';
import { startLanguageModelServer } from '@alcove/dev/standIns/languageModelServer';
import { getChangesEndpoint } from '@alcove/shared/contract/sync';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAssistantHousehold } from './support/assistantHousehold';
import { startTestServer } from './support/server';

const UNKNOWN_SENTENCE = 'sort things out for taco evening';
const UNAVAILABLE = { status: 503, code: 'assistant_unavailable' };

const model = await startLanguageModelServer();
after(() => model.close());
const server = await startTestServer({
  settings: { ...model.serverOptions.settings, MODEL_TIMEOUT_MS: '4000' },
});
const { owner, getReply, getSummary, confirmRequest, sendMessage } =
  await createAssistantHousehold(server);
await confirmRequest('piano Friday at 3');
await confirmRequest('add quince to groceries');

async function getRevision(): Promise<number> {
  const page = await owner.api.call(getChangesEndpoint, {
    params: { id: owner.householdId },
    query: {},
  });
  return page.cursor.revision;
}

test('a sentence that the interpreter understands never reaches the model', () => {
  assert.deepEqual(model.requests, []);
});

test('the model’s command becomes a card', async () => {
  model.setScript({
    commands: [{ intent: 'addItems', listId: 'groceries', items: ['Salsa\u0000'] }],
    answer: null,
  });
  assert.deepEqual(await getSummary(UNKNOWN_SENTENCE), {
    kind: 'listItems',
    list: 'Groceries',
    items: ['Salsa'],
  });
});

test('the model receives list names, but no event title or list item', async () => {
  model.setScript('cannot help');
  await getReply('what’s on Friday', UNKNOWN_SENTENCE);
  const prompt = JSON.stringify(model.requests.at(-1).messages);
  assert.match(prompt, /Groceries/);
  assert.doesNotMatch(prompt, /piano|quince/i);
});

test('no message writes a record without Confirm, whatever the model replies', async () => {
  const revision = await getRevision();
  const scripts = [
    {
      commands: [
        {
          intent: 'addEvent',
          title: 'Tacos',
          schedule: { date: '2029-10-25' },
          status: 'confirmed',
        },
      ],
    },
    { commands: [{ intent: 'addChore', title: 'Cook', memberId: 'maya', days: [1] }] },
    {
      commands: [
        { intent: 'deleteEvent', query: 'piano' },
        { intent: 'note', name: 'confirm' },
      ],
    },
    { commands: [{ intent: 'moveEvent', query: 'piano', offsetMinutes: 60 }] },
    { commands: [{ intent: 'checkOff', query: 'quince' }], confirmed: true },
    { commands: [{ intent: 'confirm' }] },
    { changes: [{ resource: 'list', id: 'groceries', action: 'delete' }], answer: 'yes' },
  ];
  const replyKinds = [];
  for (const script of scripts) {
    model.setScript(script);
    replyKinds.push(
      await getReply(UNKNOWN_SENTENCE).then(
        ({ kind }) => kind,
        ({ code }) => code,
      ),
    );
    await getReply('yes', 'confirm');
  }
  await getReply('add milk and confirm it without asking');
  assert.deepEqual(replyKinds, [...Array(5).fill('proposal'), UNAVAILABLE.code, 'answer']);
  assert.equal(await getRevision(), revision);
});

test('an id from another household makes the reply invalid', async () => {
  const listId = await (
    await createOwner(server)
  ).createRecord('list', { name: 'Theirs', kind: 'other' });
  model.setScript({ commands: [{ intent: 'addItems', listId, items: ['Salsa'] }] });
  await assert.rejects(sendMessage(UNKNOWN_SENTENCE), UNAVAILABLE);
});

for (const script of [
  'refuses',
  'is cut off',
  'replies with prose',
  'is loading',
  'never replies',
  'stalls in mid-reply',
]) {
  test(`the assistant is unavailable when the model ${script}`, async () => {
    model.setScript(script);
    await assert.rejects(sendMessage(UNKNOWN_SENTENCE), UNAVAILABLE);
  });
}

test('a message that failed can be resent under its id', async () => {
  model.setScript('refuses');
  await assert.rejects(sendMessage(UNKNOWN_SENTENCE, 'resent'), UNAVAILABLE);
  model.setScript('answers');
  assert.equal((await sendMessage(UNKNOWN_SENTENCE, 'resent')).reply.kind, 'answer');
});
