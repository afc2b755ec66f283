import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { calendarAccounts, calendars } from '../../models/calendars';
import type { RecordTrigger } from '../records/RecordWriter';
import { applyCalendarCategory, deleteCalendarEvents } from './externalEvents';

/** A connection's events and credentials go with it, also when its member's removal deletes it. */
export const connectionRemovalTrigger: RecordTrigger<'calendarConnection'> = {
  resource: 'calendarConnection',
  async run(transitions, writer) {
    const ids = transitions.filter(({ after }) => !after).map(({ id }) => id);
    if (ids.length === 0) return;
    const { transaction } = writer;
    const isRemoved = inArray(calendars.connectionId, ids);
    await deleteCalendarEvents(writer, await transaction.select().from(calendars).where(isRemoved));
    await transaction.delete(calendarAccounts).where(inArray(calendarAccounts.id, ids));
  },
};

/** Undoing a category's deletion gives it back to outside events, which no phone may edit. */
export const categoryRestorationTrigger: RecordTrigger<'category'> = {
  resource: 'category',
  async run(transitions, writer) {
    const ids = transitions.filter(({ before }) => !before).map(({ id }) => id);
    if (ids.length === 0) return;
    const rows = await writer.transaction
      .select(getTableColumns(calendars))
      .from(calendars)
      .innerJoin(calendarAccounts, eq(calendarAccounts.id, calendars.connectionId))
      .where(
        and(
          eq(calendarAccounts.householdId, writer.householdId),
          inArray(calendars.categoryId, ids),
        ),
      );
    for (const calendar of rows) await applyCalendarCategory(writer, calendar);
  },
};
