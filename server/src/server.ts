import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { createJobQueue, startJobs } from './jobs/jobQueue';
import { migrateDatabase, openDatabase } from './services/database/database';
import { LiveBus } from './services/live/LiveBus';
import { SocketServer } from './services/live/SocketServer';
import { createDirectoryMediaStore } from './services/media/directoryMediaStore';
import { createS3MediaStore } from './services/media/s3MediaStore';
import type { ServerOptions, Services } from './services/services';

const SHUTDOWN_TIMEOUT_MS = 5000;

export interface RunningServer {
  port: number;
  services: Services;
  close(): Promise<void>;
}

/** Waits for running requests, then closes the connections that are still open. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

/** Migrates the database, then serves HTTP, sockets and jobs until `close` is called. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  const database = openDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database, options.migrationsDirectory);

  const liveBus = new LiveBus(config.DATABASE_URL, logger);
  const jobQueue = createJobQueue(database, logger);
  const mediaStore = config.S3_URL
    ? createS3MediaStore(config)
    : createDirectoryMediaStore(config.MEDIA_DIRECTORY);
  const services = { ...options, database, liveBus, jobQueue, mediaStore };
  await liveBus.connect();
  await startJobs(services);

  const httpServer = createServer(createApp(services)).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  const socketServer = new SocketServer(httpServer, services);

  return {
    port: (httpServer.address() as AddressInfo).port,
    services,
    async close() {
      await Promise.all([
        socketServer.close(),
        closeHttpServer(httpServer),
        jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS }),
      ]);
      await Promise.all([liveBus.close(), database.$client.end()]);
    },
  };
}
