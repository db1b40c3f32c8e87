import { foldBars, KERF_MM, type FoldedBar, type MarkedBar, type Part } from '@pergola/engine';
import { getLocalizedName, type Language } from '@pergola/locale';

import {
  describeBar,
  describeBarGroup,
  formatCutRun,
  getLongestStockMm,
  indexEndAngles,
  layOutBar,
  listCutRuns,
  type BarGroup,
} from '../bars';
import {
  CAPTION,
  CONTENT_WIDTH,
  createDrawingBlock,
  createSpace,
  keepWithNext,
  layOutColumns,
  layOutHeading,
  layOutText,
  padBlock,
  ROW_PADDING,
  stackBlocks,
  type Block,
} from '../page';
import { workshopTexts } from './texts';

const COUNT_WIDTH = 56;
const BAR_SIZE = { width: CONTENT_WIDTH - COUNT_WIDTH, height: 24 };
const BAR_NOTE_WIDTH = 150;
const BAR_FONT_SIZE = 11;

export interface CutListContent {
  groups: BarGroup[];
  /** The parts that the bars' marks name. */
  parts: Pick<Part, 'mark' | 'endAnglesDeg'>[];
}

function layOutGroupHeader(group: BarGroup, language: Language): Block {
  const width = CONTENT_WIDTH - 2 * ROW_PADDING.x;
  const lines = [
    ...layOutText(getLocalizedName(group, language), { style: 'strong', width }),
    ...layOutText(describeBarGroup(group, language), { style: 'caption', width }),
  ];
  return padBlock(stackBlocks(lines), ROW_PADDING, 'tint');
}

/** Every group's bars, with identical bars drawn once. */
export function layOutCutList({ groups, parts }: CutListContent, language: Language): Block[] {
  const t = workshopTexts[language];
  const endAnglesByMark = indexEndAngles(parts);
  const barScale = { ...BAR_SIZE, fontSize: BAR_FONT_SIZE, longestStockMm: getLongestStockMm(groups) };

  function layOutFoldedBar({ bar, count }: FoldedBar<MarkedBar>, group: BarGroup): Block[] {
    const runs = listCutRuns(bar, endAnglesByMark);
    const cutsWidth = BAR_SIZE.width - BAR_NOTE_WIDTH;
    const details = layOutColumns([
      {
        width: cutsWidth,
        blocks: layOutText(runs.map(formatCutRun).join('     '), { style: 'strong', width: cutsWidth }),
      },
      {
        width: BAR_NOTE_WIDTH,
        blocks: layOutText(describeBar(bar, language), { ...CAPTION, width: BAR_NOTE_WIDTH, align: 'end' }),
      },
    ]);
    const diagram = createDrawingBlock(layOutBar(bar, runs, group.endTrimMm, barScale), BAR_SIZE);
    return layOutColumns([
      { width: COUNT_WIDTH, blocks: [createSpace(9), ...layOutText(`× ${count}`, { style: 'heading' })] },
      { width: BAR_SIZE.width, blocks: [createSpace(8), diagram, createSpace(2), ...details] },
    ]);
  }

  return [
    ...layOutHeading(t('cutList'), t('cutListNote', { kerfMm: KERF_MM })),
    ...groups.flatMap((group) => {
      const repeatedHeader = layOutGroupHeader(group, language);
      const barBlocks = foldBars(group.bars).flatMap((foldedBar) => layOutFoldedBar(foldedBar, group));
      return [
        ...keepWithNext([repeatedHeader]),
        ...barBlocks.map((block) => ({ ...block, repeatedHeader })),
        createSpace(12),
      ];
    }),
  ];
}
