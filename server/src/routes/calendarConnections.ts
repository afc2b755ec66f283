import {
  chooseCalendarEndpoint,
  connectCalendarEndpoint,
  disconnectCalendarEndpoint,
  listCalendarConnectionsEndpoint,
  oauthCallbackEndpoint,
  refreshCalendarsEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import { connectAccount } from '../services/calendars/connectAccount';
import {
  chooseCalendar,
  disconnectAccount,
  listAccounts,
  listConnections,
} from '../services/calendars/connections';
import { findOAuthRequest } from '../services/calendars/providers/oauth';
import { getProviderUrls } from '../services/calendars/providers/providerUrls';
import { syncConnections } from '../services/calendars/syncConnection';
import { consumeRateLimit, createRateLimiter } from '../services/database/rateLimits';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

/** Covers the routes that make the server send requests to other hosts. */
const SYNC_LIMIT = { name: 'calendarSyncs', maxCount: 100, windowSeconds: 15 * 60 };

export function createCalendarConnectionRoutes(services: Services): Route[] {
  const syncLimiter = createRateLimiter(services.database, SYNC_LIMIT);

  return [
    defineRoute(listCalendarConnectionsEndpoint, async ({ caller }) => ({
      connections: await listConnections(services, caller),
      oauthRequests: {
        google: findOAuthRequest(services, 'google'),
        outlook: findOAuthRequest(services, 'outlook'),
      },
    })),
    defineRoute(connectCalendarEndpoint, async ({ caller, body }) => {
      await consumeRateLimit(syncLimiter, caller.id);
      return { id: await connectAccount(services, caller, body) };
    }),
    defineRoute(refreshCalendarsEndpoint, async ({ caller }) => {
      await consumeRateLimit(syncLimiter, caller.id);
      const ids = (await listAccounts(services, caller.householdId)).map(({ id }) => id);
      await syncConnections(services, ids);
    }),
    defineRoute(chooseCalendarEndpoint, async ({ caller, params, body }) => {
      if (body.isShown) await consumeRateLimit(syncLimiter, caller.id);
      await chooseCalendar(services, caller, params, body);
    }),
    defineRoute(disconnectCalendarEndpoint, ({ caller, params }) =>
      disconnectAccount(services, caller, params.id),
    ),
    // The code is useless without the PKCE verifier, which only the requesting phone holds.
    defineRoute(oauthCallbackEndpoint, ({ query, response }) =>
      response.redirect(
        `${getProviderUrls(services).oauthReturn}?${new URLSearchParams(query).toString()}`,
      ),
    ),
  ];
}
