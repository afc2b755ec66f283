import { getChromiumLaunchOptions } from '@alcove/dev/chromium';
import { setTier, type Account } from '@alcove/dev/server/accounts';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { test as base, expect } from '../support/fixtures';
import {
  getRecordingPath,
  installDictation,
  installScriptedMicrophone,
  installVoices,
  spyOnMicrophone,
} from '../support/voice';

const READY_TEXT = 'Say “Hey Alcove”';
const ENGINE_URL_PATTERN = /speech-model|recognizer|soundswallower/;

interface Frame {
  wall: Page;
  deviceId: string;
  setWakeWord: (wakeWord: boolean) => Promise<void>;
}

const test = base.extend<{ frame: Frame }>({
  frame: async ({ owner, openPairedWall }, provide) => {
    const { wall, deviceId } = await openPairedWall(owner, 'frame', {
      permissions: ['microphone'],
    });
    const setWakeWord = (wakeWord: boolean) =>
      owner.submitChanges([
        { resource: 'deviceSettings', id: deviceId, action: 'update', fields: { wakeWord } },
      ]);
    await provide({ wall, deviceId, setWakeWord });
  },
});

// Chromium's own capture device plays this recording in a loop.
test.use({
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${getRecordingPath('go-to-sleep')}`,
  ]),
});

async function enableScriptedVoice({ wall, setWakeWord }: Frame) {
  const playRecording = await installScriptedMicrophone(wall);
  await setWakeWord(true);
  await expect(wall.getByText(READY_TEXT)).toBeVisible();
  return playRecording;
}

async function listItemTexts(owner: Account): Promise<string[]> {
  return (await owner.pullRecords()).list('listItem').map(({ text }) => text);
}

async function listCachedUrls(wall: Page): Promise<string[]> {
  await wall.waitForFunction(() => navigator.serviceWorker.controller);
  return wall.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => url);
  });
}

test('the frame wakes and obeys a recording at its microphone', async ({ frame }) => {
  await frame.setWakeWord(true);
  await expect(frame.wall.getByText('“go to sleep”')).toBeAttached();
  await expect(frame.wall.getByRole('button', { name: 'Wake the screen' })).toBeVisible();
});

test('by default the microphone stays closed and no engine is downloaded', async ({
  frame: { wall },
}) => {
  const requestedUrls: string[] = [];
  wall.context().on('request', (request) => requestedUrls.push(request.url()));
  await wall.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      new Promise(() => (document.title = 'microphone opened'));
  });
  await wall.reload();
  await expect(wall.getByTestId('dimmer')).toBeAttached();

  const urls = [...(await listCachedUrls(wall)), ...requestedUrls];
  expect(urls.filter((url) => ENGINE_URL_PATTERN.test(url))).toEqual([]);
  await expect(wall).toHaveTitle('Alcove');
});

test('turning the setting off closes the microphone and ends the worker', async ({
  frame: { wall, setWakeWord },
}) => {
  const listTrackStates = await spyOnMicrophone(wall);
  await setWakeWord(true);
  await expect.poll(() => wall.workers()).toHaveLength(1);
  expect(await listTrackStates()).toEqual(['live']);

  await setWakeWord(false);
  await expect.poll(listTrackStates).toEqual(['ended']);
  await expect.poll(() => wall.workers()).toHaveLength(0);
});

test('a frame that has used voice control obeys after restarting offline', async ({ frame }) => {
  const { wall } = frame;
  await wall.waitForFunction(() => navigator.serviceWorker.controller);
  await enableScriptedVoice(frame);
  await expect
    .poll(async () => (await listCachedUrls(wall)).filter((url) => url.endsWith('dict.txt')))
    .toHaveLength(2);

  await wall.context().setOffline(true);
  await wall.reload();
  await expect(wall.getByRole('button', { name: 'Wake the screen' })).toBeVisible();
});

test('an item is added only after a spoken "yes"', async ({ owner, frame }) => {
  const playRecording = await enableScriptedVoice(frame);
  await playRecording('add-milk');
  const card = frame.wall.getByRole('article', { name: /^Add to/ });
  await expect(card).toContainText('Milk');
  await expect(card).toContainText('Say “yes” or “cancel”');
  expect(await listItemTexts(owner)).toEqual([]);

  await playRecording('yes');
  await expect.poll(() => listItemTexts(owner)).toEqual(['Milk']);
});

test('a card is confirmed by touch', async ({ owner, frame }) => {
  const playRecording = await enableScriptedVoice(frame);
  await playRecording('add-milk');
  await expect(frame.wall.getByRole('article')).toBeVisible();
  await expectNoSeriousViolations(frame.wall);

  await frame.wall.getByRole('button', { name: 'Confirm' }).click();
  await expect.poll(() => listItemTexts(owner)).toEqual(['Milk']);
});

test('answers are spoken with a local voice', async ({ frame }) => {
  const listSpokenVoices = await installVoices(frame.wall);
  const playRecording = await enableScriptedVoice(frame);
  await playRecording('add-milk');
  await expect.poll(listSpokenVoices).toEqual(['local']);
});

test('a free sentence goes to on-device recognition', async ({ frame }) => {
  const listStarts = await installDictation(frame.wall, {
    transcript: 'book the dentist on Tuesday at 3pm',
    supportsLocal: true,
  });
  const playRecording = await enableScriptedVoice(frame);
  await playRecording('unknown-request');
  await expect(frame.wall.getByRole('article', { name: 'New event' })).toContainText('Tuesday');
  expect(await listStarts()).toEqual([true]);
});

test('a free sentence is rejected where the browser would upload it', async ({ frame }) => {
  const listStarts = await installDictation(frame.wall, {
    transcript: 'uploaded',
    supportsLocal: false,
  });
  const playRecording = await enableScriptedVoice(frame);
  await playRecording('unknown-request');
  await expect(frame.wall.getByText('Sorry, I didn’t catch that.')).toBeVisible();
  expect(await listStarts()).toEqual([]);
});

test('the frame listens again after its worker fails', async ({ frame }) => {
  const { wall } = frame;
  const playRecording = await enableScriptedVoice(frame);
  const newWorker = wall.waitForEvent('worker');
  await wall
    .workers()[0]
    .evaluate(() => setTimeout(() => reportError(new Error('engine failure')), 100));
  await newWorker;
  await expect(wall.getByText(READY_TEXT)).toBeVisible();

  await playRecording('hey-alcove');
  await expect(wall.getByText('Listening…')).toBeVisible();
});

test('a blocked microphone is reported until it is allowed', async ({
  owner,
  frame: { wall, deviceId, setWakeWord },
}) => {
  const hasMicrophone = async () =>
    (await owner.pullRecords()).get('device', deviceId)?.hasMicrophone;
  await wall.context().clearPermissions();
  await wall.context().grantPermissions([]);
  await setWakeWord(true);
  await expect(wall.getByText('Allow the microphone')).toBeVisible();
  await expect.poll(hasMicrophone).toBe(false);

  await wall.context().grantPermissions(['microphone']);
  await expect.poll(hasMicrophone).toBe(true);
});

test('a plan without the assistant shows a message and opens no microphone', async ({
  server,
  owner,
  frame: { wall, setWakeWord },
}) => {
  const listTrackStates = await spyOnMicrophone(wall);
  await setTier(server, owner.id, 'premium');
  await setWakeWord(true);
  await expect(wall.getByText('Voice control needs the AI plan')).toBeVisible();
  expect(await listTrackStates()).toEqual([]);
});
