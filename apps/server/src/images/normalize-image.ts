import { ProblemError } from '@pergola/domain/problems';
import sharp from 'sharp';

/** Above the 48 and 64 megapixel photographs of phone cameras. */
const MAX_INPUT_MEGAPIXELS = 70;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 84;

interface ImageOptions {
  /** The longer side is reduced to this. A smaller image keeps its size. */
  maxSizePx: number;
  /** `png` keeps transparency in at most 256 colours, which suits a logo. `jpeg` flattens onto white. */
  format: 'jpeg' | 'png';
}

export interface NormalizedImage {
  bytes: Buffer;
  contentType: string;
  widthPx: number;
  heightPx: number;
}

function throwUnreadable(cause?: unknown): never {
  throw new ProblemError('image-unreadable', {}, { cause });
}

/**
 * Checks an upload by its content, applies its EXIF orientation and encodes it again without metadata.
 * The route's `maxUploadBytes` limits the size of `bytes`.
 */
export async function normalizeImage(
  bytes: Uint8Array,
  { maxSizePx, format }: ImageOptions,
): Promise<NormalizedImage> {
  if (bytes.length === 0) throwUnreadable();
  // The pixel limit is checked below, from the header, so that it gets its own message.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const metadata = await image.metadata().catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throwUnreadable();
  if (metadata.width * metadata.height > MAX_INPUT_MEGAPIXELS * 1_000_000) {
    throw new ProblemError('image-too-many-pixels', { limitMegapixels: MAX_INPUT_MEGAPIXELS });
  }

  const resized = image
    .autoOrient()
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true });
  const encoded =
    format === 'png'
      ? resized.png({ palette: true, effort: 4 })
      : resized.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY });
  const { data, info } = await encoded.toBuffer({ resolveWithObject: true }).catch(throwUnreadable);
  return { bytes: data, contentType: `image/${format}`, widthPx: info.width, heightPx: info.height };
}
