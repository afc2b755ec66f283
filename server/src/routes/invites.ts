import {
  acceptInviteEndpoint,
  createInviteEndpoint,
  getInviteEndpoint,
  getInvitePageEndpoint,
  listInvitesEndpoint,
  revokeInvitesEndpoint,
} from '@alcove/shared/contract/invites';
import { consumeRateLimit, createRateLimiter } from '../services/database/rateLimits';
import { acceptInvite } from '../services/households/acceptInvite';
import { renderInvitePage, renderUnknownInvitePage } from '../services/households/invitePage';
import {
  createInvite,
  findInvite,
  getInvite,
  listInvites,
  revokeInvites,
} from '../services/households/invites';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

const CREATION_LIMIT = { name: 'invites', maxCount: 30, windowSeconds: 60 * 60 };

export function createInviteRoutes(services: Services): Route[] {
  const { database } = services;
  const creationLimiter = createRateLimiter(database, CREATION_LIMIT);

  return [
    defineRoute(createInviteEndpoint, async ({ caller }) => {
      await consumeRateLimit(creationLimiter, caller.id);
      return { url: await createInvite(services, caller.householdId) };
    }),
    defineRoute(listInvitesEndpoint, ({ caller }) => listInvites(services, caller.householdId)),
    defineRoute(revokeInvitesEndpoint, ({ caller }) => revokeInvites(database, caller.householdId)),
    defineRoute(getInviteEndpoint, ({ params }) => getInvite(services, params.token)),
    defineRoute(acceptInviteEndpoint, ({ caller, params, body }) =>
      acceptInvite(services, caller.id, { ...params, ...body }),
    ),
    defineRoute(getInvitePageEndpoint, async ({ params: { token }, response }) => {
      const invite = await findInvite(services, token);
      if (invite) response.send(renderInvitePage(invite, token));
      else response.status(404).send(renderUnknownInvitePage());
    }),
  ];
}
