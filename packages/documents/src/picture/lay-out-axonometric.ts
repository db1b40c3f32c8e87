import {
  getAssemblyBounds,
  getDotProduct3,
  getPieceSolid,
  type Assembly,
  type Part,
  type PartRole,
  type Placement,
  type Point2,
  type Point3,
} from '@pergola/engine';

import { Canvas, LINE_WIDTHS } from '../drawing/canvas';
import { shadeColor } from '../drawing/color';
import type { Contour, Drawing, HexColor, ShapeStyle } from '../drawing/drawing';
import { createConvexArea, createPolygon, getBoxCorners, getConvexHull } from '../drawing/polygon';
import { getDotProduct, getNormal, getUnitVector, interpolatePoint, movePoint } from '../drawing/vector';
import { getPartColor, getPartStyle } from '../plan/part-style';
import { projectPlacement } from '../plan/project-placement';
import { createPrism } from './solid';
import { sortByDepth, type ProjectedSolid } from './sort-by-depth';

const YAW = (28 * Math.PI) / 180;
const PITCH = (24 * Math.PI) / 180;
/** How far a shadow falls across the plan for each unit of height. */
const SHADOW_SLOPE = { x: 0.1, y: 0.14 };
const MIN_VISIBLE_PITCH = 1;
const FLOOR_MARGIN_MM = 600;
const WALL_THICKNESS_MM = 160;
const WALL_RISE_MM = 300;
const FLOOR_COLOR = '#e7e1d3';
const WALL_COLOR = '#dfd8c8';
/** Parts that the roof and frame hide from above. */
const HIDDEN_ROLES: PartRole[] = ['angle', 'link-bar', 'led-strip'];

interface Camera {
  towardViewer: Point3;
  project(point: Point3): Point2;
}

interface PaintedSolid extends ProjectedSolid {
  color: HexColor;
  style: ShapeStyle;
}

/** Looks from the front right, or from the front left when only the right is walled. */
function createCamera({ edges }: Assembly, scale: number): Camera {
  const hasWall = (side: string): boolean => edges.some((edge) => edge.isWall && edge.side === side);
  const yaw = hasWall('right') && !hasWall('left') ? -YAW : YAW;
  const forward = { x: Math.sin(yaw), y: Math.cos(yaw) };
  const right = getNormal(forward);
  return {
    towardViewer: { x: forward.x * Math.cos(PITCH), y: forward.y * Math.cos(PITCH), z: Math.sin(PITCH) },
    project: (point) => ({
      x: getDotProduct(point, right) * scale,
      y: (getDotProduct(point, forward) * Math.sin(PITCH) - point.z * Math.cos(PITCH)) * scale,
    }),
  };
}

function projectSolid(corners: Point3[], camera: Camera): ProjectedSolid {
  return {
    ...createPrism(corners),
    silhouette: createConvexArea(getConvexHull(corners.map(camera.project))),
  };
}

/** The walls behind the pergola. Those in front would hide it, and are left out. */
function createWalls(assembly: Assembly, camera: Camera): PaintedSolid[] {
  const { min, max } = getAssemblyBounds(assembly);
  return assembly.edges.flatMap(({ start, end, isWall }) => {
    const normal = getNormal(getUnitVector(start, end));
    if (!isWall || getDotProduct(normal, camera.towardViewer) > 0) return [];
    const footprint = [
      start,
      end,
      ...[end, start].map((point) => movePoint(point, normal, WALL_THICKNESS_MM)),
    ];
    const corners = [Math.min(min.z, 0), max.z + WALL_RISE_MM].flatMap((z) =>
      footprint.map(({ x, y }) => ({ x, y, z })),
    );
    return { ...projectSolid(corners, camera), color: WALL_COLOR, style: { layer: 'walls', strokeWidth: 0 } };
  });
}

/** The corners of each piece, or of one slab for a row whose pieces are too close to tell apart. */
function listRowCorners(part: Part, placement: Placement, camera: Camera): Point3[][] {
  const { count, step } = placement;
  const getCorners = (index: number): Point3[] => getPieceSolid(part, placement, index).corners;
  const { x, y } = camera.project(step);
  if (Math.hypot(x, y) >= MIN_VISIBLE_PITCH)
    return Array.from({ length: count }, (_, index) => getCorners(index));

  const lastCorners = getCorners(count - 1);
  const centreOffset = getDotProduct3(placement.start, step);
  const isLeading = (corner: Point3): boolean => getDotProduct3(corner, step) > centreOffset;
  return [
    getCorners(0).map((corner, index) => (isLeading(corner) ? (lastCorners[index] ?? corner) : corner)),
  ];
}

function createPieces(part: Part, camera: Camera, scale: number): PaintedSolid[] {
  const color = getPartColor(part);
  const style = getPartStyle(part, 'color', scale);
  const isTooNarrowToOutline = style.layer === 'roof' && part.section.widthMm * scale < 2 * MIN_VISIBLE_PITCH;
  style.strokeWidth = isTooNarrowToOutline ? 0 : Math.min(style.strokeWidth ?? 0, LINE_WIDTHS.hairline) / 2;
  return part.placements
    .flatMap((placement) => listRowCorners(part, placement, camera))
    .map((corners) => ({ ...projectSolid(corners, camera), color, style }));
}

function addFloor(canvas: Canvas, assembly: Assembly, parts: Part[], camera: Camera): void {
  const { min, max } = getAssemblyBounds(assembly);
  const size = { width: max.x - min.x + 2 * FLOOR_MARGIN_MM, height: max.y - min.y + 2 * FLOOR_MARGIN_MM };
  const corners = getBoxCorners(interpolatePoint(min, max, 0.5), size);
  const z = Math.min(min.z, 0);
  const floor = createPolygon(corners.map((corner) => camera.project({ ...corner, z })));
  canvas.addShape({ layer: 'walls', fill: FLOOR_COLOR }, [floor]);

  const projectShadow = (point: Point3): Point2 =>
    camera.project({ ...movePoint(point, SHADOW_SLOPE, point.z - z), z });
  const shadows = parts
    .filter((part) => part.role !== 'sheet')
    .flatMap((part) => part.placements.map((placement) => projectPlacement(part, placement, projectShadow)));
  canvas.addShape({ layer: 'walls', fill: shadeColor(FLOOR_COLOR, -0.14) }, shadows);
}

/** Paints the visible faces of solids that do not hide each other, as one shape for each shade. */
function addPass(canvas: Canvas, solids: PaintedSolid[], camera: Camera): void {
  const shapesByFill = new Map<HexColor, { style: ShapeStyle; contours: Contour[] }>();
  for (const { faces, color, style } of solids) {
    for (const { points, normal } of faces) {
      if (getDotProduct3(normal, camera.towardViewer) <= 0) continue;
      const fill = shadeColor(color, 0.16 * normal.z - 0.2 * Math.abs(normal.x) - 0.04);
      const shape = shapesByFill.get(fill) ?? { style: { ...style, fill }, contours: [] };
      shape.contours.push(createPolygon(points.map(camera.project)));
      shapesByFill.set(fill, shape);
    }
  }
  for (const { style, contours } of shapesByFill.values()) canvas.addShape(style, contours);
}

/** A shaded view of the pergola in its colours, about `width` wide. `assembly` must have parts. */
export function layOutAxonometric(assembly: Assembly, width: number): Drawing {
  const { min, max } = getAssemblyBounds(assembly);
  const scale = width / (Math.hypot(max.x - min.x, max.y - min.y) + 3 * FLOOR_MARGIN_MM);
  const canvas = new Canvas(scale, 0);
  const camera = createCamera(assembly, scale);
  const parts = assembly.parts.filter((part) => !HIDDEN_ROLES.includes(part.role));
  const pieces = parts.flatMap((part) => createPieces(part, camera, scale));

  addFloor(canvas, assembly, parts, camera);
  for (const solids of [createWalls(assembly, camera), pieces]) {
    for (const pass of sortByDepth(solids, camera.towardViewer)) addPass(canvas, pass, camera);
  }
  return canvas.finish();
}
