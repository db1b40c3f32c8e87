import { createRequire } from 'node:module';

import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

function readWidths(style) {
  const font = openSync(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/heebo/${style}/Heebo_${style}.ttf`),
  );
  const charactersByWidth = {};
  for (const codePoint of font.characterSet.filter((code) => code >= 0x20 && code < 0xfb00)) {
    const width = Math.ceil((font.glyphForCodePoint(codePoint).advanceWidth * 100) / font.unitsPerEm);
    if (width > 0)
      charactersByWidth[width] = (charactersByWidth[width] ?? '') + String.fromCodePoint(codePoint);
  }
  return charactersByWidth;
}

// After a font update, `vitest --update` rewrites the table.
test('the glyph width table matches the installed fonts', async () => {
  const table = { regular: readWidths('400Regular'), bold: readWidths('700Bold') };
  await expect(`${JSON.stringify(table, null, 2)}\n`).toMatchFileSnapshot('./glyph-widths.json');
});
