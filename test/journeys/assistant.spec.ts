import { createPairedDevice } from '@alcove/dev/server/accounts';
import { createAssistantClient } from '@alcove/dev/server/assistantClient';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { test as base, expect } from '../support/fixtures';
import { enableSwitches, openDeviceTab, pressButton } from '../support/phone';

const test = base.extend<{ deviceId: string; phone: Page }>({
  deviceId: async ({ server, owner }, provide) =>
    provide((await createPairedDevice(server, owner, 'frame', 'Hallway')).id),
  phone: async ({ owner, deviceId, openPhone }, provide) => {
    await owner.createRecord('list', { name: 'Shopping', kind: 'shopping' });
    const { name } = (await owner.pullRecords()).get('device', deviceId);
    const phone = await openPhone(owner.session);
    await openDeviceTab(phone, name, 'Assistant');
    await expect(phone.getByText('What do you need?')).toBeVisible();
    await provide(phone);
  },
});

const getMessageField = (phone: Page) => phone.getByRole('textbox', { name: 'Message' });

async function sendText(phone: Page, text: string): Promise<void> {
  await getMessageField(phone).fill(text);
  await pressButton(phone, 'Send');
}

function sayWords(phone: Page, utterance: string): Promise<void> {
  return phone.evaluate((words) => postMessage({ utterance: words }), utterance);
}

/** Returns a function that lists what the phone has said aloud since this call. */
async function recordSpokenReplies(phone: Page) {
  const replies = await phone.evaluateHandle(() => {
    const texts: string[] = [];
    addEventListener('message', ({ data }) => data?.spokenReply && texts.push(data.spokenReply));
    return texts;
  });
  return () => replies.jsonValue();
}

test('acceptance 10: saying "add milk to shopping" and confirming puts the item in Shopping', async ({
  phone,
  owner,
}) => {
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Speak');
  await sayWords(phone, 'add milk to shopping');
  await expect(phone.getByTestId('proposalCard')).toContainText(/Add to Shopping.*Milk/);
  expect((await owner.pullRecords()).list('listItem')).toEqual([]);
  await expectNoSeriousViolations(phone);

  await pressButton(phone, 'Confirm');
  await pressButton(phone, 'View');
  await expect(phone.getByRole('heading', { name: 'Shopping' })).toBeVisible();
  await expect(phone.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
});

test('a spoken request keeps typed text, is answered aloud and takes a spoken yes', async ({
  phone,
  owner,
}) => {
  const listSpokenReplies = await recordSpokenReplies(phone);
  await getMessageField(phone).fill('add eggs');
  await pressButton(phone, 'Speak');
  await sayWords(phone, 'and jam');
  await expect.poll(listSpokenReplies).toEqual(['Add Eggs and Jam to Shopping?']);
  await sayWords(phone, 'yes please');
  await expect(phone.getByTestId('proposalCard')).toContainText('Done');
  expect((await owner.pullRecords()).list('listItem')).toHaveLength(2);
});

test('a muted phone stays silent and still takes a spoken cancel', async ({ phone }) => {
  const listSpokenReplies = await recordSpokenReplies(phone);
  await pressButton(phone, 'Mute spoken replies');
  await pressButton(phone, 'Speak');
  await sayWords(phone, 'add eggs');
  await expect(phone.getByTestId('proposalCard')).toBeVisible();
  await sayWords(phone, 'cancel');
  await expect(phone.getByTestId('proposalCard')).toContainText('Cancelled');
  expect(await listSpokenReplies()).toEqual([]);
});

test('with the microphone denied, chat works by text', async ({ phone }) => {
  await enableSwitches(phone, ['microphonePermissionDenied']);
  await pressButton(phone, 'Speak');
  await expect(phone.getByText('You can still type.')).toBeVisible();
  await sendText(phone, 'what’s on tomorrow?');
  await expect(phone.getByText('There’s nothing on the calendar tomorrow.')).toBeVisible();
});

test('a card edited in the event editor is confirmed as edited and can be undone', async ({
  phone,
  owner,
}) => {
  const listTitles = async () =>
    (await owner.pullRecords()).list('event').map(({ title }) => title);
  await pressButton(phone, 'Add dentist Tuesday at 3pm');
  await pressButton(phone, 'Edit');
  await phone.getByRole('textbox', { name: 'Title' }).fill('Braces');
  await pressButton(phone, 'Save');
  await expect(phone.getByTestId('proposalCard')).toContainText(/Braces.*Done/);
  await expect.poll(listTitles).toEqual(['Braces']);
  await pressButton(phone, 'Undo');
  await expect(phone.getByTestId('proposalCard')).toContainText('Undone');
  expect(await listTitles()).toEqual([]);
});

test('a list card is edited line by line, and can be undone', async ({ phone, owner }) => {
  const listTexts = async () =>
    (await owner.pullRecords())
      .list('listItem')
      .map(({ text }) => text)
      .sort();
  await sendText(phone, 'add milk and eggs');
  await pressButton(phone, 'Edit');
  await phone.getByRole('textbox', { name: 'Items' }).fill('Oat milk\nEggs\nJam');
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Save');
  await expect(phone.getByTestId('proposalCard')).toContainText(/Oat milk.*Eggs.*Jam.*Done/);
  await expect.poll(listTexts).toEqual(['Eggs', 'Jam', 'Oat milk']);
  await pressButton(phone, 'Undo');
  await expect.poll(listTexts).toEqual([]);
});

test('an open card says so when its list is deleted', async ({ phone, owner }) => {
  await sendText(phone, 'add milk');
  await expect(phone.getByTestId('proposalCard')).toBeVisible();
  const [{ id }] = (await owner.pullRecords()).list('list');
  await owner.submitChanges([{ resource: 'list', id, action: 'delete' }]);
  await expect(phone.getByTestId('proposalCard')).toContainText('changed since you asked');
});

test('a message that the model refuses is kept and can be resent', async ({ phone, standIns }) => {
  standIns.languageModel.setScript('refuses');
  await sendText(phone, 'why is the sky blue');
  await expect(phone.getByText('Assistant unavailable, try again')).toBeVisible();
  await expectNoSeriousViolations(phone);
  standIns.languageModel.setScript('cannot help');
  await pressButton(phone, 'Resend');
  await expect(phone.getByText('I can’t help with that.')).toBeVisible();
  await expect(phone.getByText('why is the sky blue')).toHaveCount(1);
});

test('an unanswered message is still there after leaving the device', async ({
  phone,
  standIns,
}) => {
  standIns.languageModel.setScript('refuses');
  await sendText(phone, 'why is the sky blue');
  await expect(phone.getByText('Assistant unavailable, try again')).toBeVisible();
  standIns.languageModel.setScript('cannot help');
  await pressButton(phone, 'Back');
  await openDeviceTab(phone, 'Hallway', 'Assistant');
  await expect(phone.getByText('why is the sky blue')).toBeVisible();
});

test('Stop ends the wait for a reply', async ({ phone, standIns }) => {
  standIns.languageModel.setScript('never replies');
  await sendText(phone, 'why is the sky blue');
  await pressButton(phone, 'Stop');
  standIns.languageModel.setScript('cannot help');
  await expect(phone.getByText('Stopped before the reply came.')).toBeVisible();
});

test('a message and a confirmation from another phone appear without a reload', async ({
  phone,
  owner,
  deviceId,
}) => {
  const otherPhone = createAssistantClient(owner, deviceId);
  const { reply } = await otherPhone.sendMessage('add milk');
  await expect(phone.getByTestId('proposalCard')).toContainText('Milk');
  await otherPhone.decideProposal(reply.proposedAction.cards[0].id, 'confirm');
  await expect(phone.getByTestId('proposalCard')).toContainText('Done');
});

test('history loads older pages on scrolling and can be cleared', async ({
  phone,
  owner,
  deviceId,
}) => {
  const otherPhone = createAssistantClient(owner, deviceId);
  for (const text of ['add quinces to shopping', ...Array(21).fill('thanks')])
    await otherPhone.sendMessage(text);
  await expect(async () => {
    await phone.getByRole('log').evaluate((log) => (log.scrollTop = log.scrollHeight));
    await expect(phone.getByTestId('proposalCard')).toContainText('Quinces', { timeout: 500 });
  }).toPass();

  phone.once('dialog', (dialog) => dialog.accept());
  await pressButton(phone, 'Clear history');
  await expect(phone.getByText('What do you need?')).toBeVisible();
});
