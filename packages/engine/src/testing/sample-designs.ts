import { completeDesign, type Catalog, type Design } from '..';

const SAMPLE_FIELDS = {
  standard: {},
  balcony: { widthMm: 4200, depthMm: 2500, wallEdges: [0, 1, 3] },
  longWall: { widthMm: 9000, depthMm: 4000, hasJoints: true, postCount: 3 },
  trapezoid: {
    widthMm: 6000,
    depthMm: 3000,
    outline: { shape: 'trapezoid', rightDepthMm: 4000 },
    hasJoints: true,
    postCount: 3,
  },
  lShape: {
    widthMm: 6000,
    depthMm: 4000,
    outline: { shape: 'l', notchCorner: 'front-right', notchWidthMm: 2400, notchDepthMm: 1500 },
  },
  louvers: {
    widthMm: 8000,
    depthMm: 5000,
    mount: 'freestanding',
    roofType: 'louvers',
    hasJoints: true,
    postCount: 6,
    extras: { led: 'perimeter', hasGutter: false, screens: [] },
  },
  sheetOverSlats: { hasSheetOverSlats: true, extras: { led: 'none', hasGutter: true, screens: [] } },
  solid: { roofType: 'solid', widthMm: 5000 },
  uShape: {
    widthMm: 6000,
    depthMm: 4000,
    outline: { shape: 'u', notchSide: 'front', notchOffsetMm: 2000, notchWidthMm: 2000, notchDepthMm: 1500 },
  },
  outOfSquare: {
    outline: { shape: 'quadrilateral', rightDepthMm: 3150, frontWidthMm: 4250, diagonalMm: 5200 },
  },
  hanging: { depthMm: 2000, hasTieRods: true, postCount: 0, wallMaterial: 'stone-cladding' },
  screened: {
    roofCoating: { finish: 'woodgrain', colorCode: 'oak' },
    extras: {
      led: 'dividers',
      hasGutter: false,
      screens: [
        { edgeIndex: 1, kind: 'zip-screen' },
        { edgeIndex: 3, kind: 'slat-screen' },
      ],
    },
  },
} satisfies Record<string, Partial<Design>>;

export type SampleDesignName = keyof typeof SAMPLE_FIELDS;

/** One quotable design of each kind, in the first series of `catalog`, with fixed distinct ids. */
export function createSampleDesigns(catalog: Catalog): Record<SampleDesignName, Design> {
  const entries = Object.entries<Partial<Design>>(SAMPLE_FIELDS).map(([name, fields], index) => {
    const id = `00000000-0000-4000-9000-${String(index + 1).padStart(12, '0')}`;
    return [name, completeDesign({ ...fields, id }, catalog)];
  });
  return Object.fromEntries(entries);
}
