import { useSyncExternalStore } from 'react';

/** A photo or video fills the screen when that crops no more than this fraction of it. */
const MAX_CROPPED_FRACTION = 0.17;

function subscribeToResize(onResize: () => void): () => void {
  addEventListener('resize', onResize);
  return () => removeEventListener('resize', onResize);
}

/** Follows the screen when it is rotated. Returns undefined until `aspectRatio` is known. */
export function useObjectFit(aspectRatio: number | undefined): 'cover' | 'contain' | undefined {
  const screenAspectRatio = useSyncExternalStore(subscribeToResize, () => innerWidth / innerHeight);
  if (aspectRatio === undefined) return undefined;
  const ratio = aspectRatio / screenAspectRatio;
  return 1 - Math.min(ratio, 1 / ratio) <= MAX_CROPPED_FRACTION ? 'cover' : 'contain';
}
