import { html, type Markup } from '../html';
import { CONTENT_WIDTH, type ColorName } from './styles';

/** Content of a known height that is never split between pages. */
export interface Block {
  height: number;
  markup: Markup;
  /** A `space` is dropped at the top of a page; a `page-break` starts a page unless the current one is empty. */
  kind?: 'space' | 'page-break';
  isKeptWithNext?: boolean;
  /** Printed again above this block when it is the first on a page, as a table's headings are. */
  repeatedHeader?: Block;
}

export interface Column {
  width: number;
  blocks: Block[];
}

// Taller columns are cut into slices, so that text of any length can continue on the next page.
const MAX_SLICE_HEIGHT = 300;

export const PAGE_BREAK: Block = { height: 0, markup: html``, kind: 'page-break' };

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

export function createSpace(height: number): Block {
  return { height, markup: html`<div style="height:${height}px"></div>`, kind: 'space' };
}

export function createRule(color: ColorName = 'rule', height = 1): Block {
  return { height, markup: html`<div class="fill-${color}" style="height:${height}px"></div>` };
}

/** Joins blocks into one, which must fit a page. */
export function stackBlocks(blocks: Block[]): Block {
  return { height: sumHeights(blocks), markup: html`${blocks.map((block) => block.markup)}` };
}

export function keepWithNext(blocks: Block[]): Block[] {
  return blocks.map((block) => ({ ...block, isKeptWithNext: true }));
}

export function padBlock(block: Block, padding: { x: number; y: number }, fill?: ColorName): Block {
  const style = `padding:${padding.y}px ${padding.x}px`;
  return {
    height: block.height + 2 * padding.y,
    markup: html`<div class="${fill && `fill-${fill}`}" style="${style}">${block.markup}</div>`,
  };
}

function sliceBlocks(blocks: Block[]): Block[] {
  const slices: Block[][] = [];
  for (const block of blocks) {
    const slice = slices.at(-1);
    if (slice !== undefined && sumHeights(slice) + block.height <= MAX_SLICE_HEIGHT) slice.push(block);
    else slices.push([block]);
  }
  return slices.map(stackBlocks);
}

/** Sets columns side by side from the start edge, with the spare width shared between them. */
export function layOutColumns(columns: Column[]): Block[] {
  const slicedColumns = columns.map(({ width, blocks }) => ({ width, slices: sliceBlocks(blocks) }));
  const sliceCount = Math.max(0, ...slicedColumns.map(({ slices }) => slices.length));
  return Array.from({ length: sliceCount }, (_, index) => {
    const cells = slicedColumns.map(
      ({ width, slices }) => html`<div style="width:${width}px">${slices[index]?.markup}</div>`,
    );
    return {
      height: Math.max(...slicedColumns.map(({ slices }) => slices[index]?.height ?? 0)),
      markup: html`<div class="columns">${cells}</div>`,
    };
  });
}

const GRID_GAP = 24;

/** Lays `items` out across the page, in rows of `columnCount` equal cells. */
export function layOutGrid<Item>(
  items: Item[],
  columnCount: number,
  layOutCell: (item: Item, width: number) => Block[],
): Block[] {
  const width = (CONTENT_WIDTH - GRID_GAP * (columnCount - 1)) / columnCount;
  const cells = items.map((item) => layOutCell(item, width));
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    layOutColumns(
      Array.from({ length: columnCount }, (_, index) => ({
        width,
        blocks: cells[rowIndex * columnCount + index] ?? [],
      })),
    ),
  ).flat();
}
