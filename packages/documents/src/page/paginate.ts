import { sumHeights, type Block } from './blocks';

/** Runs of blocks that should share a page. A run of more than half a page may break anywhere. */
function groupKeptBlocks(blocks: Block[], pageHeight: number): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group?.at(-1)?.isKeptWithNext && sumHeights(group) < pageHeight / 2) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Fills pages of `pageHeight` in order. No block may be taller than a page. */
export function paginate(blocks: Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let freeHeight = -Infinity;
  for (const group of groupKeptBlocks(blocks, pageHeight)) {
    if (sumHeights(group) > freeHeight) freeHeight = -Infinity;
    for (const block of group) {
      if (block.kind === 'page-break') {
        freeHeight = -Infinity;
      } else if (block.height <= freeHeight) {
        pages.at(-1)?.push(block);
        freeHeight -= block.height;
      } else if (block.kind !== 'space') {
        const page = block.repeatedHeader ? [block.repeatedHeader, block] : [block];
        pages.push(page);
        freeHeight = pageHeight - sumHeights(page);
      }
    }
  }
  return pages;
}
