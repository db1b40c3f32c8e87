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

const FILE_HEADER = `// Generated from Heebo by glyph-widths.test.ts. After a font update, run it with --update.
// prettier-ignore`;

test('the glyph width table matches the installed fonts', async () => {
  const table = JSON.stringify({ regular: readWidths('400Regular'), bold: readWidths('700Bold') }, null, 2);
  await expect(`${FILE_HEADER}\nexport const GLYPH_WIDTHS = ${table};\n`).toMatchFileSnapshot(
    './glyph-widths.ts',
  );
});
