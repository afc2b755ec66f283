import sharp from 'sharp';
import type { Actor } from '../server/actor';
import { uploadMedia } from './uploadMedia';

export function createSolidJpeg(color: string): Promise<Buffer> {
  const create = { width: 320, height: 200, channels: 3, background: color } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** Uploads `file` to an album and returns the photo's id. */
export async function sendPhoto(actor: Actor, albumId: string, file: Buffer): Promise<string> {
  const { mediaId } = await uploadMedia(
    actor,
    'photo',
    [albumId],
    new Blob([new Uint8Array(file)]),
  );
  return mediaId;
}
