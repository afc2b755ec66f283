import { ApiError } from '@alcove/shared/contract/errors';
import { randomUUID } from 'node:crypto';
import { runTransaction, type Transaction } from '../database/database';
import { addToEventCount } from '../events/eventCount';
import type { Services } from '../services';
import { beginCommit, storeRecordRows, type Commit } from './recordQueries';
import { RecordWriter } from './RecordWriter';
import { RECORD_TRIGGERS } from './triggers';

type WriteCallback<Result> = (writer: RecordWriter, isDuplicate: boolean) => Promise<Result>;

export function createHouseholdNotFoundError(householdId: string): ApiError {
  return new ApiError(404, 'household_not_found', `household ${householdId} does not exist`);
}

/** `writeRecords` for a transaction that is already open. */
export async function writeRecordsInTransaction<Result>(
  services: Services,
  transaction: Transaction,
  target: Omit<Commit, 'id'>,
  callback: WriteCallback<Result>,
): Promise<Result> {
  const commit = { ...target, id: randomUUID() };
  const household = await beginCommit(transaction, commit);
  if (!household) throw createHouseholdNotFoundError(commit.householdId);

  const writer = new RecordWriter(services, transaction, commit.householdId, RECORD_TRIGGERS);
  const result = await callback(writer, household.isDuplicate);
  const rows = writer.listModifiedRows();
  const eventCount = addToEventCount(household.eventCount, writer.countChanges.get('event') ?? 0);
  const counters = { revision: household.revision, eventCount };
  if (rows.length > 0) await storeRecordRows(transaction, commit, counters, rows);
  return result;
}

/**
 * The only way to change records. Runs `callback` in one transaction under the household's row
 * lock, so revisions are committed in order. Queries in `callback` must use `writer.transaction`:
 * waiting for a second pooled connection while holding the lock can deadlock.
 */
export function writeRecords<Result>(
  services: Services,
  { householdId, operationKey, actorId }: Omit<Commit, 'id'>,
  callback: WriteCallback<Result>,
): Promise<Result> {
  const target = { householdId, operationKey, actorId };
  return runTransaction(services.database, (transaction) =>
    writeRecordsInTransaction(services, transaction, target, callback),
  );
}
