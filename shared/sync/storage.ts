/** The subset of AsyncStorage that queues use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CopyRow {
  key: string;
  partition: string;
  json: string;
}

interface CopyWriteBatch {
  /** Deletes every row before the rest of the batch applies. */
  shouldClear: boolean;
  upsertedRows: CopyRow[];
  deletedKeys: string[];
}

/** A table of rows with an index on `partition`: SQLite on the phone, IndexedDB on the wall. */
export interface CopyStorage {
  readPartitions(partitions: string[]): Promise<CopyRow[]>;
  /** Reads up to `limit` rows whose key is greater than `afterKey`, in key order. */
  readPage(afterKey: string, limit: number): Promise<CopyRow[]>;
  /** Applies the whole batch or none of it. */
  write(batch: CopyWriteBatch): Promise<void>;
}
