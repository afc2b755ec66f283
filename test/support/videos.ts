import { generateClip, H264_ARGUMENTS } from '@alcove/dev/media/generateClip';
import { expect, type Locator, type Page } from '@playwright/test';
import { pressButton } from './phone';

/** A constant bit rate pads the clip. */
export function generateNineMegabyteClip(): Promise<Blob> {
  const outputArguments = `${H264_ARGUMENTS} -b:v 36M -maxrate 36M -bufsize 4M -nal-hrd cbr`;
  return generateClip({ outputArguments });
}

/** Picks `clipsByName` in the phone's gallery. */
export async function pickVideos(phone: Page, clipsByName: Record<string, Blob>): Promise<void> {
  const files = await Promise.all(
    Object.entries(clipsByName).map(async ([name, clip]) => ({
      name,
      mimeType: 'video/mp4',
      buffer: Buffer.from(await clip.arrayBuffer()),
    })),
  );
  const fileChooser = phone.waitForEvent('filechooser');
  await pressButton(phone, 'Add videos');
  await (await fileChooser).setFiles(files);
}

export function readPositionSec(video: Locator): Promise<number> {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

export async function expectVideoToAdvance(video: Locator): Promise<void> {
  await expect.poll(() => readPositionSec(video)).toBeGreaterThan(0);
  const positionSec = await readPositionSec(video);
  await expect.poll(() => readPositionSec(video)).not.toBe(positionSec);
}
