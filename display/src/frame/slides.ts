import { MEGABYTE } from '@alcove/shared/contract/limits';
import { getMediaPath } from '@alcove/shared/contract/media';
import { FRAME_FILE_NAME, type Photo } from '@alcove/shared/contract/photos';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { POSTER_FILE_NAME, VIDEO_FILE_NAME } from '@alcove/shared/contract/videos';
import type { Deliveries } from './cache/MediaCache';
import type { SizedFile } from './cache/selectCachedFiles';

const ESTIMATED_POSTER_BYTES = MEGABYTE / 10;
const ESTIMATED_PHOTO_BYTES = MEGABYTE / 2;

interface SlideBase {
  id: string;
  createdAt: string;
  /** What to cache. The slide joins the loop once the first file is available. */
  files: [SizedFile, ...SizedFile[]];
}

export type Slide = SlideBase & ({ kind: 'photo' } | { kind: 'video'; video: RecordOf<'video'> });

export function createPhotoSlide({ id, createdAt }: Photo): Slide {
  const file = { id, fileName: FRAME_FILE_NAME, sizeBytes: ESTIMATED_PHOTO_BYTES };
  return { kind: 'photo', id, createdAt, files: [file] };
}

export function createVideoSlide(video: RecordOf<'video'>): Slide {
  const { id, mediaId, createdAt, sizeBytes } = video;
  const files: Slide['files'] = [
    { id: mediaId, fileName: VIDEO_FILE_NAME, sizeBytes },
    { id: mediaId, fileName: POSTER_FILE_NAME, sizeBytes: ESTIMATED_POSTER_BYTES },
  ];
  return { kind: 'video', id, createdAt, files, video };
}

export function sortNewestFirst(slides: readonly Slide[]): Slide[] {
  return slides.toSorted(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** `slides` is sorted newest first. */
export function findLatestVideoSlide(slides: readonly Slide[]): Slide | undefined {
  return slides.find(({ kind }) => kind === 'video');
}

/** Returns undefined while the slide is still downloading. */
export function getSlideDelivery({ files }: Slide, deliveries: Deliveries) {
  return deliveries.get(getMediaPath(files[0]));
}
