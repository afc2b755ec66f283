import {
  listReferencedRecords,
  parseChangeFields,
  type UntypedChange,
} from '@alcove/shared/contract/changes';
import {
  ApiError,
  assertFeature,
  createForbiddenError,
  createNotFoundError,
} from '@alcove/shared/contract/errors';
import { getRecordKey, getResourceDefinition } from '@alcove/shared/contract/resources';
import type { Tier } from '@alcove/shared/contract/tiers';
import type { HouseholdCaller } from '../auth/callers';
import type { RecordWriter } from './RecordWriter';
import { clearReference } from './references';
import { createHouseholdNotFoundError } from './writeRecords';

function isPermitted(change: UntypedChange, role: HouseholdCaller['role']): boolean {
  const permissions = getResourceDefinition(change.resource).permissions[role] ?? {};
  if (change.action === 'delete') return permissions.delete === true;
  if (change.action !== 'update') return permissions.create === true;
  const { update = false } = permissions;
  if (typeof update === 'boolean') return update;
  return Object.keys(change.fields).every((field) => update.includes(field));
}

function authorizeChange(change: UntypedChange, role: HouseholdCaller['role'], tier: Tier): void {
  if (!isPermitted(change, role)) {
    throw createForbiddenError(`role ${role} may not ${change.action} this ${change.resource}`);
  }
  const { feature } = getResourceDefinition(change.resource);
  if (feature && change.action !== 'delete') assertFeature(tier, feature);
}

/** Treats a reference to a record that was deleted while the edit was queued as deletion does. */
function resolveReferences(
  change: UntypedChange,
  writer: RecordWriter,
  creations: ReadonlyMap<string, UntypedChange>,
): UntypedChange {
  if (change.action === 'delete') return change;
  let { fields } = change;
  for (const reference of listReferencedRecords(change)) {
    const { resource, id, field } = reference;
    const row = writer.getLoadedRow(reference);
    const creation = creations.get(getRecordKey(reference))?.action;
    if (row?.data || creation === 'restore' || (creation === 'create' && !row)) continue;
    if (!row) throw createNotFoundError(resource, id);
    if (reference.onDelete === 'cascade') {
      throw new ApiError(409, 'parent_deleted', `${resource} ${id} is deleted`, { resource });
    }
    fields = { ...fields, ...clearReference(fields, field, [id]) };
  }
  return { ...change, fields };
}

function isCreation({ action }: UntypedChange): boolean {
  return action === 'create' || action === 'restore';
}

/**
 * Applies changes on behalf of `caller`: role, then tier, then validation, then the merge. `role`
 * selects the permissions to check; the edit is recorded under `caller` in any case.
 */
export async function applyClientChanges(
  writer: RecordWriter,
  caller: HouseholdCaller,
  untrustedChanges: readonly UntypedChange[],
  { editedAtMs = writer.services.clock.now(), role = caller.role } = {},
): Promise<void> {
  untrustedChanges.forEach((change) => authorizeChange(change, role, caller.tier));
  const changes = untrustedChanges.map(parseChangeFields);
  const author = {
    resource: caller.role === 'device' ? 'device' : 'member',
    id: caller.id,
  } as const;
  await writer.loadRows([author, ...changes, ...changes.flatMap(listReferencedRecords)]);
  // The caller may have been removed while the request waited for its body or for the lock.
  if (!writer.getLoadedRow(author)?.data) throw createHouseholdNotFoundError(writer.householdId);

  const creations = new Map(
    changes.filter(isCreation).map((change) => [getRecordKey(change), change]),
  );
  const addServerFields = (change: UntypedChange): UntypedChange => {
    if (change.action === 'update' || change.action === 'delete') return change;
    const { initializeServerFields } = getResourceDefinition(change.resource);
    const serverFields = initializeServerFields?.({ actorId: caller.id, editedAtMs });
    return { ...change, fields: { ...change.fields, ...serverFields } };
  };
  await writer.applyUntyped(
    changes.map((change) => addServerFields(resolveReferences(change, writer, creations))),
    { caller, stamp: { editedAtMs, credentialId: caller.credentialId } },
  );
}
