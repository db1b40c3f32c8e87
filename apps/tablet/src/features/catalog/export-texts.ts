import { defineTexts } from '@pergola/locale';

export const exportTexts = defineTexts({
  title: { en: 'Export to a spreadsheet', he: 'ייצוא לגיליון' },
  excel: { en: 'Excel', he: 'Excel' },
  xlsx: { en: 'Excel workbook (xlsx)', he: 'קובץ אקסל (xlsx)' },
  csv: { en: 'CSV file', he: 'קובץ CSV' },
  boq: { en: 'Bill of quantities', he: 'כתב כמויות' },
  'cut-list': { en: 'Cut list, not released', he: 'רשימת חיתוך, טרם שוחררה לייצור' },
});
