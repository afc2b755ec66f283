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
    index('records_series_index')
      .on(table.householdId, sql`(data ->> 'seriesId')`)
      .where(sql`data ->> 'seriesId' is not null`),
  ],
);

/** One row per write transaction. It makes operations idempotent and cursors verifiable. */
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
