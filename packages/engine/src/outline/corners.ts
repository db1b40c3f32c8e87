import { divideHalfUp, estimateSquareRoot, MM } from '../geometry/fixed-point';
import type { Vertex } from '../geometry/polygon';
import type { EdgeSide } from '../model/assembly';
import type { Design, DimensionField, Outline } from '../model/design';

/** A corner of the outline, with the edge that leaves it clockwise. */
export interface Corner extends Vertex {
  side: EdgeSide;
  field: DimensionField | null;
}

type OutlineOf<Shape> = Extract<Outline, { shape: Shape }>;

const NOTCH_OFFSET = 'outline.notchOffsetMm';
const NOTCH_WIDTH = 'outline.notchWidthMm';
const NOTCH_DEPTH = 'outline.notchDepthMm';

function createCorner(xMm: number, yMm: number, side: EdgeSide, field: DimensionField | null = null): Corner {
  return { x: xMm * MM, y: yMm * MM, side, field };
}

function listLCorners({ widthMm, depthMm }: Design, outline: OutlineOf<'l'>): Corner[] {
  const { notchWidthMm, notchDepthMm } = outline;
  switch (outline.notchCorner) {
    case 'front-right':
      return [
        createCorner(0, 0, 'back', 'widthMm'),
        createCorner(widthMm, 0, 'right'),
        createCorner(widthMm, depthMm - notchDepthMm, 'front', NOTCH_WIDTH),
        createCorner(widthMm - notchWidthMm, depthMm - notchDepthMm, 'right', NOTCH_DEPTH),
        createCorner(widthMm - notchWidthMm, depthMm, 'front'),
        createCorner(0, depthMm, 'left', 'depthMm'),
      ];
    case 'front-left':
      return [
        createCorner(0, 0, 'back', 'widthMm'),
        createCorner(widthMm, 0, 'right', 'depthMm'),
        createCorner(widthMm, depthMm, 'front'),
        createCorner(notchWidthMm, depthMm, 'left', NOTCH_DEPTH),
        createCorner(notchWidthMm, depthMm - notchDepthMm, 'front', NOTCH_WIDTH),
        createCorner(0, depthMm - notchDepthMm, 'left'),
      ];
    case 'back-right':
      return [
        createCorner(0, 0, 'back'),
        createCorner(widthMm - notchWidthMm, 0, 'right', NOTCH_DEPTH),
        createCorner(widthMm - notchWidthMm, notchDepthMm, 'back', NOTCH_WIDTH),
        createCorner(widthMm, notchDepthMm, 'right'),
        createCorner(widthMm, depthMm, 'front', 'widthMm'),
        createCorner(0, depthMm, 'left', 'depthMm'),
      ];
    case 'back-left':
      return [
        createCorner(notchWidthMm, 0, 'back'),
        createCorner(widthMm, 0, 'right', 'depthMm'),
        createCorner(widthMm, depthMm, 'front', 'widthMm'),
        createCorner(0, depthMm, 'left'),
        createCorner(0, notchDepthMm, 'back', NOTCH_WIDTH),
        createCorner(notchWidthMm, notchDepthMm, 'left', NOTCH_DEPTH),
      ];
  }
}

function listUCorners({ widthMm, depthMm }: Design, outline: OutlineOf<'u'>): Corner[] {
  const { notchOffsetMm, notchDepthMm } = outline;
  const notchEndMm = notchOffsetMm + outline.notchWidthMm;
  return outline.notchSide === 'front'
    ? [
        createCorner(0, 0, 'back', 'widthMm'),
        createCorner(widthMm, 0, 'right', 'depthMm'),
        createCorner(widthMm, depthMm, 'front'),
        createCorner(notchEndMm, depthMm, 'left', NOTCH_DEPTH),
        createCorner(notchEndMm, depthMm - notchDepthMm, 'front', NOTCH_WIDTH),
        createCorner(notchOffsetMm, depthMm - notchDepthMm, 'right', NOTCH_DEPTH),
        createCorner(notchOffsetMm, depthMm, 'front', NOTCH_OFFSET),
        createCorner(0, depthMm, 'left', 'depthMm'),
      ]
    : [
        createCorner(0, 0, 'back', NOTCH_OFFSET),
        createCorner(notchOffsetMm, 0, 'right', NOTCH_DEPTH),
        createCorner(notchOffsetMm, notchDepthMm, 'back', NOTCH_WIDTH),
        createCorner(notchEndMm, notchDepthMm, 'left', NOTCH_DEPTH),
        createCorner(notchEndMm, 0, 'back'),
        createCorner(widthMm, 0, 'right', 'depthMm'),
        createCorner(widthMm, depthMm, 'front', 'widthMm'),
        createCorner(0, depthMm, 'left', 'depthMm'),
      ];
}

/** The apex of a triangle whose base runs along x from the origin; null if the lengths form no triangle. */
function findApex(baseMm: number, fromStartMm: number, fromEndMm: number): Vertex | null {
  if (baseMm >= fromStartMm + fromEndMm || baseMm <= Math.abs(fromStartMm - fromEndMm)) return null;

  const x = divideHalfUp(
    (baseMm * baseMm + fromStartMm * fromStartMm - fromEndMm * fromEndMm) * MM,
    2 * baseMm,
  );
  const hypotenuse = fromStartMm * MM;
  return { x, y: estimateSquareRoot(hypotenuse * hypotenuse - x * x, hypotenuse) };
}

function findQuadrilateralCorners(
  { widthMm, depthMm }: Design,
  outline: OutlineOf<'quadrilateral'>,
): Corner[] | null {
  const { rightDepthMm, frontWidthMm, diagonalMm } = outline;
  const frontRight = findApex(widthMm, diagonalMm, rightDepthMm);
  const apex = findApex(diagonalMm, depthMm, frontWidthMm);
  if (frontRight === null || apex === null) return null;

  // The second triangle stands on the diagonal, so its apex is rotated by the diagonal's angle.
  const frontLeft = {
    x: divideHalfUp(apex.x * frontRight.x - apex.y * frontRight.y, diagonalMm * MM),
    y: divideHalfUp(apex.x * frontRight.y + apex.y * frontRight.x, diagonalMm * MM),
  };
  return [
    createCorner(0, 0, 'back', 'widthMm'),
    createCorner(widthMm, 0, 'right', 'outline.rightDepthMm'),
    { ...frontRight, side: 'front', field: 'outline.frontWidthMm' },
    { ...frontLeft, side: 'left', field: 'depthMm' },
  ];
}

/** The corners, clockwise from the back edge; null when the measurements do not close. */
export function findCorners(design: Design): Corner[] | null {
  const { widthMm, depthMm, outline } = design;
  switch (outline.shape) {
    case 'rectangle':
      return [
        createCorner(0, 0, 'back', 'widthMm'),
        createCorner(widthMm, 0, 'right', 'depthMm'),
        createCorner(widthMm, depthMm, 'front', 'widthMm'),
        createCorner(0, depthMm, 'left', 'depthMm'),
      ];
    case 'trapezoid':
      return [
        createCorner(0, 0, 'back', 'widthMm'),
        createCorner(widthMm, 0, 'right', 'outline.rightDepthMm'),
        createCorner(widthMm, outline.rightDepthMm, 'front'),
        createCorner(0, depthMm, 'left', 'depthMm'),
      ];
    case 'l':
      return listLCorners(design, outline);
    case 'u':
      return listUCorners(design, outline);
    case 'quadrilateral':
      return findQuadrilateralCorners(design, outline);
  }
}
