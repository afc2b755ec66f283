import { createMember, createPairedDevice } from '@alcove/dev/server/accounts';
import { reportDeviceStateEndpoint } from '@alcove/shared/contract/devices';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { pressAndAnswer } from '../support/dialogs';
import { expect, test } from '../support/fixtures';
import { openDeviceTab, pressButton } from '../support/phone';
import { readStoredText } from '../support/storage';
import { readPairingCode } from '../support/wall';

function setLowestBrightness(phone: Page): Promise<void> {
  return phone.getByRole('slider', { name: 'Brightness' }).click({ position: { x: 1, y: 20 } });
}

test('brightness dims the wall', async ({ owner, openPhone, openPairedWall }) => {
  const { wall } = await openPairedWall(owner, 'calendar');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Kitchen', 'Settings');
  await expect(wall.getByTestId('dimmer')).toHaveCSS('opacity', '0');

  await setLowestBrightness(phone);

  await expect(wall.getByTestId('dimmer')).toHaveCSS('opacity', '0.85');
  await expect(phone.getByText('All settings applied')).toBeVisible();
});

test("the wall sleeps over midnight in the household's time zone", async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  const { wall } = await openPairedWall(owner, 'calendar', { timezoneId: 'Asia/Tokyo' });
  const sleepOverlay = wall.getByRole('button', { name: 'Wake the screen' });
  await wall.clock.setFixedTime('2027-01-12T01:00-05:00');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Kitchen', 'Settings');

  await phone.getByRole('switch', { name: 'Sleep schedule' }).click();
  await expect(sleepOverlay).toBeVisible();

  await wall.clock.setFixedTime('2027-01-12T07:00-05:00');
  await expect(sleepOverlay).toBeHidden();
});

test('a setting waits while the wall is offline and applies when it returns', async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  const { wall } = await openPairedWall(owner, 'calendar');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Kitchen', 'Settings');
  await wall.context().setOffline(true);

  await setLowestBrightness(phone);
  await expect(phone.getByText('Waiting to apply: Brightness')).toBeVisible();
  await expect(wall.getByTestId('dimmer')).toHaveCSS('opacity', '0');

  await wall.context().setOffline(false);
  await expect(wall.getByTestId('dimmer')).toHaveCSS('opacity', '0.85');
  await expect(phone.getByText('All settings applied')).toBeVisible();
});

test("the owner changes a frame's name and slideshow interval", async ({
  server,
  owner,
  openPhone,
}) => {
  const { id } = await createPairedDevice(server, owner, 'frame', 'Hallway');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Hallway', 'Settings');
  await expectNoSeriousViolations(phone);

  await pressButton(phone, /^Slideshow interval/);
  await phone.getByRole('radio', { name: '5 min' }).click();
  await pressButton(phone, /^Name/);
  await phone.getByLabel('Device name').fill('Landing');
  await pressButton(phone, 'Save');

  await expect
    .poll(async () => (await owner.pullRecords()).get('device', id)?.name)
    .toBe('Landing');
  expect((await owner.pullRecords()).get('deviceSettings', id)?.slideshowSec).toBe(300);
});

test('the wake word row says when the frame has no microphone', async ({
  server,
  owner,
  openPhone,
}) => {
  const frame = await createPairedDevice(server, owner, 'frame', 'Hallway');
  await frame.api.call(reportDeviceStateEndpoint, { body: { hasMicrophone: false } });
  const phone = await openPhone(owner.session);

  await openDeviceTab(phone, 'Hallway', 'Settings');

  await expect(phone.getByText('This frame can’t use a microphone')).toBeVisible();
});

test('a member sees the settings read-only', async ({ server, owner, openPhone }) => {
  await createPairedDevice(server, owner, 'frame', 'Hallway');
  const phone = await openPhone((await createMember(server, owner)).session);

  await openDeviceTab(phone, 'Hallway', 'Settings');

  await expect(phone.getByText('Only Alex can change these settings.')).toBeVisible();
  await expect(phone.getByRole('switch', { name: 'Wake word' })).toBeDisabled();
  await expect(phone.getByRole('slider')).toHaveCount(0);
  await expect(phone.getByRole('button', { name: /^(Name|Slideshow|Remove device)/ })).toHaveCount(
    0,
  );
  await expectNoSeriousViolations(phone);
});

test('a removed wall erases its data and shows a new code', async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  await owner.createRecord('list', { name: 'Birthday gifts', kind: 'other' });
  const { wall } = await openPairedWall(owner, 'calendar');
  await expect.poll(() => readStoredText(wall)).toContain('Birthday gifts');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Kitchen', 'Settings');

  const question = await pressAndAnswer(phone, 'Remove device');

  expect(question.message()).toContain('Your events, lists and chores stay');
  await expect(phone.getByText('No devices yet – add one')).toBeVisible();
  await readPairingCode(wall);
  expect(await readStoredText(wall)).not.toContain('Birthday gifts');
});
