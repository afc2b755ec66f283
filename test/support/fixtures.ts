import { buildPhoneUrl } from '@alcove/dev/phoneUrl';
import { createOwner, type Account } from '@alcove/dev/server/accounts';
import type { DevServer } from '@alcove/dev/server/devServer';
import { servePhoneBuild } from '@alcove/dev/server/servePhoneBuild';
import { startTemporaryServer } from '@alcove/dev/server/temporaryServer';
import { startStandIns } from '@alcove/dev/standIns/startStandIns';
import type { Session } from '@alcove/shared/contract/auth';
import { pairDeviceEndpoint } from '@alcove/shared/contract/devices';
import type { DeviceType } from '@alcove/shared/contract/roles';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { chooseWallType, readPairingCode } from './wall';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const WALL_VIEWPORT = { width: 1280, height: 800 };

interface WorkerFixtures {
  standIns: Awaited<ReturnType<typeof startStandIns>>;
  server: DevServer;
  phoneOrigin: string;
}

interface TestFixtures {
  /** The owner of a new household on the AI tier, in America/New_York. */
  owner: Account;
  /** Opens a page with its own storage. An uncaught error in it fails the test. */
  openPage: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  openPhone: (session?: Session, options?: BrowserContextOptions) => Promise<Page>;
  openUnpairedWall: (type: DeviceType, options?: BrowserContextOptions) => Promise<Page>;
  /** Opens a wall and pairs it under the name "Kitchen" (calendar) or "Hallway" (frame). */
  openPairedWall: (
    owner: Account,
    type: DeviceType,
    options?: BrowserContextOptions,
  ) => Promise<{ wall: Page; deviceId: string }>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  standIns: [
    async ({}, provide) => {
      const standIns = await startStandIns();
      await provide(standIns);
      await standIns.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ standIns }, provide) => {
      const server = await startTemporaryServer(standIns.serverOptions);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  phoneOrigin: [
    async ({}, provide) => {
      const phoneServer = await servePhoneBuild();
      await provide(phoneServer.url);
      await phoneServer.close();
    },
    { scope: 'worker' },
  ],

  owner: async ({ server }, provide) => provide(await createOwner(server)),

  openPage: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (url, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },

  openPhone: ({ openPage, server, phoneOrigin }, provide) =>
    provide((session, options) =>
      openPage(buildPhoneUrl({ phoneOrigin, apiUrl: server.url, session }), {
        viewport: PHONE_VIEWPORT,
        ...options,
      }),
    ),

  openUnpairedWall: ({ openPage, server }, provide) =>
    provide(async (type, options) => {
      const wall = await openPage(`${server.url}/wall/`, { viewport: WALL_VIEWPORT, ...options });
      await chooseWallType(wall, type);
      return wall;
    }),

  openPairedWall: ({ openUnpairedWall }, provide) =>
    provide(async (owner, type, options) => {
      const wall = await openUnpairedWall(type, options);
      const body = {
        code: await readPairingCode(wall),
        name: type === 'frame' ? 'Hallway' : 'Kitchen',
      };
      const { id } = await owner.api.call(pairDeviceEndpoint, { body });
      await expect
        .poll(async () => (await owner.pullRecords()).get('device', id)?.online)
        .toBe(true);
      await expect(wall.getByTestId('dimmer')).toBeAttached();
      return { wall, deviceId: id };
    }),
});

export { expect };
