import { z } from 'zod';
import { idSchema } from './primitives';
import type { Reference } from './resource';
import {
  getResourceDefinition,
  RESOURCE_NAMES,
  type FieldsInputOf,
  type ResourceName,
} from './resources';

export type FieldValues = Record<string, unknown>;

/**
 * `create` does nothing when the id exists or was deleted, so two clients can create one
 * deterministic id. `restore` also revives a deleted record; no other action does.
 */
export type ChangeShape<R extends ResourceName, Fields> = { resource: R; id: string } & (
  | { action: 'create' | 'restore'; fields: Fields }
  | { action: 'update'; fields: Partial<Fields> }
  | { action: 'delete'; fields?: undefined }
);

export type Change = { [R in ResourceName]: ChangeShape<R, FieldsInputOf<R>> }[ResourceName];
export type UntypedChange = ChangeShape<ResourceName, FieldValues>;

const changeTargetShape = { resource: z.enum(RESOURCE_NAMES), id: idSchema };

function removeDefault(schema: z.core.$ZodType) {
  return schema instanceof z.ZodDefault ? schema.unwrap() : schema;
}

function createFieldSchemas(resource: ResourceName) {
  const { shape } = getResourceDefinition(resource).fields;
  // An update must not fill absent fields with their defaults.
  const updateEntries = Object.entries<z.ZodType>(shape).map(
    ([name, schema]) => [name, z.optional(removeDefault(schema))] as const,
  );
  const create = z.strictObject(shape);
  return { create, restore: create, update: z.strictObject(Object.fromEntries(updateEntries)) };
}

const fieldSchemasByResource = new Map<ResourceName, ReturnType<typeof createFieldSchemas>>();

function getFieldSchemas(resource: ResourceName) {
  const schemas = fieldSchemasByResource.get(resource) ?? createFieldSchemas(resource);
  fieldSchemasByResource.set(resource, schemas);
  return schemas;
}

/** Checks a change's envelope. `parseChangeFields` checks its fields. */
export const changeSchema = z.discriminatedUnion('action', [
  z.object({
    ...changeTargetShape,
    action: z.enum(['create', 'restore']),
    fields: z.record(z.string(), z.unknown()),
  }),
  z.object({
    ...changeTargetShape,
    action: z.literal('update'),
    fields: z.record(z.string(), z.unknown()),
  }),
  z.object({ ...changeTargetShape, action: z.literal('delete') }),
]);

/** Returns `change` with normalized fields and defaults. Throws a ZodError for invalid fields. */
export function parseChangeFields(change: UntypedChange): UntypedChange {
  if (change.action === 'delete') return change;
  return {
    ...change,
    fields: getFieldSchemas(change.resource)[change.action].parse(change.fields),
  };
}

export interface ReferencedRecord extends Reference {
  resource: ResourceName;
  id: string;
  field: string;
}

/** Lists the records that the fields of `change` refer to. */
export function listReferencedRecords({ resource, fields }: UntypedChange): ReferencedRecord[] {
  const references = Object.entries(getResourceDefinition(resource).references ?? {});
  return references.flatMap(([field, reference]) =>
    [fields?.[field] ?? []].flat().map((id) => ({ ...reference, id, field }) as ReferencedRecord),
  );
}
