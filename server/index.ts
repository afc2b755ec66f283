import { fileURLToPath } from 'node:url';
import { loadConfig } from './src/config';
import { createLogger } from './src/logger';
import { startServer } from './src/server';
import { createSmtpMailer } from './src/services/mail/mailer';

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);

const server = await startServer({
  config,
  logger,
  clock: Date,
  mailer: createSmtpMailer(config),
  purchaseVerifier: null,
  migrationsDirectory: fileURLToPath(new URL('migrations', import.meta.url)),
  displayDirectory: fileURLToPath(new URL('../display/dist', import.meta.url)),
});
logger.info({ port: server.port }, 'server listening');

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
