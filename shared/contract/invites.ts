import { z } from 'zod';
import { userSchema } from './auth';
import { defineEndpoint } from './endpoint';
import { memberResource } from './households';
import { idSchema } from './primitives';
import { OWNER_ROLES, USER_ROLES } from './roles';

export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_TOKEN_BYTES = 16;

const INVITE_PATTERN = new RegExp(`(?:^|/join/)([\\da-f]{${INVITE_TOKEN_BYTES * 2}})`);

/** Finds the token in an invite link or in a pasted message that contains one. */
export function findInviteToken(text: string): string | undefined {
  // Mail programs wrap long links.
  const compactText = text.replace(/[\s\p{Cf}]/gu, '');
  return INVITE_PATTERN.exec(compactText.toLowerCase())?.[1];
}

const tokenParamsSchema = z.object({ token: z.string() });

export const createInviteEndpoint = defineEndpoint({
  summary: 'Create an invite link, which works until it expires or is revoked.',
  method: 'post',
  path: '/invites',
  roles: OWNER_ROLES,
  response: z.object({ url: z.string() }),
});

export const listInvitesEndpoint = defineEndpoint({
  summary: "List the household's unexpired invites, newest first.",
  method: 'get',
  path: '/invites',
  roles: OWNER_ROLES,
  response: z.array(z.object({ expiresAt: z.iso.datetime() })),
});

export const revokeInvitesEndpoint = defineEndpoint({
  summary: "Revoke all of the household's invites.",
  method: 'delete',
  path: '/invites',
  roles: OWNER_ROLES,
});

export const getInviteEndpoint = defineEndpoint({
  summary: 'Read which household an invite leads to.',
  method: 'get',
  path: '/invites/:token',
  roles: USER_ROLES,
  params: tokenParamsSchema,
  response: z.object({ householdId: idSchema, householdName: z.string(), ownerName: z.string() }),
});
export type InvitePreview = z.infer<typeof getInviteEndpoint.response>;

export const acceptInviteEndpoint = defineEndpoint({
  summary: "Join an invite's household. An empty household that the caller is alone in is deleted.",
  method: 'post',
  path: '/invites/:token/acceptance',
  roles: USER_ROLES,
  params: tokenParamsSchema,
  body: memberResource.fields,
  response: userSchema,
});

export const getInvitePageEndpoint = defineEndpoint({
  summary: 'The HTML page that an invite link opens, which leads into the app.',
  method: 'get',
  path: '/join/:token',
  rawResponse: { status: 200, contentType: 'text/html' },
  roles: 'public',
  params: tokenParamsSchema,
});
