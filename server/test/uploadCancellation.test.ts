import { generateClip } from '@alcove/dev/media/generateClip';
import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { uploadMedia } from '@alcove/dev/media/uploadMedia';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { cancelUploadEndpoint } from '@alcove/shared/contract/media';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server';
import { hasMediaDirectory } from './support/storedMedia';
import { waitUntil } from './support/waitUntil';

const server = await startTestServer();

test('cancelling after the last part deletes the video from every frame', async () => {
  const owner = await createOwner(server);
  const hallway = await createPairedDevice(server, owner, 'frame', 'Hallway');
  const bedroom = await createPairedDevice(server, owner, 'frame', 'Bedroom');
  const frameIds = [hallway.id, bedroom.id];
  const { mediaId } = await uploadMedia(owner, 'video', frameIds, await generateClip());

  await owner.api.call(cancelUploadEndpoint, { params: { id: mediaId } });

  assert.deepEqual((await owner.pullRecords()).list('video'), []);
  await waitUntil(() => !hasMediaDirectory(server, mediaId));
});

test('cancelling after the last part deletes the photo from its album', async () => {
  const owner = await createOwner(server);
  const albumId = await owner.createRecord('album', { name: 'Summer', deviceIds: [] });
  const photoId = await sendPhoto(owner, albumId, await createSolidJpeg('teal'));

  await owner.api.call(cancelUploadEndpoint, { params: { id: photoId } });

  assert.equal((await owner.pullRecords()).get('album', albumId).photoCount, 0);
  await waitUntil(() => !hasMediaDirectory(server, photoId));
});
