import type { SwitchName } from '@alcove/dev/phone/switchLabels';
import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Goes from the Devices screen to one tab of a device. */
export async function openDeviceTab(
  phone: Page,
  deviceName: string,
  tabName: string,
): Promise<void> {
  await phone.getByRole('button', { name: deviceName }).click();
  await phone.getByRole('tab', { name: tabName }).click();
}

export function enableSwitches(phone: Page, enabledSwitches: SwitchName[]): Promise<void> {
  return phone.evaluate((names) => postMessage({ enabledSwitches: names }), enabledSwitches);
}

/** Restarts the app without a network. Only its own files stay reachable, as on a phone. */
export async function restartOffline(phone: Page): Promise<void> {
  const { origin } = new URL(phone.url());
  await phone.route(`${origin}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ body, contentType: response.headers.get('content-type') ?? undefined });
  });
  // Chromium treats a fulfilled page as public, and would block its requests to loopback.
  await phone.context().grantPermissions(['local-network-access']);
  await phone.context().setOffline(true);
  await phone.reload();
}
