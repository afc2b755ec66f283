import { HOUR_MS } from '@alcove/shared/calendar/dates';
import { CALENDAR_SYNC_TIMEOUT_MS } from '@alcove/shared/contract/calendarConnections';
import { getChangedFields } from '@alcove/shared/contract/changedFields';
import { ApiError } from '@alcove/shared/contract/errors';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { and, eq, gt, sum } from 'drizzle-orm';
import {
  calendarAccounts,
  calendars,
  calendarSeries,
  type CalendarAccountRow,
} from '../../models/calendars';
import { readRecord } from '../records/readRecords';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import { runWithLease } from './accountLease';
import { CalendarError } from './CalendarError';
import { storeCalendarList } from './calendarList';
import { decryptCredentials, encryptCredentials } from './credentials';
import { getSyncWindow } from './externalSeries';
import { createCalendarClient } from './providers/providers';
import { storePull } from './storePull';

const MAX_THROTTLE_MS = 6 * HOUR_MS;

function openClient(services: Services, account: CalendarAccountRow, signal: AbortSignal) {
  const { config, database } = services;
  const { id } = account;
  let storedText = account.encryptedCredentials;
  const credentials = decryptCredentials(config, id, storedText);
  return createCalendarClient({ ...services, signal }, credentials, async (refreshed) => {
    // The condition keeps credentials that a reconnection stored during this sync.
    const isUnchanged = eq(calendarAccounts.encryptedCredentials, storedText);
    storedText = encryptCredentials(config, id, refreshed);
    await database
      .update(calendarAccounts)
      .set({ encryptedCredentials: storedText })
      .where(and(eq(calendarAccounts.id, id), isUnchanged));
  });
}

function catchCalendarError(error: unknown): CalendarError {
  if (error instanceof CalendarError) return error;
  if (error instanceof ApiError && error.code === 'event_limit_reached') {
    return new CalendarError('calendar_too_large', error.message);
  }
  throw error;
}

/** One calendar's failure does not stop the others, unless it concerns the whole account. */
async function pullAccount(services: Services, account: CalendarAccountRow, timeZone: string) {
  const signal = AbortSignal.timeout(CALENDAR_SYNC_TIMEOUT_MS);
  const window = getSyncWindow(services.clock.now(), timeZone);
  const client = openClient(services, account, signal);
  const remoteAccount = await client.fetchAccount();
  const storedCalendars = await storeCalendarList(services, account, remoteAccount.calendars);

  let failure: CalendarError | undefined;
  for (const { id: calendarId, remoteId } of storedCalendars.filter(({ isShown }) => isShown)) {
    try {
      const seriesList = await client.fetchSeries(remoteId, window);
      await storePull(services, account.householdId, { calendarId, seriesList, window, signal });
    } catch (error) {
      failure = catchCalendarError(error);
      if (failure.code === 'calendar_unauthorized' || failure.code === 'calendar_throttled') break;
    }
  }
  return failure;
}

async function countSkippedEvents({ database }: Services, connectionId: string): Promise<number> {
  const [row] = await database
    .select({ count: sum(calendarSeries.skippedCount).mapWith(Number) })
    .from(calendarSeries)
    .innerJoin(calendars, eq(calendars.id, calendarSeries.calendarId))
    .where(and(eq(calendars.connectionId, connectionId), gt(calendarSeries.skippedCount, 0)));
  return row?.count ?? 0;
}

async function recordOutcome(
  services: Services,
  { id, householdId }: CalendarAccountRow,
  connection: RecordOf<'calendarConnection'>,
  failure: CalendarError | undefined,
): Promise<void> {
  const nowMs = services.clock.now();
  const throttleMs = Math.min(failure?.retryAfterMs ?? 0, MAX_THROTTLE_MS);
  await services.database
    .update(calendarAccounts)
    .set({
      lastSyncAt: failure ? undefined : new Date(nowMs),
      throttledUntil: throttleMs > 0 ? new Date(nowMs + throttleMs) : null,
    })
    .where(eq(calendarAccounts.id, id));

  const failureStatus = failure?.code === 'calendar_unauthorized' ? 'expired' : 'error';
  const fields = getChangedFields(connection, {
    status: failure ? failureStatus : 'ok',
    errorCode: failure?.code ?? null,
    skippedEventCount: await countSkippedEvents(services, id),
  });
  if (Object.keys(fields).length === 0) return;
  await writeRecords(services, { householdId }, (writer) =>
    writer.apply([{ resource: 'calendarConnection', id, action: 'update', fields }]),
  );
}

/**
 * Pulls a connection's shown calendars, and records a provider's failure on the connection instead
 * of throwing it. The caller checks the household's plan.
 */
export function syncConnection(
  services: Services,
  connectionId: string,
  { hasNewCredentials = false } = {},
): Promise<void> {
  const { database, clock } = services;
  return runWithLease(services, connectionId, async (account) => {
    const { householdId, throttledUntil } = account;
    const [household, connection] = await Promise.all([
      readRecord(database, householdId, 'household', householdId),
      readRecord(database, householdId, 'calendarConnection', connectionId),
    ]);
    const isThrottled = throttledUntil !== null && throttledUntil.getTime() > clock.now();
    // Repeating a refused password can lock the account at its provider.
    const isRefused = connection?.status === 'expired' && !hasNewCredentials;
    if (!household || !connection || isRefused || isThrottled) return;

    const failure = await pullAccount(services, account, household.timeZone).catch(
      catchCalendarError,
    );
    await recordOutcome(services, account, connection, failure);
  });
}

export async function syncConnections(services: Services, ids: readonly string[]): Promise<void> {
  await Promise.all(ids.map((id) => syncConnection(services, id)));
}
