import {
  CALENDAR_SYNC_TIMEOUT_MS,
  MAX_CONNECTIONS_PER_HOUSEHOLD,
  type connectCalendarEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import type { ParsedRequest } from '@alcove/shared/contract/endpoint';
import { ApiError, createNotFoundError } from '@alcove/shared/contract/errors';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { calendarAccounts } from '../../models/calendars';
import type { HouseholdCaller } from '../auth/callers';
import { createSignature } from '../auth/secrets';
import type { RecordWriter } from '../records/RecordWriter';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import { encryptCredentials } from './credentials';
import { cleanText } from './externalEvents';
import { createCalendarClient, obtainCredentials } from './providers/providers';
import { syncConnection } from './syncConnection';

type ConnectRequest = ParsedRequest<typeof connectCalendarEndpoint>['body'];

/** Reads the account once, so that nothing is stored for a wrong address or password. */
async function verifyAccount(services: Services, account: ConnectRequest['account']) {
  const context = { ...services, signal: AbortSignal.timeout(CALENDAR_SYNC_TIMEOUT_MS) };
  let credentials = await obtainCredentials(context, account);
  const client = createCalendarClient(context, credentials, (next) => (credentials = next));
  const { identity, name } = await client.fetchAccount();
  const accountKey = createSignature(services.config, `${account.provider} account`, identity);
  return { credentials, accountKey, accountName: cleanText(name) };
}

/** Returns the connection that a sign-in renews: the same account's, or else `requestedId`. */
async function findRenewedConnection(
  writer: RecordWriter,
  { userId, provider }: Pick<FieldsOf<'calendarConnection'>, 'userId' | 'provider'>,
  accountKey: string,
  requestedId: string | undefined,
) {
  const isInHousehold = eq(calendarAccounts.householdId, writer.householdId);
  const [sameAccount] = await writer.transaction
    .select({ id: calendarAccounts.id })
    .from(calendarAccounts)
    .where(and(isInHousehold, eq(calendarAccounts.accountKey, accountKey)));
  const id = sameAccount?.id ?? requestedId;
  if (!id) return undefined;

  const connection = await writer.get('calendarConnection', id);
  const isRequested = id === (requestedId ?? id);
  if (isRequested && connection?.userId === userId && connection.provider === provider) {
    return connection;
  }
  if (!sameAccount) throw createNotFoundError('calendarConnection', id);
  throw new ApiError(409, 'calendar_already_connected', `connection ${id} has this account`);
}

async function assertConnectionCount(writer: RecordWriter): Promise<void> {
  const limit = MAX_CONNECTIONS_PER_HOUSEHOLD;
  if ((await writer.list('calendarConnection')).length <= limit) return;
  throw new ApiError(409, 'calendar_connection_limit', `connection count exceeds ${limit}`, {
    limit,
  });
}

/** Connects an account or renews its credentials, syncs it, and returns the connection's id. */
export async function connectAccount(
  services: Services,
  { id: userId, householdId }: HouseholdCaller,
  { account, connectionId: requestedId }: ConnectRequest,
): Promise<string> {
  const { credentials, accountKey, accountName } = await verifyAccount(services, account);
  const { provider } = account;
  const fields = {
    userId,
    provider,
    accountName,
    status: 'ok',
    errorCode: null,
    skippedEventCount: 0,
  } as const;

  async function storeConnection(writer: RecordWriter): Promise<string> {
    // The member may have been removed while the provider was answering.
    if (!(await writer.get('member', userId))) throw createNotFoundError('member', userId);
    const renewed = await findRenewedConnection(writer, fields, accountKey, requestedId);
    const id = renewed?.id ?? randomUUID();
    const action = renewed ? 'update' : 'create';
    await writer.apply([{ resource: 'calendarConnection', id, action, fields }]);
    await assertConnectionCount(writer);

    const encryptedCredentials = encryptCredentials(services.config, id, credentials);
    const values = { accountKey, encryptedCredentials, throttledUntil: null };
    await writer.transaction
      .insert(calendarAccounts)
      .values({ id, householdId, ...values })
      .onConflictDoUpdate({ target: calendarAccounts.id, set: values });
    return id;
  }

  const id = await writeRecords(services, { householdId, actorId: userId }, storeConnection);
  // A sync that began with the old credentials can still expire the connection before this one.
  await syncConnection(services, id, { hasNewCredentials: true });
  return id;
}
