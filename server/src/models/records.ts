import type { FieldValues } from '@alcove/shared/contract/changes';
import type { ResourceName } from '@alcove/shared/contract/resources';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { createHouseholdIdColumn } from './households';

/** When, and through which session or device, an edit was made. */
export interface EditStamp {
  editedAtMs: number;
  credentialId: string;
}

// Bounds, as text, on the dates that an event covers. A query must repeat them to use their index.
// A series whose occurrences span several dates can outlast `until`, so it counts as endless.
export const EVENT_FIRST_DATE_SQL = `(left(data #>> '{time,start}', 10) collate "C")`;
export const EVENT_LAST_DATE_SQL = `((case
  when data ->> 'repeat' is null then left(data #>> '{time,end}', 10)
  when left(data #>> '{time,start}', 10) = left(data #>> '{time,end}', 10)
    then coalesce(data #>> '{repeat,until}', '9999')
  else '9999' end) collate "C")`;

/** The records of every resource in the household copy. A null `data` is a tombstone. */
export const records = pgTable(
  'records',
  {
    householdId: createHouseholdIdColumn(),
    resource: text().$type<ResourceName>().notNull(),
    id: text().notNull(),
    data: jsonb().$type<FieldValues>(),
    editStamps: jsonb().$type<Record<string, EditStamp>>().notNull(),
    revision: integer().notNull(),
    commitId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.householdId, table.resource, table.id] }),
    index().on(table.householdId, table.revision),
    index('records_event_dates_index')
      .on(table.householdId, sql.raw(EVENT_LAST_DATE_SQL), sql.raw(EVENT_FIRST_DATE_SQL))
      .where(sql`resource = 'event'`),
    index('records_series_index')
      .on(table.householdId, sql`(data ->> 'seriesId')`)
      .where(sql`data ->> 'seriesId' is not null`),
  ],
);

/** One row per operation or change of records. It makes retries idempotent and cursors verifiable. */
export const commits = pgTable(
  'commits',
  {
    id: uuid().primaryKey(),
    householdId: createHouseholdIdColumn(),
    operationKey: text(),
    actorId: text(),
    createdAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [unique('commits_operation_key').on(table.householdId, table.operationKey)],
);
