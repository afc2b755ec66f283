import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { MEMBER_ROLES, OWNER_ROLES } from './roles';
import { subscriptionSchema } from './tiers';

const planChoiceSchema = subscriptionSchema.pick({ tier: true, period: true });
export type PlanChoice = z.infer<typeof planChoiceSchema>;

const planSchema = planChoiceSchema.extend({
  /** In the currency's major unit. */
  price: z.number(),
  /** ISO 4217. */
  currency: z.string(),
  /** The days of free trial that the household has left. */
  trialDayCount: z.int(),
});
export type Plan = z.infer<typeof planSchema>;

export const listPlansEndpoint = defineEndpoint({
  summary: 'List the plans, with the free trial that the household has left.',
  method: 'get',
  path: '/billing/plans',
  roles: MEMBER_ROLES,
  response: z.array(planSchema),
});

export const getSubscriptionEndpoint = defineEndpoint({
  summary: "Read the owner's subscription, which may have expired.",
  method: 'get',
  path: '/billing/subscription',
  roles: MEMBER_ROLES,
  response: subscriptionSchema.nullable(),
});

export const startTrialEndpoint = defineEndpoint({
  summary: "Start the household's free trial, or change its plan without extending it.",
  method: 'post',
  path: '/billing/trial',
  roles: OWNER_ROLES,
  body: planChoiceSchema,
  response: subscriptionSchema,
});

export const redeemReceiptEndpoint = defineEndpoint({
  summary: 'Set the subscription that the store confirms for a receipt.',
  method: 'post',
  path: '/billing/receipts',
  roles: OWNER_ROLES,
  body: z.object({ receipt: z.string() }),
  response: subscriptionSchema,
});
