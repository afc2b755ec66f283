import { createPairedDevice } from '@alcove/dev/server/accounts';
import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openDeviceTab, pressButton } from '../support/phone';

async function createDailyChore(owner) {
  const assigneeId = await owner.createRecord('member', { displayName: 'Sam' });
  const days = [1, 2, 3, 4, 5, 6, 7];
  return owner.createRecord('chore', { title: 'Dishes', assigneeId, days, points: 2 });
}

test.beforeEach(({ server, owner }) => createPairedDevice(server, owner, 'calendar', 'Pantry'));

test('acceptance 11: checking a chore adds its points, and unchecking removes them', async ({
  owner,
  openPhone,
}) => {
  await owner.createRecord('member', { displayName: 'Sam' });
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Pantry', 'Chores');

  await pressButton(phone, 'New chore');
  await phone.getByLabel('Title').fill('Dishes');
  await phone.getByRole('radio', { name: 'Sam' }).click();
  await phone.getByRole('checkbox', { checked: true }).click();
  await phone.getByRole('checkbox', { name: 'Monday' }).click();
  await pressButton(phone, 'More points');
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Save');

  const samsCard = phone.getByRole('group', { name: 'Sam' });
  await samsCard.getByRole('checkbox', { name: 'Dishes, Monday' }).click();
  await expect(samsCard).toContainText('2 of 2 points');
  await expectNoSeriousViolations(phone);
  await samsCard.getByRole('checkbox', { name: 'Dishes, Monday' }).click();
  await expect(samsCard).toContainText('0 of 2 points');
});

test('a touch on the wall checks today’s chore', async ({ owner, openPhone, openPairedWall }) => {
  await createDailyChore(owner);
  const { wall } = await openPairedWall(owner, 'calendar');
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Pantry', 'Chores');

  await wall.getByRole('checkbox', { name: 'Dishes' }).click();

  await expect(wall.getByRole('group', { name: 'Sam' })).toContainText('2 points this week');
  await expect(phone.getByRole('group', { name: 'Sam' })).toContainText('2 of 14 points');
});

test('a chore without a day is not saved', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Pantry', 'Chores');

  await pressButton(phone, 'New chore');
  await phone.getByLabel('Title').fill('Dishes');
  await phone.getByRole('checkbox', { checked: true }).click();
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('alert')).toHaveText('Choose at least one.');
});

test('a chore is reassigned in its editor', async ({ owner, openPhone }) => {
  await createDailyChore(owner);
  const phone = await openPhone(owner.session);
  await openDeviceTab(phone, 'Pantry', 'Chores');

  await pressButton(phone, /^Dishes/);
  await phone.getByRole('radio', { name: 'Alex' }).click();
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('group', { name: 'Alex' })).toContainText('Dishes');
});
