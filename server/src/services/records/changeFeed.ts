import { getResourceDefinition } from '@alcove/shared/contract/resources';
import type { ChangePage, Cursor, RecordSnapshot } from '@alcove/shared/contract/sync';
import type { HouseholdCaller } from '../auth/callers';
import type { Database } from '../database/database';
import { createHouseholdNotFoundError } from './writeRecords';

const PAGE_SIZE = 1000;

type FeedRow = RecordSnapshot & Cursor;

/**
 * Returns undefined when `cursor` cannot be found in the database's history. Old commits are
 * deleted, so the cursor's own record also counts as proof.
 */
async function selectFeedRows(database: Database, householdId: string, cursor: Cursor | undefined) {
  const { rows } = await database.$client.query<FeedRow | { id: null }>({
    name: 'select_feed_rows',
    text: `select page.* from households left join lateral (
        select resource, id, data, revision, commit_id as "commitId" from records
        where household_id = $1 and revision > $2::bigint order by revision limit ${PAGE_SIZE}
      ) page on true
      where households.id = $1 and households.revision >= $2::bigint
        and ($3::uuid is null or exists (select from commits where id = $3) or exists (
          select from records where household_id = $1 and revision = $2::bigint and commit_id = $3))
      order by page.revision`,
    values: [householdId, cursor?.revision ?? 0, cursor?.commitId],
  });
  return rows.length > 0 ? rows.filter((row): row is FeedRow => row.id !== null) : undefined;
}

/** Returns the record as `caller` may read it, as an array of at most one. */
function toReadableSnapshots(
  { resource, id, data }: FeedRow,
  caller: HouseholdCaller,
): RecordSnapshot[] {
  if (caller.role !== 'device') return [{ resource, id, data }];
  const { deviceTypes, recipientField } = getResourceDefinition(resource);
  if (!deviceTypes.includes(caller.deviceType)) return [];
  const isRecipient = !recipientField || [data?.[recipientField]].flat().includes(caller.id);
  // Another device's record is sent as deleted, because this device may have received it before.
  return [{ resource, id, data: isRecipient ? data : null }];
}

/** Reads the records that changed after `cursor`, or starts over when `cursor` is unknown. */
export async function readChangePage(
  database: Database,
  caller: HouseholdCaller,
  cursor?: Cursor,
): Promise<ChangePage> {
  const rows = await selectFeedRows(database, caller.householdId, cursor);
  if (!rows && cursor) return readChangePage(database, caller);

  const last = rows?.at(-1) ?? cursor;
  if (!rows || !last) throw createHouseholdNotFoundError(caller.householdId);
  return {
    isReset: cursor === undefined,
    records: rows.flatMap((row) => toReadableSnapshots(row, caller)),
    cursor: { revision: last.revision, commitId: last.commitId },
    hasMore: rows.length === PAGE_SIZE,
    entitlement: caller.entitlement,
  };
}
