import type { Plan } from '@alcove/shared/contract/billing';
import { BILLING_PERIODS, PAID_TIERS } from '@alcove/shared/contract/tiers';

const CURRENCY = 'USD';
const PRICES = {
  regular: { month: 2.99, year: 29.99 },
  premium: { month: 5.99, year: 59.99 },
  ai: { month: 8.99, year: 89.99 },
};

export function listPlans(trialDayCount: number): Plan[] {
  return PAID_TIERS.flatMap((tier) =>
    BILLING_PERIODS.map((period) => ({
      tier,
      period,
      price: PRICES[tier][period],
      currency: CURRENCY,
      trialDayCount,
    })),
  );
}
