import { expect, type Locator, type Page } from '@playwright/test';

export const HOUR_HEIGHT = 60;

/** Finds blocks and bars by the start of their label: title, date, hours. */
export function getEventBlock(phone: Page, labelStart: string): Locator {
  return phone.getByRole('button', { name: new RegExp(`^${labelStart.replaceAll(' ', '\\s')}`) });
}

export async function getBox(locator: Locator) {
  await locator.hover();
  return (await locator.boundingBox())!;
}

export async function tapSlot(phone: Page, weekday: string, hour: string): Promise<void> {
  const day = await getBox(phone.getByRole('button', { name: new RegExp(`^${weekday}, `) }));
  const position = { x: day.x + day.width / 2, y: HOUR_HEIGHT / 2 };
  await phone.getByRole('button', { name: hour, exact: true }).click({ position });
}

/** Presses `block` until it lifts, and returns the pointer's position. */
export async function liftBlock(block: Locator, part: 'body' | 'bottomEdge' = 'body') {
  const phone = block.page();
  const { x, y, width, height } = await getBox(block);
  const point = { x: x + width / 2, y: y + (part === 'body' ? height / 2 : height - 4) };
  await phone.mouse.move(point.x, point.y);
  await phone.mouse.down();
  await expect(phone.getByText(/^\w+day, .+ – |comes from another calendar/)).toBeVisible();
  return point;
}

export async function dragBlock(
  block: Locator,
  { days = 0, hours = 0, part }: { days?: number; hours?: number; part?: 'bottomEdge' },
): Promise<void> {
  const { mouse } = block.page();
  const { width } = await getBox(block);
  const { x, y } = await liftBlock(block, part);
  await mouse.move(x + days * width, y + hours * HOUR_HEIGHT, { steps: 4 });
  await mouse.up();
}
