import type { Account } from '@alcove/dev/server/accounts';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { pressButton } from '../support/phone';
import { expect, test } from '../support/weekFixtures';

async function startEventAt(phone: Page, location: string): Promise<void> {
  await pressButton(phone, 'New event');
  await phone.getByLabel('Title').fill('Swim');
  await phone.getByLabel('Location').fill(location);
}

async function readLocation(owner: Account) {
  return (await owner.pullRecords()).list('event')[0]?.location;
}

test('choosing a suggestion completes the location and shows its forecast', async ({
  owner,
  openWeek,
}) => {
  const phone = await openWeek(owner, Date.now());
  await startEventAt(phone, 'City pool, Springf');
  await pressButton(phone, 'Springfield, IL');

  await expect(phone.getByLabel('Location')).toHaveValue('City pool, Springfield, IL');
  await expect(phone.getByRole('button', { name: 'Forecast for Springfield, IL' })).toContainText(
    /\d°/,
  );
});

test('changing the text drops the town of the old text', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await startEventAt(phone, 'Springf');
  await pressButton(phone, 'Springfield, IL');

  await phone.getByLabel('Location').fill('the rink');
  await pressButton(phone, 'Save');

  await expect.poll(() => readLocation(owner)).toEqual({ text: 'the rink', place: null });
});

test('the home town is asked for once', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await startEventAt(phone, 'the rink');
  await pressButton(phone, /^Which town is this in/);
  await phone.getByRole('textbox', { name: 'Town' }).fill('duluth');
  await expect(phone.getByRole('button', { name: 'Duluth, MN' })).toBeVisible();
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Duluth, MN');
  await pressButton(phone, 'Save');

  await startEventAt(phone, 'the library');

  await expect(phone.getByText('Forecast for Duluth, MN')).toBeVisible();
});

test('a location saved offline gets its town on reconnecting', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await phone.context().setOffline(true);
  await startEventAt(phone, 'City pool, Springfield IL');
  await expect(phone.getByText('once you’re back online')).toBeVisible();
  await pressButton(phone, 'Save');

  await phone.context().setOffline(false);

  await expect.poll(async () => (await readLocation(owner))?.place?.name).toBe('Springfield, IL');
});

test('the home town can be set from Household', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await pressButton(phone, 'Household');

  await pressButton(phone, /^Home town/);
  await phone.getByRole('textbox', { name: 'Town' }).fill('duluth');
  await pressButton(phone, 'Duluth, MN');

  await expect
    .poll(async () => (await owner.pullRecords()).list('household')[0].homePlace?.name)
    .toBe('Duluth, MN');
});
