import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { readPairingCode } from '../support/wall';

test('acceptance 2: a valid code adds the device, and it is online', async ({
  owner,
  openPhone,
  openUnpairedWall,
}) => {
  const wall = await openUnpairedWall('calendar');
  const phone = await openPhone(owner.session);

  await pressButton(phone, 'Add device');
  await phone.getByLabel('Pairing code').fill((await readPairingCode(wall)).toLowerCase());
  await pressButton(phone, 'Pair device');

  await expect(phone.getByRole('button', { name: 'Family calendar' })).toContainText('Online');
  await expect(wall.getByLabel('Pairing code')).toBeHidden();
});

test('a wrong code is explained beside the field', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);

  await pressButton(phone, 'Add device');
  await phone.getByLabel('Pairing code').fill('AAAA-AAAA');
  await pressButton(phone, 'Pair device');

  await expect(phone.getByRole('alert')).toContainText('No device is showing that code');
  await expectNoSeriousViolations(phone);
});

test('a closed wall shows when it was last seen', async ({ owner, openPhone, openPairedWall }) => {
  const { wall } = await openPairedWall(owner, 'calendar');
  const phone = await openPhone(owner.session);

  await wall.close();

  await expect(phone.getByRole('button', { name: 'Kitchen' })).toContainText('Last seen just now');
});
