import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { createHouseholdIdColumn } from './households';

export const invites = pgTable(
  'invites',
  {
    tokenHash: text().primaryKey(),
    householdId: createHouseholdIdColumn(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.householdId)],
);
