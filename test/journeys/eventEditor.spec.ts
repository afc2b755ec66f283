import { parseEventTime } from '@alcove/dev/eventTime';
import { writeRecords } from '@alcove/server/services/records/writeRecords';
import { eventResource } from '@alcove/shared/contract/events';
import type { Page } from '@playwright/test';
import { createCalendarView } from '../../shared/test/support/calendar';
import { expectNoSeriousViolations } from '../support/accessibility';
import { pressAndAnswer } from '../support/dialogs';
import { pressButton } from '../support/phone';
import { getEventBlock } from '../support/week';
import { createEvent, expect, test, WEDNESDAY, ZONE } from '../support/weekFixtures';

async function pickValue(phone: Page, label: string, value: string): Promise<void> {
  await pressButton(phone, new RegExp(`^${label},`));
  await phone.getByRole('textbox', { name: label }).fill(value);
  await pressButton(phone, 'Done');
}

async function describeJanuary(owner): Promise<string[]> {
  return createCalendarView(await owner.pullRecords())
    .describeRange('2026-01-01', '2026-01-25')
    .map((description) => description.slice('2026-01-'.length));
}

test('acceptance 4: an end before the start blocks Save with an error', async ({
  owner,
  openWeek,
}) => {
  const phone = await openWeek(owner);
  await pressButton(phone, 'New event');
  await phone.getByLabel('Title').fill('Dentist');
  await pickValue(phone, 'Start time', '15:00');

  await pickValue(phone, 'End time', '14:00');
  await pressButton(phone, 'Save');

  const error = phone.getByText('The end can’t be before the start.');
  await expect(error).toBeVisible();
  await expectNoSeriousViolations(phone);

  await pickValue(phone, 'End time', '15:30');
  await expect(error).toBeHidden();
  await pressButton(phone, 'Save');
  await expect.poll(() => describeJanuary(owner)).toEqual(['07 15:00 Dentist']);
});

test('a new event is saved with its repeat, its people and a category made in place', async ({
  owner,
  openWeek,
}) => {
  const phone = await openWeek(owner);
  await pressButton(phone, 'New event');
  await phone.getByLabel('Title').fill('Swim');
  await phone.getByRole('switch', { name: 'All-day' }).click();
  await pressButton(phone, /^Repeat/);
  await phone.getByRole('radio', { name: 'Weekly' }).click();
  await pressButton(phone, 'Repeat less often');
  await phone.getByRole('checkbox', { name: 'Friday' }).click();
  await phone.getByRole('switch', { name: 'Set a last day' }).click();
  await pickValue(phone, 'Last day', '2026-01-21');
  await pressButton(phone, 'New category');
  await phone.getByLabel('Name').fill('Sport');
  await pressButton(phone, 'Save');
  await phone.getByRole('checkbox', { name: 'Alex' }).click();
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Save');

  await expect(getEventBlock(phone, 'Swim, Friday, January 9, All day, Sport, Alex')).toBeVisible();
  await expect
    .poll(() => describeJanuary(owner))
    .toEqual(['07 all-day Swim', '09 all-day Swim', '21 all-day Swim']);
});

test('a repeat that stops before it begins blocks Save with an error', async ({
  owner,
  openWeek,
}) => {
  const repeat = { frequency: 'daily', until: '2026-02-01' };
  await createEvent(owner, 'Swim', WEDNESDAY, '15:00-16:00', { repeat });
  const phone = await openWeek(owner);
  await getEventBlock(phone, 'Swim, Wednesday, January 7').click();

  await pickValue(phone, 'Last day', '2026-01-01');
  await pressButton(phone, 'Save');

  await expect(phone.getByText('The repeat stops before')).toBeVisible();
});

for (const [choice, titles] of [
  ['This event', ['Swim', 'Dive', 'Swim']],
  ['This and following events', ['Swim', 'Dive', 'Dive']],
  ['All events', ['Dive', 'Dive', 'Dive']],
] as const) {
  test(`"${choice}" changes, then deletes, those occurrences`, async ({ owner, openWeek }) => {
    const repeat = { frequency: 'daily', until: '2026-01-09' };
    await createEvent(owner, 'Swim', WEDNESDAY, '15:00-16:00', { repeat });
    const phone = await openWeek(owner);
    const expected = titles.map((title, index) => `0${7 + index} 15:00 ${title}`);

    await getEventBlock(phone, 'Swim, Thursday').click();
    await phone.getByLabel('Title').fill('Dive');
    await pressButton(phone, 'Save');
    await pressButton(phone, choice);
    await expect.poll(() => describeJanuary(owner)).toEqual(expected);

    await getEventBlock(phone, 'Dive, Thursday').click();
    await pressButton(phone, 'Delete event');
    await pressButton(phone, choice);
    await expect
      .poll(() => describeJanuary(owner))
      .toEqual(expected.filter((description) => description.endsWith('Swim')));
  });
}

test('leaving with changes asks first, and cancelling keeps them', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await pressButton(phone, 'New event');
  await phone.getByLabel('Title').fill('Dentist');

  await pressAndAnswer(phone, 'Close', 'dismiss');
  await expect(phone.getByLabel('Title')).toHaveValue('Dentist');

  await pressAndAnswer(phone, 'Close');
  await expect(phone.getByText('Nothing planned')).toBeVisible();
});

test('Undo brings back a deleted event', async ({ owner, openWeek }) => {
  await createEvent(owner, 'Dentist', WEDNESDAY, '15:00-16:00');
  const phone = await openWeek(owner);
  await getEventBlock(phone, 'Dentist').click();
  await pressButton(phone, 'Delete event');
  await expect(phone.getByText('Nothing planned')).toBeVisible();

  await pressButton(phone, 'Undo');

  await expect(getEventBlock(phone, 'Dentist')).toBeVisible();
});

test('an edit of an event that someone deleted meanwhile can be added back', async ({
  owner,
  openWeek,
}) => {
  const id = await createEvent(owner, 'Dentist', WEDNESDAY, '15:00-16:00');
  const phone = await openWeek(owner);
  await getEventBlock(phone, 'Dentist').click();
  await phone.getByLabel('Title').fill('Vet');
  await owner.submitChanges([{ resource: 'event', id, action: 'delete' }]);
  await expect(phone.getByLabel(/^Dentist/)).not.toBeAttached();

  await pressAndAnswer(phone, 'Save');

  await expect.poll(() => describeJanuary(owner)).toEqual(['07 15:00 Vet']);
});

test.describe('an outside event', () => {
  function createOutsideEvent(server, owner, url: string) {
    const details = { title: 'Concert', time: parseEventTime(WEDNESDAY, '15:00-16:00', ZONE) };
    const external = { connectionId: 'school', calendarId: 'term', url };
    const fields = { ...eventResource.fields.parse(details), external };
    return writeRecords(server.services, owner, (writer) =>
      writer.apply([{ resource: 'event', id: 'concert', action: 'create', fields }]),
    );
  }

  test('is read-only and opens in its source', async ({ server, owner, openWeek }) => {
    await createOutsideEvent(server, owner, `${server.url}/health`);
    const phone = await openWeek(owner);
    await getEventBlock(phone, 'Concert').click();
    await expect(phone.getByRole('heading', { name: 'Concert' })).toBeVisible();
    await expect(phone.getByRole('button', { name: /^(Save|Delete)/ })).toBeHidden();
    await expectNoSeriousViolations(phone);

    const sourcePage = phone.context().waitForEvent('page');
    await pressButton(phone, 'Open in source');
    await expect(await sourcePage).toHaveURL(`${server.url}/health`);
  });

  test('offers no link that is not a web address', async ({ server, owner, openWeek }) => {
    await createOutsideEvent(server, owner, 'tel:5550100');
    const phone = await openWeek(owner);
    await getEventBlock(phone, 'Concert').click();

    await expect(phone.getByText('this calendar gives no link')).toBeVisible();
    await expect(phone.getByRole('button', { name: 'Open in source' })).toBeHidden();
  });
});

test('the "Not saved yet" message closes with the editor', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await pressButton(phone, 'New event');
  await pressButton(phone, 'Save');
  const message = phone.getByRole('alert').filter({ hasText: 'Not saved yet' });
  await expect(message).toBeVisible();

  await pressButton(phone, 'Close');

  await expect(phone.getByLabel('Title')).toBeHidden();
  expect(await message.count()).toBe(0);
});

test('saving a new event in another week names its date', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await pressButton(phone, 'New event');
  await phone.getByLabel('Title').fill('Dentist');
  await pickValue(phone, 'Start date', '2026-02-03');

  await pressButton(phone, 'Save');

  await expect(phone.getByRole('alert').first()).toContainText('Added “Dentist” on Tue, Feb 3');
});

test('swapping the weekday of a repeat keeps its deleted week', async ({ owner, openWeek }) => {
  await createEvent(owner, 'Swim', WEDNESDAY, '14:00-15:00', { repeat: { frequency: 'weekly' } });
  await owner.submitChanges(
    createCalendarView(await owner.pullRecords()).buildDeletion('2026-01-14', 'this'),
  );
  const phone = await openWeek(owner);
  await getEventBlock(phone, 'Swim').click();

  await phone.getByRole('checkbox', { name: 'Thursday' }).click();
  await phone.getByRole('checkbox', { name: 'Wednesday' }).click();
  await pressButton(phone, 'Save');
  await pressButton(phone, 'All events');

  await expect.poll(() => describeJanuary(owner)).toEqual(['08 14:00 Swim', '22 14:00 Swim']);
});
