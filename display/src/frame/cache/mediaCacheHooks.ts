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

export function useImageUrl({ id, fileName }: MediaFile, onError?: () => void): string | undefined {
  const cache = useMediaCache();
  const [url, setUrl] = useState<string>();
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    const request = cache.getImageUrl({ id, fileName }).catch(() => undefined);
    void request.then((newUrl) => {
      if (!isCurrent) return;
      if (newUrl) setUrl(newUrl);
      else handleError();
    });
    return () => {
      isCurrent = false;
    };
  }, [cache, id, fileName]);

  return url;
}
