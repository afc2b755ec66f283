import { ApiError } from '@alcove/shared/contract/errors';
import { MIN_UPLOAD_PART_BYTES } from '@alcove/shared/contract/media';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { media, type MediaRow } from '../../models/media';
import type { Services } from '../services';
import { getPartPrefix } from './mediaKeys';
import type { MediaStore } from './mediaStore';

/** Streams the request's file to `key` and returns its size, which is at most `maxBytes`. */
export type PartReceiver = (key: string, maxBytes: number) => Promise<number>;

/** Stores the part that follows `upload.receivedBytes`. Of two concurrent copies, one is kept. */
export async function appendPart(
  { database, mediaStore, clock }: Services,
  { id, sizeBytes, receivedBytes }: MediaRow,
  receivePart: PartReceiver,
): Promise<void> {
  const partName = randomUUID();
  const key = getPartPrefix(id) + partName;
  const remainingBytes = sizeBytes - receivedBytes;
  const minBytes = Math.min(MIN_UPLOAD_PART_BYTES, remainingBytes);

  const partBytes = await receivePart(key, remainingBytes);
  if (partBytes < minBytes) {
    await mediaStore.delete(key);
    throw new ApiError(400, 'invalid_request', `part has ${partBytes} bytes, below ${minBytes}`);
  }
  const { rowCount } = await database
    .update(media)
    .set({
      receivedBytes: receivedBytes + partBytes,
      partNames: sql`array_append(${media.partNames}, ${partName})`,
      updatedAt: new Date(clock.now()),
    })
    .where(
      and(eq(media.id, id), eq(media.receivedBytes, receivedBytes), isNotNull(media.householdId)),
    );
  if (rowCount === 0) await mediaStore.delete(key);
}

/** Yields the bytes of the uploaded file. */
export async function* readUpload(mediaStore: MediaStore, { id, partNames }: MediaRow) {
  for (const partName of partNames) {
    yield* (await mediaStore.read(getPartPrefix(id) + partName)) as AsyncIterable<Buffer>;
  }
}
