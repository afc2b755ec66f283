import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { nativeGallery } from '../src/services/native/nativeGallery';

jest.mock('expo-media-library', () => ({}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

function mockPicker({ granted = true, assets = null }) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: !assets, assets });
}

test('a picked video has its duration in seconds and the size of the file itself', async () => {
  const file = new File(Paths.cache, 'copy.mov');
  file.create();
  file.write('12345');
  mockPicker({
    assets: [{ uri: file.uri, fileName: 'IMG_1.MOV', duration: 12_500, fileSize: 99 }],
  });
  expect(await nativeGallery.pickFiles('video')).toEqual([
    { uri: file.uri, name: 'IMG_1.MOV', sizeBytes: 5, durationSec: 12.5 },
  ]);
});

test('cancelling the picker gives no files', async () => {
  mockPicker({});
  expect(await nativeGallery.pickFiles('video')).toEqual([]);
});

test('denied permission is reported', async () => {
  mockPicker({ granted: false });
  expect(await nativeGallery.pickFiles('video')).toBe('denied');
});

test('only iOS waits for the picker to close before it returns the files', async () => {
  jest.useFakeTimers();
  mockPicker({ assets: [] });
  const onPicked = jest.fn();

  void nativeGallery.pickFiles('video').then(onPicked);
  await jest.advanceTimersByTimeAsync(500);

  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});
