import { fetchAs, uploadPart } from '@alcove/dev/media/uploadMedia';
import {
  createMember,
  createOwner,
  createPairedDevice,
  setTier,
} from '@alcove/dev/server/accounts';
import { createActor } from '@alcove/dev/server/actor';
import { startDevServer } from '@alcove/dev/server/devServer';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import { buildUploadPath, cancelUploadEndpoint } from '@alcove/shared/contract/media';
import { eq } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { sweepMediaJob } from '../src/jobs/sweepMedia';
import { households } from '../src/models/households';
import { users } from '../src/models/users';
import { findMedia } from '../src/services/media/mediaRows';
import { readUpload } from '../src/services/media/uploadParts';
import { startTestServer } from './support/server';
import { hasMediaDirectory, listStoredFiles } from './support/storedMedia';
import { waitUntil } from './support/waitUntil';

const PART_BYTES = 200_000;
const FILE = randomBytes(3 * PART_BYTES);

const server = await startTestServer();
const { database, mediaStore } = server.services;

async function createUpload() {
  const owner = await createOwner(server);
  const frame = await createPairedDevice(server, owner, 'frame');
  const mediaId = randomUUID();
  const query = {
    mediaId,
    kind: 'video',
    targetIds: [frame.id],
    sizeBytes: FILE.length,
    offset: 0,
  };
  function sendPart(index: number, { actor = owner, ...overrides } = {}) {
    const offset = index * PART_BYTES;
    const part = new Blob([FILE.subarray(offset, offset + PART_BYTES)]);
    return uploadPart(actor, { ...query, offset, ...overrides }, part);
  }
  return { owner, mediaId, query, sendPart };
}

/** Sends the beginning of a part and leaves the request open. */
function startUnfinishedPart({ owner, query }) {
  const request = createRequest(server.url + buildUploadPath(query), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  request.on('error', () => undefined);
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(FILE.subarray(0, PART_BYTES));
  return request;
}

async function readStoredUpload(mediaId: string): Promise<Buffer> {
  return buffer(readUpload(mediaStore, await findMedia(database, mediaId)));
}

test('parts sent to two server processes join into the file', async (context) => {
  const { owner, mediaId, sendPart } = await createUpload();
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.services.config;
  const otherServer = await startDevServer({ settings: { DATABASE_URL, MEDIA_DIRECTORY } });
  context.after(() => otherServer.close());

  await sendPart(0);
  await sendPart(1, { actor: createActor(otherServer.url, owner) });
  await sendPart(2);
  assert.ok(FILE.equals(await readStoredUpload(mediaId)));
});

test('a part that is sent twice at once is stored once', async () => {
  const { mediaId, sendPart } = await createUpload();
  const states = await Promise.all([sendPart(0), sendPart(0)]);
  assert.deepEqual(
    states.map(({ receivedBytes }) => receivedBytes),
    [PART_BYTES, PART_BYTES],
  );
  assert.equal(listStoredFiles(server, mediaId).length, 1);
});

test('a part at the wrong offset is answered with the offset to resume from', async () => {
  const { sendPart } = await createUpload();
  await sendPart(0);
  assert.equal((await sendPart(2)).receivedBytes, PART_BYTES);
});

test('repeating the last part creates no second video', async () => {
  const { owner, sendPart } = await createUpload();
  for (const index of [0, 1, 2, 2]) await sendPart(index);
  assert.equal((await owner.pullRecords()).list('video').length, 1);
});

test('a connection lost inside a part leaves no bytes of it', async () => {
  const upload = await createUpload();
  const request = startUnfinishedPart(upload);
  await waitUntil(() => listStoredFiles(server, upload.mediaId).length === 1);
  request.destroy();
  await waitUntil(() => listStoredFiles(server, upload.mediaId).length === 0);
  assert.equal((await upload.sendPart(0)).receivedBytes, PART_BYTES);
});

test('a plan without videos is refused before the body has arrived', async () => {
  const upload = await createUpload();
  await setTier(server, upload.owner.id, 'regular');
  const request = startUnfinishedPart(upload);
  const [response] = await once(request, 'response');
  request.destroy();
  assert.equal(response.statusCode, 403);
  assert.equal(hasMediaDirectory(server, upload.mediaId), false);
});

test('a file over the limit is refused with its own size', async () => {
  const { sendPart } = await createUpload();
  await assert.rejects(sendPart(0, { sizeBytes: 245_100_000 }), {
    code: 'video_too_large',
    details: { megabytes: 246, maxMegabytes: 200 },
  });
});

test('an empty file is refused', async () => {
  const { sendPart } = await createUpload();
  await assert.rejects(sendPart(0, { sizeBytes: 0 }), { code: 'video_empty' });
});

test('a body longer than the declared size is refused and not kept', async () => {
  const { mediaId, sendPart } = await createUpload();
  await assert.rejects(sendPart(0, { sizeBytes: PART_BYTES - 1 }), { status: 400 });
  assert.deepEqual(listStoredFiles(server, mediaId), []);
});

test('a request without a multipart file is a 400', async () => {
  const { owner, query } = await createUpload();
  const response = await fetchAs(owner, buildUploadPath(query), { method: 'POST', body: 'text' });
  assert.equal(response.status, 400);
});

test('a calendar is not a target for a video', async () => {
  const { owner, sendPart } = await createUpload();
  const calendar = await createPairedDevice(server, owner, 'calendar');
  await assert.rejects(sendPart(0, { targetIds: [calendar.id] }), { status: 404 });
});

test("a member cannot continue another member's upload", async () => {
  const { owner, sendPart } = await createUpload();
  await sendPart(0);
  await assert.rejects(sendPart(1, { actor: await createMember(server, owner) }), { status: 404 });
});

test('a disk that fills during a part gives storage_full and leaves nothing', async (context) => {
  const { mediaId, sendPart } = await createUpload();
  async function* failAfterFirstChunk(body) {
    for await (const chunk of body) {
      yield chunk;
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    }
  }
  const { write } = mediaStore;
  context.mock.method(mediaStore, 'write', (key, body) =>
    write(key, Readable.from(failAfterFirstChunk(body))),
  );
  await assert.rejects(sendPart(0), { status: 507, code: 'storage_full' });
  assert.deepEqual(listStoredFiles(server, mediaId), []);
});

test('cancelling an upload deletes its parts', async () => {
  const { owner, mediaId, sendPart } = await createUpload();
  await sendPart(0);
  await owner.api.call(cancelUploadEndpoint, { params: { id: mediaId } });
  await waitUntil(() => !hasMediaDirectory(server, mediaId));
});

test("the sweep deletes a deleted household's bytes", async () => {
  const { owner, mediaId, sendPart } = await createUpload();
  await sendPart(0);
  await database.delete(users).where(eq(users.id, owner.id));
  await database.delete(households).where(eq(households.id, owner.householdId));
  await sweepMediaJob.run(server.services);
  assert.equal(hasMediaDirectory(server, mediaId), false);
});

test('the sweep deletes abandoned parts and keeps recent ones', async () => {
  const [abandoned, recent] = [await createUpload(), await createUpload()];
  await abandoned.sendPart(0);
  server.clock.advanceTime(3 * DAY_MS);
  await recent.sendPart(0);
  await sweepMediaJob.run(server.services);
  assert.equal(hasMediaDirectory(server, abandoned.mediaId), false);
  assert.equal(hasMediaDirectory(server, recent.mediaId), true);
});
