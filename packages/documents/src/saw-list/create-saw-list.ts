import {
  getItem,
  getMaterialKey,
  getOffcutMm,
  groupByKey,
  type Piece,
  type SawBar,
} from '@pergola/domain/workshop';
import type { CatalogItem, MarkedBar, Part } from '@pergola/engine';
import { getLocalizedName, type Language } from '@pergola/locale';

import { summarizeBars, type BarGroup } from '../bars';
import { joinDetails } from '../details';
import { productionTexts } from './texts';

/** Stands in for the mark of a cut piece that is no longer needed. */
const SCRAP_MARK = '—';
const PURPOSES = ['recut', 'regular', 'scrap'] as const;

interface SawGroup extends BarGroup {
  /** The record behind each of `bars`. Identical bars are adjacent, so this is also the order of cutting. */
  sawBars: SawBar[];
}

export interface SawList {
  groups: SawGroup[];
  parts: Pick<Part, 'mark' | 'endAnglesDeg'>[];
}

/** A mark that is unique across jobs, such as "41-A3". */
export function getFullMark({ workOrderNumber, mark }: Piece): string {
  return `${workOrderNumber}-${mark}`;
}

function getListedMark(piece: Piece, { batchId }: SawBar): string {
  if (piece.isScrap) return SCRAP_MARK;
  return batchId === null ? piece.mark : getFullMark(piece);
}

function toMarkedBar(bar: SawBar): MarkedBar {
  return {
    stockMm: bar.stockMm,
    cutsMm: bar.pieces.map((piece) => piece.lengthMm),
    marks: bar.pieces.map((piece) => getListedMark(piece, bar)),
    offcutMm: getOffcutMm(bar),
  };
}

function getPurpose({ pieces, isRecut }: SawBar): (typeof PURPOSES)[number] {
  if (pieces.every((piece) => piece.isScrap)) return 'scrap';
  return isRecut ? 'recut' : 'regular';
}

function getGroupKey(bar: SawBar): string {
  return [getMaterialKey(bar), bar.source, bar.endTrimMm, getPurpose(bar)].join(':');
}

function createGroup(bars: [SawBar, ...SawBar[]], items: CatalogItem[]): SawGroup {
  const [{ itemId, coating, endTrimMm, source }] = bars;
  const purpose = getPurpose(bars[0]);
  const item = getItem(items, itemId);
  const sawBars = groupByKey(bars, (bar) => JSON.stringify(toMarkedBar(bar))).flat();

  function getName(language: Language): string {
    const t = productionTexts[language];
    return joinDetails([
      purpose !== 'regular' && t(purpose),
      getLocalizedName(item, language),
      source !== 'new' && t(source),
    ]);
  }

  const group = {
    key: getGroupKey(bars[0]),
    itemCode: item.code,
    nameHe: getName('he'),
    nameEn: getName('en'),
    coating,
    endTrimMm,
    bars: sawBars.map(toMarkedBar),
    sawBars,
    wastePct: '0',
  };
  return { ...group, wastePct: summarizeBars([group]).wastePct };
}

/** Groups `bars` by profile, colour and where they come from. Recuts come first and scrapped bars last. */
export function createSawList(bars: SawBar[], items: CatalogItem[]): SawList {
  const orderedBars = PURPOSES.flatMap((purpose) => bars.filter((bar) => getPurpose(bar) === purpose));
  return {
    groups: groupByKey(orderedBars, getGroupKey).map((group) => createGroup(group, items)),
    parts: bars.flatMap((bar) =>
      bar.pieces
        .filter((piece) => !piece.isScrap)
        .map((piece) => ({ mark: getListedMark(piece, bar), endAnglesDeg: piece.endAnglesDeg })),
    ),
  };
}
