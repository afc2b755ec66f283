import { ApiError } from '@alcove/shared/contract/errors';
import { MAX_PHOTO_PIXELS } from '@alcove/shared/contract/limits';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';

const MEGAPIXEL = 1_000_000;
const HEIC_WORKER_URL = new URL('heicWorker.js', import.meta.url);
const HEIC_SIGNATURE_PATTERN = /^.{4}ftyp(?:hei[cx]|hev[cx]|mif1|msf1)/s;
const EXTENSIONS_BY_FORMAT: Record<string, string> = { jpeg: 'jpg', png: 'png', webp: 'webp' };

interface DecodedPhoto {
  image: Sharp;
  extension: string;
}

interface HeicWorkerResult {
  width: number;
  height: number;
  /** RGBA, already upright. Undefined when the image exceeds `maxPixels`. */
  pixels?: Uint8ClampedArray;
}

function checkPixelCount(width: number, height: number): void {
  if (width * height <= MAX_PHOTO_PIXELS) return;
  const message = `${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`;
  throw new ApiError(422, 'photo_too_many_pixels', message, {
    maxMegapixels: MAX_PHOTO_PIXELS / MEGAPIXEL,
  });
}

/** sharp has no HEVC decoder, and heic-decode would block the event loop for seconds. */
async function decodeHeic(file: Buffer): Promise<DecodedPhoto> {
  const worker = new Worker(HEIC_WORKER_URL, { workerData: { file, maxPixels: MAX_PHOTO_PIXELS } });
  const [{ width, height, pixels }] = (await once(worker, 'message')) as [HeicWorkerResult];
  checkPixelCount(width, height);
  return { image: sharp(pixels, { raw: { width, height, channels: 4 } }), extension: 'heic' };
}

/** Opens a JPEG, PNG, WebP or HEIC file as an upright image. The content decides the format. */
export async function decodePhoto(file: Buffer): Promise<DecodedPhoto> {
  if (HEIC_SIGNATURE_PATTERN.test(file.toString('latin1', 0, 12))) return decodeHeic(file);
  // Some cameras write JPEGs with harmless warnings, which the default `failOn` refuses.
  const image = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { format, width, height } = await image.metadata();
  const extension = EXTENSIONS_BY_FORMAT[format];
  if (!extension) {
    const details = { format: format === 'heif' ? 'AVIF' : format.toUpperCase() };
    throw new ApiError(422, 'photo_unsupported', `format ${format} is not supported`, details);
  }
  checkPixelCount(width, height);
  return { image, extension };
}
