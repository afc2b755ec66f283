import { pgTable } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { createHouseholdIdColumn } from './households';

/** A row outlives its trial, so that a household has only one. */
export const trials = pgTable('trials', {
  householdId: createHouseholdIdColumn().primaryKey(),
  expiresAt: createInstantColumn().notNull(),
});
