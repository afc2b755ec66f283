import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from './databases';
import { startDevServer, type DevServer, type DevServerOptions } from './devServer';

/** Creates an empty database and media directory, and returns them as settings. */
export async function createTemporaryStorage() {
  const settings = {
    DATABASE_URL: buildDatabaseUrl(`alcove_test_${randomBytes(6).toString('hex')}`),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'alcove-media-')),
  };
  await createDatabaseIfMissing(settings.DATABASE_URL);
  return {
    settings,
    async remove() {
      await dropDatabase(settings.DATABASE_URL);
      await rm(settings.MEDIA_DIRECTORY, { recursive: true, force: true });
    },
  };
}

/** Starts a server on temporary storage, which `close` removes. For tests, probes and benchmarks. */
export async function startTemporaryServer(options: DevServerOptions = {}): Promise<DevServer> {
  const storage = await createTemporaryStorage();
  const server = await startDevServer({
    ...options,
    settings: { ...storage.settings, ...options.settings },
  });
  return {
    ...server,
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}
