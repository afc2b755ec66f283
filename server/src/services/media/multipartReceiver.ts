import { ApiError } from '@alcove/shared/contract/errors';
import { UPLOAD_FIELD_NAME } from '@alcove/shared/contract/media';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import type { MediaStore } from './mediaStore';
import type { PartReceiver } from './uploadParts';

function createBodyError(cause: unknown): ApiError {
  return new ApiError(400, 'invalid_request', `multipart body is invalid: ${String(cause)}`);
}

/** Streams the file of a multipart request into `mediaStore`, without buffering it. */
export function createMultipartReceiver(
  mediaStore: MediaStore,
  request: Request,
  response: Response,
): PartReceiver {
  return async (key, maxBytes) => {
    let sizeBytes = 0;
    let storeWrite: Promise<void> | undefined;

    async function* readFile(file: AsyncIterable<Buffer>) {
      try {
        for await (const chunk of file) {
          sizeBytes += chunk.length;
          yield chunk;
        }
      } catch (error) {
        throw createBodyError(error);
      }
    }
    const storage: StorageEngine = {
      _handleFile(_request, { stream }, callback) {
        storeWrite = mediaStore.write(key, Readable.from(readFile(stream), { objectMode: false }));
        storeWrite.then(() => callback(null, {}), callback);
      },
      _removeFile: (_request, _file, callback) => callback(null),
    };
    const parser = multer({ storage, limits: { files: 1, fields: 0, fileSize: maxBytes } });

    try {
      await promisify(parser.single(UPLOAD_FIELD_NAME))(request, response);
    } catch (error) {
      // A failure of the store takes precedence, because it is not the client's fault.
      await storeWrite;
      await mediaStore.delete(key);
      throw createBodyError(error);
    }
    if (!request.file) throw createBodyError(`field ${UPLOAD_FIELD_NAME} is missing`);
    return sizeBytes;
  };
}
