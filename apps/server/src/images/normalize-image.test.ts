import sharp from 'sharp';
import { expect, test } from 'vitest';

import { normalizeImage } from './normalize-image';

const AS_JPEG = { maxSizePx: 100, format: 'jpeg' } as const;

function createImage(width: number, height: number, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

test('a photograph is turned upright and loses its metadata', async () => {
  const photograph = await createImage(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif } = await sharp((await normalizeImage(photograph, AS_JPEG)).bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 80, exif: undefined });
});

test('a large image is reduced in proportion', async () => {
  const upload = await createImage(400, 100).webp().toBuffer();
  expect(await normalizeImage(upload, AS_JPEG)).toMatchObject({ widthPx: 100, heightPx: 25 });
});

test('PNG output keeps transparency', async () => {
  const upload = await createImage(10, 10, 'transparent').png().toBuffer();
  const { bytes } = await normalizeImage(upload, { maxSizePx: 100, format: 'png' });
  expect((await sharp(bytes).stats()).isOpaque).toBe(false);
});

test.for([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused', async ([, content]) => {
  await expect(normalizeImage(Buffer.from(content!), AS_JPEG)).rejects.toMatchObject({
    code: 'image-unreadable',
  });
});

test('a truncated image is refused', async () => {
  const upload = await createImage(400, 400).jpeg().toBuffer();
  await expect(normalizeImage(upload.subarray(0, -200), AS_JPEG)).rejects.toMatchObject({
    code: 'image-unreadable',
  });
});

test('an image is refused by the pixel count in its header', async () => {
  const upload = await createImage(8, 8).jpeg().toBuffer();
  const frameHeaderOffset = upload.indexOf(Buffer.from([0xff, 0xc0]));
  upload.writeUInt16BE(10_000, frameHeaderOffset + 5);
  upload.writeUInt16BE(10_000, frameHeaderOffset + 7);
  await expect(normalizeImage(upload, AS_JPEG)).rejects.toMatchObject({ code: 'image-too-many-pixels' });
});
