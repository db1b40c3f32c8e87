import { productionTexts } from '@pergola/documents/saw-list';
import { describeCoating } from '@pergola/domain/descriptions';
import {
  listPurchaseSections,
  type Batch,
  type PurchaseLine,
  type PurchaseList,
  type PurchaseSection,
} from '@pergola/domain/workshop';
import { getLocalizedName, stripBidiMarks, unitTerms, type Language } from '@pergola/locale';

import type { Sheet } from '../../../spreadsheets/sheet';

type PurchaseRow = PurchaseLine & { sectionName: PurchaseSection['name'] };

export function createPurchaseSheet(
  { number }: Batch,
  list: PurchaseList,
  language: Language,
): Sheet<PurchaseRow> {
  const t = productionTexts[language];
  const statusColumns: Sheet<PurchaseRow>['columns'] = list.order
    ? [{ heading: t('status'), type: 'text', getValue: (line) => t(line.sectionName) }]
    : [];
  return {
    title: `${t('purchaseList')} - ${t('batch', { number })}`,
    language,
    rows: listPurchaseSections(list).flatMap(({ name, lines }) =>
      lines.map((line) => ({ ...line, sectionName: name })),
    ),
    columns: [
      ...statusColumns,
      { heading: t('code'), type: 'text', getValue: (line) => line.code },
      { heading: t('item'), type: 'text', getValue: (line) => getLocalizedName(line, language) },
      {
        heading: t('color'),
        type: 'text',
        getValue: ({ coating }) => coating && stripBidiMarks(describeCoating(coating, language)),
      },
      { heading: t('lengthMm'), type: 'number', getValue: (line) => line.lengthMm },
      { heading: t('widthMm'), type: 'number', getValue: (line) => line.widthMm },
      { heading: t('qty'), type: 'number', getValue: (line) => line.qty },
      { heading: t('unit'), type: 'text', getValue: (line) => unitTerms[language](line.unit) },
      { heading: t('weightKg'), type: 'number', getValue: (line) => line.weightKg },
      { heading: t('kind'), type: 'text', getValue: (line) => t(line.kind) },
    ],
  };
}
