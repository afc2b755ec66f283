import type { Photo } from '@alcove/shared/contract/photos';
import { useRecords, useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useEffect, useMemo } from 'react';
import { useDeliveries, useMediaCache } from './cache/mediaCacheHooks';
import { setSlides, useFrameStore } from './frameStore';
import {
  createPhotoSlide,
  createVideoSlide,
  findLatestVideoSlide,
  getSlideDelivery,
  sortNewestFirst,
  type Slide,
} from './slides';

/** Returns everything that was sent to this frame, newest first. */
export function useAssignedSlides(photos: Photo[] | undefined): Slide[] {
  const { actorId } = useSyncClient();
  const videos = useRecords('video');
  return useMemo(() => {
    const ownVideos = videos.filter(
      ({ deviceId, status }) => deviceId === actorId && status === 'ready',
    );
    return sortNewestFirst([
      ...ownVideos.map(createVideoSlide),
      ...(photos ?? []).map(createPhotoSlide),
    ]);
  }, [actorId, photos, videos]);
}

/** Caches `assignedSlides`, and keeps the loop equal to those of them that can be shown now. */
export function useSlideLoop(
  assignedSlides: Slide[],
  { isComplete }: { isComplete: boolean },
): void {
  const cache = useMediaCache();
  const deliveries = useDeliveries();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const skippedSlideIds = useFrameStore((state) => state.skippedSlideIds);

  // `isOffline` is a dependency so that downloads resume as soon as the connection does.
  useEffect(() => {
    // An incomplete list would evict the cached photos.
    if (isComplete) cache.setFiles(assignedSlides.flatMap(({ files }) => files));
  }, [cache, assignedSlides, isComplete, isOffline]);

  useEffect(() => {
    const isAvailable = (slide: Slide) => {
      const delivery = getSlideDelivery(slide, deliveries);
      return delivery === 'cached' || (delivery === 'streamed' && !isOffline);
    };
    setSlides(
      assignedSlides.filter((slide) => isAvailable(slide) && !skippedSlideIds.includes(slide.id)),
    );
  }, [assignedSlides, deliveries, isOffline, skippedSlideIds]);
}

/** Returns the video most likely to be requested next, provided that it loads without the network. */
export function usePreloadedVideoId(): string | undefined {
  const deliveries = useDeliveries();
  const slide = useFrameStore(({ slides }) => findLatestVideoSlide(slides));
  return slide && getSlideDelivery(slide, deliveries) === 'cached' ? slide.id : undefined;
}
