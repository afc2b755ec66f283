import type { ChangeShape, UntypedChange } from '@alcove/shared/contract/changes';
import { createNotFoundError } from '@alcove/shared/contract/errors';
import {
  getRecordKey,
  type DataOf,
  type RecordOf,
  type ResourceName,
} from '@alcove/shared/contract/resources';
import type { RecordIdentity } from '@alcove/shared/contract/sync';
import { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { records, type EditStamp } from '../../models/records';
import type { HouseholdCaller } from '../auth/callers';
import type { Transaction } from '../database/database';
import type { Services } from '../services';
import { mergeChange } from './merge';
import { selectRecordRows, type RecordRow } from './recordQueries';
import { clearReference, REFERENCE_FIELDS } from './references';

/** A change made by server code. It is not validated and may set server fields. */
export type ServerChange = { [R in ResourceName]: ChangeShape<R, DataOf<R>> }[ResourceName];

/** The effect of one change. `before` is undefined for a creation and `after` for a deletion. */
export interface Transition<R extends ResourceName = ResourceName> {
  resource: R;
  id: string;
  before: RecordOf<R> | undefined;
  after: RecordOf<R> | undefined;
}

/** The origin of changes that came from a client. */
export interface ClientEdit {
  caller: HouseholdCaller;
  stamp: EditStamp;
}

/** Runs inside the transaction after records of one resource change. It throws to refuse them. */
export interface RecordTrigger<R extends ResourceName = ResourceName> {
  resource: R;
  /** `caller` is undefined for changes that the server made. */
  run(transitions: Transition<R>[], writer: RecordWriter, caller?: HouseholdCaller): unknown;
}

/** Matches records whose `field` equals, or is an array that contains, one of `values`. */
interface FieldFilter {
  field: string;
  values: readonly string[];
}

/** Reads and changes one household's records inside its write transaction. */
export class RecordWriter {
  /** The number of records of each resource that were created, less those deleted. */
  readonly countChanges = new Map<ResourceName, number>();
  private readonly rows = new Map<string, RecordRow | undefined>();
  private readonly modifiedRows = new Map<string, RecordRow>();

  constructor(
    readonly services: Services,
    readonly transaction: Transaction,
    readonly householdId: string,
    private readonly triggers: readonly RecordTrigger[],
  ) {}

  async get<R extends ResourceName>(resource: R, id: string): Promise<RecordOf<R> | undefined> {
    await this.loadRows([{ resource, id }]);
    return toRecord(this.getLoadedRow({ resource, id }));
  }

  async getMany(identities: readonly RecordIdentity[]): Promise<RecordIndex> {
    await this.loadRows(identities);
    return new RecordIndex(identities.flatMap((identity) => this.getLoadedRow(identity) ?? []));
  }

  async list<R extends ResourceName>(resource: R, filter?: FieldFilter): Promise<RecordOf<R>[]> {
    const { householdId, id, data, editStamps } = records;
    const dataCondition = filter
      ? sql`${data} -> ${filter.field}::text ?| ${sql.param(filter.values)}`
      : isNotNull(data);
    const storedRows = await this.transaction
      .select({ resource: records.resource, id, data, editStamps })
      .from(records)
      .where(and(eq(householdId, this.householdId), eq(records.resource, resource), dataCondition));

    const unmodifiedRows = storedRows.filter((row) => !this.modifiedRows.has(getRecordKey(row)));
    unmodifiedRows.forEach((row) => this.rows.set(getRecordKey(row), row));
    const modifiedRows = this.listModifiedRows().filter(
      (row) => row.resource === resource && matchesFilter(row, filter),
    );
    return [...unmodifiedRows, ...modifiedRows].flatMap((row) => toRecord<R>(row) ?? []);
  }

  /** Merges `changes` in order, then runs their triggers and cascades. */
  apply(changes: readonly ServerChange[]): Promise<void> {
    return this.applyUntyped(changes);
  }

  async applyUntyped(changes: readonly UntypedChange[], edit?: ClientEdit): Promise<void> {
    await this.loadRows(changes);
    const transitions = changes.flatMap((change) => this.mergeIntoRow(change, edit?.stamp));
    for (const trigger of this.triggers) {
      const matches = transitions.filter(({ resource }) => resource === trigger.resource);
      if (matches.length > 0) await trigger.run(matches, this, edit?.caller);
    }
    await this.cascadeDeletions(transitions.filter(({ after }) => !after));
  }

  /** Fetches, in one query, those of `identities` that are not loaded yet. */
  async loadRows(identities: readonly RecordIdentity[]): Promise<void> {
    const missing = identities.filter((identity) => !this.rows.has(getRecordKey(identity)));
    if (missing.length === 0) return;
    const storedRows = await selectRecordRows(this.transaction, this.householdId, missing);
    missing.forEach((identity) => this.rows.set(getRecordKey(identity), undefined));
    storedRows.forEach((row) => this.rows.set(getRecordKey(row), row));
  }

  getLoadedRow(identity: RecordIdentity): RecordRow | undefined {
    return this.rows.get(getRecordKey(identity));
  }

  listModifiedRows(): RecordRow[] {
    return [...this.modifiedRows.values()];
  }

  private mergeIntoRow(change: UntypedChange, stamp: EditStamp | undefined): Transition[] {
    const { resource, id, action } = change;
    const previousRow = this.getLoadedRow(change);
    const state = mergeChange(previousRow, change, stamp);
    if (!state || (!previousRow && action === 'delete')) throw createNotFoundError(resource, id);

    const row = { ...state, resource, id };
    if (isDeepStrictEqual(row, previousRow)) return [];
    this.rows.set(getRecordKey(row), row);
    this.modifiedRows.set(getRecordKey(row), row);
    if (isDeepStrictEqual(row.data, previousRow?.data)) return [];
    const countChange = Number(Boolean(row.data)) - Number(Boolean(previousRow?.data));
    this.countChanges.set(resource, (this.countChanges.get(resource) ?? 0) + countChange);
    return [{ resource, id, before: toRecord(previousRow), after: toRecord(row) }];
  }

  private async cascadeDeletions(deletions: readonly RecordIdentity[]): Promise<void> {
    for (const { resource, field, targetResource, onDelete } of REFERENCE_FIELDS) {
      const values = deletions
        .filter((record) => record.resource === targetResource)
        .map(({ id }) => id);
      if (values.length === 0) continue;
      const referrers = await this.list(resource, { field, values });
      await this.applyUntyped(
        referrers.map((record) =>
          onDelete === 'cascade'
            ? { resource, id: record.id, action: 'delete' }
            : {
                resource,
                id: record.id,
                action: 'update',
                fields: clearReference(record, field, values),
              },
        ),
      );
    }
  }
}

function toRecord<R extends ResourceName>(row: RecordRow | undefined): RecordOf<R> | undefined {
  return row?.data ? ({ ...row.data, id: row.id } as RecordOf<R>) : undefined;
}

function matchesFilter({ data }: RecordRow, filter: FieldFilter | undefined): boolean {
  if (!filter) return true;
  return [data?.[filter.field]].flat().some((value) => filter.values.includes(value as string));
}
