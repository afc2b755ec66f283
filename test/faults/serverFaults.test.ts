import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { createActor } from '@alcove/dev/server/actor';
import { createDatabaseIfMissing, dropDatabase } from '@alcove/dev/server/databases';
import { loadNodeSyncClient } from '@alcove/dev/server/nodeSyncClient';
import { startProductionServer } from '@alcove/dev/server/serverProcess';
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../server/test/support/waitUntil';
import { startDeployment } from '../support/deployment';

const WRITE_COUNT = 120;

async function seedHousehold(server) {
  const owner = await createOwner(server);
  return { owner, wall: await createPairedDevice(server, owner, 'calendar') };
}

async function connectClient(context, actor) {
  const client = await loadNodeSyncClient(actor);
  context.after(() => client.stop());
  client.connect();
  await new Promise((resolve) => client.subscribeToMessages(resolve));
  await client.synchronize();
  return client;
}

async function runSql({ DATABASE_URL }, statement: string): Promise<string> {
  return (await execa('psql', ['-XAt', '-c', statement, DATABASE_URL])).stdout;
}

const buildListCreation = (id) => [
  { resource: 'list', id, action: 'create', fields: { name: id, kind: 'todo' } },
];
const countLists = (client) => client.copy.list('list').length;

const FAULT_INJECTORS = {
  'the server is killed': async ({ stopServer, restartServer }) => {
    await stopServer('SIGKILL');
    await restartServer();
  },
  'the database connections are cut': ({ settings }) =>
    runSql(
      settings,
      `select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`,
    ),
};

for (const [description, injectFault] of Object.entries(FAULT_INJECTORS)) {
  test(`every write reaches the wall exactly once when ${description} during writes`, async (context) => {
    const deployment = await startDeployment(context, seedHousehold);
    const phone = await connectClient(context, deployment.seeded.owner);
    const wall = await connectClient(context, deployment.seeded.wall);

    for (let index = 0; index < WRITE_COUNT; index++)
      await phone.submit(buildListCreation(`list-${index}`));
    for (const threshold of [10, 50]) {
      await waitUntil(() => countLists(wall) >= threshold);
      await injectFault(deployment);
    }
    await waitUntil(
      () => countLists(wall) === WRITE_COUNT && phone.status.getState().pendingCount === 0,
    );

    assert.equal(
      await runSql(deployment.settings, 'select count(operation_key) from commits'),
      String(WRITE_COUNT),
    );
  });
}

test('a wall on one process receives a write made through another', async (context) => {
  const { seeded, settings } = await startDeployment(context, seedHousehold);
  const secondProcess = await startProductionServer(settings);
  context.after(() => secondProcess.close('SIGKILL'));
  const wall = await connectClient(context, createActor(secondProcess.url, seeded.wall));

  await seeded.owner.submitChanges(buildListCreation('shared'));

  await waitUntil(() => countLists(wall) > 0);
  assert.ok(wall.copy.has('list', 'shared'));
});

test('a client drops the records that a restored backup lacks, even after newer writes', async (context) => {
  const { seeded, settings, stopServer, restartServer } = await startDeployment(
    context,
    seedHousehold,
  );
  await seeded.owner.submitChanges(buildListCreation('backed-up'));
  const backup = await execa('pg_dump', ['--format=custom', settings.DATABASE_URL], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  await seeded.owner.submitChanges(buildListCreation('lost'));
  const phone = await connectClient(context, seeded.owner);
  phone.disconnect();

  await stopServer('SIGTERM');
  await dropDatabase(settings.DATABASE_URL);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await execa('pg_restore', ['--dbname', settings.DATABASE_URL], { input: backup.stdout });
  await restartServer();
  await seeded.owner.submitChanges([...buildListCreation('new-1'), ...buildListCreation('new-2')]);
  await phone.synchronize();

  assert.deepEqual(
    phone.copy
      .list('list')
      .map(({ id }) => id)
      .sort(),
    ['backed-up', 'new-1', 'new-2'],
  );
});

test('SIGTERM ends the server with exit code 0 while a wall is connected', async (context) => {
  const { seeded, stopServer } = await startDeployment(context, seedHousehold);
  await connectClient(context, seeded.wall);

  assert.equal(await stopServer('SIGTERM'), 0);
});
