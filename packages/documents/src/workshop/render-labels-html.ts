import { describeCoating } from '@pergola/domain/descriptions';
import type { Part } from '@pergola/engine';
import { roleTerms, type Language } from '@pergola/locale';

import { formatEndAngles, hasMitre } from '../bars';
import { html, type Markup } from '../html';
import { joinDetails, layOutColumns, layOutText, PX_PER_MM, renderPages, stackBlocks } from '../page';

/** The common sheet of 24 labels of 70 × 37 mm, which has no side margins. */
const SHEET = { columnCount: 3, rowCount: 8, labelWidthMm: 70, labelHeightMm: 37, topMarginMm: 0.5 };
const LABELS_PER_SHEET = SHEET.columnCount * SHEET.rowCount;
// An office printer cannot print the outer 4 to 5 mm of a sheet.
const PADDING_MM = 5.5;
const TEXT_WIDTH = Math.floor((SHEET.labelWidthMm - 2 * PADDING_MM) * PX_PER_MM);
const FIGURE_WIDTH = 80;

/** The label of one piece. */
export interface PartLabel {
  part: Pick<Part, 'mark' | 'role' | 'itemCode' | 'coating' | 'lengthMm' | 'endAnglesDeg'>;
  jobName: string;
}

function renderLabel({ part, jobName }: PartLabel, index: number, language: Language): Markup {
  const name = { width: TEXT_WIDTH - FIGURE_WIDTH, maxLineCount: 1 };
  const figure = { width: FIGURE_WIDTH, align: 'end' } as const;
  const note = { width: TEXT_WIDTH, style: 'caption', maxLineCount: 1 } as const;
  const mitres = hasMitre(part.endAnglesDeg) ? formatEndAngles(part.endAnglesDeg) : null;
  const content = stackBlocks([
    ...layOutColumns([
      {
        ...name,
        blocks: [
          ...layOutText(part.mark, { ...name, style: 'title' }),
          ...layOutText(roleTerms[language](part.role), { ...name, style: 'strong' }),
        ],
      },
      {
        ...figure,
        blocks: [
          ...layOutText(String(part.lengthMm), { ...figure, style: 'title' }),
          ...layOutText(mitres, { ...figure, style: 'label' }),
        ],
      },
    ]),
    ...layOutText(
      joinDetails([part.coating && describeCoating(part.coating, language), part.itemCode]),
      note,
    ),
    ...layOutText(jobName, { ...note, maxLineCount: 2 }),
  ]);
  const leftMm = (index % SHEET.columnCount) * SHEET.labelWidthMm + PADDING_MM;
  const topMm = SHEET.topMarginMm + Math.floor(index / SHEET.columnCount) * SHEET.labelHeightMm + PADDING_MM;
  const style = `position:absolute;left:${leftMm}mm;top:${topMm}mm;width:${TEXT_WIDTH}px`;
  return html`<div style="${style}">${content.markup}</div>`;
}

/** Sheets of labels in the given order, which should be the order of cutting. */
export function renderLabelsHtml(labels: PartLabel[], title: string, language: Language): string {
  const sheets = Array.from({ length: Math.ceil(labels.length / LABELS_PER_SHEET) }, (_, sheetIndex) => {
    const sheetLabels = labels.slice(sheetIndex * LABELS_PER_SHEET, (sheetIndex + 1) * LABELS_PER_SHEET);
    return html`${sheetLabels.map((label, index) => renderLabel(label, index, language))}`;
  });
  return renderPages(sheets, language, title);
}
