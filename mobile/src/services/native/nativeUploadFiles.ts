import { UPLOAD_FIELD_NAME } from '@alcove/shared/contract/media';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import type { UploadFiles } from '../uploadFiles';
import { keepAwakeUntil } from './keepAwakeUntil';

const THUMBNAIL_WIDTH = 480;

/** Resolved on each use, because iOS moves the documents directory when the app is updated. */
function getUploadDirectory(uploadId: string): Directory {
  return new Directory(Paths.document, 'uploads', uploadId);
}

/** The file keeps its own name, because iOS opens a video by its extension. */
function getUploadFile(uploadId: string): File {
  const [file] = getUploadDirectory(uploadId).list();
  if (!(file instanceof File)) throw new Error(`upload ${uploadId} has no stored file`);
  return file;
}

/** `File.slice` would load the whole file. */
function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeUploadFiles: UploadFiles = {
  // The picker leaves its copy in the cache directory, which the system may empty.
  async add(uploadId, uri) {
    const directory = getUploadDirectory(uploadId);
    directory.create({ intermediates: true });
    await new File(uri).move(directory);
  },

  getUri: (uploadId) => Promise.resolve(getUploadFile(uploadId).uri),

  async createThumbnail(uploadId) {
    const player = createVideoPlayer(getUploadFile(uploadId).uri);
    try {
      await new Promise<void>((resolve, reject) => {
        player.addListener('statusChange', ({ status, error }) => {
          if (status === 'readyToPlay') resolve();
          if (error) reject(new Error(error.message));
        });
      });
      const [thumbnail] = await player.generateThumbnailsAsync([0], { maxWidth: THUMBNAIL_WIDTH });
      return thumbnail ?? null;
    } finally {
      player.release();
    }
  },

  async sendPart(uploadId, { url, headers, offset, length, signal, onProgress }) {
    const part = new File(Paths.cache, `${uploadId}.part`);
    try {
      part.create({ overwrite: true });
      part.write(readRange(getUploadFile(uploadId), offset, length));
      const response = part.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: UPLOAD_FIELD_NAME,
        mimeType: 'application/octet-stream',
        // A background session would hide a lost connection from the queue.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(Math.min(1, bytesSent / length)),
      });
      return await keepAwakeUntil(response).catch(() => null);
    } finally {
      deleteIfExists(part);
    }
  },

  remove: (uploadId) => Promise.resolve(deleteIfExists(getUploadDirectory(uploadId))),
};
