import { describeCoating } from '@pergola/domain/descriptions';
import type { Project } from '@pergola/domain/projects';
import { foldBars, type AssembledProject, type CutGroup, type Part } from '@pergola/engine';
import { getLocalizedName, type Language } from '@pergola/locale';

import type { Sheet } from '../../spreadsheets/sheet';
import { getDesignLabel } from './get-design-label';
import { sheetTexts } from './sheet-texts';

/** The pieces of one part on a set of identical bars. */
interface CutRow {
  group: CutGroup;
  patternNumber: number;
  /** Set on a pattern's first row only, so that the column of bars adds up. */
  bars: { count: number; stockMm: number; offcutMm: number } | null;
  part: Part;
  piecesPerBar: number;
  pieceCount: number;
}

function listCutRows({ assemblies, cutList }: AssembledProject): CutRow[] {
  const partByMark = new Map(assemblies.flatMap(({ parts }) => parts).map((part) => [part.mark, part]));
  const patterns = cutList.flatMap((group) => foldBars(group.bars).map((folded) => ({ group, ...folded })));
  return patterns.flatMap(({ group, bar, count }, patternIndex) =>
    [...new Set(bar.marks)]
      .flatMap((mark) => partByMark.get(mark) ?? [])
      .map((part, partIndex) => {
        const piecesPerBar = bar.marks.filter((mark) => mark === part.mark).length;
        return {
          group,
          patternNumber: patternIndex + 1,
          bars: partIndex === 0 ? { ...bar, count } : null,
          part,
          piecesPerBar,
          pieceCount: piecesPerBar * count,
        };
      }),
  );
}

export function createCutListSheet(
  project: Project,
  assembled: AssembledProject,
  language: Language,
): Sheet<CutRow> {
  const t = sheetTexts[language];
  return {
    title: t('cutListTitle', { name: project.name }),
    language,
    rows: listCutRows(assembled),
    columns: [
      {
        heading: t('pergola'),
        type: 'text',
        getValue: ({ group }) => getDesignLabel(project.designs, group.designId),
      },
      { heading: t('code'), type: 'text', getValue: ({ group }) => group.itemCode },
      { heading: t('name'), type: 'text', getValue: ({ group }) => getLocalizedName(group, language) },
      {
        heading: t('coating'),
        type: 'text',
        getValue: ({ group }) => group.coating && describeCoating(group.coating, language),
      },
      { heading: t('pattern'), type: 'number', getValue: (row) => row.patternNumber },
      { heading: t('barCount'), type: 'number', getValue: ({ bars }) => bars?.count ?? null },
      { heading: t('stockLength'), type: 'number', getValue: ({ bars }) => bars?.stockMm ?? null },
      { heading: t('offcut'), type: 'number', getValue: ({ bars }) => bars?.offcutMm ?? null },
      { heading: t('mark'), type: 'text', getValue: ({ part }) => part.mark },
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
