import { z } from 'zod';
import { idSchema } from './primitives';
import { defineResource } from './resource';

export const calendarConnectionResource = defineResource({
  fields: z.object({ userId: idSchema }),
  permissions: {},
  feature: 'calendarSync',
  deviceTypes: [],
  references: { userId: { resource: 'member', onDelete: 'cascade' } },
});
