import { z } from 'zod';

export const PAID_TIERS = ['regular', 'premium', 'ai'] as const;
/** Ascending: each tier includes those before it. */
export const TIERS = ['none', ...PAID_TIERS] as const;
export const BILLING_PERIODS = ['month', 'year'] as const;

export type Tier = (typeof TIERS)[number];

export const FEATURE_TIERS = {
  multipleDevices: 'regular',
  albums: 'regular',
  videos: 'premium',
  chores: 'premium',
  calendarSync: 'premium',
  weather: 'premium',
  assistant: 'ai',
} as const satisfies Record<string, Tier>;

export type Feature = keyof typeof FEATURE_TIERS;

export const subscriptionSchema = z.object({
  tier: z.enum(PAID_TIERS),
  period: z.enum(BILLING_PERIODS),
  trial: z.boolean(),
  expiresAt: z.iso.datetime(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The owner's subscription and the operator's default: the inputs of the effective tier. */
export const entitlementSchema = z.object({
  subscription: subscriptionSchema.nullable(),
  defaultTier: z.enum(TIERS),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);
}

export function isSubscriptionActive({ expiresAt }: Subscription, nowMs: number): boolean {
  return Date.parse(expiresAt) > nowMs;
}

export function getEffectiveTier({ subscription, defaultTier }: Entitlement, nowMs: number): Tier {
  const isActive = subscription !== null && isSubscriptionActive(subscription, nowMs);
  return isActive && includesTier(subscription.tier, defaultTier) ? subscription.tier : defaultTier;
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return includesTier(tier, FEATURE_TIERS[feature]);
}

export const MAX_DEVICES_PER_HOUSEHOLD = 3;
