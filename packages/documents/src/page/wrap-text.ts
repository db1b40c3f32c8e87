import { GLYPH_WIDTHS } from './glyph-widths';

// Vowel points, combining accents and direction marks.
const ZERO_WIDTH_CHARACTER = /[\u0300-\u036f\u0591-\u05c7\u200b-\u200f\u202a-\u202e\u2066-\u2069]/;

interface Font {
  size: number;
  isBold: boolean;
}

/** The table lists the characters of each advance width, in hundredths of an em. */
function indexWidths(charactersByWidth: Record<string, string>): Map<string, number> {
  return new Map(
    Object.entries(charactersByWidth).flatMap(([width, characters]) =>
      [...characters].map((character) => [character, Number(width) / 100] as const),
    ),
  );
}

const REGULAR_WIDTHS_EM = indexWidths(GLYPH_WIDTHS.regular);
const BOLD_WIDTHS_EM = indexWidths(GLYPH_WIDTHS.bold);

/** A glyph that Heebo lacks comes from a system font. Alphabets lie below U+2000; symbols and emoji above. */
function estimateWidthEm(character: string): number {
  if (ZERO_WIDTH_CHARACTER.test(character)) return 0;
  return character < '\u2000' ? 0.8 : 1.3;
}

function measureText(text: string, font: Font): number {
  const widthsEm = font.isBold ? BOLD_WIDTHS_EM : REGULAR_WIDTHS_EM;
  let widthEm = 0;
  for (const character of text) {
    widthEm += widthsEm.get(character) ?? estimateWidthEm(character);
  }
  return widthEm * font.size;
}

/** Breaks a paragraph at spaces, and inside a word only when the word alone is wider than `maxWidth`. */
export function wrapText(paragraph: string, font: Font, maxWidth: number, maxLineCount = Infinity): string[] {
  const tokens = paragraph
    .split(/( +)/)
    .flatMap((word) => (measureText(word, font) > maxWidth ? [...word] : [word]));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const token of tokens) {
    const tokenWidth = measureText(token, font);
    if (lineWidth + tokenWidth > maxWidth && token.trim() !== '' && line !== '') {
      if (lines.length + 1 === maxLineCount) return [...lines, `${line.trimEnd()}…`];
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += token;
    lineWidth += tokenWidth;
  }
  return [...lines, line.trimEnd()];
}
