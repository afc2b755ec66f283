import { resolve } from 'node:path';
import { loadProcessConfig } from './src/processConfig';
import { createLogger } from './src/logger';
import { startServer } from './src/server';
import { warmUpInterpreter } from './src/services/assistant/interpreter/warmUp';
import { createSmtpMailer } from './src/services/mail/mailer';
import { loadGazetteer } from './src/services/places/gazetteer';

const config = loadProcessConfig();
const logger = createLogger(config.LOG_LEVEL);

// `npm start` runs from the repository's root.
// Indexing blocks the event loop, so it happens before the first request instead of during it.
await loadGazetteer();
warmUpInterpreter();

const server = await startServer({
  config,
  logger,
  clock: Date,
  mailer: createSmtpMailer(config),
  purchaseVerifier: null,
  migrationsDirectory: resolve('server/migrations'),
  displayDirectory: resolve('display/dist'),
});
logger.info({ port: server.port }, 'server listening');

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
