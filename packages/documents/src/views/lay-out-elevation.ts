import {
  getAssemblyBounds,
  type Assembly,
  type Part,
  type PartRole,
  type Placement,
  type Point2,
  type Point3,
} from '@pergola/engine';

import { Canvas, fitScale, LINE_WIDTHS, type Viewport } from '../drawing/canvas';
import { addDimension, addRunningDimension } from '../drawing/dimensions';
import type { Drawing } from '../drawing/drawing';
import { addSolidFaces } from '../drawing/hatch';
import { createLine, getExtent } from '../drawing/polygon';
import { getDistance, getDotProduct, movePoint } from '../drawing/vector';
import { DIMENSION_OFFSET_EM } from '../plan/add-edge-dimensions';
import { getPartStyle } from '../plan/part-style';
import { projectPlacement } from '../plan/project-placement';
import { addPartMark } from './add-part-marks';

const MARGIN_EM = { width: 9, height: 10 };
const POST_FOOTING_MM = 500;
const MARKED_ROLES: PartRole[] = [
  'post',
  'tie-rod',
  'downpipe',
  'screen-upright',
  'screen-slat',
  'zip-screen',
];

/** `right` and `towardViewer` are directions on the plan. The side is seen from the left. */
const VIEWS = {
  front: { right: { x: 1, y: 0 }, towardViewer: { x: 0, y: 1 } },
  side: { right: { x: 0, y: 1 }, towardViewer: { x: -1, y: 0 } },
} as const;

type View = (typeof VIEWS)[keyof typeof VIEWS];

/** The outline's extent across the view, how far parts reach past its right end, and their top. */
interface Extents {
  leftMm: number;
  rightMm: number;
  overhangMm: number;
  topMm: number;
}

/** Every row of pieces, farthest from the viewer first. */
function sortRowsByDepth(parts: Part[], view: View): { part: Part; placement: Placement }[] {
  const rows = parts.flatMap((part) =>
    part.placements.map((placement) => {
      const { start, end, step, count } = placement;
      const ends = [start, end, movePoint(start, step, count - 1), movePoint(end, step, count - 1)];
      const { min, max } = getExtent(ends, view.towardViewer);
      return { part, placement, nearMm: Math.round(max), farMm: min };
    }),
  );
  return rows.sort((first, second) => first.nearMm - second.nearMm || first.farMm - second.farMm);
}

function addGround(
  canvas: Canvas,
  { posts }: Assembly,
  view: View,
  { leftMm, rightMm, overhangMm }: Extents,
): void {
  const marginMm = canvas.fontSize / canvas.scale;
  const floor = { start: { x: rightMm + overhangMm + marginMm, y: 0 }, end: { x: leftMm - marginMm, y: 0 } };
  if (posts.every((post) => post.groundLevelMm === 0)) return addSolidFaces(canvas, [floor]);

  const datum = createLine(canvas.fromMm(floor.start), canvas.fromMm(floor.end));
  canvas.addShape({ layer: 'walls', stroke: 'ink', strokeWidth: LINE_WIDTHS.hairline, isDashed: true }, [
    datum,
  ]);
  const footings = posts.map(({ centre, groundLevelMm }) => {
    const x = getDotProduct(centre, view.right);
    const y = -groundLevelMm;
    return { start: { x: x + POST_FOOTING_MM / 2, y }, end: { x: x - POST_FOOTING_MM / 2, y } };
  });
  addSolidFaces(canvas, footings);
}

/** Draws the walls that the view sees edge on, at its left and right. */
function addWalls(
  canvas: Canvas,
  { edges }: Assembly,
  view: View,
  { leftMm, rightMm, topMm }: Extents,
): void {
  const wallSpans = edges
    .filter((edge) => edge.isWall)
    .map(({ start, end }) => getExtent([start, end], view.right));
  if (wallSpans.some(({ max }) => max - leftMm < 1)) {
    addSolidFaces(canvas, [{ start: { x: leftMm, y: 0 }, end: { x: leftMm, y: -topMm } }]);
  }
  if (wallSpans.some(({ min }) => rightMm - min < 1)) {
    addSolidFaces(canvas, [{ start: { x: rightMm, y: -topMm }, end: { x: rightMm, y: 0 } }]);
  }
}

function addDimensions(canvas: Canvas, { heightMm, posts }: Assembly, view: View, extents: Extents): void {
  const { leftMm, rightMm, overhangMm, topMm } = extents;
  const offset = DIMENSION_OFFSET_EM * canvas.fontSize;
  const top = { start: { x: leftMm, y: -topMm }, end: { x: rightMm, y: -topMm } };
  addDimension(canvas, { ...top, lengthMm: rightMm - leftMm, offset });
  [heightMm, topMm].forEach((lengthMm, index) => {
    const side = { start: { x: rightMm, y: -lengthMm }, end: { x: rightMm, y: 0 } };
    addDimension(canvas, { ...side, lengthMm, offset: overhangMm * canvas.scale + offset * (index + 1) });
  });
  if (posts.length === 0) return;
  const lowestMm = Math.min(0, ...posts.map((post) => post.groundLevelMm));
  const down = { x: 0, y: 1 };
  addRunningDimension(canvas, {
    origin: movePoint(canvas.fromMm({ x: 0, y: -lowestMm }), down, offset),
    direction: { x: 1, y: 0 },
    side: down,
    offsetsMm: posts.map((post) => getDotProduct(post.centre, view.right)),
  });
}

export function layOutElevation(
  assembly: Assembly,
  viewName: keyof typeof VIEWS,
  viewport: Viewport,
): Drawing {
  const view = VIEWS[viewName];
  const { min: leftMm, max: rightMm } = getExtent(
    assembly.edges.map((edge) => edge.start),
    view.right,
  );
  const { max } = getAssemblyBounds(assembly);
  const overhangMm = Math.max(0, getDotProduct(max, view.right) - rightMm);
  const extents = { leftMm, rightMm, overhangMm, topMm: max.z };
  const scale = fitScale({ width: rightMm - leftMm, height: extents.topMm }, viewport, MARGIN_EM);
  const canvas = new Canvas(scale, viewport.fontSize);
  const project = (point: Point3): Point2 =>
    canvas.fromMm({ x: getDotProduct(point, view.right), y: -point.z });

  addGround(canvas, assembly, view, extents);
  addWalls(canvas, assembly, view, extents);
  const nearestPlacements = new Map<Part, Placement>();
  for (const { part, placement } of sortRowsByDepth(assembly.parts, view)) {
    canvas.addShape(getPartStyle(part, 'line', scale), [projectPlacement(part, placement, project)]);
    nearestPlacements.set(part, placement);
  }
  addDimensions(canvas, assembly, view, extents);
  for (const [part, placement] of nearestPlacements) {
    const isSeenEndOn = getDistance(project(placement.start), project(placement.end)) < canvas.fontSize;
    if (MARKED_ROLES.includes(part.role) && !isSeenEndOn) addPartMark(canvas, { part, placement }, project);
  }
  return canvas.finish();
}
