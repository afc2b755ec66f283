import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { Gallery, PickedFile } from '../gallery';
import { keepAwakeUntil } from './keepAwakeUntil';

const IOS_DISMISSAL_DURATION_MS = 600;

const PICKER_OPTIONS = {
  // iOS hands over JPEG instead of HEIC.
  photo: { mediaTypes: 'images', preferredAssetRepresentationMode: RepresentationMode.Compatible },
  // iOS would otherwise transcode HEVC on the phone, into a larger file.
  video: { mediaTypes: 'videos', preferredAssetRepresentationMode: RepresentationMode.Current },
} satisfies Record<string, ImagePickerOptions>;

function toPickedFile({ uri, fileName, duration: durationMs }: ImagePickerAsset): PickedFile {
  // The asset's `fileSize` can be missing, or describe the original of a converted file.
  const file = new File(uri);
  const durationSec = durationMs ? durationMs / 1000 : null;
  return { uri, name: fileName ?? file.name, sizeBytes: file.size, durationSec };
}

/** iOS returns the files while its picker is still closing, and drops a sheet opened meanwhile. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

export const nativeGallery: Gallery = {
  async pickFiles(kind) {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return 'denied';
    const { assets } = await launchImageLibraryAsync({
      ...PICKER_OPTIONS[kind],
      allowsMultipleSelection: true,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    if (!assets) return [];
    await waitForDismissal();
    return assets.map(toPickedFile);
  },

  async requestSavePermission() {
    const writeOnly = true;
    return (await requestPermissionsAsync(writeOnly, [])).granted;
  },

  async savePhoto({ url, headers, fileName }) {
    const file = new File(Paths.cache, fileName);
    try {
      await keepAwakeUntil(File.downloadFileAsync(url, file, { headers, idempotent: true }));
      await Asset.create(file.uri);
    } finally {
      if (file.exists) file.delete();
    }
  },
};
