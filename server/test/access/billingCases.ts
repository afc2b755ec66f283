import {
  getSubscriptionEndpoint,
  listPlansEndpoint,
  redeemReceiptEndpoint,
  startTrialEndpoint,
} from '@alcove/shared/contract/billing';
import type { AccessCase } from '../support/accessCase';

export const ACCESS_CASES: AccessCase[] = [
  { endpoint: listPlansEndpoint, expectedStatuses: [401, 200, 403, 200] },
  { endpoint: getSubscriptionEndpoint, expectedStatuses: [401, 200, 403, 200] },
  {
    endpoint: startTrialEndpoint,
    buildRequest: () => ({ body: { tier: 'premium', period: 'year' } }),
    expectedStatuses: [401, 403, 403, 409],
  },
  {
    endpoint: redeemReceiptEndpoint,
    buildRequest: () => ({ body: { receipt: 'unconfirmed' } }),
    expectedStatuses: [401, 403, 403, 422],
  },
];
