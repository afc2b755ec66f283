import { boolean, index, integer, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { createHouseholdIdColumn } from './households';

/** The server's half of the `calendarConnection` record with the same id. */
export const calendarAccounts = pgTable(
  'calendar_accounts',
  {
    id: text().primaryKey(),
    householdId: createHouseholdIdColumn(),
    /** A signature of the account's identity, because a link's address is itself a secret. */
    accountKey: text().notNull(),
    encryptedCredentials: text().notNull(),
    lastSyncAt: createInstantColumn(),
    /** The provider's `Retry-After`. */
    throttledUntil: createInstantColumn(),
    /** Set while a process syncs the account. It lapses if that process dies. */
    leasedUntil: createInstantColumn(),
  },
  (table) => [unique('calendar_accounts_account_key').on(table.householdId, table.accountKey)],
);

export const calendars = pgTable(
  'calendars',
  {
    id: text().primaryKey(),
    connectionId: text()
      .notNull()
      .references(() => calendarAccounts.id, { onDelete: 'cascade' }),
    remoteId: text().notNull(),
    name: text().notNull(),
    isShown: boolean().notNull(),
    /** Outlives a deleted category, so that undoing the deletion restores the choice. */
    categoryId: text(),
  },
  (table) => [index().on(table.connectionId)],
);

/** What each outside series last expanded to. A series with a known digest is not parsed again. */
export const calendarSeries = pgTable(
  'calendar_series',
  {
    calendarId: text()
      .notNull()
      .references(() => calendars.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    digest: text().notNull(),
    eventIds: text().array().notNull(),
    skippedCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.calendarId, table.key] })],
);

export type CalendarAccountRow = typeof calendarAccounts.$inferSelect;
export type CalendarRow = typeof calendars.$inferSelect;
