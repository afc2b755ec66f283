import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTypedCodeSchema, idSchema, normalizeText } from './primitives';
import { USER_ROLES } from './roles';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .overwrite(normalizeText)
  .toLowerCase()
  .max(254)
  .check(z.email());

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  householdId: idSchema.nullable(),
  role: z.enum(['owner', 'member']).nullable(),
});
export type User = z.infer<typeof userSchema>;

export const requestSignInCodeEndpoint = defineEndpoint({
  summary: 'Mail a single-use sign-in code.',
  method: 'post',
  path: '/auth/codes',
  roles: 'public',
  body: z.object({ email: emailSchema }),
});

export const createSessionEndpoint = defineEndpoint({
  summary: 'Exchange a mailed code for a session token.',
  method: 'post',
  path: '/auth/session',
  roles: 'public',
  body: z.object({ email: emailSchema, code: createTypedCodeSchema(SIGN_IN_CODE_LENGTH) }),
  response: z.object({ token: z.string(), user: userSchema }),
});
export type Session = z.infer<typeof createSessionEndpoint.response>;

export const getSessionEndpoint = defineEndpoint({
  summary: 'Read the signed-in user.',
  method: 'get',
  path: '/auth/session',
  roles: USER_ROLES,
  response: userSchema,
});

export const deleteSessionEndpoint = defineEndpoint({
  summary: 'Sign out: revoke this session token.',
  method: 'delete',
  path: '/auth/session',
  roles: USER_ROLES,
});
