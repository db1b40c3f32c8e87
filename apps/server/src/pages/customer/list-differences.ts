import { listClauses, quoteTexts } from '@pergola/documents/quote';
import { describeCoating, describeDesign, type SpecificationRow } from '@pergola/domain/descriptions';
import { quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import { getSummaryLines } from '@pergola/domain/quotes/prices';
import type { Design, PriceList } from '@pergola/engine';
import { designFieldTerms, formatPct, getPergolaName, isolateText, type Language } from '@pergola/locale';

const ABSENT_VALUE = '—';

/** Always gives the roof's colour its own row, so that one-colour and two-colour designs have the same labels. */
function describeComparably(design: Design, priceList: PriceList, language: Language): SpecificationRow[] {
  const rows = describeDesign({ ...design, roofCoating: null }, priceList, language);
  if (design.roofType === 'solid') return rows;
  const value = describeCoating(design.roofCoating ?? design, language);
  return [...rows, { label: designFieldTerms[language]('roofCoating'), value }];
}

function describeOption(
  content: QuoteContent,
  language: Language,
  namesPergolas: boolean,
): Map<string, string> {
  const { designs, priceList, terms } = content;
  const valuesByLabel = new Map<string, string>();
  function addValue(label: string, value: string): void {
    const earlierValue = valuesByLabel.get(label);
    valuesByLabel.set(label, earlierValue === undefined ? value : `${earlierValue} · ${value}`);
  }

  for (const design of designs) {
    const prefix = namesPergolas ? `${getPergolaName(designs, design.id, language)}: ` : '';
    for (const { label, value } of describeComparably(design, priceList, language))
      addValue(prefix + label, value);
  }
  for (const { designId, name } of getSummaryLines(content, language)) {
    if (designId === null) addValue(quoteTexts[language]('otherLines'), isolateText(name));
  }
  for (const { pct } of terms.paymentStages)
    addValue(quoteFieldTexts[language]('paymentStages'), formatPct(pct));
  for (const { label, text } of listClauses({ ...content, language })) addValue(label, isolateText(text));
  return valuesByLabel;
}

/** For each of `options`, its values of the specification rows, services and terms that are not the same in all. */
export function listDifferences(options: QuoteContent[], language: Language): SpecificationRow[][] {
  const namesPergolas = options.some(({ designs }) => designs.length > 1);
  const descriptions = options.map((option) => describeOption(option, language, namesPergolas));
  const labels = new Set(descriptions.flatMap((description) => [...description.keys()]));
  const differingLabels = [...labels].filter(
    (label) => new Set(descriptions.map((description) => description.get(label))).size > 1,
  );
  return descriptions.map((description) =>
    differingLabels.map((label) => ({ label, value: description.get(label) ?? ABSENT_VALUE })),
  );
}
