import type { UploadFiles } from '@alcove/mobile/services/uploadFiles';
import { UPLOAD_FIELD_NAME } from '@alcove/shared/contract/media';
import { create } from 'axios';
import { openDB, type DBSchema } from 'idb';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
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
