import {
  completeDesign,
  getWallFlags,
  LED_LAYOUTS,
  NOTCH_CORNERS,
  NOTCH_SIDES,
  OUTLINE_SHAPES,
  RAL_SWATCHES,
  SCREEN_KINDS,
  SLAT_DIRECTIONS,
  WALL_MATERIALS,
  WOOD_SWATCHES,
  type Coating,
  type Design,
  type Outline,
  type OutlineShape,
} from '..';
import { getSquareRoot } from '../geometry/fixed-point';
import { getItemId, PLAIN_SERIES, PRICE_LIST } from './calculate';

/** The Park-Miller generator. It is written out so that no library upgrade can change the pinned digest. */
export function createRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  let state = ((seed + 1) * 1_327_217_885) % MODULUS;
  function pickInteger(min: number, max: number): number {
    state = (state * 48_271) % MODULUS;
    return min + (state % (max - min + 1));
  }
  return {
    pickInteger,
    pickElement: <Element>(elements: readonly Element[]) => elements[pickInteger(0, elements.length - 1)]!,
    pickBoolean: (truePct: number) => pickInteger(1, 100) <= truePct,
  };
}

type Random = ReturnType<typeof createRandom>;

/** Round sizes meet the limits of bars, bays and spans exactly. */
function pickSize({ pickBoolean, pickInteger }: Random, min = 1000): number {
  return pickBoolean(30) ? pickInteger(min / 500, 24) * 500 : pickInteger(min, 12_000);
}

function pickOutline(random: Random, shape: OutlineShape, widthMm: number, depthMm: number): Outline {
  const { pickInteger, pickElement } = random;
  const notchDepthMm = pickInteger(500, depthMm - 500);
  switch (shape) {
    case 'rectangle':
      return { shape };
    case 'trapezoid':
      return { shape, rightDepthMm: pickSize(random) };
    case 'l':
      return {
        shape,
        notchCorner: pickElement(NOTCH_CORNERS),
        notchWidthMm: pickInteger(500, widthMm - 500),
        notchDepthMm,
      };
    case 'u': {
      const notchOffsetMm = pickInteger(500, widthMm - 1000);
      const notchWidthMm = pickInteger(500, widthMm - notchOffsetMm - 500);
      return { shape, notchSide: pickElement(NOTCH_SIDES), notchOffsetMm, notchWidthMm, notchDepthMm };
    }
    case 'quadrilateral': {
      const maxSkewMm = pickElement([3, 60, 400, 2000]);
      const skewLength = (lengthMm: number) => lengthMm + pickInteger(-maxSkewMm, maxSkewMm);
      return {
        shape,
        rightDepthMm: Math.min(skewLength(depthMm), 12_000),
        frontWidthMm: Math.min(skewLength(widthMm), 12_000),
        diagonalMm: Math.max(0, skewLength(getSquareRoot(widthMm * widthMm + depthMm * depthMm))),
      };
    }
  }
}

function pickCoating({ pickElement }: Random): Coating {
  const { finish, colorCode } = pickElement([...RAL_SWATCHES, ...WOOD_SWATCHES]);
  return { finish, colorCode };
}

/** A design from the whole range of sizes and options. Some have problems. */
export function createSeededDesign(seed: number, fixedShape?: OutlineShape): Design {
  const random = createRandom(seed);
  const { pickInteger, pickElement, pickBoolean } = random;
  const shape = fixedShape ?? pickElement(OUTLINE_SHAPES);
  const widthMm = pickSize(random, shape === 'u' ? 1500 : 1000);
  const depthMm = pickSize(random);
  const base = completeDesign(
    { widthMm, depthMm, outline: pickOutline(random, shape, widthMm, depthMm) },
    PRICE_LIST,
  );
  const edgeIndexes = getWallFlags(base).map((_, index) => index);
  const pickPost = () => ({
    beamIndex: pickInteger(0, edgeIndexes.length),
    offsetMm: pickInteger(0, Math.max(widthMm, depthMm)),
    heightMm: pickBoolean(50) ? pickInteger(500, 5000) : null,
  });

  return {
    ...base,
    heightMm: pickInteger(2000, 4000),
    mount: pickBoolean(75) ? 'wall' : 'freestanding',
    wallEdges: pickBoolean(50) ? base.wallEdges : edgeIndexes.filter(() => pickBoolean(45)),
    wallMaterial: pickElement(WALL_MATERIALS),
    hasTieRods: pickBoolean(25),
    postCount: pickInteger(0, 14),
    posts: pickBoolean(20) ? Array.from({ length: pickInteger(0, 6) }, pickPost) : null,
    seriesId: pickElement(PRICE_LIST.series).id,
    roofType: pickElement(['slats', 'slats', 'louvers', 'solid'] as const),
    slatGapMm: pickElement([null, 0, pickInteger(0, 60), pickInteger(0, 200)]),
    slatPattern: Array.from({ length: pickInteger(0, 3) }, () =>
      getItemId(pickElement(['SL-40', 'SL-70', 'SL-100'])),
    ),
    slatDirection: pickElement(SLAT_DIRECTIONS),
    hasSheetOverSlats: pickBoolean(30),
    sheetItemId: pickElement([null, ...PLAIN_SERIES.sheetItemIds]),
    ...pickCoating(random),
    roofCoating: pickBoolean(50) ? pickCoating(random) : null,
    hasJoints: pickBoolean(75),
    crossBeamCount: pickElement([0, 0, 1, 1, 2]),
    stockLengthsMm: pickBoolean(20) ? { [getItemId('BM-120')]: 7000 } : {},
    extras: {
      led: pickElement(LED_LAYOUTS),
      hasGutter: pickBoolean(30),
      screens: edgeIndexes
        .filter(() => pickBoolean(20))
        .map((edgeIndex) => ({ edgeIndex, kind: pickElement(SCREEN_KINDS) })),
    },
  };
}
