import { fetchAs } from '@alcove/dev/media/uploadMedia';
import { resolveProjectPath } from '@alcove/dev/paths';
import { createActor } from '@alcove/dev/server/actor';
import { startDevServer } from '@alcove/dev/server/devServer';
import { createMemoryKeyValueStorage } from '@alcove/dev/server/memoryStorage';
import { loadNodeSyncClient } from '@alcove/dev/server/nodeSyncClient';
import { createTemporaryStorage } from '@alcove/dev/server/temporaryServer';
import { listMessagesEndpoint } from '@alcove/shared/contract/assistant';
import { listDevicePhotosEndpoint } from '@alcove/shared/contract/photos';
import { getResourceDefinition, RESOURCE_NAMES } from '@alcove/shared/contract/resources';
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

// Each directory was written by `npm run capture-release` at the version that names it.
const RELEASES_DIRECTORY = resolveProjectPath('server/test/releases');

async function restoreRelease(context, directory: string) {
  const phone = JSON.parse(await readFile(join(directory, 'phone.json'), 'utf8'));
  const { settings, remove: removeStorage } = await createTemporaryStorage();
  await execa('psql', [
    '-X',
    '-v',
    'ON_ERROR_STOP=1',
    '-f',
    join(directory, 'database.sql'),
    settings.DATABASE_URL,
  ]);
  await cp(join(directory, 'media'), settings.MEDIA_DIRECTORY, { recursive: true });
  const server = await startDevServer({ settings });
  context.after(() => server.close().then(removeStorage));
  server.clock.setTime(phone.capturedAtMs);
  return { ...phone, owner: createActor(server.url, phone.identity) };
}

for (const version of await readdir(RELEASES_DIRECTORY)) {
  test(`data stored by ${version}`, async (context) => {
    const { owner, frameId, eventCount, queue } = await restoreRelease(
      context,
      join(RELEASES_DIRECTORY, version),
    );
    const records = await owner.pullRecords();

    await context.test('keeps every event', () => {
      assert.equal(records.list('event').length, eventCount);
    });

    await context.test('satisfies the current record schemas', () => {
      const invalidRecords = RESOURCE_NAMES.flatMap((resource) => {
        const { fields, serverFields } = getResourceDefinition(resource);
        const schema = fields.extend(serverFields?.shape ?? {});
        return records.list(resource).filter((record) => !schema.safeParse(record).success);
      });
      assert.deepEqual(invalidRecords, []);
    });

    await context.test('serves its photo and its video', async () => {
      const { photos } = await owner.api.call(listDevicePhotosEndpoint, {
        params: { id: frameId },
        query: {},
      });
      const responses = await Promise.all(
        [...photos, ...records.list('video')].map(({ mediaUrl }) =>
          fetchAs(owner, mediaUrl, { method: 'HEAD' }),
        ),
      );
      assert.deepEqual(
        responses.map(({ status }) => status),
        [200, 200],
      );
    });

    await context.test('lists its assistant history', async () => {
      const history = await owner.api.call(listMessagesEndpoint, { query: { deviceId: frameId } });
      const { messages } = listMessagesEndpoint.response.parse(history);
      assert.deepEqual(
        messages.map(({ text }) => text),
        ['add honey to shopping'],
      );
    });

    await context.test("sends the phone's queued edit", async () => {
      const client = await loadNodeSyncClient(owner, {
        queueStorage: createMemoryKeyValueStorage(new Map(queue)),
      });
      await client.synchronize();
      client.stop();
      assert.equal((await owner.pullRecords()).get('event', 'queued').title, 'Queued offline');
    });
  });
}
