import type { AssistantReply, Proposal, ProposedAction } from '@alcove/shared/contract/assistant';
import type { Change } from '@alcove/shared/contract/changes';
import { bigint, index, jsonb, pgTable, smallint, text, unique } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';
import { devices } from './devices';

/** A message to the assistant together with its reply. */
export const assistantMessages = pgTable(
  'assistant_messages',
  {
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    deviceId: text()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    authorId: text().notNull(),
    text: text().notNull(),
    reply: jsonb().$type<Omit<AssistantReply, 'proposedAction'>>().notNull(),
    /** What the author's next message may continue. It is validated on reading, and short-lived. */
    topics: jsonb().notNull(),
    /** The version of the JSON in this row and in its proposals. */
    formatVersion: smallint().notNull().default(1),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('assistant_messages_id').on(table.deviceId, table.id),
    index().on(table.deviceId, table.sequence),
  ],
);

export const assistantProposals = pgTable(
  'assistant_proposals',
  {
    id: text().primaryKey(),
    messageSequence: bigint({ mode: 'number' })
      .notNull()
      .references(() => assistantMessages.sequence, { onDelete: 'cascade' }),
    position: smallint().notNull(),
    status: text().$type<Proposal['status']>().notNull().default('open'),
    action: jsonb().$type<ProposedAction>().notNull(),
    undoChanges: jsonb().$type<Change[]>().notNull().default([]),
  },
  (table) => [index().on(table.messageSequence)],
);
