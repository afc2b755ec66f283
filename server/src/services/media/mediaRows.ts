import { and, eq, sql } from 'drizzle-orm';
import { sweepMediaJob } from '../../jobs/sweepMedia';
import { media, type MediaRow } from '../../models/media';
import type { Queryable } from '../database/database';
import type { RecordWriter } from '../records/RecordWriter';
import type { HouseholdMedia } from './mediaHandler';

/** Returns undefined for media that does not exist or has been released. */
export async function findMedia(
  database: Queryable,
  mediaId: string,
): Promise<HouseholdMedia | undefined> {
  const [row] = await database.select().from(media).where(eq(media.id, mediaId));
  return row?.householdId ? { ...row, householdId: row.householdId } : undefined;
}

/** Returns false, changing nothing, when the media is released or its status is not `from`. */
export async function changeMediaStatus(
  { transaction, householdId }: RecordWriter,
  mediaId: string,
  { from, to }: Record<'from' | 'to', MediaRow['status']>,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(media)
    .set({ status: to })
    .where(and(eq(media.id, mediaId), eq(media.householdId, householdId), eq(media.status, from)));
  return rowCount === 1;
}

/** Ends access to the media at once, and enqueues the deletion of its bytes. */
export async function releaseMedia(
  { transaction, services }: Pick<RecordWriter, 'transaction' | 'services'>,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  // One array parameter, because a statement takes at most 65,535 parameters.
  const isListed = sql`${media.id} = any(${sql.param(mediaIds)})`;
  await transaction.update(media).set({ householdId: null }).where(isListed);
  await services.jobQueue.sendInTransaction(transaction, sweepMediaJob.queue.name, {});
}
