import { createUserWithoutHousehold } from '@alcove/dev/server/accounts';
import type { DevServer } from '@alcove/dev/server/devServer';
import { createInviteEndpoint } from '@alcove/shared/contract/invites';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expectNoSeriousViolations } from '../support/accessibility';
import { pressAndAnswer } from '../support/dialogs';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/phone';

async function signIn(phone: Page, { inbox }: DevServer): Promise<void> {
  const email = `${randomUUID()}@example.com`;
  await phone.getByLabel('Email').fill(email);
  await pressButton(phone, 'Sign in');
  await expect(phone.getByLabel('Code')).toBeVisible();
  await phone.getByLabel('Code').fill(inbox.getLatestCode(email));
  await pressButton(phone, 'Continue');
}

async function pasteInvite(phone: Page, text: string): Promise<void> {
  await pressButton(phone, 'Join with an invite');
  await phone.getByLabel('Invite link').fill(text);
}

test('acceptance 1: a new user signs in, creates "Home" and sees no devices yet', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(undefined, { timezoneId: 'Europe/London', locale: 'en-GB' });
  await signIn(phone, server);
  await expect(phone.getByRole('heading', { name: 'Welcome to Alcove' })).toBeVisible();
  await expectNoSeriousViolations(phone);

  await pressButton(phone, 'Create a household');
  await phone.getByLabel('Your name').fill('Alex');
  await phone.getByLabel('Household name').fill('Home');
  await expect(phone.getByRole('button', { name: 'Time zone' })).toContainText('London');
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Create household');

  await expect(phone.getByText('No devices yet – add one')).toBeVisible();
});

test('an opened invite link joins after sign-in, and the member cannot add a device', async ({
  server,
  owner,
  openPage,
  openPhone,
}) => {
  const ownerPhone = await openPhone(owner.session);
  await pressButton(ownerPhone, 'Household');
  const shareSheet = await pressAndAnswer(ownerPhone, 'Share an invite link');
  const invitePage = await openPage(shareSheet.defaultValue());
  await expectNoSeriousViolations(invitePage);
  const appLink = await invitePage
    .getByRole('link', { name: 'Open in Alcove' })
    .getAttribute('href');

  // In a browser, expo-linking reports the page's address as the link that opened the app.
  const phone = await openPhone();
  await phone.goto(`${phone.url()}#${appLink}`);
  await phone.reload();
  await expect(phone.getByText('You’ve been invited')).toBeVisible();
  await signIn(phone, server);
  await expect(phone.getByText('Alex invited you')).toBeVisible();
  await phone.getByLabel('Your name').fill('Robin');
  await pressButton(phone, 'Join household');

  await expect(phone.getByText('Only Alex can add a frame or a calendar')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Add device' })).toBeHidden();
  await expect(ownerPhone.getByRole('button', { name: 'Robin' })).toContainText('Member');
});

test('a pasted message that contains an invite link joins', async ({
  server,
  owner,
  openPhone,
}) => {
  const { url } = await owner.api.call(createInviteEndpoint);
  const phone = await openPhone(await createUserWithoutHousehold(server));

  await pasteInvite(phone, `Join us! ${url}. Love, Alex`);
  await phone.getByLabel('Your name').fill('Robin');
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Join household');

  await expect(phone.getByText('No devices yet')).toBeVisible();
});

test('a revoked invite link is explained', async ({ server, owner, openPhone }) => {
  const { url } = await owner.api.call(createInviteEndpoint);
  const ownerPhone = await openPhone(owner.session);
  await pressButton(ownerPhone, 'Household');
  await pressAndAnswer(ownerPhone, /Turn off invite links/);
  await expect(ownerPhone.getByText('Turn off invite links')).toBeHidden();

  const phone = await openPhone(await createUserWithoutHousehold(server));
  await pasteInvite(phone, url);

  await expect(phone.getByRole('alert')).toContainText('expired or was turned off');
});

test('a phone with a stale user opens the household that another phone created', async ({
  owner,
  openPhone,
}) => {
  const staleUser = { ...owner.session.user, householdId: null, role: null };
  const phone = await openPhone({ ...owner.session, user: staleUser });
  await expect(phone.getByText('No devices yet – add one')).toBeVisible();
});
