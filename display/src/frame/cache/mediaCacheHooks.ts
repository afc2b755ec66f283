import type { MediaFile } from '@alcove/shared/contract/media';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { Deliveries, MediaCache } from './MediaCache';

export const MediaCacheContext = createContext<MediaCache | null>(null);

export function useMediaCache(): MediaCache {
  const cache = use(MediaCacheContext);
  if (!cache) throw new Error('useMediaCache requires a MediaCacheContext provider');
  return cache;
}

export function useDeliveries(): Deliveries {
  return useStore(useMediaCache().store, ({ deliveries }) => deliveries);
}

/** Returns an address for an image, valid while the component is mounted. */
export function useImageUrl({ id, fileName }: MediaFile, onError?: () => void): string | undefined {
  const cache = useMediaCache();
  const [url, setUrl] = useState<string>();
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    const request = cache.createUrl({ id, fileName }).catch(() => undefined);
    void request.then((newUrl) => {
      if (!isCurrent) return;
      if (newUrl) setUrl(newUrl);
      else handleError();
    });
    return () => {
      isCurrent = false;
      void request.then((oldUrl) => oldUrl && URL.revokeObjectURL(oldUrl));
    };
  }, [cache, id, fileName]);

  return url;
}
