import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { calendars, type CalendarAccountRow, type CalendarRow } from '../../models/calendars';
import type { Queryable } from '../database/database';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import { CalendarError } from './CalendarError';
import { cleanText, deleteCalendarEvents } from './externalEvents';
import type { RemoteAccount } from './providers/calendarClient';

function readCalendars(database: Queryable, connectionId: string): Promise<CalendarRow[]> {
  return database.select().from(calendars).where(eq(calendars.connectionId, connectionId));
}

function mapNamesByRemoteId(list: RemoteAccount['calendars']): Map<string, string> {
  return new Map(list.map(({ remoteId, name }) => [remoteId, cleanText(name)]));
}

/** Makes the stored calendars match the provider's list, keeping the member's choices. */
export async function storeCalendarList(
  services: Services,
  { id: connectionId, householdId }: CalendarAccountRow,
  remoteCalendars: RemoteAccount['calendars'],
): Promise<CalendarRow[]> {
  const stored = await readCalendars(services.database, connectionId);
  const names = mapNamesByRemoteId(remoteCalendars);
  if (isDeepStrictEqual(names, mapNamesByRemoteId(stored))) return stored;
  if (names.size === 0) throw new CalendarError('calendar_incomplete', 'calendar list is empty');
  // Nothing reaches the wall unchosen, unless there is nothing to choose between.
  const isShown = stored.length === 0 && names.size === 1;

  return writeRecords(services, { householdId }, async (writer) => {
    const { transaction } = writer;
    if (!(await writer.get('calendarConnection', connectionId))) return [];

    const removed = stored.filter(({ remoteId }) => !names.has(remoteId));
    const removedIds = removed.map(({ id }) => id);
    await deleteCalendarEvents(writer, removed);
    await transaction.delete(calendars).where(inArray(calendars.id, removedIds));
    for (const [remoteId, name] of names) {
      const id = stored.find((calendar) => calendar.remoteId === remoteId)?.id ?? randomUUID();
      await transaction
        .insert(calendars)
        .values({ id, connectionId, remoteId, name, isShown })
        .onConflictDoUpdate({ target: calendars.id, set: { name } });
    }
    return readCalendars(transaction, connectionId);
  });
}
