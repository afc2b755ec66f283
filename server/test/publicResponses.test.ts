import { generateClip } from '@alcove/dev/media/generateClip';
import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { waitForPreparation } from '@alcove/dev/media/sendVideo';
import { uploadMedia } from '@alcove/dev/media/uploadMedia';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { getVideoId } from '@alcove/shared/contract/videos';
import { fetchAllPhotos } from '@alcove/shared/photos/photoSources';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';

// Other programs rely on these fields. Alcove's own clients do not, so no other test covers them.

const server = await startTestServer();
const owner = await createOwner(server);
const frame = await createPairedDevice(server, owner, 'frame');

test("a frame's photos have the status ready", async () => {
  const albumId = await owner.createRecord('album', { name: 'Summer', deviceIds: [frame.id] });
  await sendPhoto(owner, albumId, await createSolidJpeg('teal'));
  const [photo] = await fetchAllPhotos(owner.api, { type: 'device', id: frame.id });
  assert.equal(photo.status, 'ready');
});

test('the upload status of an accepted video is uploading or ready', async () => {
  const clip = await generateClip({ durationSec: 0.2 });
  const { status, mediaId } = await uploadMedia(owner, 'video', [frame.id], clip);
  await waitForPreparation(owner, getVideoId(mediaId, frame.id));
  assert.match(status, /^(uploading|ready)$/);
});
