import type { Edge, EdgeSide } from '@pergola/engine';

import type { Canvas } from '../drawing/canvas';
import { addDimension } from '../drawing/dimensions';
import { getExtent } from '../drawing/polygon';
import { getDotProduct, getNormal, getUnitVector, interpolatePoint } from '../drawing/vector';

/** From the outline to its dimension lines; it clears a wall. */
export const DIMENSION_OFFSET_EM = 2;

/** The distance in millimetres to the edge that `edge` faces across a notch, or null when it faces outward. */
function getNotchWidthMm(edge: Edge, edges: Edge[]): number | null {
  const direction = getUnitVector(edge.start, edge.end);
  const normal = getNormal(direction);
  const middle = getDotProduct(interpolatePoint(edge.start, edge.end, 0.5), direction);
  for (const other of edges) {
    const span = getExtent([other.start, other.end], direction);
    const distanceMm = getExtent([other.start, other.end], normal).min - getDotProduct(edge.start, normal);
    if (span.min < middle && middle < span.max && distanceMm > 1) return distanceMm;
  }
  return null;
}

/** Whether `edge` lies straight across from `other`, and so has the same length. */
function isOppositeEdge(edge: Edge, other: Edge): boolean {
  const direction = getUnitVector(edge.start, edge.end);
  return (
    edge.lengthMm === other.lengthMm &&
    Math.abs(getDotProduct(edge.start, direction) - getDotProduct(other.end, direction)) < 1 &&
    Math.abs(getDotProduct(edge.end, direction) - getDotProduct(other.start, direction)) < 1
  );
}

/** Leaves out an edge whose dimension would repeat the one across from it. */
function selectDimensionedEdges(edges: Edge[]): Edge[] {
  const selectedEdges = edges.filter(
    (edge, index) => edge.field !== null && edges.findIndex(({ field }) => field === edge.field) === index,
  );
  for (const edge of edges) {
    const isShown = selectedEdges.some((other) => other === edge || isOppositeEdge(edge, other));
    if (!isShown) selectedEdges.push(edge);
  }
  return selectedEdges;
}

interface EdgeDimensionOptions {
  isEditable?: boolean;
  /** Room to leave for other dimensions between the outline and these. */
  clearanceEm?: Partial<Record<EdgeSide, number>>;
}

/** Dimensions the outline from outside it, so that the edges of an L or a U form chains that never cross. */
export function addEdgeDimensions(canvas: Canvas, edges: Edge[], options: EdgeDimensionOptions): void {
  const corners = edges.map((edge) => edge.start);
  for (const edge of selectDimensionedEdges(edges)) {
    const normal = getNormal(getUnitVector(edge.start, edge.end));
    const recessMm = getExtent(corners, normal).max - getDotProduct(edge.start, normal);
    const offsetEm = DIMENSION_OFFSET_EM + (options.clearanceEm?.[edge.side] ?? 0);
    const notchWidthMm = getNotchWidthMm(edge, edges);
    const offset =
      notchWidthMm === null
        ? recessMm * canvas.scale + offsetEm * canvas.fontSize
        : Math.min((notchWidthMm / 2) * canvas.scale, DIMENSION_OFFSET_EM * canvas.fontSize);
    addDimension(canvas, { ...edge, offset, editedField: options.isEditable ? edge.field : null });
  }
}
