import { createRequire } from 'node:module';

import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);

function readWidths(fontPath) {
  const font = openSync(fontPath);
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
  const regular = readWidths(require.resolve('@expo-google-fonts/heebo/400Regular/Heebo_400Regular.ttf'));
  const bold = readWidths(require.resolve('@expo-google-fonts/heebo/700Bold/Heebo_700Bold.ttf'));
  const table = JSON.stringify({ regular, bold }, null, 2);
  await expect(`${FILE_HEADER}\nexport const GLYPH_WIDTHS = ${table};\n`).toMatchFileSnapshot(
    './glyph-widths.ts',
  );
});
