import { createNotFoundError } from '@alcove/shared/contract/errors';
import { FRAME_FILE_NAME, THUMBNAIL_FILE_NAME } from '@alcove/shared/contract/photos';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { commitUpload } from '../media/commitUpload';
import type { HouseholdMedia, MediaHandler } from '../media/mediaHandler';
import { getFileKey, getPartPrefix } from '../media/mediaKeys';
import { findMedia } from '../media/mediaRows';
import type { MediaStore } from '../media/mediaStore';
import { readUpload } from '../media/uploadParts';
import { readRecord } from '../records/readRecords';
import { deletePhoto, insertPhoto } from './photoChanges';
import { getPhoto } from './photoQueries';
import { renderPhoto } from './renderPhoto';

/** Bounds memory, and leaves half of libuv's four threads to file and DNS calls. */
const limitConcurrency = pLimit(2);

/** Returns the file name of the original. */
async function storePhotoFiles(mediaStore: MediaStore, upload: HouseholdMedia): Promise<string> {
  const original = await buffer(readUpload(mediaStore, upload));
  const { frameCopy, thumbnail, extension } = await renderPhoto(original);
  const originalFileName = `original.${extension}`;
  const storeFile = (fileName: string, content: Buffer) =>
    mediaStore.write(getFileKey(upload.id, fileName), Readable.from(content));
  await Promise.all([
    storeFile(originalFileName, original),
    storeFile(FRAME_FILE_NAME, frameCopy),
    storeFile(THUMBNAIL_FILE_NAME, thumbnail),
  ]);
  return originalFileName;
}

export const photoHandler: MediaHandler = {
  mainFileName: FRAME_FILE_NAME,

  async checkTargets({ database }, householdId, [albumId = '']) {
    const album = await readRecord(database, householdId, 'album', albumId);
    if (!album) throw createNotFoundError('album', albumId);
  },

  async acceptUpload(services, upload, [albumId = '']) {
    const { database, mediaStore } = services;
    const { id, uploadedBy, updatedAt: createdAt } = upload;
    try {
      const originalFileName = await limitConcurrency(() => storePhotoFiles(mediaStore, upload));
      await commitUpload(services, upload, 'ready', (writer) =>
        insertPhoto(writer, { id, albumId, originalFileName, uploadedBy, createdAt }),
      );
    } catch (error) {
      // A concurrent retry that commits first deletes the parts that this request was to read.
      if ((await findMedia(database, id))?.status === 'uploading') throw error;
    }
    await mediaStore.deletePrefix(getPartPrefix(id));
  },

  deleteRecords: deletePhoto,

  async isShownOnDevice({ database }, { id, householdId }, deviceId, fileName) {
    // The original can hold a location, and no frame needs it.
    if (fileName !== FRAME_FILE_NAME) return false;
    const { albumId } = await getPhoto(database, householdId, id);
    const album = await readRecord(database, householdId, 'album', albumId);
    return album?.deviceIds.includes(deviceId) ?? false;
  },
};
