import type { Photo } from '@alcove/shared/contract/photos';
import { useHasFeature } from '@alcove/shared/react/syncHooks';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';
import { i18n } from '../../locales/i18n';
import { openPaywall } from '../../navigation/navigationRef';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toastStore';

interface DownloadProgress {
  finishedCount: number;
  totalCount: number;
  cancel: () => void;
}

type PhotoLoader = () => Promise<Photo[]> | Photo[];

export type PhotoDownload = ReturnType<typeof usePhotoDownload>;

function showResult(savedCount: number, failedCount: number): void {
  const t = i18n.getFixedT(null, 'albums');
  const saved = t('download.saved', { count: savedCount });
  if (failedCount === 0) return showToast({ icon: 'checkmark-circle', message: saved });
  const message = t('download.savedWithFailures', { saved, failedCount });
  showToast({ tone: 'warning', icon: 'alert-circle', message });
}

/** Saves originals to the phone's gallery: asks for permission, skips failures, reports the counts. */
export function usePhotoDownload() {
  const { baseUrl, token } = useApi();
  const { gallery } = useServices();
  const isIncluded = useHasFeature('albums');
  const [progress, setProgress] = useState<DownloadProgress>();

  async function savePhotos(photos: Photo[]) {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const headers = { Authorization: `Bearer ${token}` };
    let savedCount = 0;
    let failedCount = 0;
    for (const { id, mediaUrl } of photos) {
      if (controller.signal.aborted) break;
      setProgress({ finishedCount: savedCount + failedCount, totalCount: photos.length, cancel });
      const fileName = id + mediaUrl.slice(mediaUrl.lastIndexOf('.'));
      await gallery.savePhoto({ url: baseUrl + mediaUrl, headers, fileName }).then(
        () => (savedCount += 1),
        () => (failedCount += 1),
      );
    }
    showResult(savedCount, failedCount);
  }

  const { mutate, data, isPending } = useMutation({
    async mutationFn(loadPhotos: PhotoLoader) {
      const isGranted = await gallery.requestSavePermission();
      if (isGranted) await savePhotos(await loadPhotos());
      return { isGranted };
    },
    onError: showError,
    onSettled: () => setProgress(undefined),
  });

  return {
    startDownload: (loadPhotos: PhotoLoader) =>
      isIncluded ? mutate(loadPhotos) : openPaywall('albums'),
    isDownloading: isPending,
    isPermissionDenied: data?.isGranted === false,
    progress,
  };
}
