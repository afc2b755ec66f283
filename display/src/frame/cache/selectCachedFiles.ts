import type { MediaFile } from '@alcove/shared/contract/media';

export interface SizedFile extends MediaFile {
  sizeBytes: number;
}

/** Takes `files` in order, skipping each one that no longer fits in `capacityBytes`. */
export function selectCachedFiles(files: readonly SizedFile[], capacityBytes: number): SizedFile[] {
  let remainingBytes = capacityBytes;
  return files.filter(({ sizeBytes }) => {
    if (sizeBytes > remainingBytes) return false;
    remainingBytes -= sizeBytes;
    return true;
  });
}
