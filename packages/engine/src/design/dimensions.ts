import { divideDown, getSquareRoot } from '../geometry/fixed-point';
import type { Design, DimensionField, Outline, OutlineShape } from '../model/design';
import { DESIGN_LIMITS, MIN_ARM_MM } from './limits';

const OUTLINE_PREFIX = 'outline.';
const DEFAULT_SIZE_STEP_MM = 100;

function isOutlineField(field: DimensionField): field is Extract<DimensionField, `outline.${string}`> {
  return field.startsWith(OUTLINE_PREFIX);
}

/** The measurement in millimetres; null when the design's outline has no such field. */
export function getDimension(design: Design, field: DimensionField): number | null {
  if (!isOutlineField(field)) return design[field];
  const value: unknown = Reflect.get(design.outline, field.slice(OUTLINE_PREFIX.length));
  return typeof value === 'number' ? value : null;
}

export function setDimension(design: Design, field: DimensionField, valueMm: number): Design {
  if (!isOutlineField(field)) return { ...design, [field]: valueMm };
  if (getDimension(design, field) === null) return design;
  return { ...design, outline: { ...design.outline, [field.slice(OUTLINE_PREFIX.length)]: valueMm } };
}

function getRoundThirdMm(lengthMm: number): number {
  return Math.max(MIN_ARM_MM, divideDown(lengthMm, 3 * DEFAULT_SIZE_STEP_MM) * DEFAULT_SIZE_STEP_MM);
}

/** An outline of `shape` with starting measurements that suit the design's size. */
export function createOutline(shape: OutlineShape, size: Pick<Design, 'widthMm' | 'depthMm'>): Outline {
  const { min, max } = DESIGN_LIMITS.depthMm;
  const widthMm = Math.min(Math.max(size.widthMm, min), max);
  const depthMm = Math.min(Math.max(size.depthMm, min), max);
  const notch = { notchWidthMm: getRoundThirdMm(widthMm), notchDepthMm: getRoundThirdMm(depthMm) };
  switch (shape) {
    case 'rectangle':
      return { shape };
    case 'trapezoid': {
      const skewMm = Math.min(notch.notchWidthMm, notch.notchDepthMm);
      return { shape, rightDepthMm: depthMm + skewMm <= max ? depthMm + skewMm : depthMm - skewMm };
    }
    case 'l':
      return { shape, notchCorner: 'front-right', ...notch };
    case 'u':
      return { shape, notchSide: 'front', notchOffsetMm: notch.notchWidthMm, ...notch };
    case 'quadrilateral': {
      const diagonalMm = getSquareRoot(widthMm * widthMm + depthMm * depthMm);
      return { shape, rightDepthMm: depthMm, frontWidthMm: widthMm, diagonalMm };
    }
  }
}
