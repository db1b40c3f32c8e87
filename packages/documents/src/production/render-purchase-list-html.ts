import { describeCoating } from '@pergola/domain/descriptions';
import {
  listPurchaseSections,
  sumBarWeightsKg,
  type Batch,
  type PurchaseLine,
  type PurchaseList,
} from '@pergola/domain/workshop';
import { formatDateTime, formatDecimal, getLocalizedName, unitTerms, type Language } from '@pergola/locale';

import type { TableCell, TableColumn } from '../page';
import { productionTexts } from '../saw-list';
import { renderTablesHtml, type TitledTable } from '../workshop';
import { createHeader, type PrintContext } from './print-context';

const FIGURE = { width: 72, align: 'right', style: 'strong' } as const;

function createTable(title: string, lines: PurchaseLine[], language: Language): TitledTable {
  const t = productionTexts[language];
  const columns: (TableColumn & { getCell: (line: PurchaseLine) => TableCell })[] = [
    { heading: t('item'), getCell: (line) => ({ text: getLocalizedName(line, language), note: line.code }) },
    {
      heading: t('color'),
      width: 150,
      getCell: ({ coating }) => (coating ? describeCoating(coating, language) : ''),
    },
    { ...FIGURE, heading: t('lengthMm'), getCell: (line) => String(line.lengthMm ?? '') },
    { ...FIGURE, heading: t('widthMm'), getCell: (line) => String(line.widthMm ?? '') },
    { ...FIGURE, heading: t('qty'), width: 48, getCell: (line) => formatDecimal(line.qty) },
    { heading: t('unit'), width: 40, getCell: (line) => unitTerms[language](line.unit) },
    { heading: t('weightKg'), width: 68, align: 'right', getCell: (line) => line.weightKg ?? '' },
  ];
  const filledColumns = columns.filter((column) => lines.some((line) => column.getCell(line) !== ''));
  return {
    title,
    columns: filledColumns,
    rows: lines.map((line) => filledColumns.map((column) => column.getCell(line))),
  };
}

/** It names no customer and no price, so it can go to a supplier as it is. */
export function renderPurchaseListHtml(input: PrintContext & { batch: Batch; list: PurchaseList }): string {
  const { batch, list, company, language } = input;
  const t = productionTexts[language];
  const barWeightKg = sumBarWeightsKg(list.order?.missing ?? list.items);
  const orderedAt = batch.orderedAt && formatDateTime(batch.orderedAt, language, company.timeZone);
  const header = createHeader(input, {
    title: t('purchaseList'),
    subject: t('batch', { number: batch.number }),
    facts: [
      { label: t('barWeightKg'), value: formatDecimal(barWeightKg) },
      { label: t('orderedAt'), value: orderedAt },
    ],
    isReleased: true,
  });
  return renderTablesHtml(
    header,
    listPurchaseSections(list).map(({ name, lines }) => createTable(t(name), lines, language)),
  );
}
