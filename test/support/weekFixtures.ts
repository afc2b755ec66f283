import { parseEventTime } from '@alcove/dev/eventTime';
import { createPairedDevice, type Account } from '@alcove/dev/server/accounts';
import type { Page } from '@playwright/test';
import { test as base, expect } from './fixtures';
import { openDeviceTab } from './phone';

export const ZONE = 'America/New_York';
export const WEDNESDAY = '2026-01-07';
const NOW = `${WEDNESDAY}T13:00:00-05:00`;

export const test = base.extend<{
  openWeek: (account: Account, now?: string | number) => Promise<Page>;
}>({
  openWeek: ({ server, openPhone }, provide) =>
    provide(async (account, now = NOW) => {
      await createPairedDevice(server, account, 'calendar', 'Kitchen');
      // The phone is a day ahead of the household, whose zone must still rule.
      const phone = await openPhone(account.session, { timezoneId: 'Asia/Tokyo', hasTouch: true });
      await phone.clock.setSystemTime(now);
      await openDeviceTab(phone, 'Kitchen', 'Week');
      return phone;
    }),
});

export function createEvent(
  owner: Account,
  title: string,
  date: string,
  hours: string,
  fields = {},
) {
  return owner.createRecord('event', { title, time: parseEventTime(date, hours, ZONE), ...fields });
}

export { expect };
