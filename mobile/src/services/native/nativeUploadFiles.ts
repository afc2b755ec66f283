import { UPLOAD_FIELD_NAME } from '@alcove/shared/contract/media';
import { File, FileMode, Paths, UploadType } from 'expo-file-system';
import type { UploadFiles } from '../uploadFiles';

/** Resolved on each use, because iOS moves the documents directory when the app is updated. */
function getUploadFile(uploadId: string): File {
  return new File(Paths.document, 'uploads', uploadId);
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

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export const nativeUploadFiles: UploadFiles = {
  // The picker leaves its copy in the cache directory, which the system may empty.
  async add(uploadId, uri) {
    const file = getUploadFile(uploadId);
    file.parentDirectory.create({ idempotent: true });
    await new File(uri).move(file);
  },

  getUri: (uploadId) => Promise.resolve(getUploadFile(uploadId).uri),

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
      return await response.catch(() => null);
    } finally {
      deleteFile(part);
    }
  },

  remove: (uploadId) => Promise.resolve(deleteFile(getUploadFile(uploadId))),
};
