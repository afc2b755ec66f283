import { attachProposals } from '@alcove/shared/assistant/replies';
import type { AssistantMessage } from '@alcove/shared/contract/assistant';
import { createNotFoundError } from '@alcove/shared/contract/errors';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { assistantMessages, assistantProposals } from '../../models/assistant';
import type { Database, Queryable } from '../database/database';
import { publishMessage } from '../live/publish';

const PAGE_SIZE = 20;

async function buildMessages(
  database: Database,
  rows: (typeof assistantMessages.$inferSelect)[],
): Promise<AssistantMessage[]> {
  const proposalRows = await database
    .select()
    .from(assistantProposals)
    .where(
      inArray(
        assistantProposals.messageSequence,
        rows.map(({ sequence }) => sequence),
      ),
    )
    .orderBy(assistantProposals.position);
  return rows.map(({ sequence, id, authorId, text, createdAt, reply }) => {
    const proposals = proposalRows
      .filter(({ messageSequence }) => messageSequence === sequence)
      .map((row) => ({ id: row.id, status: row.status, action: row.action }));
    return {
      id,
      authorId,
      text,
      createdAt: createdAt.toISOString(),
      reply: attachProposals(reply, proposals),
    };
  });
}

export async function readMessage(
  database: Database,
  deviceId: string,
  id: string,
): Promise<AssistantMessage> {
  const rows = await database
    .select()
    .from(assistantMessages)
    .where(and(eq(assistantMessages.deviceId, deviceId), eq(assistantMessages.id, id)));
  const [message] = await buildMessages(database, rows);
  if (!message) throw createNotFoundError('message', id);
  return message;
}

export async function readHistoryPage(
  database: Database,
  deviceId: string,
  cursor = Number.MAX_SAFE_INTEGER,
) {
  const rows = await database
    .select()
    .from(assistantMessages)
    .where(and(eq(assistantMessages.deviceId, deviceId), lt(assistantMessages.sequence, cursor)))
    .orderBy(desc(assistantMessages.sequence))
    .limit(PAGE_SIZE);
  return {
    messages: await buildMessages(database, rows),
    nextCursor: rows[PAGE_SIZE - 1]?.sequence ?? null,
  };
}

/** Tells the household's phones to reload the history of `deviceId`. */
export function publishHistoryChange(
  database: Queryable,
  householdId: string,
  deviceId: string,
): Promise<void> {
  return publishMessage(database, householdId, { type: 'assistantHistory', deviceId });
}

export async function clearHistory(
  database: Database,
  householdId: string,
  deviceId: string,
): Promise<void> {
  await database.delete(assistantMessages).where(eq(assistantMessages.deviceId, deviceId));
  await publishHistoryChange(database, householdId, deviceId);
}
