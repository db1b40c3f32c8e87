import type { Assembly } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import {
  CONTENT_WIDTH,
  createDrawingBlock,
  createSpace,
  joinDetails,
  layOutHeading,
  layOutTable,
  PAGE_BREAK,
  sumHeights,
  type Block,
} from '../page';
import { listWorkshopViews, type ViewKind, type WorkshopView } from '../views';
import { workshopTexts } from './texts';
import { createCassetteTable, createPostTable } from './view-tables';

const FONT_SIZE = 11;
// A longer table continues on the next page, under the view's title, instead of shrinking its drawing.
const MAX_SHARED_TABLE_HEIGHT = 330;
/** Of a drawing together with its table. */
const MAX_HEIGHTS: Record<ViewKind, number> = {
  plan: 740,
  front: 430,
  side: 430,
  settingOut: 700,
  wall: 300,
  jig: 920,
};

/** The drawing at its natural size, or reduced where its labels have pushed it past the space that it has. */
function drawView(view: WorkshopView, table: Block[]): Block {
  const tableHeight = sumHeights(table);
  const maxHeight = MAX_HEIGHTS[view.kind] - (tableHeight <= MAX_SHARED_TABLE_HEIGHT ? tableHeight : 0);
  const drawing = view.layOut({ width: CONTENT_WIDTH, height: maxHeight, fontSize: FONT_SIZE });
  return createDrawingBlock(drawing, {
    width: CONTENT_WIDTH,
    height: Math.min(Math.ceil(drawing.bounds.height), maxHeight),
  });
}

function layOutViewTable(view: WorkshopView, assembly: Assembly, language: Language): Block[] {
  if (view.cassette) return layOutTable(createCassetteTable(view.cassette, language));
  const hasPostTable = view.kind === 'settingOut' && assembly.posts.length > 0;
  return hasPostTable ? layOutTable(createPostTable(assembly, language)) : [];
}

/** One pergola's drawings. The site's sheets and each jig sheet start a page, as they go to different hands. */
export function layOutViews(assembly: Assembly, pergolaName: string | null, language: Language): Block[] {
  const t = workshopTexts[language];
  return listWorkshopViews(assembly, language).flatMap((view) => {
    const { cassette } = view;
    const title = joinDetails([
      view.title,
      cassette && t('makeCount', { count: cassette.count }),
      cassette && t('gap', { gapMm: cassette.gapMm }),
      pergolaName,
    ]);
    const table = layOutViewTable(view, assembly, language);
    const startsPage = view.kind === 'settingOut' || view.kind === 'jig';
    return [
      ...(startsPage ? [PAGE_BREAK] : []),
      ...layOutHeading(title, view.note),
      drawView(view, table),
      ...(sumHeights(table) > MAX_SHARED_TABLE_HEIGHT ? layOutHeading(title) : [createSpace(6)]),
      ...table,
    ];
  });
}
