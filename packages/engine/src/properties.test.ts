// Properties of seeded designs from the whole range of sizes and options. ENGINE_DESIGN_COUNT checks more.
import { isDeepStrictEqual } from 'node:util';

import Big from 'big.js';
import { expect, test } from 'vitest';

import {
  applyFix,
  designSchema,
  getPieceSolid,
  SERIES_RULE_LIMITS,
  type Design,
  type OutlineShape,
  type PriceList,
  type SeriesRules,
} from '.';
import { getDotProduct } from './solids/vectors';
import { calculateDesign, PRICE_LIST } from './testing/calculate';
import { listPieces } from './testing/contacts';
import { createRandom, createSeededDesign } from './testing/seeded-designs';
import { findOverlaps, findUncarriedPieces } from './testing/structure-checks';

type Result = ReturnType<typeof calculateDesign>;

const DESIGN_COUNT = Number(process.env.ENGINE_DESIGN_COUNT ?? 60);

function checkDesigns(check: (result: Result, seed: number) => void, shape?: OutlineShape) {
  for (let seed = 0; seed < DESIGN_COUNT; seed++) {
    try {
      check(calculateDesign(createSeededDesign(seed, shape)), seed);
    } catch (cause) {
      throw new Error(`The property fails for seed ${seed}`, { cause });
    }
  }
}

function applyOfferedFixes(initial: Result, priceList = PRICE_LIST): Result {
  let result = initial;
  for (let fixCount = 0; fixCount < 4 && result.problems[0]?.fixes[0]; fixCount++) {
    result = calculateDesign(applyFix(result.design, result.problems[0].fixes[0]), { priceList });
  }
  return result;
}

test('no two installed parts overlap', () => {
  checkDesigns(({ assembly, problems }) => {
    if (problems.some((problem) => problem.code === 'posts-overlap')) return;
    expect(findOverlaps(listPieces(assembly))).toEqual([]);
  });
});

test('every part is carried, through others, by a wall or the ground', () => {
  checkDesigns((result) => {
    const { assembly } = applyOfferedFixes(result);
    expect(findUncarriedPieces(listPieces(assembly), assembly)).toEqual([]);
  });
});

test('no beam stands out past a four-sided outline', () => {
  checkDesigns(({ assembly: { edges, parts } }) => {
    if (edges.length !== 4) return;
    const corners = parts
      .filter((part) => part.role.endsWith('-beam'))
      .flatMap((part) => part.placements.flatMap((placement) => getPieceSolid(part, placement).corners));
    const insetsMm = edges.flatMap(({ start, end, lengthMm }) =>
      corners.map(
        ({ x, y }) => ((y - start.y) * (end.x - start.x) - (x - start.x) * (end.y - start.y)) / lengthMm,
      ),
    );
    expect(Math.min(...insetsMm)).toBeGreaterThan(-0.2);
  });
});

test("no slat has a cut steeper than the saw's 60°", () => {
  checkDesigns(({ assembly }) => {
    const anglesDeg = assembly.parts
      .filter((part) => part.role === 'slat')
      .flatMap((part) => part.endAnglesDeg);
    expect(anglesDeg.filter((angleDeg) => Math.abs(Number(angleDeg)) > 60)).toEqual([]);
  });
});

test('lengths are positive whole millimetres', () => {
  checkDesigns(({ assembly }) => {
    expect(assembly.parts.filter(({ lengthMm }) => !Number.isInteger(lengthMm) || lengthMm <= 0)).toEqual([]);
  });
});

test('each profile is cut to the length that it takes up in the model', () => {
  checkDesigns(({ assembly }) => {
    const mismatches = assembly.parts.filter(
      (part) =>
        part.section.shape !== 'sheet' &&
        part.placements.some((placement) => {
          const { corners, frame } = getPieceSolid(part, { ...placement, tipTrims: undefined });
          const offsets = corners.map((corner) => getDotProduct(corner, frame.axis));
          return Math.abs(Math.max(...offsets) - Math.min(...offsets) - part.lengthMm) > 1.01;
        }),
    );
    expect(mismatches).toEqual([]);
  });
});

test("the cut list holds exactly the assembly's sawn parts", () => {
  const sawnItemIds = PRICE_LIST.items.filter((item) => item.stockLengthMm !== null).map((item) => item.id);
  checkDesigns((result) => {
    const { assembly, cutList } = applyOfferedFixes(result);
    const expected = assembly.parts
      .filter((part) => sawnItemIds.includes(part.itemId))
      .flatMap((part) =>
        Array(part.count).fill([part.mark, part.lengthMm, part.itemCode, part.coating?.colorCode].join()),
      );
    const cuts = cutList.flatMap(({ bars, itemCode, coating }) =>
      bars.flatMap((bar) =>
        bar.cutsMm.map((cutMm, index) => [bar.marks[index], cutMm, itemCode, coating?.colorCode].join()),
      ),
    );
    expect(cuts.sort().join('\n')).toBe(expected.sort().join('\n'));
  });
});

test('the line totals add up to the subtotal', () => {
  checkDesigns(({ lines, subtotal }) => {
    const toAgorot = (amount: string) => BigInt(amount.replace('.', ''));
    expect(lines.reduce((sum, line) => sum + toAgorot(line.lineTotal), 0n)).toBe(toAgorot(subtotal));
  });
});

test('every line has its own key', () => {
  checkDesigns(({ lines }) => expect(new Set(lines.map((line) => line.key)).size).toBe(lines.length));
});

test('a result is unchanged by storing it as JSON', () => {
  checkDesigns((result) => expect(isDeepStrictEqual(JSON.parse(JSON.stringify(result)), result)).toBe(true));
});

test('every rectangle within the limits can be quoted after the offered fixes', () => {
  checkDesigns(({ design }, seed) => {
    const priceList = { ...PRICE_LIST, settings: { ...PRICE_LIST.settings, endTrimMm: (seed % 2) * 10 } };
    expect(applyOfferedFixes(calculateDesign(design, { priceList }), priceList).problems).toEqual([]);
  }, 'rectangle');
});

test('every offered fix gives a storable design', () => {
  checkDesigns(({ design, problems, advice }) => {
    for (const fix of new Set([...problems, ...advice].flatMap(({ fixes }) => fixes))) {
      expect(designSchema.validate(applyFix(design, fix)).error).toBeUndefined();
    }
  });
});

const NO_EXTRAS = { led: 'none', hasGutter: false, screens: [] } satisfies Design['extras'];

test.each<[string, Partial<Design>]>([
  ['a special RAL frame', { colorCode: 'RAL 6005' }],
  ['a wood-grain frame', { finish: 'woodgrain', colorCode: 'oak' }],
  ['a special RAL roof', { roofType: 'louvers', roofCoating: { finish: 'aluminum', colorCode: 'RAL 6005' } }],
  ['a wood-grain roof', { roofType: 'slats', roofCoating: { finish: 'woodgrain', colorCode: 'oak' } }],
  ['sheet over slats', { roofType: 'slats', hasSheetOverSlats: true }],
  ['perimeter LED', { extras: { ...NO_EXTRAS, led: 'perimeter' } }],
  ['divider LED', { extras: { ...NO_EXTRAS, led: 'dividers' } }],
  ['a gutter', { extras: { ...NO_EXTRAS, hasGutter: true } }],
  ['a slatted screen', { extras: { ...NO_EXTRAS, screens: [{ edgeIndex: 1, kind: 'slat-screen' }] } }],
  ['a zip screen', { extras: { ...NO_EXTRAS, screens: [{ edgeIndex: 2, kind: 'zip-screen' }] } }],
])('%s raises the total under a rate per m²', (_name, upgrade) => {
  for (let seed = 0; seed < DESIGN_COUNT / 4; seed++) {
    const { widthMm, depthMm, seriesId, roofType, slatDirection } = createSeededDesign(seed);
    const plain = { widthMm, depthMm, seriesId, slatDirection, roofType: upgrade.roofType ?? roofType };

    expect(
      new Big(calculateDesign({ ...plain, ...upgrade }).subtotal).gt(calculateDesign(plain).subtotal),
      `seed ${seed}`,
    ).toBe(true);
  }
});

/** A price list with some rules, sections and bar lengths at the limits of what can be stored. */
function createExtremePriceList(seed: number): PriceList {
  const { pickBoolean, pickElement } = createRandom(seed);
  const pickValue = (usual: number, ...extremes: number[]) =>
    pickBoolean(12) ? pickElement(extremes) : usual;
  return {
    items: PRICE_LIST.items.map(({ section, stockLengthMm, ...item }) => ({
      ...item,
      stockLengthMm: pickBoolean(10) ? pickElement([null, 500, 20_000]) : stockLengthMm,
      section: section && {
        ...section,
        widthMm: pickValue(section.widthMm, 1, 300, 3000),
        heightMm: pickValue(section.heightMm, 1, 500),
      },
    })),
    series: PRICE_LIST.series.map((series) => {
      const rules = Object.entries(SERIES_RULE_LIMITS).map(([key, { min, max }]) => [
        key,
        pickValue(series.rules[key as keyof SeriesRules], min, max),
      ]);
      return { ...series, rules: Object.fromEntries(rules) };
    }),
    settings: { ...PRICE_LIST.settings, endTrimMm: pickValue(0, 100) },
  };
}

test('an extreme price list gives finite results or problems, never an exception', () => {
  checkDesigns(({ design }, seed) => {
    const { assembly } = calculateDesign(design, { priceList: createExtremePriceList(seed) });
    expect(
      assembly.parts.filter(({ lengthMm, count }) => !Number.isInteger(lengthMm) || !(count > 0)),
    ).toEqual([]);
  });
});
