import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { toFontDataUrl, type DocumentFonts } from '@pergola/documents/fonts';

function readFont(style: string): string {
  const fontPath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/heebo/${style}/Heebo_${style}.ttf`,
  );
  return toFontDataUrl(readFileSync(fontPath, 'base64'));
}

export function readFonts(): DocumentFonts {
  return { regularUrl: readFont('400Regular'), boldUrl: readFont('700Bold') };
}
