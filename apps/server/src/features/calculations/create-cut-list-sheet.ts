import { describeCoating } from '@pergola/domain/descriptions';
import type { Project } from '@pergola/domain/projects';
import { foldBars, type Calculation, type CutGroup, type Part } from '@pergola/engine';
import { getLocalizedName, roleTerms, type Language } from '@pergola/locale';

import type { Sheet } from '../../spreadsheets/sheet';
import { getDesignLabel } from './get-design-label';
import { sheetTexts } from './sheet-texts';

type DesignPart = Part & { designId: string };

/** The pieces of one part on a set of identical bars. A part that is bought cut to size has no bar fields. */
interface CutRow {
  part: DesignPart;
  pieceCount: number;
  patternNumber?: number;
  piecesPerBar?: number;
  /** Set on a pattern's first row only, so that the column of bars adds up. */
  bars?: { count: number; stockMm: number; offcutMm: number };
}

function listBarRows(cutList: CutGroup[], parts: DesignPart[]): CutRow[] {
  const partByMark = new Map(parts.map((part) => [part.mark, part]));
  const patterns = cutList.flatMap((group) => foldBars(group.bars));
  return patterns.flatMap(({ bar, count }, patternIndex) =>
    [...new Set(bar.marks)]
      .flatMap((mark) => partByMark.get(mark) ?? [])
      .map((part, partIndex) => {
        const piecesPerBar = bar.marks.filter((mark) => mark === part.mark).length;
        return {
          part,
          pieceCount: piecesPerBar * count,
          patternNumber: patternIndex + 1,
          piecesPerBar,
          bars: partIndex === 0 ? { ...bar, count } : undefined,
        };
      }),
  );
}

function listCutRows({ assemblies, cutList }: Calculation): CutRow[] {
  const parts = assemblies.flatMap(({ designId, parts }) => parts.map((part) => ({ ...part, designId })));
  const barRows = listBarRows(cutList, parts);
  const sawnMarks = new Set(barRows.map(({ part }) => part.mark));
  const otherParts = parts.filter(({ mark }) => !sawnMarks.has(mark));
  return [...barRows, ...otherParts.map((part) => ({ part, pieceCount: part.count }))];
}

export function createCutListSheet(
  project: Project,
  calculation: Calculation,
  language: Language,
): Sheet<CutRow> {
  const t = sheetTexts[language];
  const nameByItemId = new Map(
    calculation.quantities.map((line) => [line.itemId, getLocalizedName(line, language)]),
  );
  return {
    title: t('cutListTitle', { name: project.name }),
    language,
    rows: listCutRows(calculation),
    columns: [
      {
        heading: t('pergola'),
        type: 'text',
        getValue: ({ part }) => getDesignLabel(project.designs, part.designId),
      },
      { heading: t('code'), type: 'text', getValue: ({ part }) => part.itemCode },
      { heading: t('name'), type: 'text', getValue: ({ part }) => nameByItemId.get(part.itemId) },
      {
        heading: t('coating'),
        type: 'text',
        getValue: ({ part }) => part.coating && describeCoating(part.coating, language),
      },
      { heading: t('pattern'), type: 'number', getValue: (row) => row.patternNumber },
      { heading: t('barCount'), type: 'number', getValue: ({ bars }) => bars?.count },
      { heading: t('stockLength'), type: 'number', getValue: ({ bars }) => bars?.stockMm },
      { heading: t('offcut'), type: 'number', getValue: ({ bars }) => bars?.offcutMm },
      { heading: t('mark'), type: 'text', getValue: ({ part }) => part.mark },
      { heading: t('part'), type: 'text', getValue: ({ part }) => roleTerms[language](part.role) },
      { heading: t('cutLength'), type: 'number', getValue: ({ part }) => part.lengthMm },
      {
        heading: t('endAngles'),
        type: 'text',
        getValue: ({ part }) => part.endAnglesDeg.map((angle) => `${angle}°`).join(' / '),
      },
      { heading: t('piecesPerBar'), type: 'number', getValue: (row) => row.piecesPerBar },
      { heading: t('pieceCount'), type: 'number', getValue: (row) => row.pieceCount },
    ],
  };
}
