import { createPairedDevice } from '@alcove/dev/server/accounts';
import { CALDAV_PASSWORD } from '@alcove/dev/standIns/calendars/caldavRouter';
import { addDays } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openDeviceTab, pressButton } from '../support/phone';

async function openProvider(phone: Page, name: RegExp): Promise<void> {
  await pressButton(phone, 'Household');
  await pressButton(phone, /^Calendar sync/);
  await expectNoSeriousViolations(phone);
  await pressButton(phone, name);
}

function allowAccess(phone: Page): Promise<void> {
  return phone.frameLocator('iframe').getByRole('button', { name: 'Allow' }).click();
}

test('acceptance 12: a revoked token shows the reconnect banner, and the events stay read-only', async ({
  server,
  standIns,
  owner,
  openPhone,
}) => {
  const { google } = standIns.calendars;
  const { date } = toLocalDateTime(Date.now(), 'America/New_York');
  google.calendars[0].events = [
    { id: 'fair', title: 'Book fair', start: date, end: addDays(date, 1) },
  ];
  await createPairedDevice(server, owner, 'calendar', 'Kitchen');
  const phone = await openPhone(owner.session);
  await openProvider(phone, /^Google Calendar/);
  await allowAccess(phone);
  await phone.getByRole('switch', { name: 'Personal' }).click();
  await expect.poll(async () => (await owner.pullRecords()).list('event').length).toBe(1);
  await phone.reload();
  await openDeviceTab(phone, 'Kitchen', 'Week');
  const event = phone.getByRole('button', { name: 'Book fair' });
  const banner = phone.getByText('Google Calendar has stopped syncing.');
  await expect(event).toBeVisible();
  await expect(banner).toBeHidden();

  google.setMode('Revoked');
  await pressButton(phone, 'Refresh');

  await expect(banner).toBeVisible();
  await event.click();
  await expect(phone.getByRole('button', { name: 'Open in source' })).toBeVisible();
  await expect(phone.getByRole('button', { name: /^(Save|Delete)/ })).toHaveCount(0);
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Reconnect');
  await expect(phone.getByText('Needs reconnecting')).toBeVisible();
  await pressButton(phone, 'Reconnect');
  await allowAccess(phone);
  await expect(phone.getByText('Needs reconnecting')).toBeHidden();
  await pressButton(phone, 'Back');
  await expect(event).toHaveCount(1);
  await expect(banner).toBeHidden();
});

test('a link is connected, given a category and disconnected', async ({
  standIns,
  owner,
  openPhone,
}) => {
  const categoryId = await owner.createRecord('category', { name: 'School', color: '#3366CC' });
  const listCategoryIds = async () => [
    ...new Set((await owner.pullRecords()).list('event').map((event) => event.categoryId)),
  ];
  const phone = await openPhone(owner.session);
  await openProvider(phone, /^Calendar link/);

  await phone.getByRole('textbox', { name: 'Link' }).fill(standIns.calendars.schoolFeedUrl);
  await pressButton(phone, 'Connect');
  await pressButton(phone, /^Category/);
  await phone.getByRole('radio', { name: 'School' }).click();
  await expect.poll(listCategoryIds).toEqual([categoryId]);
  await expect(phone.getByText(/^Synced today at/).filter({ visible: true })).toBeVisible();
  await expectNoSeriousViolations(phone);

  phone.once('dialog', (dialog) => dialog.accept());
  await pressButton(phone, 'Disconnect');
  await expect(phone.getByRole('heading', { name: 'Add a calendar' })).toBeVisible();
  expect(await listCategoryIds()).toEqual([]);
});

test('a link to a web page says that it is not a calendar', async ({
  standIns,
  owner,
  openPhone,
}) => {
  const url = standIns.calendars.publishFeed('page', '<!doctype html><h1>Term dates</h1>');
  const phone = await openPhone(owner.session);
  await openProvider(phone, /^Calendar link/);

  await phone.getByRole('textbox', { name: 'Link' }).fill(url);
  await pressButton(phone, 'Connect');

  await expect(phone.getByRole('alert')).toContainText('That link is not a calendar');
});

test('a wrong iCloud password can be corrected', async ({ standIns, owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await openProvider(phone, /^iCloud/);
  await phone.getByLabel('Apple Account').fill(standIns.calendars.apple.email);
  await phone.getByLabel('App-specific password').fill('my usual password');
  await pressButton(phone, 'Connect');
  await expect(phone.getByRole('alert')).toContainText('That sign-in wasn’t accepted');
  await expectNoSeriousViolations(phone);

  await phone.getByLabel('App-specific password').fill(`${CALDAV_PASSWORD} `);
  await pressButton(phone, 'Connect');

  await expect(phone.getByRole('switch')).toHaveCount(2);
});
