import { describeCoating } from '@pergola/domain/descriptions';
import { PURCHASE_KINDS, sumWeightsKg, type Batch, type PurchaseLine } from '@pergola/domain/workshop';
import { formatDecimal, getLocalizedName, unitTerms, type Language } from '@pergola/locale';

import { productionTexts } from '../saw-list';
import { renderTablesHtml, type TitledTable } from '../workshop';
import { createHeader, type PrintContext } from './print-context';

function createTable(title: string, lines: PurchaseLine[], language: Language): TitledTable {
  const t = productionTexts[language];
  return {
    title,
    columns: [
      { heading: t('item') },
      { heading: t('color'), width: 150 },
      { heading: t('lengthMm'), width: 72, align: 'right', style: 'strong' },
      { heading: t('qty'), width: 48, align: 'right', style: 'strong' },
      { heading: t('unit'), width: 40 },
      { heading: t('weightKg'), width: 68, align: 'right' },
    ],
    rows: lines.map((line) => [
      { text: getLocalizedName(line, language), note: line.code },
      line.coating ? describeCoating(line.coating, language) : '',
      String(line.lengthMm ?? ''),
      formatDecimal(line.qty),
      unitTerms[language](line.unit),
      line.weightKg ?? '',
    ]),
  };
}

/** It names no customer and no price, so it can go to a supplier as it is. */
export function renderPurchaseListHtml(
  input: PrintContext & { batch: Batch; lines: PurchaseLine[] },
): string {
  const { batch, lines, language } = input;
  const t = productionTexts[language];
  const barWeightKg = sumWeightsKg(lines.filter((line) => line.kind === 'bars'));
  const header = createHeader(input, {
    title: t('purchaseList'),
    subject: t('batch', { number: batch.number }),
    facts: [{ label: t('barWeightKg'), value: formatDecimal(barWeightKg) }],
    isReleased: true,
  });
  return renderTablesHtml(
    header,
    PURCHASE_KINDS.map((kind) =>
      createTable(
        t(kind),
        lines.filter((line) => line.kind === kind),
        language,
      ),
    ),
  );
}
