import type { Assembly, Edge, EdgeSide, PartRole, Placement, Point2 } from '@pergola/engine';

import type { Canvas, Viewport } from '../drawing/canvas';
import { addRunningDimension, RUNNING_DIMENSION_DEPTH_EM } from '../drawing/dimensions';
import type { Drawing } from '../drawing/drawing';
import { getBounds } from '../drawing/polygon';
import { movePoint } from '../drawing/vector';
import { addEdgeDimensions, DIMENSION_OFFSET_EM } from '../plan/add-edge-dimensions';
import { addPlanParts } from '../plan/add-plan-parts';
import { createPlanCanvas } from '../plan/lay-out-plan';
import { getPartLayer } from '../plan/part-style';
import { addPartMark, selectMarkedParts } from './add-part-marks';

const MARGIN_EM = { width: 9, height: 11 };
const DIMENSIONED_ROLES: PartRole[] = ['divider', 'cross-beam', 'batten'];
const ROLES_MARKED_ONCE: PartRole[] = ['blade', 'infill', 'batten', 'sheet', 'flashing', 'gutter', 'tie-rod'];

function splitIntoPieces(placement: Placement): Placement[] {
  return Array.from({ length: placement.count }, (_, index) => ({
    ...placement,
    count: 1,
    start: { ...placement.start, ...movePoint(placement.start, placement.step, index) },
    end: { ...placement.end, ...movePoint(placement.end, placement.step, index) },
  }));
}

function getSideLengthMm(edges: Edge[], side: EdgeSide): number {
  return edges.reduce((sum, edge) => sum + (edge.side === side ? edge.lengthMm : 0), 0);
}

/**
 * Adds running dimensions from the plan's origin, the back left corner, to `xsMm` and `ysMm`, and the
 * outline's own dimensions beyond them.
 */
export function addPlanDimensions(canvas: Canvas, { edges }: Assembly, xsMm: number[], ysMm: number[]): void {
  const bounds = getBounds(edges.map((edge) => canvas.fromMm(edge.start)));
  const offset = DIMENSION_OFFSET_EM * canvas.fontSize;
  const clearanceEm: Partial<Record<EdgeSide, number>> = {};
  if (xsMm.length > 0) {
    const origin = { x: 0, y: bounds.y - offset };
    addRunningDimension(canvas, {
      origin,
      direction: { x: 1, y: 0 },
      side: { x: 0, y: -1 },
      offsetsMm: xsMm,
    });
    clearanceEm.back = RUNNING_DIMENSION_DEPTH_EM;
  }
  if (ysMm.length > 0) {
    // Beside the shorter side, the line would run on through the front edge's dimension.
    const isOnRight = getSideLengthMm(edges, 'right') > getSideLengthMm(edges, 'left');
    const origin = { x: isOnRight ? bounds.x + bounds.width + offset : bounds.x - offset, y: 0 };
    const side = { x: isOnRight ? 1 : -1, y: 0 };
    addRunningDimension(canvas, { origin, direction: { x: 0, y: 1 }, side, offsetsMm: ysMm });
    clearanceEm[isOnRight ? 'right' : 'left'] = RUNNING_DIMENSION_DEPTH_EM;
  }
  addEdgeDimensions(canvas, edges, { clearanceEm });
}

function addMarks(canvas: Canvas, { parts, cassettes }: Assembly): void {
  const project = (point: Point2): Point2 => canvas.fromMm(point);
  for (const { mark, centres } of cassettes) {
    for (const centre of centres) canvas.addTag({ text: mark, centre: project(centre), color: 'accent' });
  }
  for (const part of parts.filter((candidate) => getPartLayer(candidate) === 'frame')) {
    for (const placement of part.placements.flatMap(splitIntoPieces)) {
      addPartMark(canvas, { part, placement, fraction: part.role === 'divider' ? 0.3 : 0.5 }, project);
    }
  }
  for (const role of ROLES_MARKED_ONCE) {
    for (const part of selectMarkedParts(parts.filter((candidate) => candidate.role === role))) {
      const placement = part.placements[Math.floor(part.placements.length / 2)];
      if (placement) addPartMark(canvas, { part, placement, fraction: 0.7 }, project);
    }
  }
}

/** The workshop's plan: every frame member and cassette marked, and dimensions to the members' centre lines. */
export function layOutFramePlan(assembly: Assembly, viewport: Viewport): Drawing {
  const canvas = createPlanCanvas(assembly, viewport, MARGIN_EM);
  addPlanParts(canvas, assembly, 'line');
  const members = assembly.parts
    .filter(({ role }) => DIMENSIONED_ROLES.includes(role))
    .flatMap((part) => part.placements.flatMap(splitIntoPieces));
  const getPositionsMm = (axis: 'x' | 'y'): number[] =>
    members.filter(({ start, end }) => Math.abs(start[axis] - end[axis]) < 1).map(({ start }) => start[axis]);
  addPlanDimensions(canvas, assembly, getPositionsMm('x'), getPositionsMm('y'));
  addMarks(canvas, assembly);
  return canvas.finish();
}
