import { createOwner } from '@alcove/dev/server/accounts';
import { buildDatabaseUrl } from '@alcove/dev/server/databases';
import { requestSignInCodeEndpoint } from '@alcove/shared/contract/auth';
import { getHealthEndpoint } from '@alcove/shared/contract/health';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Client } from 'pg';
import { startTestServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
const owner = await createOwner(server);
const { DATABASE_URL } = server.services.config;
const databaseName = new URL(DATABASE_URL).pathname.slice(1);
const adminClient = new Client(buildDatabaseUrl('postgres'));
await adminClient.connect();
after(() => adminClient.end());

const OUTAGE_ERROR = { status: 503, code: 'service_unavailable' };
const createList = () => owner.createRecord('list', { name: 'Shopping', kind: 'shopping' });

async function terminateConnections(condition = 'true'): Promise<number> {
  const { rowCount } = await adminClient.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and ${condition}`,
    [databaseName],
  );
  return rowCount;
}

test('a write whose connection is cut is answered with 503', async (context) => {
  const lockHolder = new Client(DATABASE_URL);
  await lockHolder.connect();
  context.after(() => lockHolder.end());
  await lockHolder.query('begin; select from households for update');

  await Promise.all([
    assert.rejects(createList(), OUTAGE_ERROR),
    waitUntil(() => terminateConnections(`wait_event_type = 'Lock' and query like '%households%'`)),
  ]);
});

test('requests are answered with 503 until the database accepts connections again', async () => {
  await adminClient.query(`alter database ${databaseName} allow_connections false`);
  try {
    await waitUntil(async () => (await terminateConnections()) === 0);
    const body = { email: 'alex@example.com' };
    await assert.rejects(createList(), OUTAGE_ERROR);
    await assert.rejects(owner.api.call(requestSignInCodeEndpoint, { body }), OUTAGE_ERROR);
    await assert.rejects(owner.api.call(getHealthEndpoint), OUTAGE_ERROR);
  } finally {
    await adminClient.query(`alter database ${databaseName} allow_connections true`);
  }

  await assert.doesNotReject(createList());
});
