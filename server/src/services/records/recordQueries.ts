import type { RecordIdentity } from '@alcove/shared/contract/sync';
import type { Database, Transaction } from '../database/database';
import { LIVE_CHANNEL, type LiveEnvelope } from '../live/publish';
import type { RecordState } from './merge';

// Every edit runs these statements, so each is prepared and does its step in one round trip.

export type RecordRow = RecordIdentity & RecordState;

export interface Commit {
  id: string;
  householdId: string;
  operationKey?: string;
  actorId?: string;
}

interface HouseholdCounters {
  revision: number;
  eventCount: number;
}

/**
 * Locks the household, and stores `commit` if it has an `operationKey`. Returns undefined when the
 * household does not exist.
 */
export async function beginCommit({ $client }: Transaction, commit: Commit) {
  const { rows } = await $client.query<HouseholdCounters & { isDuplicate: boolean }>({
    name: 'begin_commit',
    text: `with household as (
        select id, revision, event_count from households where id = $1 for no key update),
      inserted as (
        insert into commits (household_id, id, operation_key, actor_id)
        select id, $2, $3, $4 from household where $3::text is not null
        on conflict do nothing returning 1)
      select revision, event_count as "eventCount",
        $3 is not null and not exists (select from inserted) as "isDuplicate" from household`,
    values: [commit.householdId, commit.id, commit.operationKey, commit.actorId],
  });
  return rows[0];
}

export async function selectRecordRows(
  { $client }: Database | Transaction,
  householdId: string,
  identities: readonly RecordIdentity[],
): Promise<RecordRow[]> {
  const { rows } = await $client.query<RecordRow>({
    name: 'select_record_rows',
    // `limit 1` keeps the planner on one primary key lookup per identity.
    text: `select found.* from unnest($2::text[], $3::text[]) as requested (resource, id), lateral (
        select resource, id, data, edit_stamps as "editStamps" from records
        where household_id = $1 and resource = requested.resource and id = requested.id limit 1
      ) found`,
    values: [
      householdId,
      identities.map(({ resource }) => resource),
      identities.map(({ id }) => id),
    ],
  });
  return rows;
}

/**
 * Stores `rows`, each under its own revision after `baseRevision`, and notifies the sockets. Also
 * stores `commit`, unless `beginCommit` has.
 */
export async function storeRecordRows(
  { $client }: Transaction,
  commit: Commit,
  { revision: baseRevision, eventCount }: HouseholdCounters,
  rows: readonly RecordRow[],
): Promise<void> {
  const { householdId } = commit;
  const revision = baseRevision + rows.length;
  const envelope: LiveEnvelope = { householdId, message: { type: 'revision', revision } };
  const numberedRows = rows.map((row, index) => ({ ...row, revision: baseRevision + index + 1 }));
  await $client.query({
    name: 'store_record_rows',
    text: `with stored as (
        insert into records (household_id, commit_id, resource, id, data, edit_stamps, revision)
        select $1, $2, * from jsonb_to_recordset($3)
          as row (resource text, id text, data jsonb, "editStamps" jsonb, revision integer)
        on conflict (household_id, resource, id) do update set commit_id = excluded.commit_id,
          data = excluded.data, edit_stamps = excluded.edit_stamps, revision = excluded.revision),
      committed as (
        insert into commits (household_id, id, actor_id) select $1, $2, $7 where $8::text is null),
      advanced as (update households set revision = $4, event_count = $6 where id = $1)
      select pg_notify('${LIVE_CHANNEL}', $5)`,
    values: [
      householdId,
      commit.id,
      JSON.stringify(numberedRows),
      revision,
      JSON.stringify(envelope),
      eventCount,
      commit.actorId,
      commit.operationKey,
    ],
  });
}
