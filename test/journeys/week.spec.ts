import { parseEventTime } from '@alcove/dev/eventTime';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { swipeWeek } from '@alcove/dev/swipeWeek';
import { writeRecords } from '@alcove/server/services/records/writeRecords';
import { addDays } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { eventResource } from '@alcove/shared/contract/events';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { openDeviceTab, pressButton, restartOffline } from '../support/phone';
import { dragBlock, getBox, getEventBlock, liftBlock, tapSlot } from '../support/week';
import { createEvent, expect, test, WEDNESDAY, ZONE } from '../support/weekFixtures';

async function goToDate(phone: Page, date: string): Promise<void> {
  await pressButton(phone, /^Go to date/);
  await phone.getByRole('textbox', { name: 'Go to date' }).fill(date);
  await pressButton(phone, 'Done');
}

test('acceptance 3: tapping Tuesday 15:00 adds a block in the category colour', async ({
  owner,
  openWeek,
}) => {
  await owner.createRecord('category', { name: 'Health', color: '#2EC4B6' });
  const phone = await openWeek(owner);
  await expect(phone.getByText('Nothing planned')).toBeVisible();

  await tapSlot(phone, 'Tuesday', '3 PM');
  await phone.getByLabel('Title').fill('Dentist');
  await phone.getByText('Health').click();
  await pressButton(phone, 'Save');

  const block = getEventBlock(phone, 'Dentist, Tuesday, January 6, 3 PM – 4 PM');
  await expect(block).toHaveCSS('border-left-color', 'rgb(46, 196, 182)');
  await expectNoSeriousViolations(phone);
});

test('acceptance 9: weather shows 2 days ahead, and not 10 days ahead', async ({
  owner,
  openWeek,
}) => {
  const today = toLocalDateTime(Date.now(), ZONE).date;
  const location = { text: 'Boston', place: { name: 'Boston', lat: 42.36, lon: -71.06 } };
  await createEvent(owner, 'Picnic', addDays(today, 2), '12:00-14:00', { location });
  await createEvent(owner, 'Regatta', addDays(today, 10), '12:00-14:00', { location });
  const phone = await openWeek(owner, Date.now());

  await goToDate(phone, addDays(today, 2));
  await expect(getEventBlock(phone, 'Picnic').getByTestId('forecast')).toHaveText(/\d°/);

  await goToDate(phone, addDays(today, 10));
  await expect(getEventBlock(phone, 'Regatta')).toHaveText('Regatta');
});

test('dragging moves an event across days in quarter hours, and Undo moves it back', async ({
  owner,
  openWeek,
}) => {
  const id = await createEvent(owner, 'Dentist', WEDNESDAY, '14:00-15:00');
  const phone = await openWeek(owner);

  await dragBlock(getEventBlock(phone, 'Dentist'), { days: 2, hours: 1.3 });
  await expect
    .poll(async () => (await owner.pullRecords()).get('event', id)?.time)
    .toEqual(parseEventTime('2026-01-09', '15:15-16:15', ZONE));

  await pressButton(phone, 'Undo');
  await expect(getEventBlock(phone, 'Dentist, Wednesday, January 7, 2 PM – 3 PM')).toBeVisible();
});

test('dragging the bottom edge of a repeat resizes the chosen occurrence alone', async ({
  owner,
  openWeek,
}) => {
  await createEvent(owner, 'Swim', WEDNESDAY, '14:00-15:00', { repeat: { frequency: 'daily' } });
  const phone = await openWeek(owner);

  await dragBlock(getEventBlock(phone, 'Swim, Thursday'), { hours: 0.5, part: 'bottomEdge' });
  await pressButton(phone, 'This event');

  await expect(getEventBlock(phone, 'Swim, Thursday, January 8, 2 PM – 3:30 PM')).toBeVisible();
  await expect(getEventBlock(phone, 'Swim, Friday, January 9, 2 PM – 3 PM')).toBeVisible();
});

test('holding a dragged event at the top edge scrolls to midnight of the same day', async ({
  owner,
  openWeek,
}) => {
  await createEvent(owner, 'Flight', WEDNESDAY, '14:00-15:00');
  const phone = await openWeek(owner);

  const { x } = await liftBlock(getEventBlock(phone, 'Flight'));
  await phone.mouse.move(x, 130, { steps: 4 });
  await expect(phone.getByText(/^Wednesday, 12\sAM/)).toBeVisible();
  await phone.mouse.up();

  await expect(getEventBlock(phone, 'Flight, Wednesday, January 7, 12 AM – 1 AM')).toBeInViewport();
});

test('an outside event cannot be dragged', async ({ server, owner, openWeek }) => {
  const external = { connectionId: 'connection', calendarId: 'school', url: null };
  const details = eventResource.fields.parse({
    title: 'Concert',
    time: parseEventTime(WEDNESDAY, '14:00-15:00', ZONE),
  });
  await writeRecords(server.services, { householdId: owner.householdId }, (writer) =>
    writer.apply([
      { resource: 'event', id: 'concert', action: 'create', fields: { ...details, external } },
    ]),
  );
  const phone = await openWeek(owner);

  await dragBlock(getEventBlock(phone, 'Concert'), { hours: 2 });

  await expect(phone.getByRole('alert')).toContainText('comes from another calendar');
  await expect(getEventBlock(phone, 'Concert, Wednesday, January 7, 2 PM')).toBeVisible();
});

test('swiping pages the week and keeps the scroll position, and Today returns', async ({
  owner,
  openWeek,
}) => {
  await createEvent(owner, 'Run', WEDNESDAY, '05:00-06:00', { repeat: { frequency: 'weekly' } });
  const phone = await openWeek(owner);
  await expect(phone.getByTestId('now-line')).toBeInViewport();
  const { y } = await getBox(getEventBlock(phone, 'Run, Wednesday, January 7'));

  await swipeWeek(phone, 'next');
  const nextRun = getEventBlock(phone, 'Run, Wednesday, January 14');
  await expect.poll(async () => (await nextRun.boundingBox())?.y).toBe(y);

  await pressButton(phone, 'Today');
  await expect(phone.getByTestId('now-line')).toBeInViewport();
});

test('public holidays still show after a restart without a network', async ({
  server,
  openWeek,
}) => {
  const phone = await openWeek(await createOwner(server, { country: 'US' }));
  const holiday = getEventBlock(phone, 'New Year’s Day, public holiday');
  await pressButton(phone, 'Previous week');
  await expect(holiday).toBeVisible();

  await restartOffline(phone);
  await openDeviceTab(phone, 'Kitchen', 'Week');
  await pressButton(phone, 'Previous week');

  await expect(holiday).toBeVisible();
});

test('widening a day reveals the place of its events', async ({ owner, openWeek }) => {
  const location = { text: 'City pool', place: null };
  await createEvent(owner, 'Swim', WEDNESDAY, '14:00-15:00', { location });
  const phone = await openWeek(owner);
  await expect(getEventBlock(phone, 'Swim')).toHaveText('Swim');

  await pressButton(phone, 'Wednesday, January 7, Today');

  await expect(getEventBlock(phone, 'Swim')).toContainText('City pool');
});

test('a crowded all-day strip unfolds', async ({ owner, openWeek }) => {
  const time = { allDay: true as const, start: WEDNESDAY, end: WEDNESDAY };
  for (const name of 'ABCDE') await owner.createRecord('event', { title: `Trip ${name}`, time });
  const phone = await openWeek(owner);

  await pressButton(phone, '3 more');

  await expect(getEventBlock(phone, 'Trip')).toHaveCount(5);
});

test("the filter shows one member's events, with their initial", async ({ owner, openWeek }) => {
  const samId = await owner.createRecord('member', { displayName: 'Sam' });
  await createEvent(owner, 'Judo', WEDNESDAY, '14:00-15:00', { memberIds: [samId] });
  await createEvent(owner, 'Yoga', WEDNESDAY, '16:00-17:00', { memberIds: [owner.id] });
  const phone = await openWeek(owner);

  await pressButton(phone, 'People and calendars');
  await phone.getByRole('radio', { name: 'Sam' }).click();

  await expect(getEventBlock(phone, 'Judo').getByText('S', { exact: true })).toBeVisible();
  await expect(getEventBlock(phone, 'Yoga')).toBeHidden();
});

test('search finds an event by its place and jumps to it', async ({ owner, openWeek }) => {
  const location = { text: 'Corner Café', place: null };
  await createEvent(owner, 'Quiz', '2026-06-12', '21:00-22:00', { location });
  const phone = await openWeek(owner);

  await pressButton(phone, 'Search');
  await phone.getByLabel('Search events').fill('cafe');
  await expect(phone.getByText('Coming up')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await pressButton(phone, /^Quiz/);

  await expect(getEventBlock(phone, 'Quiz, Friday, June 12')).toBeInViewport();
});

test('overlapping events get the width for a word', async ({ owner, openWeek }) => {
  await createEvent(owner, 'Chess', WEDNESDAY, '14:00-15:00');
  await createEvent(owner, 'Swim', WEDNESDAY, '14:00-15:00');

  const phone = await openWeek(owner);

  expect((await getBox(getEventBlock(phone, 'Chess'))).width).toBeGreaterThan(40);
});

test('a tap finds its day among columns of unequal width', async ({ owner, openWeek }) => {
  await createEvent(owner, 'Chess', '2026-01-12', '14:00-15:00');
  await createEvent(owner, 'Swim', '2026-01-12', '14:00-15:00');
  const phone = await openWeek(owner);
  await pressButton(phone, 'Next week');

  await tapSlot(phone, 'Tuesday', '3 PM');

  await expect(phone.getByRole('button', { name: 'Start date' })).toHaveText('Tue, Jan 13');
});

test("a phone in another zone names the household's zone", async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await expect(phone.getByText('New York time')).toBeVisible();
});

test("a phone in the household's zone names no zone", async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await pressButton(phone, 'Week');
  await expect(phone.getByRole('button', { name: 'Go to date' })).not.toContainText('time');
});

test('a long device name stays clear of the header buttons', async ({
  server,
  owner,
  openPhone,
}) => {
  const name = 'Kitchen by the back garden door';
  await createPairedDevice(server, owner, 'calendar', name);
  const phone = await openPhone(owner.session, { viewport: { width: 320, height: 568 } });

  await openDeviceTab(phone, name, 'Week');

  const title = await getBox(phone.getByRole('heading', { name }));
  const button = await getBox(phone.getByRole('button', { name: 'Calendar sync' }));
  expect(title.x + title.width).toBeLessThanOrEqual(button.x);
});

test('a household without a device opens its week from Devices', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await expect(phone.getByText('No devices yet – add one')).toBeVisible();
  await expectNoSeriousViolations(phone);

  await pressButton(phone, 'Week');

  await expect(phone.getByText('Nothing planned')).toBeVisible();
});
