import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { createHouseholdIdColumn } from './households';

/** A household can have many thousands, so photos are paged instead of being in its copy. */
export const photos = pgTable(
  'photos',
  {
    /** Also the id of its `media` row. */
    id: text().primaryKey(),
    householdId: createHouseholdIdColumn(),
    albumId: text().notNull(),
    /** The upload order, and the cursor of a page. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    originalFileName: text().notNull(),
    uploadedBy: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.householdId, table.albumId, table.sequence),
    // Without it, each page of several albums sorts all of their photos.
    index().on(table.householdId, table.sequence),
  ],
);
