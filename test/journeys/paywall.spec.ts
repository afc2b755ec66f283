import { createMember, createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { getSubscriptionEndpoint } from '@alcove/shared/contract/billing';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { enableSwitches, openDeviceTab, pressButton } from '../support/phone';

async function openPlans(phone: Page): Promise<void> {
  await pressButton(phone, 'Household');
  await pressButton(phone, /^Plan/);
}

test('the Paywall names the feature and returns to it once the trial starts', async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server, { tier: 'none' });
  await createPairedDevice(server, owner, 'calendar', 'Kitchen');
  const phone = await openPhone(owner.session);

  await openDeviceTab(phone, 'Kitchen', 'Chores');
  await expect(phone.getByRole('heading', { name: 'Chores' })).toBeVisible();
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Try Premium free for 14 days');

  await expect(phone.getByRole('tab', { name: 'Chores', selected: true })).toBeVisible();
  await expect(phone.getByText('Included with Premium')).toBeHidden();
});

test('the owner buys the selected tier and period', async ({ server, openPhone }) => {
  const owner = await createOwner(server, { tier: 'regular' });
  const phone = await openPhone(owner.session);
  await openPlans(phone);
  await expect(phone.getByRole('button', { name: 'This is your plan' })).toBeDisabled();

  await phone.getByRole('radio', { name: 'Monthly' }).click();
  await phone.getByRole('radio', { name: /^AI/ }).click();
  await pressButton(phone, 'Subscribe for $8.99 a month');

  await expect(phone.getByRole('button', { name: /^Plan/ })).toContainText('AI');
  expect(await owner.api.call(getSubscriptionEndpoint)).toMatchObject({
    tier: 'ai',
    period: 'month',
    trial: false,
  });
});

for (const [switchName, message] of [
  ['purchaseCancelled', 'Purchase cancelled'],
  ['storeUnreachable', 'Can’t reach the store'],
] as const) {
  test(`"${message}" leaves the plan unchanged`, async ({ server, openPhone }) => {
    const owner = await createOwner(server, { tier: 'none' });
    const phone = await openPhone(owner.session);
    await openPlans(phone);
    await enableSwitches(phone, [switchName]);

    await pressButton(phone, /^Try Premium/);

    await expect(phone.getByRole('alert')).toContainText(message);
    expect(await owner.api.call(getSubscriptionEndpoint)).toBeNull();
  });
}

test('Restore purchases activates a purchase once the store has one', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await createOwner(server, { tier: 'none' })).session);
  await openPlans(phone);
  await pressButton(phone, 'Restore purchases');
  await expect(phone.getByRole('alert')).toContainText('no active purchase');

  const subscription = {
    tier: 'regular',
    period: 'year',
    trial: false,
    expiresAt: '2100-01-01T00:00:00Z',
  };
  await phone.evaluate((message) => postMessage(message), { subscription });
  await pressButton(phone, 'Restore purchases');

  await expect(phone.getByRole('button', { name: /^Plan/ })).toContainText('Regular');
});

test('a member is told to ask the owner', async ({ server, owner, openPhone }) => {
  const phone = await openPhone((await createMember(server, owner)).session);
  await openPlans(phone);

  await expect(phone.getByRole('alert')).toContainText('Ask Alex');
  await expect(phone.getByRole('button', { name: 'Restore purchases' })).toBeHidden();
});

test('plans that failed to load can be loaded again', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await phone.route('**/billing/plans', (route) => route.abort());
  await openPlans(phone);
  await expect(phone.getByText('Can’t reach Alcove')).toBeVisible();

  await phone.unrouteAll();
  await pressButton(phone, 'Try again');

  await expect(phone.getByText('Current plan')).toBeVisible();
});
