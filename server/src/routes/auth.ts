import {
  createSessionEndpoint,
  deleteSessionEndpoint,
  getSessionEndpoint,
  requestSignInCodeEndpoint,
} from '@alcove/shared/contract/auth';
import { hashToken } from '../services/auth/secrets';
import { createSession, deleteSession, getUser } from '../services/auth/sessions';
import { consumeSignInCode, sendSignInCode } from '../services/auth/signInCodes';
import { consumeRateLimit, createRateLimiter } from '../services/database/rateLimits';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

const EMAIL_LIMIT = { name: 'codes-per-email', maxCount: 5, windowSeconds: 15 * 60 };
const ADDRESS_LIMIT = { name: 'codes-per-address', maxCount: 100, windowSeconds: 15 * 60 };

export function createAuthRoutes(services: Services): Route[] {
  const { database } = services;
  const emailLimiter = createRateLimiter(database, EMAIL_LIMIT);
  const addressLimiter = createRateLimiter(database, ADDRESS_LIMIT);

  return [
    defineRoute(requestSignInCodeEndpoint, async ({ body, request }) => {
      await consumeRateLimit(addressLimiter, String(request.ip));
      await consumeRateLimit(emailLimiter, hashToken(body.email));
      await sendSignInCode(services, body.email);
    }),
    defineRoute(createSessionEndpoint, async ({ body }) => {
      await consumeSignInCode(services, body.email, body.code);
      return createSession(database, body.email);
    }),
    defineRoute(getSessionEndpoint, ({ caller }) => getUser(database, caller.id)),
    defineRoute(deleteSessionEndpoint, ({ caller }) => deleteSession(database, caller)),
  ];
}
