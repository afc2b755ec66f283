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
  permissions: MEMBER_PERMISSIONS,
  feature: 'albums',
  deviceTypes: ['frame'],
  references: { deviceIds: { resource: 'device', onDelete: 'clear' } },
});
