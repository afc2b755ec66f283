import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createStorageFullError, isDiskFullError, type MediaStore } from './mediaStore';

export function createDirectoryMediaStore(directory: string): MediaStore {
  return {
    async write(key, body) {
      const path = join(directory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      try {
        await mkdir(dirname(path), { recursive: true });
        // Flushed, because the client discards its copy once the write is acknowledged.
        await writeFile(temporaryPath, body, { flush: true });
        await rename(temporaryPath, path);
      } catch (error) {
        body.destroy();
        await rm(temporaryPath, { force: true });
        throw isDiskFullError(error) ? createStorageFullError() : error;
      }
    },
    async getSize(key) {
      try {
        return (await stat(join(directory, key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    read: async (key, range) => (await open(join(directory, key))).createReadStream(range),
    delete: (key) => rm(join(directory, key), { force: true }),
    deletePrefix: (prefix) => rm(join(directory, prefix), { recursive: true, force: true }),
  };
}
