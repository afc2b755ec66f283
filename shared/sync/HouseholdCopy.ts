import isDeepEqual from 'fast-deep-equal';
import type { FieldValues, UntypedChange } from '../contract/changes';
import { getRecordKey, getResourceDefinition, type ResourceName } from '../contract/resources';
import type { Operation, RecordIdentity, RecordSnapshot } from '../contract/sync';
import { RecordIndex } from './RecordIndex';

type PendingChange = UntypedChange & { operation: Operation };

/** What screens draw: the records that the server confirmed, with the queued edits on top. */
export class HouseholdCopy extends RecordIndex {
  private readonly confirmedRecords = new Map<string, RecordSnapshot>();
  private readonly pendingChanges = new Map<string, PendingChange[]>();
  private readonly versions = new Map<ResourceName, number>();
  private readonly listeners = new Set<() => void>();
  private pendingOperations = new Set<Operation>();

  constructor(private readonly actorId: string) {
    super();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns a number that increases whenever a record of `resource` changes. */
  getVersion(resource: ResourceName): number {
    return this.versions.get(resource) ?? 0;
  }

  applySnapshots(snapshots: readonly RecordSnapshot[], { isReset = false } = {}): void {
    const discarded = isReset ? [...this.confirmedRecords.values()] : [];
    if (isReset) this.confirmedRecords.clear();
    for (const snapshot of snapshots) {
      if (snapshot.data) this.confirmedRecords.set(getRecordKey(snapshot), snapshot);
      else this.confirmedRecords.delete(getRecordKey(snapshot));
    }
    this.recomputeRecords([...discarded, ...snapshots]);
  }

  /** Recomputes only the records of operations that were added, at the end, or removed. */
  setPendingOperations(operations: readonly Operation[]): void {
    const previous = this.pendingOperations;
    const current = new Set(operations);
    const added = operations.filter((operation) => !previous.has(operation));
    const removed = [...previous].filter((operation) => !current.has(operation));

    this.pendingOperations = current;
    added.forEach((operation) => this.addPendingChanges(operation));
    removed.forEach((operation) => this.removePendingChanges(operation));
    this.recomputeRecords([...added, ...removed].flatMap(({ changes }) => changes));
  }

  private addPendingChanges(operation: Operation): void {
    for (const change of operation.changes) {
      const recordChanges = this.pendingChanges.get(getRecordKey(change)) ?? [];
      recordChanges.push({ ...change, operation });
      this.pendingChanges.set(getRecordKey(change), recordChanges);
    }
  }

  private removePendingChanges(operation: Operation): void {
    for (const recordKey of operation.changes.map(getRecordKey)) {
      const recordChanges = this.pendingChanges.get(recordKey) ?? [];
      const remainingChanges = recordChanges.filter((change) => change.operation !== operation);
      if (remainingChanges.length > 0) this.pendingChanges.set(recordKey, remainingChanges);
      else this.pendingChanges.delete(recordKey);
    }
  }

  private recomputeRecords(identities: readonly RecordIdentity[]): void {
    let hasChanged = false;
    for (const { resource, id } of identities) {
      const data = this.computeData(getRecordKey({ resource, id }));
      // An unchanged record keeps its identity, so confirming an edit causes no render.
      if (isDeepEqual(data && { ...data, id }, this.get(resource, id) ?? null)) continue;
      this.setRecord({ resource, id, data });
      this.versions.set(resource, this.getVersion(resource) + 1);
      hasChanged = true;
    }
    if (hasChanged) this.listeners.forEach((listener) => listener());
  }

  private computeData(recordKey: string): FieldValues | null {
    let data = this.confirmedRecords.get(recordKey)?.data ?? null;
    for (const change of this.pendingChanges.get(recordKey) ?? []) {
      data = this.applyPendingChange(data, change);
    }
    return data;
  }

  private applyPendingChange(data: FieldValues | null, change: PendingChange): FieldValues | null {
    if (change.action === 'delete') return null;
    if (change.action === 'update') return data && { ...data, ...change.fields };
    const serverFields = getResourceDefinition(change.resource).initializeServerFields?.({
      actorId: this.actorId,
      editedAtMs: change.operation.editedAtMs,
    });
    return data ?? { ...change.fields, ...serverFields };
  }
}
