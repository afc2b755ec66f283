import { z } from 'zod';
import { userSchema } from './auth';
import { defineEndpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { placeSchema } from './places';
import { createTextSchema, idParamsSchema, idSchema, timeZoneSchema } from './primitives';
import { ALL_PERMISSIONS, defineResource } from './resource';
import { DEVICE_TYPES, OWNER_ROLES, USER_ROLES } from './roles';

const displayNameSchema = createTextSchema(TEXT_LIMITS.displayName);

/** One record, whose id is the household's id. */
export const householdResource = defineResource({
  fields: z.object({
    name: createTextSchema(TEXT_LIMITS.householdName),
    timeZone: timeZoneSchema,
    /** ISO 3166-1 alpha-2. Selects the public holidays. */
    country: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .nullable()
      .default(null),
    /** The forecast location of events whose location names no town. */
    homePlace: placeSchema.nullable().default(null),
  }),
  permissions: { owner: { update: true }, member: { update: ['homePlace'] } },
  deviceTypes: DEVICE_TYPES,
});

/** A user, under the user's id, or a child, who has no sign-in. */
export const memberResource = defineResource({
  fields: z.object({ displayName: displayNameSchema }),
  serverFields: z.object({ role: z.enum(['owner', 'member', 'child']) }),
  initializeServerFields: () => ({ role: 'child' as const }),
  permissions: { owner: ALL_PERMISSIONS, member: { update: true } },
  deviceTypes: DEVICE_TYPES,
});

export const createHouseholdEndpoint = defineEndpoint({
  summary: 'Create a household that the caller owns.',
  method: 'post',
  path: '/households',
  roles: ['userWithoutHousehold'],
  body: householdResource.fields.extend({ displayName: displayNameSchema }),
  response: userSchema,
});

export const deleteHouseholdEndpoint = defineEndpoint({
  summary: 'Delete the household with all of its data. Its members keep their accounts.',
  method: 'delete',
  path: '/households/:id',
  roles: OWNER_ROLES,
  params: idParamsSchema,
});

export const transferOwnershipEndpoint = defineEndpoint({
  summary: 'Make a member the owner. The caller becomes a member.',
  method: 'put',
  path: '/households/:id/owner',
  roles: OWNER_ROLES,
  params: idParamsSchema,
  body: z.object({ memberId: idSchema }),
});

export const leaveHouseholdEndpoint = defineEndpoint({
  summary: 'Leave the household.',
  method: 'delete',
  path: '/households/:id/membership',
  roles: ['member'],
  params: idParamsSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  summary: "Delete the caller's account, and their household if no other user is in it.",
  method: 'delete',
  path: '/account',
  roles: USER_ROLES,
});
