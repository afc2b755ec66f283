import type {
  CalendarChoice,
  ConnectionDetails,
} from '@alcove/shared/contract/calendarConnections';
import {
  assertFeature,
  createForbiddenError,
  createNotFoundError,
} from '@alcove/shared/contract/errors';
import { and, eq, inArray } from 'drizzle-orm';
import { calendarAccounts, calendars } from '../../models/calendars';
import type { HouseholdCaller } from '../auth/callers';
import { readRecords } from '../records/readRecords';
import type { RecordWriter } from '../records/RecordWriter';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import { applyCalendarCategory, deleteCalendarEvents } from './externalEvents';
import { syncConnection } from './syncConnection';

export function listAccounts({ database }: Services, householdId: string) {
  return database
    .select({ id: calendarAccounts.id, lastSyncAt: calendarAccounts.lastSyncAt })
    .from(calendarAccounts)
    .where(eq(calendarAccounts.householdId, householdId));
}

export async function listConnections(
  services: Services,
  caller: HouseholdCaller,
): Promise<ConnectionDetails[]> {
  const { database } = services;
  const accounts = await listAccounts(services, caller.householdId);
  const ids = accounts.map(({ id }) => id);
  const [records, rows] = await Promise.all([
    readRecords(database, caller.householdId, ['calendarConnection']),
    database.select().from(calendars).where(inArray(calendars.connectionId, ids)),
  ]);
  rows.sort(
    (first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id),
  );

  return accounts.map((account) => {
    const isOwn = records.get('calendarConnection', account.id)?.userId === caller.id;
    return {
      id: account.id,
      lastSyncAt: account.lastSyncAt?.toISOString() ?? null,
      calendars: rows
        .filter(({ connectionId, isShown }) => connectionId === account.id && (isOwn || isShown))
        .map(({ id, name, isShown, categoryId }) => ({ id, name, isShown, categoryId })),
    };
  });
}

async function getConnection(writer: RecordWriter, id: string) {
  const connection = await writer.get('calendarConnection', id);
  if (!connection) throw createNotFoundError('calendarConnection', id);
  return connection;
}

/** Hiding a calendar deletes its events, so unlike the other choices it needs no plan. */
export async function chooseCalendar(
  services: Services,
  { id: actorId, householdId, tier }: HouseholdCaller,
  { id, calendarId }: { id: string; calendarId: string },
  choice: Partial<CalendarChoice>,
): Promise<void> {
  const { isShown, categoryId } = choice;
  if (isShown || categoryId) assertFeature(tier, 'calendarSync');
  await writeRecords(services, { householdId, actorId }, async (writer) => {
    if ((await getConnection(writer, id)).userId !== actorId) {
      throw createForbiddenError(`connection ${id} is another member's`);
    }
    if (categoryId && !(await writer.get('category', categoryId))) {
      throw createNotFoundError('category', categoryId);
    }
    const [calendar] = await writer.transaction
      .update(calendars)
      .set(choice)
      .where(and(eq(calendars.id, calendarId), eq(calendars.connectionId, id)))
      .returning();
    if (!calendar) throw createNotFoundError('calendar', calendarId);
    if (calendar.isShown) await applyCalendarCategory(writer, calendar);
    else await deleteCalendarEvents(writer, [calendar]);
  });
  if (isShown) await syncConnection(services, id);
}

export function disconnectAccount(
  services: Services,
  { id: actorId, householdId, role }: HouseholdCaller,
  id: string,
): Promise<void> {
  return writeRecords(services, { householdId, actorId }, async (writer) => {
    if ((await getConnection(writer, id)).userId !== actorId && role !== 'owner') {
      throw createForbiddenError(`connection ${id} is another member's`);
    }
    await writer.apply([{ resource: 'calendarConnection', id, action: 'delete' }]);
  });
}
