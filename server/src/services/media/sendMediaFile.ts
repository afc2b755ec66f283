import { ApiError, createNotFoundError } from '@alcove/shared/contract/errors';
import type { MediaFile } from '@alcove/shared/contract/media';
import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { getFileKey } from './mediaKeys';
import type { ByteRange, MediaStore } from './mediaStore';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined for the whole file, which also answers a malformed or multiple range. */
function getRequestedRange(
  request: Request,
  response: Response,
  sizeBytes: number,
): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `the file has ${sizeBytes} bytes`);
  }
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}

export async function sendMediaFile(
  mediaStore: MediaStore,
  { id, fileName }: MediaFile,
  request: Request,
  response: Response,
): Promise<void> {
  const key = getFileKey(id, fileName);
  const sizeBytes = await mediaStore.getSize(key);
  if (sizeBytes === undefined) throw createNotFoundError('media', key);
  const range = getRequestedRange(request, response, sizeBytes);

  // A ready file never changes, so its key is a strong validator.
  response.set('ETag', `"${key}"`);
  const hasBody = !request.fresh && request.method !== 'HEAD';
  const body = hasBody ? await mediaStore.read(key, range) : [];

  response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
  if (request.fresh) {
    response.status(304);
  } else {
    const contentLength = range ? range.end - range.start + 1 : sizeBytes;
    response.type(fileName).set({ 'Accept-Ranges': 'bytes', 'Content-Length': contentLength });
    if (range) {
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
    }
  }
  response.flushHeaders();
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // Players close the connection whenever they seek.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
