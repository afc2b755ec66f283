import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import { createTextSchema } from './primitives';
import { defineResource, MEMBER_PERMISSIONS } from './resource';
import { DEVICE_TYPES } from './roles';

export const categoryResource = defineResource({
  fields: z.object({
    name: createTextSchema(TEXT_LIMITS.categoryName),
    color: z.string().regex(/^#[\da-fA-F]{6}$/),
  }),
  permissions: MEMBER_PERMISSIONS,
  deviceTypes: DEVICE_TYPES,
});
