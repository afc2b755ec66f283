import type { Page } from '@playwright/test';

const QUOTA_BYTES = 3_000_000;

/** Leaves a wall too little storage for a large video. Call it before the wall first opens. */
export async function limitStorageQuota(page: Page, origin: string): Promise<void> {
  // Chromium reads the quota when a page first uses its storage.
  await page.goto(`${origin}/health`);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: QUOTA_BYTES });
}
