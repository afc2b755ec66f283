// The entry point of `npm run dev`.
import which from 'which';
import { startPhoneBundler } from './phoneBundler';
import { resolveProjectPath } from './paths';
import { seedSampleHousehold } from './sample/sampleHousehold';
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './server/databases';
import { startDevServer } from './server/devServer';
import { startStandIns } from './standIns/startStandIns';
import { startWorkbench } from './workbench/workbenchServer';

const workbenchPort = Number(process.env.PORT ?? 4000);

await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL).catch(({ message }: Error) => {
  console.error(message);
  process.exit(1);
});
if (!(await which('ffmpeg', { nothrow: true }))) {
  console.warn('ffmpeg is not on PATH. Everything works except sending videos.');
}

// Connections store the calendar stand-in's address, so its port is the same on every run.
const standIns = await startStandIns({ calendarPort: workbenchPort + 4 });
const server = await startDevServer({
  ...standIns.serverOptions,
  settings: {
    MEDIA_DIRECTORY: resolveProjectPath('.data/media'),
    ...standIns.serverOptions.settings,
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    PORT: String(workbenchPort + 1),
  },
});
// Exiting also ends the bundler, because execa terminates its subprocesses.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close().finally(() => process.exit()));
}

console.log('Bundling the phone app. The first time takes about a minute.');
const [phoneOrigin] = await Promise.all([
  startPhoneBundler(workbenchPort + 2),
  seedSampleHousehold(server),
]);
await startWorkbench({ server, phoneOrigin, controls: standIns.controls, port: workbenchPort });
console.log(`\nAlcove is running at http://localhost:${workbenchPort}`);
