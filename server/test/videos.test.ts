import { generateClip } from '@alcove/dev/media/generateClip';
import { sendVideo, waitForPreparation } from '@alcove/dev/media/sendVideo';
import { fetchAs, uploadMedia } from '@alcove/dev/media/uploadMedia';
import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { HOUR_MS } from '@alcove/shared/calendar/dates';
import { createMediaLinkEndpoint } from '@alcove/shared/contract/media';
import { sendPlaybackCommandEndpoint } from '@alcove/shared/contract/playback';
import { getVideoId, retryVideoEndpoint } from '@alcove/shared/contract/videos';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweepMediaJob } from '../src/jobs/sweepMedia';
import { createStorageFullError } from '../src/services/media/mediaStore';
import { startTestServer } from './support/server';
import { hasMediaDirectory, listStoredFiles } from './support/storedMedia';
import { waitUntil } from './support/waitUntil';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
const clip = await generateClip({ durationSec: 1 });
const owner = await createOwner(server);
const frame = await createPairedDevice(server, owner, 'frame');
const otherFrame = await createPairedDevice(server, owner, 'frame');
const video = await sendVideo(owner, frame.id, clip);

const fetchVideo = (headers) => fetchAs(frame, video.mediaUrl, { headers });
const deleteRecord = (resource, id) => owner.submitChanges([{ resource, id, action: 'delete' }]);

async function createSignedUrl(actor): Promise<string> {
  const params = { id: video.mediaId, fileName: 'video.mp4' };
  return server.url + (await actor.api.call(createMediaLinkEndpoint, { params })).url;
}

test('a ready video keeps only its prepared file and its poster', async () => {
  await waitUntil(() => listStoredFiles(server, video.mediaId).join() === 'poster.jpg,video.mp4');
});

test('a video is served whole, and only private caches may keep it', async () => {
  const response = await fetchVideo({});
  assert.equal((await response.arrayBuffer()).byteLength, video.sizeBytes);
  assert.equal(response.headers.get('content-type'), 'video/mp4');
  assert.match(response.headers.get('cache-control'), /^private, .*immutable/);
});

test('a range request returns those bytes', async () => {
  const response = await fetchVideo({ range: 'bytes=4-7' });
  assert.equal(response.status, 206);
  assert.equal(response.headers.get('content-range'), `bytes 4-7/${video.sizeBytes}`);
  assert.equal(await response.text(), 'ftyp');
});

test('a range past the end is a 416', async () => {
  assert.equal((await fetchVideo({ range: `bytes=${video.sizeBytes}-` })).status, 416);
});

test('a matching ETag is a 304', async () => {
  const etag = (await fetchVideo({})).headers.get('etag');
  const response = await fetchVideo({ 'if-none-match': etag, 'cache-control': 'max-age=0' });
  assert.equal(response.status, 304);
});

test("a frame cannot download another frame's video", async () => {
  assert.equal((await fetchAs(otherFrame, video.mediaUrl)).status, 404);
});

test("a frame cannot report on another frame's video", async () => {
  const change = {
    resource: 'video',
    id: video.id,
    action: 'update',
    fields: { delivery: 'cached' },
  };
  await assert.rejects(otherFrame.submitChanges([change]), { status: 403 });
});

test('a signed address opens its own file and no other', async () => {
  const url = await createSignedUrl(frame);
  assert.equal((await fetch(url)).status, 200);
  assert.equal((await fetch(url.replace('video.mp4', 'poster.jpg'))).status, 403);
});

test('a signed address expires', async () => {
  const url = await createSignedUrl(owner);
  server.clock.advanceTime(HOUR_MS);
  assert.equal((await fetch(url)).status, 403);
});

test('a signed address ends when its member is removed', async () => {
  const member = await createMember(server, owner);
  const url = await createSignedUrl(member);
  await deleteRecord('member', member.id);
  assert.equal((await fetch(url)).status, 404);
});

test('a command to an offline frame is refused', async () => {
  const request = { params: { id: frame.id }, body: { action: 'play', videoId: video.id } };
  await assert.rejects(owner.api.call(sendPlaybackCommandEndpoint, request), {
    code: 'frame_offline',
  });
});

test('bytes that two frames share are deleted only once neither has the video', async () => {
  const thirdFrame = await createPairedDevice(server, owner, 'frame');
  const { mediaId, mediaUrl } = await uploadMedia(owner, 'video', [frame.id, thirdFrame.id], clip);
  const { id } = await waitForPreparation(owner, getVideoId(mediaId, frame.id));

  await deleteRecord('video', id);
  await sweepMediaJob.run(server.services);
  assert.equal((await fetchAs(thirdFrame, mediaUrl)).status, 200);

  await deleteRecord('device', thirdFrame.id);
  await waitUntil(() => !hasMediaDirectory(server, mediaId));
});

test('a video that is deleted during its preparation leaves no bytes', async (context) => {
  const { mediaStore } = server.services;
  const { write } = mediaStore;
  let isPosterWritten = false;
  context.mock.method(mediaStore, 'write', async (key, body) => {
    if (!key.endsWith('poster.jpg')) return write(key, body);
    await deleteRecord('video', getVideoId(key.split('/')[0], frame.id));
    await sweepMediaJob.run(server.services);
    await write(key, body).finally(() => (isPosterWritten = true));
  });
  const { mediaId } = await uploadMedia(owner, 'video', [frame.id], clip);
  await waitUntil(() => isPosterWritten && !hasMediaDirectory(server, mediaId));
});

test('a video that failed on a full disk becomes ready on Retry', async (context) => {
  const { mediaStore } = server.services;
  const { write } = mediaStore;
  const { mock } = context.mock.method(mediaStore, 'write', (key, body) => {
    if (key.includes('/parts/')) return write(key, body);
    body.destroy();
    throw createStorageFullError();
  });
  const { id, failure } = await sendVideo(owner, frame.id, clip);
  assert.equal(failure.code, 'storage_full');

  mock.restore();
  await owner.api.call(retryVideoEndpoint, { params: { id } });
  assert.equal((await waitForPreparation(owner, id)).status, 'ready');
});
