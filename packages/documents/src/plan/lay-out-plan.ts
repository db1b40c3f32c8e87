import type { Assembly } from '@pergola/engine';

import { Canvas, fitScale, type Viewport } from '../drawing/canvas';
import { addDimension } from '../drawing/dimensions';
import type { Drawing, Size } from '../drawing/drawing';
import { addSolidFaces } from '../drawing/hatch';
import { getBounds } from '../drawing/polygon';
import { addEdgeDimensions } from './add-edge-dimensions';
import { addPlanParts } from './add-plan-parts';

const MARGIN_EM = { width: 6, height: 6 };

interface PlanOptions {
  /** Shows the dimensions that a design field holds as tags that name the field. */
  isEditable?: boolean;
}

/** A canvas on which the outline fits the viewport, with the walls already drawn. */
export function createPlanCanvas({ edges }: Assembly, viewport: Viewport, marginEm: Size): Canvas {
  const boundsMm = getBounds(edges.map((edge) => edge.start));
  const canvas = new Canvas(fitScale(boundsMm, viewport, marginEm), viewport.fontSize);
  const walls = edges.filter((edge) => edge.isWall);
  addSolidFaces(canvas, walls);
  return canvas;
}

/** The plan that a customer sees: the design's colours and its main dimensions. `assembly` must have edges. */
export function layOutPlan(
  assembly: Assembly,
  viewport: Viewport,
  { isEditable }: PlanOptions = {},
): Drawing {
  const canvas = createPlanCanvas(assembly, viewport, MARGIN_EM);
  addPlanParts(canvas, assembly, 'color');
  addEdgeDimensions(canvas, assembly.edges, { isEditable });
  for (const diagonal of assembly.diagonals) {
    if (isEditable && diagonal.field !== null) {
      addDimension(canvas, { ...diagonal, offset: 0, editedField: diagonal.field });
    }
  }
  return canvas.finish();
}
