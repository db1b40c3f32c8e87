import { quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import type { PrintedLine } from '@pergola/domain/quotes/prices';
import { formatDecimal, formatMoney, formatUnitPrice, unitTerms } from '@pergola/locale';
import Big from 'big.js';

import {
  CONTENT_WIDTH,
  createSpace,
  keepWithNext,
  layOutColumns,
  layOutHeading,
  layOutTable,
  layOutText,
  padBlock,
  ROW_PADDING,
  stackBlocks,
  type Block,
  type TableColumn,
  type TableRow,
  type TextOptions,
} from '../page';
import { groupPrintedLines } from './group-lines';
import { listChangeRows, listTotalSteps } from './quote-rows';
import { quoteTexts } from './texts';

const TOTALS_WIDTH = 333;
const AMOUNT_WIDTH = 100;
const GRAND_TOTAL_WIDTH = 160;

interface LineColumn extends TableColumn {
  getText(line: PrintedLine): string;
}

function listColumns({ language, layout, company }: QuoteContent, lines: PrintedLine[]): LineColumn[] {
  const t = quoteTexts[language];
  const codeColumn: LineColumn = {
    heading: t('code'),
    width: 84,
    style: 'caption',
    getText: (line) => line.itemCode ?? '',
  };
  const quantityColumns: LineColumn[] = [
    { heading: t('qty'), width: 54, align: 'right', getText: (line) => formatDecimal(line.qty) },
    { heading: t('unit'), width: 36, getText: (line) => unitTerms[language](line.unit) },
    {
      heading: t('unitPrice'),
      width: 86,
      align: 'right',
      getText: (line) => formatUnitPrice(line.unitPrice, company.currency),
    },
  ];
  const hasQuantities = layout === 'itemised' || lines.some((line) => !new Big(line.qty).eq(1));
  return [
    { heading: t('item'), getText: (line) => line.name },
    ...(layout === 'itemised' ? [codeColumn] : []),
    ...(hasQuantities ? quantityColumns : []),
    {
      heading: t('amount'),
      width: AMOUNT_WIDTH,
      align: 'right',
      getText: (line) => formatMoney(line.lineTotal, company.currency),
    },
  ];
}

function layOutLines(content: QuoteContent): Block[] {
  const groups = groupPrintedLines(content);
  const columns = listColumns(
    content,
    groups.flatMap((group) => group.lines),
  );
  const rows = groups.flatMap(({ title, lines }): TableRow[] => {
    const lineRows = lines.map((line) => columns.map((column) => column.getText(line)));
    return title === null ? lineRows : [{ groupTitle: title }, ...lineRows];
  });
  return layOutTable({ columns, rows });
}

function layOutTotals(content: QuoteContent): Block[] {
  const { totals, language, company } = content;
  const t = quoteFieldTexts[language];
  function layOutAmount(label: string, amount: string, options: TextOptions & { width: number }): Block {
    const width = TOTALS_WIDTH - 2 * ROW_PADDING.x - options.width;
    return stackBlocks(
      layOutColumns([
        { width, blocks: layOutText(label, { ...options, width, align: 'start' }) },
        { width: options.width, blocks: layOutText(formatMoney(amount, company.currency), options) },
      ]),
    );
  }

  const totalOptions = { style: 'figure', color: 'paper', width: GRAND_TOTAL_WIDTH, align: 'end' } as const;
  const blocks = [
    createSpace(6),
    ...listTotalSteps(content).map(({ label, amount }) =>
      padBlock(layOutAmount(label, amount, { width: AMOUNT_WIDTH, align: 'right' }), {
        ...ROW_PADDING,
        y: 2,
      }),
    ),
    createSpace(6),
    padBlock(layOutAmount(t('total'), totals.total, totalOptions), { ...ROW_PADDING, y: 7 }, 'ink'),
  ];
  return layOutColumns([
    { width: CONTENT_WIDTH - TOTALS_WIDTH, blocks: [] },
    { width: TOTALS_WIDTH, blocks },
  ]);
}

/** The lines and their totals. The totals never stand on a page without the last line. */
export function layOutPrices(content: QuoteContent): Block[] {
  const lineBlocks = layOutLines(content);
  return [
    ...layOutHeading(quoteTexts[content.language]('price')),
    ...lineBlocks.slice(0, -1),
    ...keepWithNext(lineBlocks.slice(-1)),
    ...layOutTotals(content),
  ];
}

/** What a change order changes, and the difference in its total. */
export function layOutChanges(content: QuoteContent): Block[] {
  const { replacedOrder, language } = content;
  if (replacedOrder === null) return [];
  const t = quoteTexts[language];
  const { number } = replacedOrder;
  return [
    ...layOutHeading(t('changes', { number }), t('changesNote', { number })),
    ...layOutTable({
      columns: [{ heading: t('item') }, { heading: t('before') }, { heading: t('after'), style: 'strong' }],
      rows: listChangeRows(content, replacedOrder),
    }),
  ];
}
