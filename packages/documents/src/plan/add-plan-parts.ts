import type { Assembly, Part, PartRole } from '@pergola/engine';

import { LINE_WIDTHS, type Canvas } from '../drawing/canvas';
import type { Contour, ShapeStyle } from '../drawing/drawing';
import { getPartStyle, type Rendering } from './part-style';
import { projectPlacementOnPlan } from './project-placement';

/** In painting order. Lights and screens hang under the frame, and are drawn over it so that they show. */
const PLAN_ROLES: PartRole[] = [
  'gutter',
  'slat',
  'blade',
  'infill',
  'divider',
  'cross-beam',
  'wall-beam',
  'side-beam',
  'front-beam',
  'batten',
  'sheet',
  'flashing',
  'tie-rod',
  'led-strip',
  'screen-slat',
  'zip-screen',
  'downpipe',
];

const SCREEN_STYLE: Partial<ShapeStyle> = { fill: undefined, strokeWidth: 2, isDashed: true };
const STYLE_OVERRIDES: Partial<Record<PartRole, Partial<ShapeStyle>>> = {
  // A lighter roof lets a frame of the same colour stand out.
  slat: { fillOpacity: 0.6 },
  blade: { fillOpacity: 0.6 },
  infill: { fillOpacity: 0.6 },
  'tie-rod': { stroke: 'ink', strokeWidth: LINE_WIDTHS.heavy },
  'led-strip': { stroke: '#f0b429', strokeWidth: LINE_WIDTHS.regular },
  'screen-slat': SCREEN_STYLE,
  'zip-screen': SCREEN_STYLE,
};

function projectParts(canvas: Canvas, parts: Part[]): Contour[] {
  return parts.flatMap((part) =>
    part.placements.map((placement) => projectPlacementOnPlan(part, placement, canvas.scale)),
  );
}

/** Posts are drawn solid and over the frame, as if cut through. */
export function addPlanPosts(canvas: Canvas, assembly: Assembly): void {
  const posts = assembly.parts.filter((part) => part.role === 'post');
  const contours = projectParts(canvas, posts);
  canvas.addShape({ layer: 'posts', stroke: 'paper', strokeWidth: 3.5 }, contours);
  canvas.addShape({ layer: 'posts', fill: 'ink', stroke: 'ink', strokeWidth: LINE_WIDTHS.heavy }, contours);
  for (const contour of contours) canvas.reserveArea(contour.points);
}

/** Draws the assembly from above, as one shape for each role. */
export function addPlanParts(canvas: Canvas, assembly: Assembly, rendering: Rendering): void {
  for (const role of PLAN_ROLES) {
    const parts = assembly.parts.filter((part) => part.role === role);
    if (parts[0] === undefined) continue;
    const style = { ...getPartStyle(parts[0], rendering, canvas.scale), ...STYLE_OVERRIDES[role] };
    canvas.addShape(style, projectParts(canvas, parts));
  }
  addPlanPosts(canvas, assembly);
}
