import { ApiError, NO_RESPONSE_STATUS } from '../contract/errors';

export type FailureKind =
  | 'network'
  | 'throttled'
  | 'server'
  /** The session, the membership or the device's pairing has ended. */
  | 'accessLost'
  /** The server will never accept this request. */
  | 'rejected'
  /** Not an API error: a storage failure or a defect. */
  | 'unexpected';

export function classifyFailure(error: unknown): FailureKind {
  if (!(error instanceof ApiError)) return 'unexpected';
  if (error.status === NO_RESPONSE_STATUS) return 'network';
  if (error.status === 429) return 'throttled';
  if (error.status >= 500) return 'server';
  const isAccessLost =
    error.status === 401 || ['household_required', 'household_not_found'].includes(error.code);
  return isAccessLost ? 'accessLost' : 'rejected';
}
