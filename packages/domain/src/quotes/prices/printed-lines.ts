import type { BoqLine, DecimalString, Design, LineScope, Unit } from '@pergola/engine';
import { formatSize, getLocalizedName, getPergolaName, scopeTerms, type Language } from '@pergola/locale';
import Big from 'big.js';

import { describeCoating } from '../../descriptions';
import type { QuoteContent } from '../quote-copy';

export interface PrintedLine {
  key: string;
  /** Null for a service or a free line. */
  designId: string | null;
  name: string;
  itemCode: string | null;
  qty: DecimalString;
  unit: Unit;
  unitPrice: DecimalString;
  lineTotal: DecimalString;
}

type LineSource = Pick<QuoteContent, 'designs' | 'lines'>;

const PERGOLA_SCOPES: LineScope[] = ['structure', 'fabrication', 'finish'];

function toPrintedLine(line: BoqLine, language: Language): PrintedLine {
  const { key, designId, itemCode, qty, unit, unitPrice, lineTotal, coating } = line;
  const itemName = getLocalizedName(line, language);
  const name = coating === null ? itemName : `${itemName}, ${describeCoating(coating, language)}`;
  return { key, designId, name, itemCode, qty, unit, unitPrice, lineTotal };
}

function summarizeDesign(design: Design, { designs, lines }: LineSource, language: Language): PrintedLine[] {
  const totalsByScope = new Map<LineScope, Big>([['structure', new Big(0)]]);
  for (const line of lines.filter(({ designId }) => designId === design.id)) {
    const scope = PERGOLA_SCOPES.includes(line.scope) ? 'structure' : line.scope;
    totalsByScope.set(scope, new Big(line.lineTotal).plus(totalsByScope.get(scope) ?? 0));
  }

  const pergolaName = getPergolaName(designs, design.id, language);
  function getLineName(scope: LineScope): string {
    if (scope === 'structure') return `${pergolaName}, ${formatSize(design.widthMm, design.depthMm)}`;
    const extraName = scopeTerms[language](scope);
    return designs.length === 1 ? extraName : `${extraName} (${pergolaName})`;
  }

  return [...totalsByScope].map(([scope, total]) => ({
    key: `${design.id}/${scope}`,
    designId: design.id,
    name: getLineName(scope),
    itemCode: null,
    qty: '1',
    unit: 'set',
    unitPrice: total.toFixed(2),
    lineTotal: total.toFixed(2),
  }));
}

/** A line per pergola, per extra, and per service or free line. They add up to the subtotal. */
export function getSummaryLines(source: LineSource, language: Language): PrintedLine[] {
  return [
    ...source.designs.flatMap((design) => summarizeDesign(design, source, language)),
    ...source.lines.filter((line) => line.designId === null).map((line) => toPrintedLine(line, language)),
  ];
}

/** The lines that the customer sees, in the quote's layout and language. */
export function getPrintedLines(content: QuoteContent): PrintedLine[] {
  return content.layout === 'summary'
    ? getSummaryLines(content, content.language)
    : content.lines.map((line) => toPrintedLine(line, content.language));
}
