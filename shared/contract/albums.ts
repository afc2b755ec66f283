import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import { createTextSchema, idSchema } from './primitives';
import { defineResource, MEMBER_PERMISSIONS } from './resource';
import { MAX_DEVICES_PER_HOUSEHOLD } from './tiers';

export const albumResource = defineResource({
  fields: z.object({
    name: createTextSchema(TEXT_LIMITS.albumName),
    deviceIds: z.array(idSchema).max(MAX_DEVICES_PER_HOUSEHOLD),
  }),
  serverFields: z.object({
    photoCount: z.int(),
    /** The newest photo. */
    coverPhotoId: idSchema.nullable(),
    /** Increases whenever a photo is added or deleted. */
    photoVersion: z.int(),
  }),
  initializeServerFields: () => ({ photoCount: 0, coverPhotoId: null, photoVersion: 0 }),
  permissions: MEMBER_PERMISSIONS,
  feature: 'albums',
  deviceTypes: ['frame'],
  recipientField: 'deviceIds',
  references: { deviceIds: { resource: 'device', onDelete: 'clear' } },
});
