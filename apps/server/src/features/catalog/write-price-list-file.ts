import type { SpreadsheetFormat } from '@pergola/api/routes/spreadsheet-fields';
import type { CostedItem } from '@pergola/domain/catalog';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { categoryTerms, defineTexts, unitTerms, type Language } from '@pergola/locale';

import type { SheetColumn } from '../../spreadsheets/sheet';
import { writeSpreadsheet, type SpreadsheetFile } from '../../spreadsheets/write-spreadsheet';

interface PriceListFileInput {
  /** `CostedItem[]` */
  itemsJson: string;
  includesCosts: boolean;
  format: SpreadsheetFormat;
  language: Language;
}

const texts = defineTexts({
  title: { en: 'Price list', he: 'מחירון' },
  status: { en: 'Status', he: 'מצב' },
  retired: { en: 'Retired', he: 'לא בשימוש' },
});

export function writePriceListFile(input: PriceListFileInput): Promise<SpreadsheetFile> {
  const { itemsJson, includesCosts, format, language } = input;
  const t = texts[language];
  const getHeading = itemFieldTerms[language];
  const columns: SheetColumn<CostedItem>[] = [
    { heading: getHeading('code'), type: 'text', getValue: (item) => item.code },
    { heading: getHeading('nameHe'), type: 'text', getValue: (item) => item.nameHe },
    { heading: getHeading('nameEn'), type: 'text', getValue: (item) => item.nameEn },
    {
      heading: getHeading('category'),
      type: 'text',
      getValue: (item) => categoryTerms[language](item.category),
    },
    { heading: getHeading('unit'), type: 'text', getValue: (item) => unitTerms[language](item.unit) },
    { heading: getHeading('stockLengthMm'), type: 'number', getValue: (item) => item.stockLengthMm },
    {
      heading: getHeading('otherStockLengthsMm'),
      type: 'text',
      getValue: (item) => item.otherStockLengthsMm.join(' / '),
    },
    { heading: getHeading('unitWeightKg'), type: 'number', getValue: (item) => item.unitWeightKg },
    { heading: t('status'), type: 'text', getValue: (item) => (item.isRetired ? t('retired') : null) },
    { heading: getHeading('unitPrice'), type: 'money', getValue: (item) => item.unitPrice },
  ];
  if (includesCosts)
    columns.push({ heading: getHeading('unitCost'), type: 'money', getValue: (item) => item.unitCost });
  return writeSpreadsheet({ title: t('title'), language, columns, rows: JSON.parse(itemsJson) }, format);
}
