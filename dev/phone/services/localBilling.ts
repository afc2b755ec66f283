import {
  createBillingError,
  createServerBilling,
  hasTrialLeft,
  type Billing,
} from '@alcove/mobile/services/billing';
import type { ApiClient } from '@alcove/shared/api/client';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import { redeemReceiptEndpoint, type PlanChoice } from '@alcove/shared/contract/billing';
import type { Subscription } from '@alcove/shared/contract/tiers';
import type { KeyValueStorage } from '@alcove/shared/sync/storage';
import type { SwitchName } from '../switchLabels';

const STORAGE_KEY = 'localBilling.v1';
const PERIOD_DURATIONS_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

/** Sets the record that `restore` finds. Its JSON is also the receipt. */
export function storeLocalSubscription(storage: KeyValueStorage, subscription: Subscription) {
  return storage.setItem(STORAGE_KEY, JSON.stringify(subscription));
}

function createPaidSubscription({ tier, period }: PlanChoice): Subscription {
  const expiresAt = new Date(Date.now() + PERIOD_DURATIONS_MS[period]).toISOString();
  return { tier, period, trial: false, expiresAt };
}

/** A store that charges nothing and keeps its Subscription record on the device. */
export function createLocalBilling(
  api: ApiClient,
  storage: KeyValueStorage,
  isSwitchEnabled: (name: SwitchName) => boolean = () => false,
): Billing {
  const serverBilling = createServerBilling(api);
  const redeemReceipt = (receipt: string) => api.call(redeemReceiptEndpoint, { body: { receipt } });

  function checkStoreReachable() {
    if (isSwitchEnabled('storeUnreachable')) throw createBillingError('store_unreachable');
  }

  return {
    ...serverBilling,
    async purchase(tier, period) {
      checkStoreReachable();
      if (isSwitchEnabled('purchaseCancelled')) throw createBillingError('purchase_cancelled');
      const subscription = (await hasTrialLeft(serverBilling))
        ? await serverBilling.purchase(tier, period)
        : await redeemReceipt(JSON.stringify(createPaidSubscription({ tier, period })));
      await storeLocalSubscription(storage, subscription);
      return subscription;
    },
    async restore() {
      checkStoreReachable();
      const receipt = await storage.getItem(STORAGE_KEY);
      return receipt ? redeemReceipt(receipt) : null;
    },
  };
}
