// Saves a small database, its media and a phone's queue, as this version writes them.
// server/test/releasedFormats.test.ts checks that every later version opens them.
import { execa } from 'execa';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { generateClip } from './media/generateClip';
import { createSolidJpeg, sendPhoto } from './media/sendPhoto';
import { sendVideo } from './media/sendVideo';
import { resolveProjectPath } from './paths';
import { seedChores } from './sample/sampleChores';
import { seedEvents } from './sample/sampleEvents';
import type { SampleFamily } from './sample/sampleFamily';
import { createSampleFamily } from './sample/sampleHousehold';
import { seedLists } from './sample/sampleLists';
import type { Actor } from './server/actor';
import { createAssistantClient } from './server/assistantClient';
import { createMemoryKeyValueStorage } from './server/memoryStorage';
import { loadNodeSyncClient } from './server/nodeSyncClient';
import { startTemporaryServer } from './server/temporaryServer';

async function seedFrame({ owner, frameId }: SampleFamily): Promise<void> {
  const albumId = await owner.createRecord('album', { name: 'Summer', deviceIds: [frameId] });
  await sendPhoto(owner, albumId, await createSolidJpeg('teal'));
  await sendVideo(owner, frameId, await generateClip({ size: '64x36', durationSec: 1 }));
  await createAssistantClient(owner, frameId).sendMessage('add honey to shopping');
}

/** Returns the storage entries of a phone that has one unsent operation. */
async function captureQueue(owner: Actor): Promise<[string, string][]> {
  const values = new Map<string, string>();
  const client = await loadNodeSyncClient(owner, {
    queueStorage: createMemoryKeyValueStorage(values),
  });
  client.stop();
  const time = { allDay: true, start: '2027-03-01', end: '2027-03-02' } as const;
  await client.submit([
    {
      resource: 'event',
      id: 'queued',
      action: 'create',
      fields: { title: 'Queued offline', time },
    },
  ]);
  return [...values];
}

const outputDirectory = resolveProjectPath(`server/test/releases/${manifest.version}`);
// Fails when the directory exists, because a released version's capture must never change.
await mkdir(outputDirectory);

const server = await startTemporaryServer();
const family = await createSampleFamily(server);
for (const seed of [seedEvents, seedLists, seedChores, seedFrame]) await seed(family);

const { DATABASE_URL, MEDIA_DIRECTORY } = server.services.config;
const { id, token, householdId } = family.owner;
const phone = {
  capturedAtMs: Date.now(),
  identity: { id, token, householdId },
  frameId: family.frameId,
  eventCount: (await family.owner.pullRecords()).list('event').length,
  queue: await captureQueue(family.owner),
};
const dump = await execa('pg_dump', ['--no-owner', '--exclude-schema=pgboss', DATABASE_URL]);
// Older versions of psql do not know these commands.
const portableDump = dump.stdout.replace(/^\\(un)?restrict .*$/gm, '');
await writeFile(join(outputDirectory, 'database.sql'), portableDump);
await cp(MEDIA_DIRECTORY, join(outputDirectory, 'media'), { recursive: true });
await writeFile(join(outputDirectory, 'phone.json'), JSON.stringify(phone, null, 2));
await server.close();
