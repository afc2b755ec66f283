import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { renderPhoto } from '../src/services/photos/renderPhoto';

/** Red and green above blue and white, with each channel as 0 or 1. */
const QUADRANTS = [1, 0, 0, 0, 1, 0, 0, 0, 1, 1, 1, 1];
const raw = { width: 2, height: 2, channels: 3 } as const;
const uprightPng = await sharp(Buffer.from(QUADRANTS.map((value) => value * 255)), { raw })
  .resize(192, 128, { fit: 'fill', kernel: 'nearest' })
  .png()
  .toBuffer();
const uprightJpeg = await sharp(uprightPng).jpeg().toBuffer();
const uprightHeic = await readFile(new URL('fixtures/quadrants.heic', import.meta.url));

/** How a camera stores the upright image, for EXIF orientations 1 to 8: mirror, then rotate. */
const STORED_TRANSFORMS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
] as const;

async function readQuadrants(image: Buffer): Promise<number[]> {
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return [...pixels].map((value) => Math.round(value / 255));
}

for (const [index, [isMirrored, degrees]] of STORED_TRANSFORMS.entries()) {
  const orientation = index + 1;
  test(`a JPEG with orientation ${orientation} is made upright`, async () => {
    const mirrored = await sharp(uprightPng).flop(isMirrored).toBuffer();
    const file = await sharp(mirrored)
      .rotate(degrees)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const { frameCopy, thumbnail } = await renderPhoto(file);
    assert.deepEqual(await readQuadrants(frameCopy), QUADRANTS);
    assert.deepEqual(await readQuadrants(thumbnail), QUADRANTS);
  });
}

const FILES_BY_EXTENSION = {
  png: uprightPng,
  webp: await sharp(uprightPng).webp().toBuffer(),
  heic: uprightHeic,
};
for (const [expectedExtension, file] of Object.entries(FILES_BY_EXTENSION)) {
  test(`a ${expectedExtension} file keeps its picture`, async () => {
    const { frameCopy, extension } = await renderPhoto(file);
    assert.equal(extension, expectedExtension);
    assert.deepEqual(await readQuadrants(frameCopy), QUADRANTS);
  });
}

test('the copies hold no location', async () => {
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' };
  const file = await sharp(uprightPng).withExif({ IFD3: location }).jpeg().toBuffer();
  const { frameCopy, thumbnail } = await renderPhoto(file);
  const hasExif = async (image) => 'exif' in (await sharp(image).metadata());
  assert.deepEqual(await Promise.all([file, frameCopy, thumbnail].map(hasExif)), [
    true,
    false,
    false,
  ]);
});

test('a large photo is scaled to the frame size', async () => {
  const { frameCopy } = await renderPhoto(await sharp(uprightPng).resize(3000).jpeg().toBuffer());
  const { width, height } = await sharp(frameCopy).metadata();
  assert.deepEqual([width, height], [1920, 1280]);
});

test('more than 200 megapixels are refused from the header alone', async () => {
  const file = Buffer.from(uprightJpeg);
  const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(15_000, frameHeaderOffset + 5);
  file.writeUInt16BE(15_000, frameHeaderOffset + 7);
  await assert.rejects(renderPhoto(file), { status: 422, code: 'photo_too_many_pixels' });
});

test('another image format is refused by name', async () => {
  const file = await sharp(uprightPng).gif().toBuffer();
  await assert.rejects(renderPhoto(file), {
    code: 'photo_unsupported',
    details: { format: 'GIF' },
  });
});

const UNREADABLE_FILES = {
  'a text file': Buffer.from('Milk, eggs'),
  'a truncated JPEG': uprightJpeg.subarray(0, -100),
  'a truncated HEIC': uprightHeic.subarray(0, -100),
};
for (const [description, file] of Object.entries(UNREADABLE_FILES)) {
  test(`${description} is refused as unreadable`, async () => {
    await assert.rejects(renderPhoto(file), { status: 422, code: 'photo_unreadable' });
  });
}
