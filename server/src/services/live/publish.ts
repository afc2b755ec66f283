import type { LiveMessage } from '@alcove/shared/contract/live';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';

export const LIVE_CHANNEL = 'alcove_live';

/** The payload of a notification, which reaches every server process. */
export interface LiveEnvelope {
  householdId: string;
  /** A user, session or device id. Absent means every socket of the household. */
  recipientId?: string;
  /** Null closes the sockets. */
  message: LiveMessage | null;
}

async function sendNotification(database: Queryable, envelope: LiveEnvelope): Promise<void> {
  await database.execute(sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(envelope)})`);
}

/** Sends `message` to the sockets that are open now. Inside a transaction it is sent on commit. */
export function publishMessage(
  database: Queryable,
  householdId: string,
  message: LiveMessage,
  recipientId?: string,
): Promise<void> {
  return sendNotification(database, { householdId, recipientId, message });
}

/** Closes sockets, so that their clients authenticate again. */
export function disconnectSockets(
  database: Queryable,
  householdId: string,
  recipientId?: string,
): Promise<void> {
  return sendNotification(database, { householdId, recipientId, message: null });
}
