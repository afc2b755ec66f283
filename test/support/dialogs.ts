import type { Dialog, Page } from '@playwright/test';
import { pressButton } from './phone';

/** Presses a button that opens a dialog, answers the dialog and returns it. */
export async function pressAndAnswer(
  page: Page,
  buttonName: string | RegExp,
  answer: 'accept' | 'dismiss' = 'accept',
): Promise<Dialog> {
  const answeredDialog = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog[answer]();
    return dialog;
  });
  await pressButton(page, buttonName);
  return answeredDialog;
}
