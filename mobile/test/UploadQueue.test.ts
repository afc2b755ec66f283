import { createMemoryKeyValueStorage } from '@alcove/dev/server/memoryStorage';
import { UPLOAD_PART_BYTES } from '@alcove/shared/contract/media';
import { UploadQueue } from '../src/uploads/UploadQueue';

const CLIP = {
  uri: 'file:///clip.mov',
  name: 'clip.mov',
  sizeBytes: 2.5 * UPLOAD_PART_BYTES,
  durationSec: 12,
};

function acceptPart(_uploadId, { offset, length }) {
  const receivedBytes = offset + length;
  return Promise.resolve({
    status: 200,
    body: JSON.stringify({ mediaUrl: '/media', status: 'uploading', receivedBytes }),
  });
}

function buildRefusal(status: number, code: string) {
  return { status, body: JSON.stringify({ error: { code, message: code, details: {} } }) };
}

async function startQueue({
  storage = createMemoryKeyValueStorage(),
  ownerKey = 'home/alex',
} = {}) {
  let idCount = 0;
  const files = { add: jest.fn(), remove: jest.fn(), sendPart: jest.fn(acceptPart) };
  const queue = new UploadQueue({
    api: { baseUrl: 'https://alcove.test', token: 'token', call: async () => undefined },
    files,
    storage,
    ownerKey,
    createId: () => `upload-${(idCount += 1)}`,
    onUploaded: jest.fn(),
    onFailed: jest.fn(),
  });
  await queue.start();
  return {
    queue,
    files,
    storage,
    listUploads: () => queue.store.getState().uploads,
    listSentPartIndexes: () =>
      files.sendPart.mock.calls.map(([, { offset }]) => offset / UPLOAD_PART_BYTES),
  };
}

const runTimers = () => jest.advanceTimersByTimeAsync(60_000);

async function addClips(queue: UploadQueue, clips = [CLIP]) {
  await queue.add('video', ['frame'], clips);
  await runTimers();
}

/** Returns the storage of an app that was closed after the first part was acknowledged. */
async function storeInterruptedUpload() {
  const { queue, files, storage } = await startQueue();
  files.sendPart.mockImplementationOnce(acceptPart).mockResolvedValue(null);
  await addClips(queue);
  queue.stop();
  return storage;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a finished upload leaves no file and no stored entry', async () => {
  const { queue, files, storage } = await startQueue();
  await addClips(queue);
  expect(files.remove).toHaveBeenCalledWith('upload-1');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a lost connection repeats only the interrupted part', async () => {
  const { queue, files, listSentPartIndexes } = await startQueue();
  files.sendPart.mockImplementationOnce(acceptPart).mockResolvedValueOnce(null);
  await addClips(queue);
  expect(listSentPartIndexes()).toEqual([0, 1, 1, 2]);
});

test('after a restart, an upload continues from its last acknowledged part', async () => {
  const { listSentPartIndexes } = await startQueue({ storage: await storeInterruptedUpload() });
  await runTimers();
  expect(listSentPartIndexes()).toEqual([1, 2]);
});

test("another user's queue does not hold the stored upload", async () => {
  const storage = await storeInterruptedUpload();
  const { listUploads } = await startQueue({ storage, ownerKey: 'home/priya' });
  expect(listUploads()).toEqual([]);
});

test("a captive portal's page is not an acknowledgement", async () => {
  const { queue, files, listUploads } = await startQueue();
  files.sendPart.mockResolvedValue({ status: 200, body: '<html>Hotel Wi-Fi</html>' });
  await addClips(queue);
  expect(listUploads()).toMatchObject([{ status: 'waiting', receivedBytes: 0 }]);
});

test('a refused upload keeps its reason and does not block the next', async () => {
  const { queue, files, listUploads } = await startQueue();
  files.sendPart.mockResolvedValueOnce(buildRefusal(403, 'tier_required'));
  await addClips(queue, [CLIP, CLIP]);
  expect(listUploads()).toMatchObject([{ id: 'upload-1', failure: { code: 'tier_required' } }]);
});

test('an upload that the server keeps failing stops, and finishes on Retry', async () => {
  const { queue, files, listUploads } = await startQueue();
  files.sendPart.mockResolvedValue(buildRefusal(507, 'storage_full'));
  await addClips(queue);
  expect(listUploads()).toMatchObject([{ status: 'failed', failure: { code: 'storage_full' } }]);

  files.sendPart.mockImplementation(acceptPart);
  await queue.retry('upload-1');
  await runTimers();
  expect(listUploads()).toEqual([]);
});

test('cancelling aborts the running part and sends no more', async () => {
  const { queue, files, listSentPartIndexes } = await startQueue();
  files.sendPart.mockImplementationOnce(
    (_, { signal }) =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve(null))),
  );
  await addClips(queue);
  await queue.cancel('upload-1');
  await runTimers();
  expect(files.sendPart.mock.calls[0][1].signal.aborted).toBe(true);
  expect(listSentPartIndexes()).toEqual([0]);
});
