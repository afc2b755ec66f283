import type { CopyRow, CopyStorage, KeyValueStorage } from '@alcove/shared/sync/storage';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  copyRows: { key: string; value: CopyRow; indexes: { partition: string } };
  values: { key: string; value: string };
}

type Connection = Promise<IDBPDatabase<Schema>>;

function createCopyStorage(connection: Connection): CopyStorage {
  return {
    async readPartitions(partitions) {
      const index = (await connection).transaction('copyRows').store.index('partition');
      return (await Promise.all(partitions.map((partition) => index.getAll(partition)))).flat();
    },
    async readPage(afterKey, limit) {
      return (await connection).getAll('copyRows', IDBKeyRange.lowerBound(afterKey, true), limit);
    },
    async write({ shouldClear, upsertedRows, deletedKeys }) {
      const { store, done } = (await connection).transaction('copyRows', 'readwrite');
      await Promise.all([
        ...(shouldClear ? [store.clear()] : []),
        ...deletedKeys.map((key) => store.delete(key)),
        ...upsertedRows.map((row) => store.put(row)),
        done,
      ]);
    },
  };
}

function createKeyValueStorage(connection: Connection): KeyValueStorage {
  return {
    getAllKeys: async () => (await connection).getAllKeys('values'),
    getItem: async (key) => (await (await connection).get('values', key)) ?? null,
    setItem: async (key, value) => void (await (await connection).put('values', value, key)),
    removeItem: async (key) => (await connection).delete('values', key),
  };
}

export function openIndexedDbStorage(databaseName: string) {
  const connection = openDB<Schema>(databaseName, 1, {
    upgrade(database) {
      database
        .createObjectStore('copyRows', { keyPath: 'key' })
        .createIndex('partition', 'partition');
      database.createObjectStore('values');
    },
  });
  return {
    copyStorage: createCopyStorage(connection),
    keyValueStorage: createKeyValueStorage(connection),
  };
}
