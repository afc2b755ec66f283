import type { Gallery } from '@alcove/mobile/services/gallery';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { isSwitchEnabled } from './switches';

export const browserGallery: Gallery = {
  async pickFiles(kind) {
    if (isSwitchEnabled('photoPermissionDenied')) return 'denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      allowsMultipleSelection: true,
    });
    // In a browser, `duration` is in seconds, and is 0 or Infinity when unknown.
    return (assets ?? []).map(({ uri, fileName, fileSize, duration }) => ({
      uri,
      name: fileName ?? '',
      sizeBytes: fileSize ?? 0,
      durationSec: duration && Number.isFinite(duration) ? duration : null,
    }));
  },

  requestSavePermission: () => Promise.resolve(!isSwitchEnabled('photoPermissionDenied')),

  async savePhoto({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
