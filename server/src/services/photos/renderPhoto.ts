import { ApiError } from '@alcove/shared/contract/errors';
import sharp from 'sharp';
import { decodePhoto } from './decodePhoto';

const FRAME_EDGE_PIXELS = 1920;
const FRAME_JPEG_QUALITY = 85;
const THUMBNAIL_EDGE_PIXELS = 480;

/** Renders the frame-size copy and the square thumbnail. Throws a 422 for a file that is no photo. */
export async function renderPhoto(file: Buffer) {
  try {
    const { image, extension } = await decodePhoto(file);
    // sharp converts to sRGB and writes no metadata, so the copies hold no location.
    const frameCopy = await image
      .resize(FRAME_EDGE_PIXELS, FRAME_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: FRAME_JPEG_QUALITY })
      .toBuffer();
    const thumbnail = await sharp(frameCopy)
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
      .toBuffer();
    return { frameCopy, thumbnail, extension };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(422, 'photo_unreadable', `decoding failed: ${String(error)}`);
  }
}
