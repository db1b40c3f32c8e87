import { isolateNumbers } from '@pergola/locale';

import { html } from '../html';
import { createSpace, keepWithNext, layOutGrid, type Block } from './blocks';
import { CONTENT_WIDTH, TEXT_STYLES, type ColorName, type TextStyleName } from './styles';
import { detectDirection } from './text-direction';
import { wrapText } from './wrap-text';

export interface TextOptions {
  width?: number;
  style?: TextStyleName;
  color?: ColorName;
  /** A column of figures is `right` in both directions, so that its digits line up. */
  align?: 'start' | 'centre' | 'end' | 'right';
  /** Shortens each paragraph with an ellipsis. Only for a space that cannot grow, such as a sticker. */
  maxLineCount?: number;
}

export interface LabeledValue {
  label: string;
  value: string | null;
}

export const CAPTION: TextOptions = { style: 'caption', color: 'muted' };

/** One block for each line. Lines are broken here, so that every browser engine prints the same pages. */
export function layOutText(text: string | null | undefined, options: TextOptions = {}): Block[] {
  if (!text?.trim()) return [];
  const { width = CONTENT_WIDTH, style = 'body', color = 'ink', align = 'start' } = options;
  const font = TEXT_STYLES[style];
  const paragraphs = text
    .trim()
    .replaceAll('\t', ' ')
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/);
  return paragraphs.flatMap((paragraph) => {
    const direction = detectDirection(paragraph);
    const attributes = html`class="${style} text-${color} ${align}" ${direction && html`dir="${direction}"`}`;
    return wrapText(isolateNumbers(paragraph), font, width, options.maxLineCount).map((line) => ({
      height: font.lineHeight,
      markup: html`<p ${attributes}>${line}</p>`,
    }));
  });
}

/** A section's title, which stays on the page of the content that follows it. */
export function layOutHeading(title: string, note?: string): Block[] {
  return keepWithNext([
    createSpace(18),
    ...layOutText(title, { style: 'heading' }),
    ...layOutText(note, CAPTION),
    createSpace(6),
  ]);
}

/** Values under small labels, in rows of `columnCount`. Empty values are left out. */
export function layOutFacts(facts: LabeledValue[], columnCount: number): Block[] {
  const presentFacts = facts.filter((fact) => fact.value);
  return layOutGrid(presentFacts, columnCount, ({ label, value }, width) => [
    createSpace(10),
    ...layOutText(label, { ...CAPTION, width }),
    ...layOutText(value, { style: 'strong', width }),
  ]);
}
