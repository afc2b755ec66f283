import { createUnpairedDevice } from '@alcove/dev/server/accounts';
import { expect, test } from '../support/fixtures';
import { enableSwitches, pressButton } from '../support/phone';

test('a code read over Bluetooth pairs the frame', async ({ server, owner, openPhone }) => {
  const { code } = await createUnpairedDevice(server, 'frame');
  const phone = await openPhone(owner.session);
  await phone.evaluate(
    (advertisedCode) => setInterval(() => postMessage({ advertisedCode }), 100),
    code,
  );

  await pressButton(phone, 'Add device');
  await pressButton(phone, 'Find it with Bluetooth');
  await expect(phone.getByLabel('Pairing code')).toHaveValue(code);
  await pressButton(phone, 'Pair device');

  await expect(phone.getByRole('button', { name: 'Photo frame' })).toBeVisible();
});

test('a failed Bluetooth search names its cause', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await pressButton(phone, 'Add device');

  for (const [switches, message] of [
    [['bluetoothOff'], 'Bluetooth is off'],
    [['bluetoothPermissionDenied'], /isn’t allowed.*Open Settings/],
    [[], 'No device found nearby'],
  ]) {
    await enableSwitches(phone, switches);
    await pressButton(phone, 'Find it with Bluetooth');
    await expect(phone.getByRole('alert')).toContainText(message);
  }
});
