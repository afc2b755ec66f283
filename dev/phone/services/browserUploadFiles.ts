import type { UploadFiles } from '@alcove/mobile/services/uploadFiles';
import { UPLOAD_FIELD_NAME } from '@alcove/shared/contract/media';
import { create } from 'axios';
import { openDB, type DBSchema } from 'idb';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
}

async function drawFirstFrame(file: Blob): Promise<string> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(file);
  try {
    await new Promise((resolve, reject) => {
      video.requestVideoFrameCallback(resolve);
      video.addEventListener('error', reject);
    });
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

export function createBrowserUploadFiles(storageName: string): UploadFiles {
  const http = create({ responseType: 'text', validateStatus: null });
  const connection = openDB<Schema>(`${storageName}-uploads`, 1, {
    upgrade: (database) => void database.createObjectStore('files'),
  });

  async function getFile(uploadId: string): Promise<Blob> {
    const file = await (await connection).get('files', uploadId);
    if (!file) throw new Error(`upload ${uploadId} has no stored file`);
    return file;
  }

  return {
    async add(uploadId, uri) {
      const file = await (await fetch(uri)).blob();
      await (await connection).put('files', file, uploadId);
    },
    getUri: async (uploadId) => URL.createObjectURL(await getFile(uploadId)),
    createThumbnail: (uploadId) => getFile(uploadId).then(drawFirstFrame),
    async sendPart(uploadId, { url, headers, offset, length, signal, onProgress }) {
      const form = new FormData();
      form.append(UPLOAD_FIELD_NAME, (await getFile(uploadId)).slice(offset, offset + length));
      return http
        .post<string>(url, form, {
          headers,
          signal,
          onUploadProgress: ({ loaded, progress = 0 }) => loaded > 0 && onProgress(progress),
        })
        .then(({ status, data }) => ({ status, body: data }))
        .catch(() => null);
    },
    remove: async (uploadId) => (await connection).delete('files', uploadId),
  };
}
