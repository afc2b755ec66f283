import type { DeviceType } from '@alcove/shared/contract/roles';
import { expect, type Page } from '@playwright/test';

export async function chooseWallType(wall: Page, type: DeviceType): Promise<void> {
  await wall
    .getByRole('button', { name: type === 'frame' ? 'Photo frame' : 'Family calendar' })
    .click();
}

export async function readPairingCode(wall: Page): Promise<string> {
  const code = wall.getByLabel('Pairing code');
  await expect(code).toHaveText(/^\w{4} \w{4}$/);
  return code.innerText();
}
