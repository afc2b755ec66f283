import { createMember, createPairedDevice } from '@alcove/dev/server/accounts';
import { getSessionEndpoint } from '@alcove/shared/contract/auth';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { pressAndAnswer } from '../support/dialogs';
import { expect, test as base } from '../support/fixtures';
import { openDeviceTab, pressButton } from '../support/phone';
import { readStoredText } from '../support/storage';
import { pickVideos } from '../support/videos';

const test = base.extend<{ phone: Page }>({
  phone: async ({ owner, openPhone }, provide) => {
    const phone = await openPhone(owner.session);
    await pressButton(phone, 'Household');
    await provide(phone);
  },
});

const getWelcomeHeading = (phone: Page) =>
  phone.getByRole('heading', { name: 'Welcome to Alcove' });

async function addChild(phone: Page, name: string): Promise<void> {
  await pressButton(phone, 'Add a child');
  await phone.getByLabel('Child’s name').fill(name);
  await pressButton(phone, 'Save');
}

test('the owner adds a child', async ({ owner, phone }) => {
  await addChild(phone, 'Sam');

  await expect(phone.getByRole('button', { name: 'Sam' })).toContainText('Child');
  await expect.poll(async () => (await owner.pullRecords()).list('member')).toHaveLength(2);
  await expectNoSeriousViolations(phone);
});

test('the owner searches for another time zone and country', async ({ owner, phone }) => {
  await pressButton(phone, 'Home New York');
  for (const [field, query, option] of [
    [/^Time zone/, ' São paulo', 'Sao Paulo'],
    [/^Country/, 'braz', 'Brazil'],
  ] as const) {
    await pressButton(phone, field);
    await phone.getByLabel('Search').fill(query);
    await expectNoSeriousViolations(phone);
    await phone.getByRole('radio', { name: option }).click();
  }
  await pressButton(phone, 'Save');

  await expect
    .poll(async () => (await owner.pullRecords()).get('household', owner.householdId))
    .toMatchObject({ timeZone: 'America/Sao_Paulo', country: 'BR' });
});

test("a removed member's phone erases the household", async ({
  server,
  owner,
  phone,
  openPhone,
}) => {
  await owner.createRecord('list', { name: 'Birthday gifts', kind: 'other' });
  const memberPhone = await openPhone((await createMember(server, owner)).session);
  await expect.poll(() => readStoredText(memberPhone)).toContain('Birthday gifts');

  await pressButton(phone, /^Priya/);
  await pressAndAnswer(phone, 'Remove from household');

  await expect(getWelcomeHeading(memberPhone)).toBeVisible();
  await expect.poll(() => readStoredText(memberPhone)).not.toContain('Birthday gifts');
});

test('the owner transfers ownership and leaves', async ({ server, owner, phone, openPhone }) => {
  const memberPhone = await openPhone((await createMember(server, owner)).session);

  await pressButton(phone, /^Priya/);
  await pressAndAnswer(phone, 'Make owner');
  await pressAndAnswer(phone, 'Leave household');

  await expect(getWelcomeHeading(phone)).toBeVisible();
  await expect(memberPhone.getByRole('button', { name: 'Add device' })).toBeVisible();
});

test('deleting the household resets its wall', async ({ owner, phone, openPairedWall }) => {
  const { wall } = await openPairedWall(owner, 'calendar');

  await pressAndAnswer(phone, 'Delete household');

  await expect(getWelcomeHeading(phone)).toBeVisible();
  await expect(wall.getByLabel('Pairing code')).toBeVisible();
});

test('signing out warns of unsent changes', async ({ phone }) => {
  await phone.context().setOffline(true);
  await addChild(phone, 'Sam');

  const warning = await pressAndAnswer(phone, /^Sign out/, 'dismiss');
  expect(warning.message()).toContain('1 change hasn’t been sent');
  await pressAndAnswer(phone, /^Sign out/);

  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out warns of unsent uploads', async ({ server, owner, openPhone }) => {
  await createPairedDevice(server, owner, 'frame', 'Hallway');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Hallway', 'Videos');
  await phone.context().setOffline(true);
  await pickVideos(phone, { 'Recital.mp4': new Blob(['never uploaded']) });
  await expect.poll(() => readStoredText(phone)).toContain('Recital');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Household');

  const warning = await pressAndAnswer(phone, /^Sign out/, 'dismiss');

  expect(warning.message()).toContain('1 photo or video hasn’t been uploaded');
});

test('signing out offline revokes the session on reconnecting', async ({ owner, phone }) => {
  await phone.context().setOffline(true);
  await pressButton(phone, /^Sign out/);
  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await phone.context().setOffline(false);

  await expect
    .poll(() => owner.api.call(getSessionEndpoint).catch(({ status }) => status))
    .toBe(401);
});

test('deleting the account leaves nothing of it on the phone', async ({ owner, phone }) => {
  const question = await pressAndAnswer(phone, 'Delete account');

  expect(question.message()).toContain('your household will be deleted too');
  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(owner.api.call(getSessionEndpoint)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => readStoredText(phone)).not.toContain(owner.id);
});
