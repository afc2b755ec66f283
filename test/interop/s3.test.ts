import { generateClip } from '@alcove/dev/media/generateClip';
import { sendVideo } from '@alcove/dev/media/sendVideo';
import { fetchAs } from '@alcove/dev/media/uploadMedia';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { startTestServer } from '../../server/test/support/server';
import { startSeaweedFs } from '../support/seaweedFs';

/** Larger than two S3 upload parts. */
const LARGE_OBJECT_BYTES = 11_000_000;

const seaweedFs = await startSeaweedFs();
const server = await startTestServer({ settings: seaweedFs.settings });
after(() => seaweedFs.close());
const { mediaStore, config } = server.services;

const writeObject = (key: string, content: string | Buffer) =>
  mediaStore.write(key, Readable.from(Buffer.from(content)));

test('a video is prepared from, and served out of, the bucket', async () => {
  const owner = await createOwner(server);
  const frame = await createPairedDevice(server, owner, 'frame');

  const video = await sendVideo(owner, frame.id, await generateClip());

  const served = await (await fetchAs(frame, video.mediaUrl)).blob();
  assert.deepEqual([video.status, served.size], ['ready', video.sizeBytes]);
  assert.deepEqual(await readdir(config.MEDIA_DIRECTORY), []);
});

test('an object of several parts is read back unchanged', async () => {
  const content = randomBytes(LARGE_OBJECT_BYTES);
  await writeObject('large/object', content);
  assert.ok(content.equals(await buffer(await mediaStore.read('large/object'))));
});

test('a range includes both of its offsets', async () => {
  await writeObject('range/object', '0123456789');
  assert.equal(await text(await mediaStore.read('range/object', { start: 2, end: 4 })), '234');
});

test('an interrupted write leaves no object', async () => {
  async function* generateInterruptedBody() {
    yield randomBytes(LARGE_OBJECT_BYTES);
    throw new Error('connection lost');
  }
  await assert.rejects(mediaStore.write('cut/object', Readable.from(generateInterruptedBody())));
  assert.equal(await mediaStore.getSize('cut/object'), undefined);
});

test('deletePrefix deletes only the objects under the prefix', async () => {
  const keys = ['a/file', 'a/parts/0', 'ab/file'];
  for (const key of keys) await writeObject(key, 'x');

  await mediaStore.deletePrefix('a/');

  assert.deepEqual(await Promise.all(keys.map((key) => mediaStore.getSize(key))), [
    undefined,
    undefined,
    1,
  ]);
});
