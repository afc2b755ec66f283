import type { FieldValues } from '@alcove/shared/contract/changes';
import { getResourceDefinition, RESOURCE_NAMES } from '@alcove/shared/contract/resources';

/** Every field of every resource that refers to another record. */
export const REFERENCE_FIELDS = RESOURCE_NAMES.flatMap((resource) =>
  Object.entries(getResourceDefinition(resource).references ?? {}).map(([field, reference]) => ({
    resource,
    field,
    targetResource: reference.resource,
    onDelete: reference.onDelete,
  })),
);

/** Returns `field` of `fields` without `deletedIds`: filtered if it is an array, otherwise null. */
export function clearReference(
  fields: FieldValues,
  field: string,
  deletedIds: readonly string[],
): FieldValues {
  const value = fields[field];
  const isArray = Array.isArray(value);
  return { [field]: isArray ? (value as string[]).filter((id) => !deletedIds.includes(id)) : null };
}
