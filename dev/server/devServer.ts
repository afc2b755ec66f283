import { loadConfig } from '@alcove/server/config';
import { createLogger } from '@alcove/server/logger';
import { startServer, type RunningServer } from '@alcove/server/server';
import type { ServerOptions } from '@alcove/server/services/services';
import getPort from 'get-port';
import { resolveProjectPath } from '../paths';
import { AdjustableClock } from './AdjustableClock';
import { DEVELOPMENT_SETTINGS } from './developmentSettings';
import { Inbox } from './Inbox';
import { localPurchaseVerifier } from './localPurchaseVerifier';

export interface DevServerOptions extends Partial<Omit<ServerOptions, 'config' | 'clock'>> {
  /** Settings as environment variables. */
  settings?: Record<string, string | undefined>;
}

export interface DevServer extends RunningServer {
  url: string;
  inbox: Inbox;
  clock: AdjustableClock;
}

/** Starts the real server with stand-ins for mail, the store and the clock. */
export async function startDevServer({
  settings,
  ...overrides
}: DevServerOptions): Promise<DevServer> {
  const port = settings?.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const config = loadConfig({
    PUBLIC_URL: url,
    ...DEVELOPMENT_SETTINGS,
    LOG_LEVEL: 'error',
    ...settings,
    PORT: port,
  });
  const inbox = new Inbox();
  const clock = new AdjustableClock();
  const server = await startServer({
    config,
    clock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: inbox,
    purchaseVerifier: localPurchaseVerifier,
    migrationsDirectory: resolveProjectPath('server/migrations'),
    displayDirectory: resolveProjectPath('display/dist'),
    ...overrides,
  });
  return { ...server, url, inbox, clock };
}
