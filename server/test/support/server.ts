import type { DevServer, DevServerOptions } from '@alcove/dev/server/devServer';
import { startTemporaryServer } from '@alcove/dev/server/temporaryServer';
import { after } from 'node:test';

/** Starts a server on its own database for the calling test file. */
export async function startTestServer(options?: DevServerOptions): Promise<DevServer> {
  const server = await startTemporaryServer(options);
  after(() => server.close());
  return server;
}
