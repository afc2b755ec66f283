import type { Change, FieldValues, UntypedChange } from '../contract/changes';
import { getResourceDefinition } from '../contract/resources';
import type { RecordIndex } from './RecordIndex';

function pickFields(record: FieldValues, names: string[]): FieldValues {
  return Object.fromEntries(names.map((name) => [name, record[name]]));
}

function invertChange(change: UntypedChange, previous: FieldValues | undefined): UntypedChange[] {
  const { resource, id } = change;
  if (!previous) {
    const createsRecord = change.action === 'create' || change.action === 'restore';
    return createsRecord ? [{ resource, id, action: 'delete' }] : [];
  }
  if (change.action === 'update') {
    return [{ ...change, fields: pickFields(previous, Object.keys(change.fields)) }];
  }
  if (change.action === 'delete') {
    const fieldNames = Object.keys(getResourceDefinition(resource).fields.shape);
    return [{ resource, id, action: 'restore', fields: pickFields(previous, fieldNames) }];
  }
  return [];
}

/** Builds the changes that revert `changes`. `records` must hold the state from before them. */
export function buildUndoChanges(
  records: Pick<RecordIndex, 'get'>,
  changes: readonly Change[],
): Change[] {
  const inverses = changes.flatMap((change) =>
    invertChange(change, records.get(change.resource, change.id)),
  );
  return inverses.reverse() as Change[];
}
