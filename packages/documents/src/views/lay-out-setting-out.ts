import type { Assembly, Edge, Point2 } from '@pergola/engine';

import { LINE_WIDTHS, type Canvas, type Viewport } from '../drawing/canvas';
import { addDimension } from '../drawing/dimensions';
import type { Drawing } from '../drawing/drawing';
import { createPolygon, getBoxCorners } from '../drawing/polygon';
import { getNormal, getUnitVector, interpolatePoint, movePoint } from '../drawing/vector';
import { addPlanPosts } from '../plan/add-plan-parts';
import { createPlanCanvas } from '../plan/lay-out-plan';
import { addPlanDimensions } from './lay-out-frame-plan';
import { addAnchors, getWallName } from './lay-out-wall-anchors';

const MARGIN_EM = { width: 12, height: 12 };

export function getPostName(postIndex: number): string {
  return `P${postIndex + 1}`;
}

/** The two outermost corners on the back line, from which posts are found with two tapes. */
export function listDatumCorners(edges: Edge[]): { name: string; point: Point2 }[] {
  const backXs = edges.filter(({ start }) => start.y === 0).map(({ start }) => start.x);
  return [Math.min(...backXs), Math.max(...backXs)].map((x, index) => ({
    name: `R${index + 1}`,
    point: { x, y: 0 },
  }));
}

/** Tags an edge from inside the outline. */
function addEdgeTag(canvas: Canvas, { start, end }: Edge, text: string): void {
  const target = canvas.fromMm(interpolatePoint(start, end, 0.5));
  const centre = movePoint(target, getNormal(getUnitVector(start, end)), -1.6 * canvas.fontSize);
  canvas.addTag({ text, centre, target });
}

/** What is marked on site: the outline with its diagonals, the centres of the posts and the wall anchors. */
export function layOutSettingOut(assembly: Assembly, viewport: Viewport): Drawing {
  const { edges, posts, diagonals, wallAnchors } = assembly;
  const canvas = createPlanCanvas(assembly, viewport, MARGIN_EM);
  const outline = createPolygon(edges.map((edge) => canvas.fromMm(edge.start)));
  canvas.addShape({ layer: 'frame', stroke: 'ink', strokeWidth: LINE_WIDTHS.regular, isDashed: true }, [
    outline,
  ]);
  addPlanPosts(canvas, assembly);
  addAnchors(
    canvas,
    wallAnchors.map((anchor) => canvas.fromMm(anchor.point)),
  );

  addPlanDimensions(
    canvas,
    assembly,
    posts.map((post) => post.centre.x),
    posts.map((post) => post.centre.y),
  );
  for (const diagonal of diagonals) addDimension(canvas, { ...diagonal, offset: 0, labelFraction: 0.25 });
  posts.forEach((post, index) =>
    canvas.addTag({ text: getPostName(index), centre: canvas.fromMm(post.centre) }),
  );
  for (const { name, point } of posts.length > 0 ? listDatumCorners(edges) : []) {
    const centre = canvas.fromMm(point);
    canvas.reserveArea(getBoxCorners(centre, { width: viewport.fontSize, height: viewport.fontSize }));
    canvas.addTag({ text: name, centre, color: 'accent' });
  }
  edges.forEach((edge, index) => {
    if (edge.isWall) addEdgeTag(canvas, edge, getWallName(index));
  });
  return canvas.finish();
}
