import type { BoqQuantity, CutDemand } from '@pergola/engine';
import { formatDecimal, formatSize, hardwareBasisTerms, type Language } from '@pergola/locale';
import Big from 'big.js';

import { quantityTexts } from './description-texts';

const MAX_LISTED_LENGTH_COUNT = 5;

function describePieces(pieces: CutDemand[], language: Language): string {
  const translate = quantityTexts[language];
  if (pieces.length <= MAX_LISTED_LENGTH_COUNT) {
    return translate('pieces', {
      pieces: pieces.map(({ count, lengthMm }) => formatSize(count, lengthMm)).join(', '),
    });
  }
  const lengthsMm = pieces.map((piece) => piece.lengthMm);
  return translate('piece-range', {
    count: pieces.reduce((sum, piece) => sum + piece.count, 0),
    minMm: Math.min(...lengthsMm),
    maxMm: Math.max(...lengthsMm),
  });
}

/** How a line's quantity came about, such as "128 × 940 mm → 22 bars of 6 m". */
export function explainQuantity(
  { explanation }: Pick<BoqQuantity, 'explanation'>,
  language: Language,
): string {
  const translate = quantityTexts[language];
  switch (explanation.kind) {
    case 'bars':
      return translate('bars', {
        pieces: describePieces(explanation.pieces, language),
        count: explanation.barCount,
        stockM: new Big(explanation.stockMm).div(1000).toFixed(),
      });
    case 'pieces':
      return describePieces(explanation.pieces, language);
    case 'hardware':
      return explanation.terms
        .map(
          ({ qty, per, basisCount }) =>
            `${formatDecimal(qty)} ${hardwareBasisTerms[language](per)} × ${formatDecimal(basisCount)}`,
        )
        .join(' + ');
    case 'finish':
      return translate('finish', { count: explanation.barCount });
    case 'fabrication':
      return translate(new Big(explanation.price).eq(explanation.minimum) ? 'by-minimum' : 'by-area', {
        areaM2: formatDecimal(explanation.areaM2),
        ratePerM2: formatDecimal(explanation.ratePerM2, 2),
        price: formatDecimal(explanation.price, 2),
        structureTotal: formatDecimal(explanation.structureTotal, 2),
      });
    case 'manual':
      return translate('manual');
  }
}
