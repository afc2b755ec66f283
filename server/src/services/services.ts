import type { Logger } from 'pino';
import type { Config } from '../config';
import type { WakeableJobQueue } from '../jobs/WakeableJobQueue';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { ProviderUrls } from './calendars/providers/providerUrls';
import type { Database } from './database/database';
import type { LiveBus } from './live/LiveBus';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';

/** What an entry point hands to `startServer`. */
export interface ServerOptions {
  config: Config;
  logger: Logger;
  clock: { now(): number };
  mailer: Mailer;
  /** Null when no store is connected. */
  purchaseVerifier: PurchaseVerifier | null;
  /** Replaces the calendar providers' public addresses. */
  calendarProviderUrls?: ProviderUrls;
  migrationsDirectory: string;
  /** The built wall page. */
  displayDirectory: string;
}

export interface Services extends ServerOptions {
  database: Database;
  liveBus: LiveBus;
  jobQueue: WakeableJobQueue;
  mediaStore: MediaStore;
}
