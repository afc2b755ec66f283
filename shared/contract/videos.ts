import { z } from 'zod';
import { idSchema } from './primitives';
import { defineResource } from './resource';

export const videoResource = defineResource({
  fields: z.object({ deviceId: idSchema }),
  permissions: { owner: { delete: true }, member: { delete: true } },
  feature: 'videos',
  deviceTypes: ['frame'],
  references: { deviceId: { resource: 'device', onDelete: 'cascade' } },
});
