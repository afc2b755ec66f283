import type { RecordOf, ResourceName } from '@alcove/shared/contract/resources';
import { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { records } from '../../models/records';
import type { Queryable } from '../database/database';

export async function readRecord<R extends ResourceName>(
  database: Queryable,
  householdId: string,
  resource: R,
  id: string,
): Promise<RecordOf<R> | undefined> {
  const [row] = await database
    .select({ data: records.data })
    .from(records)
    .where(
      and(eq(records.householdId, householdId), eq(records.resource, resource), eq(records.id, id)),
    );
  return row?.data ? ({ ...row.data, id } as RecordOf<R>) : undefined;
}

/** Reads all of a household's records of `resources` with one query. */
export async function readRecords(
  database: Queryable,
  householdId: string,
  resources: ResourceName[],
): Promise<RecordIndex> {
  const { resource, id, data } = records;
  const snapshots = await database
    .select({ resource, id, data })
    .from(records)
    .where(
      and(eq(records.householdId, householdId), inArray(resource, resources), isNotNull(data)),
    );
  return new RecordIndex(snapshots);
}
