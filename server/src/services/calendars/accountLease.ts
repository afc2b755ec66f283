import { CALENDAR_SYNC_TIMEOUT_MS } from '@alcove/shared/contract/calendarConnections';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { calendarAccounts, type CalendarAccountRow } from '../../models/calendars';
import type { Services } from '../services';

const LEASE_END = sql`now() + interval '30 seconds'`;
const RENEWAL_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = 200;

async function acquireLease({ database }: Services, connectionId: string) {
  const { id, leasedUntil } = calendarAccounts;
  const isAccount = eq(id, connectionId);
  const deadlineMs = performance.now() + CALENDAR_SYNC_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const [account] = await database
      .update(calendarAccounts)
      .set({ leasedUntil: LEASE_END })
      .where(and(isAccount, or(isNull(leasedUntil), lt(leasedUntil, sql`now()`))))
      .returning();
    if (account || (await database.$count(calendarAccounts, isAccount)) === 0) return account;
    await sleep(POLL_INTERVAL_MS);
  }
  return undefined;
}

/**
 * Runs `callback` once no other process is syncing the account, unless the account is gone by then.
 * Unlike an advisory lock, a lease holds no database connection while a provider is slow.
 */
export async function runWithLease(
  services: Services,
  connectionId: string,
  callback: (account: CalendarAccountRow) => Promise<void>,
): Promise<void> {
  const account = await acquireLease(services, connectionId);
  if (!account) return;
  const setLease = (leasedUntil: typeof LEASE_END | null) =>
    services.database
      .update(calendarAccounts)
      .set({ leasedUntil })
      .where(eq(calendarAccounts.id, connectionId))
      .catch((error: unknown) => services.logger.warn({ error }, 'calendar lease update failed'));

  const timer = setInterval(() => void setLease(LEASE_END), RENEWAL_INTERVAL_MS);
  try {
    await callback(account);
  } finally {
    clearInterval(timer);
    await setLease(null);
  }
}
