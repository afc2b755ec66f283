import { createOwner } from '@alcove/dev/server/accounts';
import type { Actor } from '@alcove/dev/server/actor';
import { startDevServer } from '@alcove/dev/server/devServer';
import { createTemporaryStorage } from '@alcove/dev/server/temporaryServer';
import { pairDeviceEndpoint } from '@alcove/shared/contract/devices';
import { expect, test } from '../support/fixtures';
import { chooseWallType, readPairingCode } from '../support/wall';

async function createListWithItem(owner: Actor, text: string): Promise<void> {
  const listId = await owner.createRecord('list', { name: 'Shopping', kind: 'shopping' });
  await owner.createRecord('listItem', { listId, text, position: 'a0' });
}

test('a wall starts from its cache without a network', async ({ owner, openPairedWall }) => {
  await createListWithItem(owner, 'Milk');
  const { wall } = await openPairedWall(owner, 'calendar');
  await wall.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await wall.context().setOffline(true);
  await wall.reload();

  await expect(wall.getByText('Milk')).toBeVisible();
});

test('a wall catches up when its network returns', async ({ owner, openPairedWall }) => {
  const { wall } = await openPairedWall(owner, 'calendar');
  await wall.context().setOffline(true);
  await createListWithItem(owner, 'Milk');

  await wall.context().setOffline(false);

  await expect(wall.getByText('Milk')).toBeVisible();
});

test('a wall reconnects after a server restart', async ({ openPage }) => {
  const storage = await createTemporaryStorage();
  const firstServer = await startDevServer({ settings: storage.settings });
  const owner = await createOwner(firstServer);
  const wall = await openPage(`${firstServer.url}/wall/`);
  await chooseWallType(wall, 'calendar');
  await owner.api.call(pairDeviceEndpoint, { body: { code: await readPairingCode(wall) } });
  await expect(wall.getByTestId('dimmer')).toBeAttached();

  await firstServer.close();
  await expect(wall.getByText('Offline')).toBeVisible();
  const secondServer = await startDevServer({
    settings: { ...storage.settings, PORT: String(firstServer.port) },
  });
  await createListWithItem(owner, 'Milk');

  await expect(wall.getByText('Milk')).toBeVisible();
  await wall.close();
  await secondServer.close();
  await storage.remove();
});
