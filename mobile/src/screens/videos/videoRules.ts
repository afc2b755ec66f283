import { checkMediaSize } from '@alcove/shared/contract/media';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { checkVideoDuration } from '@alcove/shared/contract/videos';
import type { PickedFile } from '../../services/gallery';
import type { Upload } from '../../uploads/upload';

export interface Refusal {
  file: PickedFile;
  error: unknown;
}

/** Applies the server's limits before any byte is sent. */
export function checkPickedVideos(files: PickedFile[]) {
  const acceptedFiles: PickedFile[] = [];
  const refusals: Refusal[] = [];
  for (const file of files) {
    try {
      checkVideoDuration(file.durationSec ?? 0);
      checkMediaSize('video', file.sizeBytes);
      acceptedFiles.push(file);
    } catch (error) {
      refusals.push({ file, error });
    }
  }
  return { acceptedFiles, refusals };
}

/** Lists a frame's uploads and then its videos, newest first. A video replaces its upload. */
export function listVideoItems(
  deviceId: string,
  allVideos: readonly RecordOf<'video'>[],
  uploads: Upload[],
): (Upload | RecordOf<'video'>)[] {
  const videos = allVideos
    .filter((video) => video.deviceId === deviceId)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const mediaIds = new Set(videos.map(({ mediaId }) => mediaId));
  return [...uploads.filter(({ id }) => !mediaIds.has(id)).reverse(), ...videos];
}

/** Says where a video that has not failed is on its way to `device`. */
export function getVideoStage(video: RecordOf<'video'>, device: RecordOf<'device'>) {
  if (video.status !== 'ready') return 'preparing';
  if (video.delivery === 'pending') return device.online ? 'reaching' : 'frameOffline';
  return video.delivery === 'cached' ? 'onFrame' : 'streamed';
}
