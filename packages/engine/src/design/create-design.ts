import type { Catalog } from '../model/catalog';
import { RAL_SWATCHES } from '../model/coating';
import { DESIGN_FORMAT_VERSION, type Design } from '../model/design';
import { countOpenCorners, getDefaultWallEdges } from './walls';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const RAL_CODE_PATTERN = /^\s*(?:ral)?[\s_-]*(\d{4})\s*$/i;

/** Fills every omitted field with its default: a 4000 × 3000 × 2500 slat roof on a wall, in the first series. */
export function completeDesign(fields: Partial<Design>, catalog: Catalog): Design {
  const series = catalog.series.find((candidate) => !candidate.isRetired) ?? catalog.series[0];
  const outline = fields.outline ?? { shape: 'rectangle' };
  const design: Design = {
    formatVersion: DESIGN_FORMAT_VERSION,
    id: NIL_UUID,
    name: '',
    widthMm: 4000,
    depthMm: 3000,
    heightMm: 2500,
    outline,
    mount: 'wall',
    wallEdges: getDefaultWallEdges(outline),
    wallMaterial: 'concrete',
    hasTieRods: false,
    postCount: 0,
    posts: null,
    seriesId: series?.id ?? NIL_UUID,
    roofType: 'slats',
    slatGapMm: series?.rules.defaultSlatGapMm ?? null,
    slatPattern: [],
    slatDirection: 'width',
    hasSheetOverSlats: false,
    sheetItemId: null,
    finish: 'aluminum',
    colorCode: series?.standardColorCodes[0] ?? RAL_SWATCHES[0].colorCode,
    roofCoating: null,
    hasJoints: false,
    crossBeamCount: 0,
    stockLengthsMm: {},
    extras: { led: 'none', hasGutter: false, screens: [] },
    ...fields,
  };
  return {
    ...design,
    // "9016" and "ral9016" must not be priced as a colour other than "RAL 9016".
    colorCode: design.colorCode.replace(RAL_CODE_PATTERN, 'RAL $1'),
    postCount: fields.postCount ?? countOpenCorners(design),
  };
}

export function createDesign({ id, catalog }: { id: string; catalog: Catalog }): Design {
  return completeDesign({ id }, catalog);
}
