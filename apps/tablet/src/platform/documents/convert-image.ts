import { ProblemError } from '@pergola/domain/problems';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageOptions } from '../../services/documents';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.85 },
  png: { format: SaveFormat.PNG },
};

/** Decodes the image at `uri`, which may be HEIC, and returns the URI of a copy that meets the options. */
export async function convertImage(uri: string, { maxSizePx, format }: ImageOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync().catch((cause: unknown) => {
    throw new ProblemError('picked-image-unreadable', {}, { cause });
  });
  if (Math.max(width, height) > maxSizePx) {
    context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync(SAVE_OPTIONS[format])).uri;
}
