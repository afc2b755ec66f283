import { startDevServer, type DevServer } from '@alcove/dev/server/devServer';
import { startProductionServer } from '@alcove/dev/server/serverProcess';
import { createTemporaryStorage } from '@alcove/dev/server/temporaryServer';
import type { TestContext } from 'node:test';

/** Runs the built server as a process, on temporary storage that `seed` fills, for one test. */
export async function startDeployment<Seeded>(
  context: TestContext,
  seed: (server: DevServer) => Promise<Seeded>,
) {
  const { settings, remove: removeStorage } = await createTemporaryStorage();
  let serverProcess = await startProductionServer(settings);
  const { url } = serverProcess;
  context.after(async () => {
    await serverProcess.close('SIGKILL');
    await removeStorage();
  });

  const seedingServer = await startDevServer({ settings });
  const seeded = await seed({ ...seedingServer, url });
  await seedingServer.close();

  return {
    url,
    settings,
    seeded,
    stopServer: (signal: NodeJS.Signals) => serverProcess.close(signal),
    async restartServer() {
      serverProcess = await startProductionServer({ ...settings, PORT: new URL(url).port });
    },
  };
}
