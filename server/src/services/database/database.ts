import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };
/** The pool or an open transaction. */
export type Queryable = NodePgDatabase;

const CONNECTION_TIMEOUT_MS = 15_000;
const MIGRATION_LOCK_ID = 1;

export function openDatabase(connectionString: string, logger: Logger): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const logError = (error: Error) => logger.warn({ error }, 'database connection lost');
  // Without listeners a lost connection ends the process. The pool only covers idle clients.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Unlike Drizzle's transactions, this exposes the client, which prepared SQL statements need. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await callback(drizzle({ client, casing: 'snake_case' }));
    await client.query('commit');
    return result;
  } catch (error) {
    // A rollback fails only on a lost connection, which the pool discards.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}

/** Holds an advisory lock, so that processes that start together migrate one at a time. */
export async function migrateDatabase(database: Database, directory: string): Promise<void> {
  await runTransaction(database, async ({ $client }) => {
    await $client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(database, { migrationsFolder: directory });
  });
}
