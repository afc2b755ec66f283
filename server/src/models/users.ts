import type { Subscription } from '@alcove/shared/contract/tiers';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { households } from './households';

export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().notNull().unique(),
    displayName: text().notNull().default(''),
    householdId: text().references(() => households.id),
    role: text().$type<'owner' | 'member'>(),
    subscription: jsonb().$type<Subscription>(),
  },
  (table) => [index().on(table.householdId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
