import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { fetchAs, uploadPart } from '@alcove/dev/media/uploadMedia';
import {
  createMember,
  createOwner,
  createPairedDevice,
  setTier,
} from '@alcove/dev/server/accounts';
import { deletePhotoEndpoint, setPhotoCaptionEndpoint } from '@alcove/shared/contract/photos';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import { fetchAllPhotos, fetchPhotoPage } from '@alcove/shared/photos/photoSources';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sweepMediaJob } from '../src/jobs/sweepMedia';
import { startTestServer } from './support/server';

const server = await startTestServer();
const owner = await createOwner(server);
const member = await createMember(server, owner);
const frame = await createPairedDevice(server, owner, 'frame');
const otherFrame = await createPairedDevice(server, owner, 'frame');
const jpeg = await createSolidJpeg('teal');

async function createAlbum(photoCount: number, { actor = owner, deviceIds = [] } = {}) {
  const albumId = await actor.createRecord('album', { name: 'Summer', deviceIds });
  const photoIds: string[] = [];
  while (photoIds.length < photoCount) photoIds.unshift(await sendPhoto(actor, albumId, jpeg));
  return { albumId, photoIds, photoId: photoIds[0] };
}

const listPhotos = (id) => fetchAllPhotos(owner.api, { type: 'album', id });
const getAlbum = async (id) => (await owner.pullRecords()).get('album', id);
const deletePhoto = (id, actor = owner) => actor.api.call(deletePhotoEndpoint, { params: { id } });
const setCaption = (id, caption, actor = owner) =>
  actor.api.call(setPhotoCaptionEndpoint, { params: { id }, body: { caption } });

test('a download is the original, byte for byte', async () => {
  const [{ mediaUrl }] = await listPhotos((await createAlbum(1)).albumId);
  const response = await fetchAs(member, mediaUrl);
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), jpeg);
});

test('the album’s count, cover and version follow its photos', async () => {
  const { albumId, photoIds } = await createAlbum(3);
  await deletePhoto(photoIds[0]);
  const { photoCount, coverPhotoId, photoVersion } = await getAlbum(albumId);
  assert.deepEqual([photoCount, coverPhotoId, photoVersion], [2, photoIds[1], 4]);
});

test('an upload that is sent several times at once adds one photo', async () => {
  const { albumId } = await createAlbum(0);
  const query = {
    mediaId: randomUUID(),
    kind: 'photo' as const,
    targetIds: [albumId],
    sizeBytes: jpeg.length,
    offset: 0,
  };
  await Promise.all(Array.from({ length: 8 }, () => uploadPart(owner, query, new Blob([jpeg]))));
  assert.equal((await getAlbum(albumId)).photoCount, 1);
});

test('a refused file adds nothing', async () => {
  const { albumId } = await createAlbum(0);
  await assert.rejects(sendPhoto(owner, albumId, Buffer.from('text')), { status: 422 });
  assert.deepEqual(await listPhotos(albumId), []);
});

test('an upload between two pages neither repeats nor skips a photo', async () => {
  const { albumId, photoIds } = await createAlbum(3);
  const source = { type: 'album', id: albumId } as const;
  const first = await fetchPhotoPage(owner.api, source, { limit: 2 });
  await sendPhoto(owner, albumId, jpeg);
  const second = await fetchPhotoPage(owner.api, source, { limit: 2, cursor: first.nextCursor });
  assert.deepEqual(
    [...first.photos, ...second.photos].map(({ id }) => id),
    photoIds,
  );
  assert.equal(second.nextCursor, null);
});

test('a frame lists only the photos of its own albums', async () => {
  const { photoIds } = await createAlbum(1, { deviceIds: [otherFrame.id] });
  const source = { type: 'device', id: otherFrame.id } as const;
  assert.deepEqual(
    (await fetchAllPhotos(otherFrame.api, source)).map(({ id }) => id),
    photoIds,
  );
  await assert.rejects(fetchAllPhotos(frame.api, source), { status: 403 });
});

test('a frame reads only the frame-size copies of its own albums', async () => {
  const { photoId } = await createAlbum(1, { deviceIds: [frame.id] });
  assert.equal((await fetchAs(frame, `/media/${photoId}/frame.jpg`)).status, 200);
  assert.equal((await fetchAs(frame, `/media/${photoId}/original.jpg`)).status, 404);
  assert.equal((await fetchAs(otherFrame, `/media/${photoId}/frame.jpg`)).status, 404);
});

test('a caption holds 80 characters as people count them', async () => {
  const { albumId, photoId } = await createAlbum(1);
  await setCaption(photoId, '👍🏽'.repeat(80));
  await assert.rejects(setCaption(photoId, 'x'.repeat(81)), { status: 400 });
  assert.equal((await listPhotos(albumId))[0].caption, '👍🏽'.repeat(80));
});

test('a caption that was queued offline does not replace a later one', async () => {
  const { albumId, photoId } = await createAlbum(1);
  await setCaption(photoId, 'Later');
  await member.submitChanges(buildCaptionChanges(photoId, 'Earlier'), { ageMs: 60_000 });
  assert.equal((await listPhotos(albumId))[0].caption, 'Later');
});

test('a queued caption for a deleted photo is refused', async () => {
  const { photoId } = await createAlbum(1);
  await deletePhoto(photoId);
  await assert.rejects(owner.submitChanges(buildCaptionChanges(photoId, 'Late')), { status: 404 });
});

test('deleting an album deletes its captions and files', async () => {
  const { albumId, photoId } = await createAlbum(1);
  await setCaption(photoId, 'Beach day');
  await owner.submitChanges([{ resource: 'album', id: albumId, action: 'delete' }]);
  await sweepMediaJob.run(server.services, undefined as never);
  assert.equal((await owner.pullRecords()).has('photoCaption', photoId), false);
  assert.equal(await server.services.mediaStore.getSize(`${photoId}/original.jpg`), undefined);
});

test('removing a frame keeps its albums and their photos', async () => {
  const { id } = await createPairedDevice(server, owner, 'frame');
  const { albumId } = await createAlbum(1, { deviceIds: [id] });
  await owner.submitChanges([{ resource: 'device', id, action: 'delete' }]);
  assert.equal((await listPhotos(albumId)).length, 1);
});

test('without a plan, photos can be deleted but not added or captioned', async () => {
  const actor = await createOwner(server);
  const { albumId, photoId } = await createAlbum(1, { actor });
  await setTier(server, actor.id, 'none');
  await assert.rejects(sendPhoto(actor, albumId, jpeg), { code: 'tier_required' });
  await assert.rejects(setCaption(photoId, 'Beach day', actor), { code: 'tier_required' });
  await assert.doesNotReject(deletePhoto(photoId, actor));
});
