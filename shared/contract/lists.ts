import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import { createTextSchema, idSchema, nameRule } from './primitives';
import { defineResource, MEMBER_PERMISSIONS } from './resource';
import { DEVICE_TYPES } from './roles';

export const LIST_KINDS = ['shopping', 'todo', 'other'] as const;

export const listResource = defineResource({
  fields: z.object({ name: createTextSchema(TEXT_LIMITS.listName), kind: z.enum(LIST_KINDS) }),
  permissions: MEMBER_PERMISSIONS,
  deviceTypes: DEVICE_TYPES,
});

export const listItemResource = defineResource({
  fields: z.object({
    listId: idSchema,
    text: createTextSchema(TEXT_LIMITS.listItemText),
    done: z.boolean().default(false),
    /** A fractional index: a move rewrites one item, so concurrent reorders merge. */
    position: z
      .string()
      .regex(/^[A-Za-z\d]{2,500}$/)
      .refine(isFractionalIndex, nameRule('fractionalIndex')),
  }),
  permissions: { ...MEMBER_PERMISSIONS, device: { update: ['done'] } },
  deviceTypes: DEVICE_TYPES,
  references: { listId: { resource: 'list', onDelete: 'cascade' } },
});

function isFractionalIndex(position: string): boolean {
  try {
    generateKeyBetween(position, null);
    return true;
  } catch {
    return false;
  }
}
