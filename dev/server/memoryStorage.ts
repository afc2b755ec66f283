import type { CopyRow, CopyStorage, KeyValueStorage } from '@alcove/shared/sync/storage';

export function createMemoryKeyValueStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}

export function createMemoryCopyStorage(): CopyStorage {
  const rows = new Map<string, CopyRow>();
  return {
    readPartitions: (partitions) =>
      Promise.resolve([...rows.values()].filter(({ partition }) => partitions.includes(partition))),
    readPage(afterKey, limit) {
      const keys = [...rows.keys()].filter((key) => key > afterKey).sort();
      return Promise.resolve(keys.slice(0, limit).flatMap((key) => rows.get(key) ?? []));
    },
    write({ shouldClear, upsertedRows, deletedKeys }) {
      if (shouldClear) rows.clear();
      deletedKeys.forEach((key) => rows.delete(key));
      upsertedRows.forEach((row) => rows.set(row.key, row));
      return Promise.resolve();
    },
  };
}
