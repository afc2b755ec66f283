import { limitStorageQuota } from '@alcove/dev/limitStorageQuota';
import { generateClip } from '@alcove/dev/media/generateClip';
import { sendVideo } from '@alcove/dev/media/sendVideo';
import { publishMessage } from '@alcove/server/services/live/publish';
import { pairDeviceEndpoint } from '@alcove/shared/contract/devices';
import { sendPlaybackCommandEndpoint } from '@alcove/shared/contract/playback';
import { expectNoSeriousViolations } from '../support/accessibility';
import { test as base, expect } from '../support/fixtures';
import { openDeviceTab, pressButton } from '../support/phone';
import { expectVideoToAdvance, generateNineMegabyteClip, readPositionSec } from '../support/videos';
import { chooseWallType, readPairingCode } from '../support/wall';

const longClip = await generateClip({ durationSec: 60, size: '160x90', frameRate: 5 });

const test = base.extend({
  /** A frame whose slideshow is playing its one video. */
  frame: async ({ owner, openPairedWall }, provide) => {
    const { wall, deviceId } = await openPairedWall(owner, 'frame');
    const { id: videoId } = await sendVideo(owner, deviceId, longClip);
    const slideVideo = wall.getByLabel('Slideshow video');
    await expectVideoToAdvance(slideVideo);
    await provide({
      wall,
      deviceId,
      videoId,
      slideVideo,
      requestedVideo: wall.getByLabel('Now playing'),
      sendCommand: (action, options) =>
        owner.api.call(sendPlaybackCommandEndpoint, {
          params: { id: deviceId },
          body: { action, videoId, ...options },
        }),
    });
  },
  openRemote: ({ owner, openPhone }, provide) =>
    provide(async () => {
      const phone = await openPhone(owner.session);
      await openDeviceTab(phone, 'Hallway', 'Videos');
      await pressButton(phone, 'Play now on frame');
      return phone;
    }),
});

function updateSettings(owner, id, fields) {
  return owner.submitChanges([{ resource: 'deviceSettings', id, action: 'update', fields }]);
}

function formatHouseholdTime(offsetHours: number): string {
  const options = { timeZone: 'America/New_York', timeStyle: 'short' };
  return new Date(Date.now() + offsetHours * 3_600_000).toLocaleTimeString('en-GB', options);
}

test('the remote plays, pauses, seeks, mutes and stops a video on the frame', async ({
  frame: { requestedVideo },
  openRemote,
}) => {
  const phone = await openRemote();
  await expect(phone.getByRole('heading', { name: 'Playing on Hallway' })).toBeVisible();
  await expect(requestedVideo).toHaveJSProperty('muted', false);

  await pressButton(phone, 'Pause');
  await expect(phone.getByRole('heading', { name: 'Paused on Hallway' })).toBeVisible();
  await expect(requestedVideo).toHaveJSProperty('paused', true);
  await expectNoSeriousViolations(phone);

  await phone.getByRole('slider', { name: 'Position' }).click();
  await expect.poll(() => readPositionSec(requestedVideo)).toBeCloseTo(30, -1);

  await pressButton(phone, 'Mute');
  await expect(phone.getByRole('button', { name: 'Unmute' })).toBeVisible();
  await expect(requestedVideo).toHaveJSProperty('muted', true);

  await pressButton(phone, 'Resume');
  await expectVideoToAdvance(requestedVideo);

  await pressButton(phone, 'Stop');
  await expect(phone.getByRole('heading', { name: 'Stopped' })).toBeVisible();
  await expect(requestedVideo).toHaveCount(0);
});

test('the newest video is decoded before it is requested', async ({ frame }) => {
  const hiddenVideo = frame.wall.locator('[hidden] video');
  await expect(hiddenVideo).toHaveJSProperty('videoWidth', 160);
  const preloadedUrl = await hiddenVideo.getAttribute('src');

  await frame.sendCommand('play');
  await expect(frame.requestedVideo).toHaveAttribute('src', preloadedUrl);
});

test('an older video plays when it is requested', async ({ owner, frame }) => {
  await sendVideo(owner, frame.deviceId, await generateClip({ size: '90x160' }));
  await expect(frame.slideVideo).toHaveJSProperty('videoWidth', 90);

  await frame.sendCommand('play');
  await expect(frame.requestedVideo).toHaveJSProperty('videoWidth', 160);
  await expectVideoToAdvance(frame.requestedVideo);
});

test('the slideshow waits for a requested video, then continues where it was', async ({
  frame: { slideVideo, requestedVideo, sendCommand },
}) => {
  await slideVideo.evaluate((element) => (element.currentTime = 25));
  await sendCommand('play');
  await expectVideoToAdvance(requestedVideo);
  await expect(slideVideo).toHaveJSProperty('paused', true);

  await sendCommand('seek', { positionSec: 59.5 });
  await expect(requestedVideo).toHaveCount(0);
  await expectVideoToAdvance(slideVideo);
  expect(await readPositionSec(slideVideo)).toBeGreaterThan(25);
});

test("a sleeping frame wakes to play at the owner's volume, then sleeps again", async ({
  owner,
  frame,
}) => {
  const { wall, deviceId, slideVideo, requestedVideo, sendCommand } = frame;
  const sleepOverlay = wall.getByRole('button', { name: 'Wake the screen' });
  const schedule = { sleepFrom: formatHouseholdTime(-2), sleepTo: formatHouseholdTime(2) };
  await updateSettings(owner, deviceId, { ...schedule, volume: 25 });
  await expect(sleepOverlay).toBeVisible();
  await expect(slideVideo).toHaveJSProperty('paused', true);

  await sendCommand('play');
  await expectVideoToAdvance(requestedVideo);
  await expect(sleepOverlay).toHaveCount(0);
  await expect(requestedVideo).toHaveJSProperty('volume', 0.25);

  await sendCommand('stop');
  await expect(sleepOverlay).toBeVisible();
});

test('videos take turns in the slideshow', async ({ owner, openPairedWall }) => {
  const { wall, deviceId } = await openPairedWall(owner, 'frame');
  await updateSettings(owner, deviceId, { slideshowSec: 5 });
  for (const size of ['160x90', '90x160']) {
    await sendVideo(owner, deviceId, await generateClip({ size }));
  }
  for (const expectedWidth of [90, 160]) {
    await expect(wall.getByLabel('Slideshow video')).toHaveJSProperty('videoWidth', expectedWidth);
  }
});

test('a landscape video fills the screen until the frame is rotated', async ({ frame }) => {
  await expect(frame.slideVideo).toHaveCSS('object-fit', 'cover');
  await frame.wall.setViewportSize({ width: 800, height: 1280 });
  await expect(frame.slideVideo).toHaveCSS('object-fit', 'contain');
});

test('a cached video plays after an offline reload', async ({ frame: { wall, slideVideo } }) => {
  await wall.evaluate(() => navigator.serviceWorker.ready);
  await wall.context().setOffline(true);
  await wall.reload();
  await expect(wall.getByText('Offline')).toBeVisible();
  await expectVideoToAdvance(slideVideo);
});

test('an offline frame is said to be offline, and plays nothing when it returns', async ({
  frame: { wall, slideVideo, requestedVideo },
  openRemote,
}) => {
  const wallUrl = wall.url();
  await wall.goto('about:blank');
  const phone = await openRemote();
  await expect(phone.getByRole('heading', { name: 'Hallway is offline' })).toBeVisible();

  await wall.goto(wallUrl);
  await expect(phone.getByRole('button', { name: 'Play', exact: true })).toBeEnabled();
  await expectVideoToAdvance(slideVideo);
  await expect(requestedVideo).toHaveCount(0);
});

test('a command that arrives late is discarded', async ({ server, owner, frame }) => {
  const { videoId, deviceId, requestedVideo, sendCommand } = frame;
  await sendCommand('play');
  await expectVideoToAdvance(requestedVideo);

  const sentAtMs = server.clock.now() - 30_000;
  const lateMessage = { type: 'playbackCommand', command: { action: 'stop', videoId }, sentAtMs };
  await publishMessage(server.services.database, owner.householdId, lateMessage, deviceId);
  await sendCommand('mute');
  await expect(requestedVideo).toHaveJSProperty('muted', true);
});

test('blocked sound falls back to muted and tells the phone', async ({
  frame: { wall, requestedVideo },
  openRemote,
}) => {
  // The test browser runs with a kiosk's autoplay flag, so the default policy is imitated.
  await wall.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return this.muted ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  const phone = await openRemote();
  await expect(phone.getByText('The frame is playing without sound')).toBeVisible();
  await expectVideoToAdvance(requestedVideo);
});

test('a video that the frame cannot decode is reported and skipped', async ({ owner, frame }) => {
  const { wall, deviceId, slideVideo } = frame;
  await wall.context().route('**/video.mp4', (route) => route.fulfill({ body: 'corrupted' }));
  const { id } = await sendVideo(owner, deviceId, longClip);

  await expect
    .poll(async () => (await owner.pullRecords()).get('video', id).playbackFailure)
    .toBe('undecodable');
  await expectVideoToAdvance(slideVideo);
});

test('a video that is deleted while it plays leaves the frame', async ({ owner, frame }) => {
  await frame.sendCommand('play');
  await expectVideoToAdvance(frame.requestedVideo);
  await owner.submitChanges([{ resource: 'video', id: frame.videoId, action: 'delete' }]);

  await expect(frame.wall.getByText('to send photos and videos here')).toBeVisible();
  await expect(frame.wall.locator('video')).toHaveCount(0);
});

test('a removed frame erases its cached media', async ({ owner, frame: { wall, deviceId } }) => {
  const listDatabases = () =>
    wall.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  expect(await listDatabases()).toContain('alcove-wall-media');

  await owner.submitChanges([{ resource: 'device', id: deviceId, action: 'delete' }]);
  await expect(wall.getByLabel('Pairing code')).toBeVisible();
  expect(await listDatabases()).not.toContain('alcove-wall-media');
});

test('a video that does not fit in the cache is streamed', async ({ server, owner, openPage }) => {
  const wall = await openPage('about:blank', { serviceWorkers: 'block' });
  await limitStorageQuota(wall, server.url);
  await wall.goto(`${server.url}/wall/`);
  await chooseWallType(wall, 'frame');
  const body = { code: await readPairingCode(wall) };
  const { id: deviceId } = await owner.api.call(pairDeviceEndpoint, { body });

  const { id } = await sendVideo(owner, deviceId, await generateNineMegabyteClip());
  await expect
    .poll(async () => (await owner.pullRecords()).get('video', id).delivery)
    .toBe('streamed');
  await expectVideoToAdvance(wall.getByLabel('Slideshow video'));
});
