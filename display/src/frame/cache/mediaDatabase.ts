import type { Photo } from '@alcove/shared/contract/photos';
import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';

/** The frame's photos, and the `getPhotosVersion` of its albums when they were fetched. */
export interface PhotoList {
  version: string;
  photos: Photo[];
}

interface Schema extends DBSchema {
  /** Keyed by media path. */
  files: { key: string; value: Blob };
  photoList: { key: 'current'; value: PhotoList };
}

export type MediaDatabase = IDBPDatabase<Schema>;

function getDatabaseName(storageName: string): string {
  return `${storageName}-media`;
}

/** IndexedDB rather than Cache Storage, which browsers withhold on plain HTTP. */
export async function openMediaDatabase(storageName: string): Promise<MediaDatabase> {
  const database: MediaDatabase = await openDB<Schema>(getDatabaseName(storageName), 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('files');
      newDatabase.createObjectStore('photoList');
    },
    // Lets `eraseMediaDatabase` proceed, and makes a download that is still running fail to store.
    blocking: () => database.close(),
  });
  return database;
}

export function eraseMediaDatabase(storageName: string): Promise<void> {
  return deleteDB(getDatabaseName(storageName));
}
