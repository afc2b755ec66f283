import { buildAppendChanges } from '@alcove/shared/lists/itemChanges';
import { getSortedItems } from '@alcove/shared/lists/positions';
import { randomUUID } from 'node:crypto';
import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openDeviceTab, pressButton, restartOffline } from '../support/phone';
import { createMember, createPairedDevice } from '@alcove/dev/server/accounts';

/** Returns a function that reads the list's item texts from the server, in order. */
async function createShoppingList(owner, texts: string[], { done = false } = {}) {
  const listId = await owner.createRecord('list', { name: 'Shopping', kind: 'shopping' });
  const changes = buildAppendChanges({ listId, sortedItems: [] }, texts, randomUUID).map(
    (change) => ({ ...change, fields: { ...change.fields, done } }),
  );
  while (changes.length > 0) await owner.submitChanges(changes.splice(0, 500));
  return async () =>
    getSortedItems((await owner.pullRecords()).list('listItem'), listId).map(({ text }) => text);
}

async function openShoppingList(phone) {
  await openDeviceTab(phone, 'Pantry', 'Lists');
  await pressButton(phone, /^Shopping/);
  await expect(phone.getByLabel('New item')).toBeVisible();
  return phone;
}

async function addItem(phone, text) {
  await phone.getByLabel('New item').fill(text);
  await pressButton(phone, 'Add item');
}

test.beforeEach(({ server, owner }) => createPairedDevice(server, owner, 'calendar', 'Pantry'));

for (const isRestarted of [false, true]) {
  const suffix = isRestarted ? ', also after a restart while offline' : '';
  test(`acceptance 8: an item added offline reaches a second phone${suffix}`, async ({
    server,
    owner,
    openPhone,
  }) => {
    await createShoppingList(owner, []);
    const member = await createMember(server, owner);
    const phone = await openShoppingList(await openPhone(owner.session));
    const secondPhone = await openShoppingList(await openPhone(member.session));

    await phone.context().setOffline(true);
    await addItem(phone, 'Milk');
    await expect(phone.getByText('Offline, 1 change waiting')).toBeVisible();
    if (isRestarted) {
      await restartOffline(phone);
      await openShoppingList(phone);
    }
    await expect(phone.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
    await expect(secondPhone.getByText('Nothing on this list')).toBeVisible();
    await phone.context().setOffline(false);

    await expect(secondPhone.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
  });
}

test('a phone’s item appears on the wall, where a touch checks it', async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  await createShoppingList(owner, []);
  const { wall } = await openPairedWall(owner, 'calendar');
  const phone = await openShoppingList(await openPhone(owner.session));

  await addItem(phone, 'Milk');
  await expect(phone.getByLabel('New item')).toBeFocused();
  await wall.getByRole('checkbox', { name: 'Milk' }).click();

  await expect(phone.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  await expectNoSeriousViolations(wall);
  await expectNoSeriousViolations(phone);
});

test('a pasted list becomes one item for each line', async ({ owner, openPhone }) => {
  const readTexts = await createShoppingList(owner, ['Milk']);
  const phone = await openShoppingList(await openPhone(owner.session));

  await phone.getByLabel('New item').fill('- Eggs\n- 2 lemons\n\n- Tea');

  await expect.poll(readTexts).toEqual(['Milk', 'Eggs', '2 lemons', 'Tea']);
});

test('an item is edited and moved from its sheet', async ({ owner, openPhone }) => {
  const readTexts = await createShoppingList(owner, ['Eggs', 'Milk']);
  const phone = await openShoppingList(await openPhone(owner.session));

  await pressButton(phone, 'Edit Milk');
  await phone.getByLabel('Item', { exact: true }).fill('Oat milk');
  await pressButton(phone, 'Move up');

  await expect.poll(readTexts).toEqual(['Oat milk', 'Eggs']);
});

test('dragging the handle reorders the list', async ({ owner, openPhone }) => {
  const readTexts = await createShoppingList(owner, ['Milk', 'Eggs', 'Tea']);
  const phone = await openShoppingList(await openPhone(owner.session));
  const handle = phone.getByRole('button', { name: 'Reorder Milk' });
  const lastHandle = phone.getByRole('button', { name: 'Reorder Tea' });

  await handle.hover();
  const { x, y, width, height } = await lastHandle.boundingBox();
  await phone.mouse.down();
  // A row grows slightly once it is lifted.
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(width);
  await phone.mouse.move(x + width / 2, y + height, { steps: 20 });
  await expect.poll(async () => (await lastHandle.boundingBox()).y).toBeLessThan(y);
  await phone.mouse.up();

  await expect.poll(readTexts).toEqual(['Eggs', 'Tea', 'Milk']);
});

test('Undo returns a deleted item to its position', async ({ owner, openPhone }) => {
  await createShoppingList(owner, ['Milk', 'Eggs']);
  const phone = await openShoppingList(await openPhone(owner.session));

  await pressButton(phone, 'Edit Milk');
  await pressButton(phone, 'Delete item');
  await expect(phone.getByRole('checkbox')).toHaveCount(1);
  await pressButton(phone, 'Undo');

  await expect(phone.getByRole('checkbox').first()).toHaveAccessibleName('Milk');
});

test('2,000 checked items are cleared with one tap', async ({ owner, openPhone }) => {
  const texts = Array.from({ length: 2000 }, (_, index) => `Item ${index}`);
  const readTexts = await createShoppingList(owner, texts, { done: true });
  const phone = await openShoppingList(await openPhone(owner.session));
  expect(await phone.getByRole('checkbox').count()).toBeLessThan(200);

  await pressButton(phone, 'Clear checked');

  await expect.poll(readTexts, { timeout: 30_000 }).toEqual([]);
});
