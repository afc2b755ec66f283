import { parseEventTime } from '@alcove/dev/eventTime';
import { seedEvents } from '@alcove/dev/sample/sampleEvents';
import { seedLists } from '@alcove/dev/sample/sampleLists';
import { createOwner } from '@alcove/dev/server/accounts';
import { addDays } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openDeviceTab, pressButton } from '../support/phone';
import { tapSlot } from '../support/week';

const ZONE = 'America/New_York';

test('an event added on the phone appears on the wall', async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  await seedEvents({ owner });
  const { wall } = await openPairedWall(owner, 'calendar');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Kitchen', 'Week');

  await tapSlot(phone, 'Thursday', '6 AM');
  await phone.getByLabel('Title').fill('Airport');
  await pressButton(phone, 'Save');

  const thursday = wall.getByRole('group', { name: 'Thursday' });
  await expect(thursday.getByRole('article', { name: 'Airport' })).toContainText(/6\sAM/);
  await expectNoSeriousViolations(wall);
});

test("the wall shows the next event's forecast, with its source", async ({
  owner,
  openPairedWall,
}) => {
  const tomorrow = addDays(toLocalDateTime(Date.now(), ZONE).date, 1);
  await owner.createRecord('event', {
    title: 'Picnic',
    time: parseEventTime(tomorrow, '12:00-14:00', ZONE),
    location: { text: 'Boston', place: { name: 'Boston', lat: 42.36, lon: -71.06 } },
  });

  const { wall } = await openPairedWall(owner, 'calendar');

  await expect(wall.getByRole('region', { name: 'Up next' })).toContainText(/\d°Picnic/);
  await expect(wall.getByText('Weather data by Open-Meteo.com')).toBeVisible();
});

test("the wall rolls over to the new week at the household's midnight", async ({
  server,
  openPairedWall,
}) => {
  const owner = await createOwner(server, { country: 'US' });
  const time = parseEventTime('2026-01-19', '09:00-10:00', ZONE);
  await owner.createRecord('event', { title: 'Parade', time });
  const { wall } = await openPairedWall(owner, 'calendar', { timezoneId: 'Europe/Berlin' });
  const upNext = wall.getByRole('region', { name: 'Up next' });
  await wall.clock.setFixedTime('2026-01-18T23:59:00-05:00');
  await expect(wall.getByRole('heading', { level: 1 })).toHaveText('Sunday January 18');
  await expect(upNext).toContainText('Tomorrow');

  await wall.clock.setFixedTime('2026-01-19T00:00:00-05:00');

  await expect(wall.getByRole('group', { name: 'Monday, January 19' })).toContainText('Parade');
  await expect(wall.getByText('Martin Luther King Jr. Day')).toBeVisible();
  await expect(upNext).toContainText('Today');
});

test('a wall left on another week returns to today after a minute', async ({
  owner,
  openPairedWall,
}) => {
  const { wall } = await openPairedWall(owner, 'calendar');
  await wall.clock.install();
  await pressButton(wall, 'Next week');
  await expect(wall.getByText('Week of')).toBeVisible();

  await wall.clock.fastForward('01:00');

  await expect(wall.getByRole('region', { name: 'Up next' })).toBeVisible();
});

test('in portrait, a long list pages under its own heading', async ({ owner, openPairedWall }) => {
  const { wall } = await openPairedWall(owner, 'calendar', {
    viewport: { width: 800, height: 1280 },
  });
  await wall.clock.install();
  await seedLists({ owner });
  const lastItem = wall.getByRole('checkbox', { name: 'Birthday candles' });
  await expect(lastItem).toBeAttached();
  const heading = wall.getByRole('heading', { name: 'Shopping' });

  await wall.clock.fastForward('00:20');

  await expect(lastItem).toBeInViewport({ ratio: 0.9 });
  await expect(heading).toBeInViewport();
  expect((await lastItem.boundingBox())?.x).toBe((await heading.boundingBox())?.x);
});
