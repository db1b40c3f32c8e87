import {
  assembleProject,
  completeDesign,
  NOTCH_CORNERS,
  NOTCH_SIDES,
  OUTLINE_SHAPES,
  ROOF_TYPES,
  SLAT_DIRECTIONS,
} from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getLabelCorners } from '../drawing';
import { layOutPlan } from '../plan';
import { listWorkshopViews } from './list-views';

const SHEET = { width: 690, height: 700, fontSize: 11 };
const PHONE = { width: 358, height: 240, fontSize: 13 };

const catalog = createStarterPriceList(() => crypto.randomUUID());

function createOutline(shape, { widthMm, depthMm }, { firstPct, secondPct, notchCorner, notchSide }) {
  const takeShare = (lengthMm, pct) => Math.round((lengthMm * pct) / 100);
  const notch = { notchWidthMm: takeShare(widthMm, firstPct), notchDepthMm: takeShare(depthMm, secondPct) };
  const fieldsByShape = {
    rectangle: {},
    trapezoid: { rightDepthMm: takeShare(depthMm, 60 + firstPct) },
    l: { ...notch, notchCorner },
    u: { ...notch, notchSide, notchOffsetMm: takeShare(widthMm, (100 - firstPct) / 2) },
    quadrilateral: {
      rightDepthMm: takeShare(depthMm, 92 + firstPct / 5),
      frontWidthMm: takeShare(widthMm, 92 + secondPct / 5),
      diagonalMm: Math.round(Math.hypot(widthMm, depthMm)),
    },
  };
  return { shape, ...fieldsByShape[shape] };
}

function generateAssemblies(shape, roofType) {
  const lengthMm = fc.integer({ min: 1000, max: 12000 });
  const pct = fc.integer({ min: 10, max: 70 });
  const fields = fc.record({
    widthMm: lengthMm,
    depthMm: lengthMm,
    heightMm: fc.integer({ min: 2000, max: 4000 }),
    wallEdges: fc.subarray([0, 1, 3], { minLength: 1 }),
    postCount: fc.integer({ min: 2, max: 12 }),
    slatGapMm: fc.integer({ min: 0, max: 200 }),
    slatDirection: fc.constantFrom(...SLAT_DIRECTIONS),
    crossBeamCount: fc.integer({ min: 0, max: 2 }),
    hasSheetOverSlats: fc.boolean(),
    hasTieRods: fc.boolean(),
  });
  const proportions = fc.record({
    firstPct: pct,
    secondPct: pct,
    notchCorner: fc.constantFrom(...NOTCH_CORNERS),
    notchSide: fc.constantFrom(...NOTCH_SIDES),
  });
  return fc
    .tuple(fields, proportions)
    .map(([values, outlineValues]) => {
      const outline = createOutline(shape, values, outlineValues);
      const design = completeDesign({ ...values, outline, roofType, hasJoints: true }, catalog);
      return assembleProject([design], catalog).assemblies[0];
    })
    .filter((assembly) => assembly.parts.length > 0);
}

function getTurn(from, via, to) {
  return (via.x - from.x) * (to.y - from.y) - (via.y - from.y) * (to.x - from.x);
}

function listSides(corners) {
  return corners.map((corner, index) => [corners.at(index - 1), corner]);
}

/** Tests crossings and containment, which is not the method that the layout uses. */
function doesSegmentEnterBox([start, end], sides) {
  const isCrossing = ([from, to]) =>
    getTurn(from, to, start) * getTurn(from, to, end) < 0 &&
    getTurn(start, end, from) * getTurn(start, end, to) < 0;
  return sides.some(isCrossing) || sides.every(([from, to]) => getTurn(from, to, start) >= 0);
}

function findOverlappedLabels({ labels, shapes }) {
  const boxes = labels.map((label) => listSides(getLabelCorners(label)));
  const dimensionLines = shapes
    .filter((shape) => shape.layer === 'dimensions')
    .flatMap((shape) => shape.contours.map((contour) => contour.points));
  return labels.filter((_, index) => {
    const entersBox = (segment) => doesSegmentEnterBox(segment, boxes[index]);
    return (
      dimensionLines.some(entersBox) || boxes.some((box, other) => other !== index && box.some(entersBox))
    );
  });
}

const cases = OUTLINE_SHAPES.flatMap((shape) => ROOF_TYPES.map((roofType) => [shape, roofType]));

test.each(cases)('no label overlaps a label or a dimension: %s outline, %s roof', (shape, roofType) => {
  const property = fc.property(generateAssemblies(shape, roofType), (assembly) => {
    expect(findOverlappedLabels(layOutPlan(assembly, PHONE, { isEditable: true })), 'editor').toEqual([]);
    for (const view of listWorkshopViews(assembly, 'en')) {
      expect(findOverlappedLabels(view.layOut(SHEET)), view.title).toEqual([]);
    }
  });
  fc.assert(property, { numRuns: 8, endOnFailure: true });
});

test("no label covers a wall anchor on an L's setting-out", () => {
  const outline = { shape: 'l', notchCorner: 'front-right', notchWidthMm: 2400, notchDepthMm: 1500 };
  const design = completeDesign({ widthMm: 6000, depthMm: 4000, outline }, catalog);
  const views = listWorkshopViews(assembleProject([design], catalog).assemblies[0], 'en');

  const { labels, shapes } = views.find((view) => view.kind === 'settingOut').layOut(SHEET);

  const anchors = shapes.find((shape) => shape.layer === 'walls' && shape.fill === 'accent').contours;
  const anchorSides = anchors.flatMap(({ points }) => listSides(points));
  const coveringLabels = labels.filter((label) =>
    anchorSides.some((side) => doesSegmentEnterBox(side, listSides(getLabelCorners(label)))),
  );
  expect(coveringLabels).toEqual([]);
});
