import { z } from 'zod';
import { MAX_CHORE_POINTS, TEXT_LIMITS } from './limits';
import { createTextSchema, dateSchema, idSchema, weekdaysSchema } from './primitives';
import { defineResource, MEMBER_PERMISSIONS } from './resource';
import { DEVICE_TYPES } from './roles';

export const choreResource = defineResource({
  fields: z.object({
    title: createTextSchema(TEXT_LIMITS.choreTitle),
    assigneeId: idSchema,
    days: weekdaysSchema.min(1),
    points: z.int().min(0).max(MAX_CHORE_POINTS),
  }),
  permissions: MEMBER_PERMISSIONS,
  feature: 'chores',
  deviceTypes: DEVICE_TYPES,
  references: { assigneeId: { resource: 'member', onDelete: 'cascade' } },
});

const CHECK_PERMISSIONS = { create: true, delete: true };

/** Checking restores the record with the id from `getChoreCheckId`; unchecking deletes it. */
export const choreCheckResource = defineResource({
  // The assignee and points are copied from the chore, so that editing it leaves past totals alone.
  fields: choreResource.fields
    .pick({ assigneeId: true, points: true })
    .extend({ choreId: idSchema, date: dateSchema }),
  serverFields: z.object({ doneBy: idSchema, doneAt: z.iso.datetime() }),
  initializeServerFields: ({ actorId, editedAtMs }) => ({
    doneBy: actorId,
    doneAt: new Date(editedAtMs).toISOString(),
  }),
  permissions: { owner: CHECK_PERMISSIONS, member: CHECK_PERMISSIONS, device: CHECK_PERMISSIONS },
  feature: 'chores',
  deviceTypes: DEVICE_TYPES,
  references: {
    choreId: { resource: 'chore', onDelete: 'cascade' },
    assigneeId: { resource: 'member', onDelete: 'cascade' },
  },
});

export function getChoreCheckId(choreId: string, date: string): string {
  return `${choreId}_${date}`;
}
