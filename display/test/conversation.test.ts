import type { AssistantReply, Proposal } from '@alcove/shared/contract/assistant';
import { createTierError } from '@alcove/shared/contract/errors';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { Conversation, type ConversationServices } from '../src/voice/Conversation';

const UNKNOWN_SPEECH = { type: 'unknownSpeech', samples: new Float32Array() } as const;

function createProposal(id: string, status: Proposal['status'] = 'open'): Proposal {
  return {
    id,
    status,
    action: {
      kind: 'listItems',
      listId: 'list',
      listName: 'Shopping',
      items: [id],
      duplicateItems: [],
    },
  };
}

function createReply(...proposalIds: string[]): AssistantReply {
  return {
    kind: 'proposal',
    text: 'Add it?',
    choices: [],
    proposedAction: { cards: proposalIds.map((id) => createProposal(id)) },
  };
}

async function startConversation(
  context: TestContext,
  overrides: Partial<ConversationServices> = {},
) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const calls: string[] = [];
  const modes: string[] = [];
  const conversation = new Conversation({
    setMode: ({ name }) => modes.push(name),
    transcribeSpeech: async () => '',
    speakText: async () => {},
    runCommand(command) {
      calls.push(`run ${command}`);
      return 'Done';
    },
    async sendMessage(text) {
      calls.push(`send ${text}`);
      return createReply('milk');
    },
    async decideProposal(id, decision) {
      calls.push(`${decision} ${id}`);
      return createProposal(id, decision === 'confirm' ? 'confirmed' : 'cancelled');
    },
    ...overrides,
  });
  await conversation.handleEvent({ type: 'wake' });
  async function sayPhrases(...texts: string[]) {
    for (const text of texts) await conversation.handleEvent({ type: 'transcript', text });
  }
  return { conversation, calls, modes, sayPhrases, getState: conversation.state.getState };
}

test('runs a frame command without the server', async (context) => {
  const { calls, sayPhrases } = await startConversation(context);
  await sayPhrases('Next photo, please.');
  assert.deepEqual(calls, ['run next']);
});

test('closes after the acknowledgement has been shown', async (context) => {
  const { sayPhrases, getState } = await startConversation(context);
  await sayPhrases('next');
  assert.equal(getState().phase, 'answering');
  context.mock.timers.runAll();
  assert.equal(getState().phase, 'idle');
});

test('decides several cards in order', async (context) => {
  const { calls, sayPhrases } = await startConversation(context, {
    sendMessage: async () => createReply('milk', 'dentist'),
  });
  await sayPhrases('add milk and book the dentist', 'yes', 'no');
  assert.deepEqual(calls, ['confirm milk', 'cancel dentist']);
});

test('takes "stop" as Cancel while a card is open', async (context) => {
  const { calls, sayPhrases } = await startConversation(context);
  await sayPhrases('add milk', 'stop');
  assert.deepEqual(calls, ['send add milk', 'cancel milk']);
});

test('keeps a card open and undecided after unknown speech', async (context) => {
  const { conversation, calls, sayPhrases, getState } = await startConversation(context);
  await sayPhrases('add milk');
  await conversation.handleEvent(UNKNOWN_SPEECH);
  assert.deepEqual(calls, ['send add milk']);
  assert.equal(getState().proposals.length, 1);
});

test('keeps a card open when Confirm fails', async (context) => {
  const { sayPhrases, getState } = await startConversation(context, {
    decideProposal: () => Promise.reject(new Error('offline')),
  });
  await sayPhrases('add milk', 'yes');
  assert.equal(getState().text, 'Assistant unavailable, try again');
  assert.equal(getState().proposals.length, 1);
});

test('names the plan when the server refuses the tier', async (context) => {
  const { sayPhrases, getState } = await startConversation(context, {
    sendMessage: () => Promise.reject(createTierError('assistant')),
  });
  await sayPhrases('add milk');
  assert.match(getState().text, /AI plan/);
});

test('stops listening after three unknown utterances', async (context) => {
  const { conversation, modes } = await startConversation(context);
  for (let count = 0; count < 3; count++) await conversation.handleEvent(UNKNOWN_SPEECH);
  assert.deepEqual(modes, ['command', 'command', 'command', 'wake']);
});

test('pauses recognition while it speaks', async (context) => {
  let modeWhileSpeaking;
  const { modes, sayPhrases } = await startConversation(context, {
    async speakText() {
      modeWhileSpeaking = modes.at(-1);
    },
  });
  await sayPhrases('add milk');
  assert.deepEqual([modeWhileSpeaking, modes.at(-1)], ['paused', 'command']);
});

test('discards a reply that arrives after closing', async (context) => {
  const { conversation, getState } = await startConversation(context);
  const request = conversation.submitText('add milk');
  conversation.close();
  await request;
  assert.equal(getState().phase, 'idle');
});
