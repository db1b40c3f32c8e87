import { describeCoating } from '@pergola/domain/descriptions';
import type { BoqQuantity, Part } from '@pergola/engine';
import {
  formatDecimal,
  formatSize,
  getLocalizedName,
  roleTerms,
  unitTerms,
  type Language,
} from '@pergola/locale';

import { describeTipTrims, formatEndAngles, listHardware } from '../bars';
import { joinDetails } from '../details';
import type { Table } from '../page';
import { workshopTexts } from './texts';

export function createPartTable(parts: Part[], language: Language): Table {
  const t = workshopTexts[language];
  return {
    columns: [
      { heading: t('mark'), width: 46, style: 'strong' },
      { heading: t('part'), width: 90 },
      { heading: t('code'), width: 78 },
      { heading: t('profile'), width: 70 },
      { heading: t('color') },
      { heading: t('length'), width: 44, align: 'right', style: 'strong' },
      { heading: t('ends'), width: 86, align: 'right' },
      { heading: t('count'), width: 36, align: 'right', style: 'strong' },
    ],
    rows: parts.map((part) => [
      part.mark,
      roleTerms[language](part.role),
      part.itemCode,
      formatSize(part.section.widthMm, part.section.heightMm),
      joinDetails([
        part.coating && describeCoating(part.coating, language),
        ...describeTipTrims(part, language),
      ]),
      String(part.lengthMm),
      formatEndAngles(part.endAnglesDeg),
      String(part.count),
    ]),
  };
}

export function createHardwareTable(quantities: BoqQuantity[], language: Language): Table {
  const t = workshopTexts[language];
  return {
    columns: [
      { heading: t('item') },
      { heading: t('code'), width: 160 },
      { heading: t('count'), width: 60, align: 'right', style: 'strong' },
      { heading: t('unit'), width: 50 },
      { heading: t('picked'), width: 50 },
    ],
    rows: listHardware(quantities).map((item) => [
      getLocalizedName(item, language),
      item.itemCode ?? '',
      formatDecimal(item.qty),
      unitTerms[language](item.unit),
      '_______',
    ]),
  };
}
