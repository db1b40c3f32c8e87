import {
  getPergolaName,
  getPrintedLines,
  quoteFieldTexts,
  type PrintedLine,
  type QuoteContent,
} from '@pergola/domain/quotes';
import { formatDecimal, formatMoney, isolateLtr, unitTerms } from '@pergola/locale';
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
import { quoteTexts } from './texts';

const TOTALS_WIDTH = 333;
const TOTAL_LABEL_WIDTH = 140;
const TOTAL_AMOUNT_WIDTH = TOTALS_WIDTH - 2 * ROW_PADDING.x - TOTAL_LABEL_WIDTH;

interface LineColumn extends TableColumn {
  getText(line: PrintedLine): string;
}

function listColumns({ language, layout, company }: QuoteContent, lines: PrintedLine[]): LineColumn[] {
  const t = quoteTexts[language];
  const codeColumn: LineColumn = {
    heading: t('code'),
    width: 104,
    style: 'caption',
    getText: (line) => line.itemCode ?? '',
  };
  const quantityColumns: LineColumn[] = [
    { heading: t('qty'), width: 54, align: 'end', getText: (line) => formatDecimal(line.qty) },
    { heading: t('unit'), width: 36, getText: (line) => unitTerms[language](line.unit) },
    {
      heading: t('unitPrice'),
      width: 86,
      align: 'end',
      getText: (line) => formatMoney(line.unitPrice, company.currency),
    },
  ];
  const hasQuantities = layout === 'itemised' || lines.some((line) => !new Big(line.qty).eq(1));
  return [
    { heading: t('item'), getText: (line) => line.name },
    ...(layout === 'itemised' ? [codeColumn] : []),
    ...(hasQuantities ? quantityColumns : []),
    {
      heading: t('amount'),
      width: 94,
      align: 'end',
      getText: (line) => formatMoney(line.lineTotal, company.currency),
    },
  ];
}

function layOutLines(content: QuoteContent): Block[] {
  const { designs, language } = content;
  const lines = getPrintedLines(content);
  const columns = listColumns(content, lines);
  const isGrouped = content.layout === 'itemised' && designs.length > 1;
  const rows = lines.flatMap((line, index): TableRow[] => {
    const cells = columns.map((column) => column.getText(line));
    if (!isGrouped || lines[index - 1]?.designId === line.designId) return [cells];
    const design = designs.find(({ id }) => id === line.designId);
    return [
      { groupTitle: design ? getPergolaName(design, designs, language) : quoteTexts[language]('otherLines') },
      cells,
    ];
  });
  return layOutTable({ columns, rows });
}

function layOutTotals({ totals, discountPct, vatPct, language, company }: QuoteContent): Block[] {
  const t = quoteFieldTexts[language];
  function layOutAmount(
    label: string,
    amount: string,
    labelOptions: TextOptions,
    amountOptions?: TextOptions,
  ): Block {
    const amountText = formatMoney(amount, company.currency);
    return stackBlocks(
      layOutColumns([
        {
          width: TOTAL_LABEL_WIDTH,
          blocks: layOutText(label, { ...labelOptions, width: TOTAL_LABEL_WIDTH }),
        },
        {
          width: TOTAL_AMOUNT_WIDTH,
          blocks: layOutText(amountText, { ...amountOptions, width: TOTAL_AMOUNT_WIDTH, align: 'end' }),
        },
      ]),
    );
  }

  const discountSteps = [
    { label: t('subtotal'), amount: totals.subtotal },
    {
      label: `${t('discount')} ${formatDecimal(discountPct, 2)}%`,
      amount: new Big(totals.discount).neg().toFixed(),
    },
  ];
  const steps = [
    ...(new Big(totals.discount).eq(0) ? [] : discountSteps),
    { label: t('afterDiscount'), amount: totals.afterDiscount },
    { label: `${t('vat')} ${formatDecimal(vatPct, 2)}%`, amount: totals.vat },
  ];
  const totalOptions = { style: 'figure', color: 'paper' } as const;
  const blocks = [
    createSpace(6),
    ...steps.map(({ label, amount }) =>
      padBlock(layOutAmount(label, amount, { color: 'muted' }), { ...ROW_PADDING, y: 2 }),
    ),
    createSpace(6),
    padBlock(
      layOutAmount(t('total'), totals.total, totalOptions, totalOptions),
      { ...ROW_PADDING, y: 7 },
      'ink',
    ),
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
export function layOutChanges({ replacedOrder, totals, language, company }: QuoteContent): Block[] {
  if (replacedOrder === null) return [];
  const t = quoteTexts[language];
  const { number } = replacedOrder;
  const format = (amount: string): string => formatMoney(amount, company.currency);
  const difference = new Big(totals.total).minus(replacedOrder.total);
  const differenceText = format(difference.toFixed(2));
  return [
    ...layOutHeading(t('changes', { number }), t('changesNote', { number })),
    ...layOutTable({
      columns: [{ heading: t('item') }, { heading: t('before') }, { heading: t('after'), style: 'strong' }],
      rows: [
        ...replacedOrder.changes.map(({ label, before, after }) => [label, before ?? '—', after ?? '—']),
        [quoteFieldTexts[language]('total'), format(replacedOrder.total), format(totals.total)],
        [t('difference'), '', difference.gt(0) ? isolateLtr(`+${differenceText}`) : differenceText],
      ],
    }),
  ];
}
