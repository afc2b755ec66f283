import { openDatabaseSync } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import { openSqliteCopyStorage } from '../src/services/native/sqliteCopyStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const ROWS = [
  { key: 'a', partition: 'core', json: '{"name":"Sam’s \\"big\\" day 🎂"}' },
  { key: 'b', partition: '2027-01', json: '{}' },
  { key: 'c', partition: '2027-02', json: '{}' },
];
const EMPTY_BATCH = { shouldClear: false, upsertedRows: [], deletedKeys: [] };

/** Runs the storage's statements on real SQLite, behind expo-sqlite's method names. */
async function openPopulatedStorage() {
  const sqlite = new Database();
  jest.mocked(openDatabaseSync).mockReturnValue({
    execSync: (sql) => sqlite.exec(sql),
    getAllAsync: async (sql, ...values) => sqlite.all(sql, values),
    async withExclusiveTransactionAsync(callback) {
      await callback({ runAsync: async (sql, ...values) => sqlite.run(sql, values) });
    },
  });
  const storage = openSqliteCopyStorage();
  await storage.write({ ...EMPTY_BATCH, upsertedRows: ROWS });
  return storage;
}

test('reads the requested partitions with their JSON unchanged', async () => {
  const storage = await openPopulatedStorage();
  expect(new Set(await storage.readPartitions(['core', '2027-02']))).toEqual(
    new Set([ROWS[0], ROWS[2]]),
  );
});

test('reads a page after a key', async () => {
  const storage = await openPopulatedStorage();
  expect(await storage.readPage('a', 1)).toEqual([ROWS[1]]);
});

test('one batch replaces and deletes rows', async () => {
  const storage = await openPopulatedStorage();
  const movedRow = { ...ROWS[1], partition: '2027-03' };

  await storage.write({ ...EMPTY_BATCH, upsertedRows: [movedRow], deletedKeys: ['a'] });

  expect(await storage.readPage('', 10)).toEqual([movedRow, ROWS[2]]);
});

test("shouldClear leaves only the batch's rows", async () => {
  const storage = await openPopulatedStorage();
  await storage.write({ ...EMPTY_BATCH, shouldClear: true, upsertedRows: [ROWS[2]] });
  expect(await storage.readPage('', 10)).toEqual([ROWS[2]]);
});
