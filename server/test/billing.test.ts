import { createMember, createOwner } from '@alcove/dev/server/accounts';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import {
  getSubscriptionEndpoint,
  listPlansEndpoint,
  redeemReceiptEndpoint,
  startTrialEndpoint,
} from '@alcove/shared/contract/billing';
import { transferOwnershipEndpoint } from '@alcove/shared/contract/households';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redeemReceipt } from '../src/services/billing/receipts';
import { startTestServer } from './support/server';

const server = await startTestServer();

const SUBSCRIPTION = {
  tier: 'ai',
  period: 'year',
  trial: false,
  expiresAt: '2100-01-01T00:00:00Z',
};

const createFreeOwner = () => createOwner(server, { tier: 'none' });
const startTrial = (owner, tier = 'premium') =>
  owner.api.call(startTrialEndpoint, { body: { tier, period: 'month' } });
const createChore = (actor) =>
  actor.createRecord('chore', { title: 'Dishes', assigneeId: actor.id, days: [1], points: 1 });

test('a new household is offered six plans with a 14-day trial', async () => {
  const plans = await (await createFreeOwner()).api.call(listPlansEndpoint);
  assert.deepEqual(
    plans.map(({ trialDayCount }) => trialDayCount),
    Array(6).fill(14),
  );
});

test("the owner's trial covers a member for 14 days", async () => {
  const owner = await createFreeOwner();
  const member = await createMember(server, owner);
  await startTrial(owner);

  server.clock.advanceTime(13.9 * DAY_MS);
  await createChore(member);
  server.clock.advanceTime(0.1 * DAY_MS);
  await assert.rejects(createChore(member), { code: 'tier_required' });
});

test('changing plan during a trial does not extend it', async () => {
  const owner = await createFreeOwner();
  const firstTrial = await startTrial(owner, 'regular');
  server.clock.advanceTime(5 * DAY_MS);

  assert.deepEqual(await startTrial(owner, 'ai'), { ...firstTrial, tier: 'ai' });
});

test('a household gets no second trial, even under a new owner', async () => {
  const owner = await createFreeOwner();
  const member = await createMember(server, owner);
  await startTrial(owner);
  server.clock.advanceTime(15 * DAY_MS);
  await owner.api.call(transferOwnershipEndpoint, {
    params: { id: owner.householdId },
    body: { memberId: member.id },
  });

  await assert.rejects(startTrial(member), { code: 'trial_unavailable' });
});

test('a trial never replaces a paid subscription', async () => {
  const owner = await createOwner(server, { tier: 'regular' });
  await assert.rejects(startTrial(owner), { code: 'trial_unavailable' });
});

test('a confirmed receipt sets the subscription', async () => {
  const { api } = await createFreeOwner();
  await api.call(redeemReceiptEndpoint, { body: { receipt: JSON.stringify(SUBSCRIPTION) } });
  assert.deepEqual(await api.call(getSubscriptionEndpoint), SUBSCRIPTION);
});

test('without a purchase verifier no receipt sets a subscription', async () => {
  const owner = await createFreeOwner();
  const services = { ...server.services, purchaseVerifier: null };

  await assert.rejects(redeemReceipt(services, owner.id, JSON.stringify(SUBSCRIPTION)), {
    code: 'store_not_connected',
  });
  assert.equal(await owner.api.call(getSubscriptionEndpoint), null);
});
