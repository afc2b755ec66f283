import { ApiError } from '@alcove/shared/contract/errors';
import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Whole objects under slash-separated keys, shared by every server process. */
export interface MediaStore {
  /** Creates or replaces the object atomically. A failed write leaves nothing behind. */
  write(key: string, body: Readable): Promise<void>;
  /** Returns undefined when the object does not exist. */
  getSize(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Does nothing when the object does not exist. */
  delete(key: string): Promise<void>;
  /** Deletes every object whose key starts with `prefix`, which ends with a slash. */
  deletePrefix(prefix: string): Promise<void>;
}

export function createStorageFullError(): ApiError {
  return new ApiError(507, 'storage_full', 'the server has no free disk space');
}

export function isDiskFullError(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ENOSPC' || code === 'EDQUOT';
}
