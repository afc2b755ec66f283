import { generateClip } from '@alcove/dev/media/generateClip';
import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { sendVideo } from '@alcove/dev/media/sendVideo';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';

const server = await startTestServer();
const owner = await createOwner(server);
const frame = await createPairedDevice(server, owner, 'frame');
const otherFrame = await createPairedDevice(server, owner, 'frame');

async function createCaptionedPhoto(deviceIds: string[]) {
  const albumId = await owner.createRecord('album', { name: 'Summer', deviceIds });
  const photoId = await sendPhoto(owner, albumId, await createSolidJpeg('teal'));
  await owner.submitChanges(buildCaptionChanges(photoId, 'Beach day'));
  return { albumId, photoId };
}

async function listReceivingFrames(resource, id: string) {
  const frames = [frame, otherFrame];
  const copies = await Promise.all(frames.map((actor) => actor.pullRecords()));
  return frames.filter((_, index) => copies[index].has(resource, id)).map((actor) => actor.id);
}

test('a video reaches only its own frame', async () => {
  const video = await sendVideo(owner, frame.id, await generateClip({ durationSec: 0.2 }));
  assert.deepEqual(await listReceivingFrames('video', video.id), [frame.id]);
});

test('an album reaches only the frames that show it', async () => {
  const { albumId } = await createCaptionedPhoto([frame.id]);
  assert.deepEqual(await listReceivingFrames('album', albumId), [frame.id]);
});

test("a caption reaches only the frames that show its photo's album", async () => {
  const { photoId } = await createCaptionedPhoto([frame.id]);
  assert.deepEqual(await listReceivingFrames('photoCaption', photoId), [frame.id]);
});

test('a caption follows its album to another frame', async () => {
  const { albumId, photoId } = await createCaptionedPhoto([frame.id]);

  const fields = { deviceIds: [otherFrame.id] };
  await owner.submitChanges([{ resource: 'album', id: albumId, action: 'update', fields }]);

  assert.deepEqual(await listReceivingFrames('photoCaption', photoId), [otherFrame.id]);
});
