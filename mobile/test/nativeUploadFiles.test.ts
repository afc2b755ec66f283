import { File, Paths, UploadType } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { nativeUploadFiles } from '../src/services/native/nativeUploadFiles';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const UPLOAD_ID = 'upload';
const REQUEST = { url: 'https://alcove.test/media/upload', headers: {}, offset: 3, length: 4 };
const upload = jest.spyOn(File.prototype, 'upload');

function mockPlayer(statusEvent: object) {
  const player = {
    addListener: (_name, listener) => listener(statusEvent),
    generateThumbnailsAsync: async () => ['thumbnail'],
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player);
  return player;
}

beforeEach(async () => {
  const pickedFile = new File(Paths.cache, 'clip.mov');
  pickedFile.create();
  pickedFile.write('0123456789');
  await nativeUploadFiles.add(UPLOAD_ID, pickedFile.uri);
});
afterEach(() => nativeUploadFiles.remove(UPLOAD_ID));

test('a picked file moves out of the cache and keeps its extension', async () => {
  const expectedFile = new File(Paths.document, 'uploads', UPLOAD_ID, 'clip.mov');
  expect(await nativeUploadFiles.getUri(UPLOAD_ID)).toBe(expectedFile.uri);
  expect(Paths.cache.list()).toEqual([]);
});

test('a part is a multipart upload of only its range', async () => {
  upload.mockImplementation(async function () {
    return { status: 200, body: await this.text() };
  });
  expect(await nativeUploadFiles.sendPart(UPLOAD_ID, REQUEST)).toEqual({
    status: 200,
    body: '3456',
  });
  expect(upload.mock.lastCall[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
  });
});

test('a lost connection resolves to null and leaves no temporary file', async () => {
  upload.mockRejectedValue(new Error('connection lost'));
  expect(await nativeUploadFiles.sendPart(UPLOAD_ID, REQUEST)).toBeNull();
  expect(Paths.cache.list()).toEqual([]);
});

test('a missing file rejects, unlike a lost connection', async () => {
  await expect(nativeUploadFiles.sendPart('missing', REQUEST)).rejects.toThrow();
});

test('a thumbnail is made once the player is ready', async () => {
  mockPlayer({ status: 'readyToPlay' });
  expect(await nativeUploadFiles.createThumbnail(UPLOAD_ID)).toBe('thumbnail');
});

test('the player is released when the clip cannot be decoded', async () => {
  const player = mockPlayer({ status: 'error', error: { message: 'unsupported codec' } });
  await expect(nativeUploadFiles.createThumbnail(UPLOAD_ID)).rejects.toThrow('unsupported codec');
  expect(player.release).toHaveBeenCalled();
});
