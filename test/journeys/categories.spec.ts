import type { Account } from '@alcove/dev/server/accounts';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import { pressAndAnswer } from '../support/dialogs';
import { openDeviceTab, pressButton } from '../support/phone';
import { getEventBlock } from '../support/week';
import { createEvent, expect, test, WEDNESDAY } from '../support/weekFixtures';

async function createSchoolEvents(owner: Account): Promise<void> {
  const categoryId = await owner.createRecord('category', { name: 'School', color: '#4A90F0' });
  await createEvent(owner, 'Play', WEDNESDAY, '13:00-14:00', { categoryId });
  await createEvent(owner, 'Fair', WEDNESDAY, '15:00-16:00', { categoryId });
}

function openTab(phone: Page, name: string): Promise<void> {
  return phone.getByRole('tab', { name }).click();
}

test('acceptance 5: deleting a category leaves its events uncategorised', async ({
  owner,
  openWeek,
}) => {
  await createSchoolEvents(owner);
  const phone = await openWeek(owner);
  await openTab(phone, 'Categories');
  await expectNoSeriousViolations(phone);

  await pressButton(phone, 'School 2 events');
  await pressAndAnswer(phone, 'Delete category');
  await expect(phone.getByText('No categories yet')).toBeVisible();

  await expect
    .poll(async () => (await owner.pullRecords()).list('event').map(({ categoryId }) => categoryId))
    .toEqual([null, null]);
  await openTab(phone, 'Week');
  await expect(getEventBlock(phone, 'Play')).not.toHaveCSS(
    'border-left-color',
    'rgb(74, 144, 240)',
  );
  await getEventBlock(phone, 'Fair').click();
  await expect(phone.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('a new colour reaches the events on another phone', async ({ owner, openWeek, openPhone }) => {
  await createSchoolEvents(owner);
  const otherPhone = await openWeek(owner);
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Kitchen', 'Categories');

  await pressButton(phone, /^School/);
  await phone.getByRole('radio', { name: 'Teal' }).click();
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Save');

  await expect(getEventBlock(otherPhone, 'Play')).toHaveCSS(
    'border-left-color',
    'rgb(46, 196, 182)',
  );
});

test('a name that is in use is refused beside the field', async ({ owner, openWeek }) => {
  await createSchoolEvents(owner);
  const phone = await openWeek(owner);
  await openTab(phone, 'Categories');

  await pressButton(phone, 'New category');
  await phone.getByLabel('Name').fill(' school ');
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('alert')).toContainText('already a category');
});
