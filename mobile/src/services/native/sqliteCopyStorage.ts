import type { CopyRow, CopyStorage } from '@alcove/shared/sync/storage';
import { openDatabaseSync } from 'expo-sqlite';

const SCHEMA = `
  pragma journal_mode = wal;
  create table if not exists copy_rows (key text primary key, partition text not null, json text not null);
  create index if not exists copy_rows_partition on copy_rows (partition);`;

// Lists are passed as one JSON parameter, so a batch is one native call however long it is.
const SELECT_PARTITIONS =
  'select * from copy_rows where partition in (select value from json_each(?))';
const SELECT_PAGE = 'select * from copy_rows where key > ? order by key limit ?';
const DELETE_KEYS = 'delete from copy_rows where key in (select value from json_each(?))';
const UPSERT_ROWS = `insert or replace into copy_rows
  select value ->> 'key', value ->> 'partition', value ->> 'json' from json_each(?)`;

export function openSqliteCopyStorage(): CopyStorage {
  const database = openDatabaseSync('household-copy.db');
  database.execSync(SCHEMA);

  return {
    readPartitions: (partitions) =>
      database.getAllAsync<CopyRow>(SELECT_PARTITIONS, JSON.stringify(partitions)),
    readPage: (afterKey, limit) => database.getAllAsync<CopyRow>(SELECT_PAGE, afterKey, limit),
    write: ({ shouldClear, upsertedRows, deletedKeys }) =>
      database.withExclusiveTransactionAsync(async (transaction) => {
        if (shouldClear) await transaction.runAsync('delete from copy_rows');
        await transaction.runAsync(DELETE_KEYS, JSON.stringify(deletedKeys));
        await transaction.runAsync(UPSERT_ROWS, JSON.stringify(upsertedRows));
      }),
  };
}
