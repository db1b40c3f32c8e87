import { readFileSync } from 'node:fs';

import { toFontDataUrl, type DocumentFonts } from '@pergola/documents/fonts';

import { FONT_PATHS } from '../font-paths';

function readFont(path: string): string {
  return toFontDataUrl(readFileSync(path, 'base64'));
}

export function readFonts(): DocumentFonts {
  return { regularUrl: readFont(FONT_PATHS['400Regular']), boldUrl: readFont(FONT_PATHS['700Bold']) };
}
