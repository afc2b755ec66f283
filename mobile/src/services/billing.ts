import type { ApiClient } from '@alcove/shared/api/client';
import {
  getSubscriptionEndpoint,
  listPlansEndpoint,
  startTrialEndpoint,
  type Plan,
} from '@alcove/shared/contract/billing';
import { ApiError, NO_RESPONSE_STATUS } from '@alcove/shared/contract/errors';
import type { Subscription } from '@alcove/shared/contract/tiers';

/** `purchase` and `restore` resolve once the server has the subscription. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(tier: Plan['tier'], period: Plan['period']): Promise<Subscription>;
  /** Resolves to null when there is no purchase to restore. */
  restore(): Promise<Subscription | null>;
  current(): Promise<Subscription | null>;
}

type BillingErrorCode = 'purchase_cancelled' | 'store_unreachable' | 'store_not_connected';

export function createBillingError(code: BillingErrorCode): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, code, `billing failed with ${code}`);
}

export async function hasTrialLeft(billing: Billing): Promise<boolean> {
  return (await billing.getPlans()).some(({ trialDayCount }) => trialDayCount > 0);
}

/** Billing without a store: the free trial is the only purchase that succeeds. */
export function createServerBilling(api: ApiClient): Billing {
  const billing: Billing = {
    getPlans: () => api.call(listPlansEndpoint),
    async purchase(tier, period) {
      if (!(await hasTrialLeft(billing))) throw createBillingError('store_not_connected');
      return api.call(startTrialEndpoint, { body: { tier, period } });
    },
    restore: () => billing.current(),
    current: () => api.call(getSubscriptionEndpoint),
  };
  return billing;
}
