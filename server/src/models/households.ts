import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Every write locks this row. The household's name and time zone are a record. */
export const households = pgTable('households', {
  id: text().primaryKey(),
  revision: integer().notNull().default(0),
  /** Kept with `revision`, so that checking the event limit costs no query. */
  eventCount: integer().notNull().default(0),
});

export function createHouseholdIdColumn() {
  return text()
    .notNull()
    .references(() => households.id, { onDelete: 'cascade' });
}
