import { describeCoating, explainQuantity } from '@pergola/domain/descriptions';
import type { Project } from '@pergola/domain/projects';
import { CATEGORIES, type BoqLine, type Calculation } from '@pergola/engine';
import { categoryTerms, getLocalizedName, unitTerms, type Language } from '@pergola/locale';

import type { Sheet } from '../../spreadsheets/sheet';
import { getDesignLabel } from './get-design-label';
import { sheetTexts } from './sheet-texts';

export function createBoqSheet(project: Project, { lines }: Calculation, language: Language): Sheet<BoqLine> {
  const t = sheetTexts[language];
  return {
    title: t('boqTitle', { name: project.name }),
    language,
    rows: CATEGORIES.flatMap((category) => lines.filter((line) => line.category === category)),
    columns: [
      {
        heading: t('pergola'),
        type: 'text',
        getValue: (line) => getDesignLabel(project.designs, line.designId),
      },
      { heading: t('category'), type: 'text', getValue: (line) => categoryTerms[language](line.category) },
      { heading: t('code'), type: 'text', getValue: (line) => line.itemCode },
      { heading: t('name'), type: 'text', getValue: (line) => getLocalizedName(line, language) },
      {
        heading: t('coating'),
        type: 'text',
        getValue: ({ coating }) => coating && describeCoating(coating, language),
      },
      { heading: t('qty'), type: 'number', getValue: (line) => line.qty },
      { heading: t('unit'), type: 'text', getValue: (line) => unitTerms[language](line.unit) },
      { heading: t('unitPrice'), type: 'money', getValue: (line) => line.unitPrice },
      { heading: t('lineTotal'), type: 'money', getValue: (line) => line.lineTotal },
      { heading: t('explanation'), type: 'text', getValue: (line) => explainQuantity(line, language) },
    ],
  };
}
