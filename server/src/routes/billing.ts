import {
  getSubscriptionEndpoint,
  listPlansEndpoint,
  redeemReceiptEndpoint,
  startTrialEndpoint,
} from '@alcove/shared/contract/billing';
import { listPlans } from '../services/billing/plans';
import { redeemReceipt } from '../services/billing/receipts';
import { countTrialDays, startTrial } from '../services/billing/trials';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createBillingRoutes(services: Services): Route[] {
  return [
    defineRoute(listPlansEndpoint, async ({ caller }) =>
      listPlans(await countTrialDays(services, caller)),
    ),
    defineRoute(getSubscriptionEndpoint, ({ caller }) => caller.entitlement.subscription),
    defineRoute(startTrialEndpoint, ({ caller, body }) => startTrial(services, caller, body)),
    defineRoute(redeemReceiptEndpoint, ({ caller, body }) =>
      redeemReceipt(services, caller.id, body.receipt),
    ),
  ];
}
