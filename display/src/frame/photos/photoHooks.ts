import type { Photo } from '@alcove/shared/contract/photos';
import { fetchAllPhotos, getPhotosVersion, selectAlbums } from '@alcove/shared/photos/photoSources';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import { useEffect, useState } from 'react';
import { useMediaCache } from '../cache/mediaCacheHooks';
import type { PhotoList } from '../cache/mediaDatabase';
import { useFrameStore } from '../frameStore';

/** Returns the photos of this frame's albums, or undefined until the stored list has been read. */
export function useFramePhotos(): Photo[] | undefined {
  const { api, actorId, copy } = useSyncClient();
  const cache = useMediaCache();
  const [photos, setPhotos] = useState<Photo[]>();

  useEffect(() => {
    const source = { type: 'device', id: actorId } as const;
    let list: PhotoList | undefined;
    const updateTask = new RetryingTask(async () => {
      list ??= await cache.readPhotoList();
      setPhotos(list.photos);
      const version = getPhotosVersion(selectAlbums(copy.list('album'), source));
      if (version === list.version) return;
      list = { version, photos: await fetchAllPhotos(api, source) };
      setPhotos(list.photos);
      await cache.writePhotoList(list);
    });
    void updateTask.run();
    const unsubscribe = copy.subscribe(() => void updateTask.run());
    return () => {
      unsubscribe();
      updateTask.stop();
    };
  }, [api, actorId, cache, copy]);

  return photos;
}

/** Shows a new photo at once, because a long loop would take hours to return to its start. */
export function usePhotoArrivals(isSlideshowRunning: boolean): void {
  useEffect(() => {
    if (!isSlideshowRunning) return;
    return useFrameStore.subscribe(({ slides: [newest] }, { slides: [previousNewest] }) => {
      if (
        newest?.kind === 'photo' &&
        previousNewest &&
        newest.createdAt > previousNewest.createdAt
      ) {
        useFrameStore.setState({ slideIndex: 0 });
      }
    });
  }, [isSlideshowRunning]);
}
