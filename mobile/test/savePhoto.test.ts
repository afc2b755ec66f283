import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { nativeGallery } from '../src/services/native/nativeGallery';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const REQUEST = {
  url: 'https://alcove.test/media/1/original.jpg',
  headers: { Authorization: 'Bearer token' },
  fileName: '1.jpg',
};
const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const cacheFile = new File(Paths.cache, REQUEST.fileName);

beforeEach(() => jest.clearAllMocks());

test('saving asks only for permission to add to the gallery', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
  expect(await nativeGallery.requestSavePermission()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('a photo is downloaded with the session’s token and added to the gallery', async () => {
  downloadFile.mockResolvedValue(cacheFile);
  await nativeGallery.savePhoto(REQUEST);
  expect(downloadFile.mock.calls[0][2].headers).toEqual(REQUEST.headers);
  expect(Asset.create).toHaveBeenCalledWith(cacheFile.uri);
});

test('an interrupted download is deleted instead of being saved', async () => {
  downloadFile.mockImplementation(async () => {
    cacheFile.create({ intermediates: true });
    throw new Error('connection lost');
  });
  await expect(nativeGallery.savePhoto(REQUEST)).rejects.toThrow('connection lost');
  expect(Asset.create).not.toHaveBeenCalled();
  expect(cacheFile.exists).toBe(false);
});
