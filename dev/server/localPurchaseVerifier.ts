import type { PurchaseVerifier } from '@alcove/server/services/billing/purchaseVerifier';
import { subscriptionSchema } from '@alcove/shared/contract/tiers';

/** Accepts the local Billing's receipts, which are subscriptions as JSON. */
export const localPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt(receipt) {
    try {
      return Promise.resolve(subscriptionSchema.parse(JSON.parse(receipt)));
    } catch {
      return Promise.resolve(null);
    }
  },
};
