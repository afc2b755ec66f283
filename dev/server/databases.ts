import { config as loadEnvFile } from 'dotenv';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { resolveProjectPath } from '../paths';

loadEnvFile({ path: resolveProjectPath('.env'), quiet: true });

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/alcove_dev`;

/** Returns the address of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeConnectionError({ code, message }: NodeJS.ErrnoException): string {
  if (code === 'ECONNREFUSED' || code === 'ENOENT')
    return 'PostgreSQL is not running at that address';
  if (code === '28P01' || message.includes('password')) return 'PostgreSQL needs a valid password';
  return `PostgreSQL refused the connection: ${message}`;
}

async function runAdminQuery(text: string, values?: string[]) {
  const client = new Client(buildDatabaseUrl('postgres'));
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new Error(`${describeConnectionError(error)}. See DATABASE_URL in the README.`);
    });
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} (force)`,
  );
}
