import { HouseholdCopy } from '@alcove/shared/sync/HouseholdCopy';
import { createStore } from 'zustand/vanilla';
import { cancelOrphanedUploads } from '../src/uploads/cancelOrphanedUploads';

const HOUSEHOLD = { resource: 'household', id: 'home', data: {} };
const ALBUM = { resource: 'album', id: 'summer', data: {} };
const FRAME = { resource: 'device', id: 'hallway', data: {} };
const PHOTO = { id: 'photo', kind: 'photo', targetIds: ['summer'], status: 'failed' };

const runTimers = () => jest.advanceTimersByTimeAsync(60_000);

async function watchUpload(upload, { records, pulledRecords = [], isOffline = false }) {
  const copy = new HouseholdCopy('alex');
  copy.applySnapshots(records);
  const client = {
    copy,
    householdId: 'home',
    status: createStore(() => ({ isOffline })),
    synchronize: async () => copy.applySnapshots(pulledRecords),
  };
  const queue = { store: createStore(() => ({ uploads: [] })), cancel: jest.fn() };
  const onCancelled = jest.fn();
  cancelOrphanedUploads(queue, client, onCancelled);
  queue.store.setState({ uploads: [upload] });
  await runTimers();
  return { copy, queue, onCancelled };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('deleting an album cancels its failed upload and reports the count', async () => {
  const { copy, queue, onCancelled } = await watchUpload(PHOTO, { records: [HOUSEHOLD, ALBUM] });

  copy.applySnapshots([{ ...ALBUM, data: null }]);
  await runTimers();

  expect(queue.cancel.mock.calls).toEqual([['photo']]);
  expect(onCancelled.mock.calls).toEqual([[1]]);
});

test('a stored upload whose album was deleted earlier is cancelled', async () => {
  const { queue } = await watchUpload(PHOTO, { records: [HOUSEHOLD] });
  expect(queue.cancel).toHaveBeenCalledWith('photo');
});

test('a video is kept while one of its frames remains', async () => {
  const video = { id: 'video', kind: 'video', targetIds: ['removed', 'hallway'] };
  const { queue } = await watchUpload(video, { records: [HOUSEHOLD, FRAME] });
  expect(queue.cancel).not.toHaveBeenCalled();
});

test('an upload is kept when the pull brings its album', async () => {
  const { queue } = await watchUpload(PHOTO, { records: [HOUSEHOLD], pulledRecords: [ALBUM] });
  expect(queue.cancel).not.toHaveBeenCalled();
});

test('an upload is kept while the copy cannot be pulled', async () => {
  const { queue } = await watchUpload(PHOTO, { records: [HOUSEHOLD], isOffline: true });
  expect(queue.cancel).not.toHaveBeenCalled();
});
