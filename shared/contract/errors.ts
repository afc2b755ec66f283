import { z } from 'zod';
import { FEATURE_TIERS, hasFeature, type Feature, type Tier } from './tiers';

/** The body of every error response. Clients choose the user-facing text from `code`. */
export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

export type ErrorDetails = z.infer<typeof errorBodySchema>['error']['details'];

/** The `status` of a request that received no HTTP response. */
export const NO_RESPONSE_STATUS = 0;

/** Thrown by server code to refuse a request, and by the API client on receiving that refusal. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resource} ${id} does not exist`, { resource });
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'role_forbidden', message);
}

export function createTierError(feature: Feature): ApiError {
  const message = `feature ${feature} requires tier ${FEATURE_TIERS[feature]}`;
  return new ApiError(403, 'tier_required', message, { feature });
}

export function assertFeature(tier: Tier, feature: Feature): void {
  if (!hasFeature(tier, feature)) throw createTierError(feature);
}

/** Returns the feature that a `tier_required` error names, or undefined for any other error. */
export function getMissingFeature(error: unknown): Feature | undefined {
  const isTierError = error instanceof ApiError && error.code === 'tier_required';
  return isTierError ? (error.details.feature as Feature) : undefined;
}
