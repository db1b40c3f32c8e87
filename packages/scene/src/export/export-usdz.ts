import { strToU8, zipSync, type Zippable } from 'fflate';

import type { Scene } from '../format';
import { readColorTextures } from './convert-material';
import { getTexturePath, writeUsda } from './write-usda';

export const USDZ_CONTENT_TYPE = 'model/vnd.usdz+zip';

const DATA_ALIGNMENT = 64;
/** A zip entry's fixed header (30 bytes) and the header of one extra field (4). */
const ENTRY_HEADER_BYTES = 34;
const PADDING_FIELD_ID = 0x1986;

/**
 * A USDZ is an uncompressed zip in which every file's data starts at a multiple of 64 bytes. three's exporter
 * is not used, because it needs a canvas for textures and the server has none.
 */
export function exportUsdz(scene: Scene): Uint8Array {
  const files = new Map<string, Uint8Array>([['pergola.usda', strToU8(writeUsda(scene))]]);
  for (const [name, image] of readColorTextures(scene)) files.set(getTexturePath(name), image);

  const entries: Zippable = {};
  let offset = 0;
  for (const [path, bytes] of files) {
    const headerEnd = offset + ENTRY_HEADER_BYTES + path.length;
    const dataStart = Math.ceil(headerEnd / DATA_ALIGNMENT) * DATA_ALIGNMENT;
    entries[path] = [bytes, { extra: { [PADDING_FIELD_ID]: new Uint8Array(dataStart - headerEnd) } }];
    offset = dataStart + bytes.length;
  }
  return zipSync(entries, { level: 0 });
}
