import { generateClip, H264_ARGUMENTS } from '@alcove/dev/media/generateClip';
import { sendVideo } from '@alcove/dev/media/sendVideo';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { UPLOAD_PART_BYTES } from '@alcove/shared/contract/media';
import { expectNoSeriousViolations } from '../support/accessibility';
import { test as base, expect } from '../support/fixtures';
import { enableSwitches, openDeviceTab, pressButton } from '../support/phone';
import { expectVideoToAdvance, generateNineMegabyteClip, pickVideos } from '../support/videos';

const WAITING_FOR_FRAME = 'Reaches the frame when it’s back online';

const clip = await generateClip();

const test = base.extend({
  /** A paired frame that is not connected. */
  frame: async ({ server, owner }, provide) =>
    provide(await createPairedDevice(server, owner, 'frame', 'Hallway')),
  openVideosTab: ({ openPhone }, provide) =>
    provide(async ({ session }) => {
      const phone = await openPhone(session);
      await openDeviceTab(phone, 'Hallway', 'Videos');
      return phone;
    }),
});

const listVideos = async (actor) => (await actor.pullRecords()).list('video');

test('acceptance 6: opening Videos on the Regular plan shows the Paywall', async ({
  server,
  openVideosTab,
}) => {
  const owner = await createOwner(server, { tier: 'regular' });
  await createPairedDevice(server, owner, 'frame', 'Hallway');
  const phone = await openVideosTab(owner);

  await expect(phone.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await pressButton(phone, 'Close');
  await expect(phone.getByRole('heading', { name: 'Included with Premium' })).toBeVisible();
});

test('a picked clip is uploaded, announced and seen to advance on the frame', async ({
  owner,
  openPairedWall,
  openVideosTab,
}) => {
  const { wall } = await openPairedWall(owner, 'frame');
  const phone = await openVideosTab(owner);
  await expectNoSeriousViolations(wall);
  await expectNoSeriousViolations(phone);

  await pickVideos(phone, { 'garden.mp4': clip });
  await expect(wall.getByText('New video from Alex')).toBeVisible();
  await expectVideoToAdvance(wall.getByLabel('Slideshow video'));
  await expect(wall.getByLabel('Slideshow video')).toHaveJSProperty('muted', true);
  await expect(phone.getByRole('group', { name: 'From you' })).toContainText('On the frame');
  await expectNoSeriousViolations(phone);
});

test('an upload whose connection is cut resumes after an app restart', async ({
  owner,
  frame,
  openVideosTab,
}) => {
  const threePartClip = await generateNineMegabyteClip();
  const phone = await openVideosTab(owner);
  const deliveredOffsets: number[] = [];
  let isConnectionCut = true;
  await phone.route('**/media/upload?*', (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('offset'));
    if (isConnectionCut && offset === 2 * UPLOAD_PART_BYTES) return route.abort('connectionreset');
    deliveredOffsets.push(offset);
    return route.continue();
  });

  const failedRequest = phone.waitForEvent('requestfailed', (request) =>
    request.url().includes('/media/upload'),
  );
  await pickVideos(phone, { 'party.mp4': threePartClip });
  await failedRequest;
  await phone.reload();
  await openDeviceTab(phone, 'Hallway', 'Videos');
  await expect(phone.getByRole('progressbar', { name: 'Sending party.mp4' })).toHaveAttribute(
    'aria-valuenow',
    /^[89]\d$/,
  );

  isConnectionCut = false;
  await expect(phone.getByText(WAITING_FOR_FRAME)).toBeVisible({ timeout: 60_000 });
  expect(deliveredOffsets).toEqual([0, UPLOAD_PART_BYTES, 2 * UPLOAD_PART_BYTES]);
  expect(await listVideos(frame)).toHaveLength(1);
});

test('clips picked offline wait for the network, and a cancelled one is never sent', async ({
  owner,
  frame,
  openVideosTab,
}) => {
  const phone = await openVideosTab(owner);
  await phone.context().setOffline(true);
  await pickVideos(phone, { 'kept.mp4': clip, 'cancelled.mp4': clip });
  await expect(phone.getByText('Waiting for a connection')).toHaveCount(2);
  await expectNoSeriousViolations(phone);

  await pressButton(phone, 'Cancel sending cancelled.mp4');
  await phone.context().setOffline(false);
  await expect(phone.getByText(WAITING_FOR_FRAME)).toBeVisible();
  await expect(phone.getByRole('progressbar')).toHaveCount(0);
  expect(await listVideos(frame)).toHaveLength(1);
});

test('an upload resumes on reconnecting, without waiting for its backoff', async ({
  owner,
  frame,
  openVideosTab,
}) => {
  const phone = await openVideosTab(owner);
  await phone.clock.install();
  await phone.context().setOffline(true);
  await pickVideos(phone, { 'garden.mp4': clip });
  await expect(phone.getByText('Waiting for a connection')).toBeVisible();

  await phone.clock.pauseAt(Date.now() + 5000);
  await phone.context().setOffline(false);
  await expect.poll(() => listVideos(frame)).toHaveLength(1);
});

test('one upload reaches two frames', async ({ server, owner, frame, openVideosTab }) => {
  const otherFrame = await createPairedDevice(server, owner, 'frame', 'Grandma');
  const phone = await openVideosTab(owner);
  await pickVideos(phone, { 'garden.mp4': clip });
  await phone.getByRole('switch', { name: 'Grandma' }).click();
  await pressButton(phone, 'Send');

  await expect(phone.getByText(WAITING_FOR_FRAME)).toBeVisible();
  const videos = await listVideos(owner);
  expect(videos.map(({ deviceId }) => deviceId).sort()).toEqual([frame.id, otherFrame.id].sort());
  expect(videos[0].mediaId).toBe(videos[1].mediaId);
});

test('a clip over a minute is refused before uploading, with its own length', async ({
  owner,
  frame,
  openVideosTab,
}) => {
  const longClip = await generateClip({
    size: '64x36',
    frameRate: 2,
    durationSec: 83,
    outputArguments: `${H264_ARGUMENTS} -an`,
  });
  const phone = await openVideosTab(owner);
  await pickVideos(phone, { 'recital.mp4': longClip, 'garden.mp4': clip });

  await expect(phone.getByText('“recital.mp4” wasn’t sent. It’s 1:23 long')).toBeVisible();
  await expect(phone.getByText(WAITING_FOR_FRAME)).toBeVisible();
  expect(await listVideos(frame)).toHaveLength(1);
});

test('a file that is not a video shows the reason and Retry until it is deleted', async ({
  owner,
  frame,
  openVideosTab,
}) => {
  const phone = await openVideosTab(owner);
  await pickVideos(phone, { 'notes.mp4': new Blob(['Milk, eggs and bread']) });
  await expect(phone.getByText('This file isn’t a video.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();

  phone.once('dialog', (dialog) => dialog.accept());
  await pressButton(phone, 'Delete video');
  await expect(phone.getByText('No videos yet')).toBeVisible();
  await expect.poll(() => listVideos(frame)).toEqual([]);
});

test('denied permission is explained, with a button to the system settings', async ({
  server,
  owner,
  openVideosTab,
}) => {
  await createPairedDevice(server, owner, 'frame', 'Hallway');
  const phone = await openVideosTab(owner);
  await enableSwitches(phone, ['photoPermissionDenied']);
  await pressButton(phone, 'Add videos');

  await expect(phone.getByText('Alcove needs access to your photos and videos')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('the preview plays on the phone', async ({ owner, frame, openVideosTab }) => {
  await sendVideo(owner, frame.id, await generateClip({ durationSec: 30, frameRate: 5 }));
  const phone = await openVideosTab(owner);
  await pressButton(phone, 'Preview');

  await expectVideoToAdvance(phone.locator('video'));
  await expectNoSeriousViolations(phone);
});
