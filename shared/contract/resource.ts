import type { z } from 'zod';
import type { DeviceType, HouseholdRole } from './roles';
import type { Feature } from './tiers';

interface Permissions {
  /** Also allows restoring a deleted record. */
  create?: boolean;
  /** `true` for every field, or the names of the allowed fields. */
  update?: boolean | readonly string[];
  delete?: boolean;
}

export interface Reference {
  resource: string;
  /** `cascade` deletes the referring record; `clear` removes the id from the field. */
  onDelete: 'cascade' | 'clear';
}

interface CreationContext {
  /** The id of the member or device that made the edit. */
  actorId: string;
  editedAtMs: number;
}

/** A kind of record in the household copy. */
export interface ResourceDefinition<
  Fields extends z.ZodObject = z.ZodObject,
  ServerFields extends z.ZodObject = z.ZodObject,
> {
  /** The fields that clients write. Each top-level field merges as one value. */
  fields: Fields;
  /** The fields that only the server writes. */
  serverFields?: ServerFields;
  /** The values of `serverFields` on a record that a client creates. */
  initializeServerFields?: (context: CreationContext) => z.output<ServerFields>;
  permissions: Partial<Record<HouseholdRole, Permissions>>;
  /** Gates create, update and restore. Deletion is never gated. */
  feature?: Feature;
  /** The device types that receive these records. Members receive all records. */
  deviceTypes: readonly DeviceType[];
  /** A field that holds the id, or the ids, of the only devices that receive the record. */
  recipientField?: string;
  /** Fields that hold the id, or an array of ids, of other records. */
  references?: Record<string, Reference>;
}

export function defineResource<
  Fields extends z.ZodObject,
  ServerFields extends z.ZodObject = Fields,
>(definition: ResourceDefinition<Fields, ServerFields>) {
  return definition;
}

export const ALL_PERMISSIONS: Permissions = { create: true, update: true, delete: true };
export const MEMBER_PERMISSIONS = { owner: ALL_PERMISSIONS, member: ALL_PERMISSIONS };
