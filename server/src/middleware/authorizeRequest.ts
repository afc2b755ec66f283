import type { Endpoint } from '@alcove/shared/contract/endpoint';
import { ApiError, assertFeature, createForbiddenError } from '@alcove/shared/contract/errors';
import type { Request } from 'express';
import { findCaller, type Caller } from '../services/auth/callers';
import type { Services } from '../services/services';

/** Checks the bearer token, the role and the tier, without reading the request body. */
export async function authorizeRequest(
  services: Services,
  { roles, feature }: Pick<Endpoint, 'roles' | 'feature'>,
  request: Request,
): Promise<Caller | undefined> {
  if (roles === 'public') return undefined;

  const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const caller = token ? await findCaller(services, token) : undefined;
  if (!caller) throw new ApiError(401, 'unauthenticated', 'bearer token is missing or revoked');

  const tier = 'tier' in caller ? caller.tier : undefined;
  if (!roles.includes(caller.role)) {
    if (tier) throw createForbiddenError(`role must be one of ${roles.join(', ')}`);
    throw new ApiError(403, 'household_required', 'caller belongs to no household');
  }
  if (feature) assertFeature(tier ?? 'none', feature);
  return caller;
}
