import type { MediaKind, UploadState } from '@alcove/shared/contract/media';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { households } from './households';

/** One row per upload. Every key in the media store starts with the id of a row. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    /** Null marks the bytes for deletion, so the row must outlive its household. */
    householdId: text().references(() => households.id, { onDelete: 'set null' }),
    kind: text().$type<MediaKind>().notNull(),
    uploadedBy: text().notNull(),
    status: text().$type<UploadState['status'] | 'preparing'>().notNull().default('uploading'),
    sizeBytes: integer().notNull(),
    receivedBytes: integer().notNull().default(0),
    /** The stored parts, in file order. */
    partNames: text().array().notNull().default([]),
    updatedAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.householdId), index().on(table.status)],
);

export type MediaRow = typeof media.$inferSelect;
