/** A signature's points are whole numbers inside this box, with y down. */
export const SIGNATURE_BOX = { width: 1000, height: 400 };
export const SIGNATURE_LIMITS = { maxStrokeCount: 100, minPointCount: 4, maxPointCount: 5000 };

export interface SignaturePoint {
  x: number;
  y: number;
}

/** The strokes of a handwritten signature. */
export type Signature = SignaturePoint[][];

export function countSignaturePoints(signature: Signature): number {
  return signature.reduce((count, stroke) => count + stroke.length, 0);
}

function toBoxUnits(fraction: number, boxSize: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * boxSize);
}

/** Scales `position` on a pad of `padSize` to the box. A position outside the pad is clamped to its edge. */
export function toSignaturePoint(
  position: { x: number; y: number },
  padSize: { width: number; height: number },
): SignaturePoint {
  return {
    x: toBoxUnits(position.x / padSize.width, SIGNATURE_BOX.width),
    y: toBoxUnits(position.y / padSize.height, SIGNATURE_BOX.height),
  };
}

/** SVG path data. With round line caps, a stroke of one point is drawn as a dot. */
export function buildSignaturePath(signature: Signature): string {
  return signature
    .flatMap((stroke) => stroke.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}l0 0` : `L${x} ${y}`)))
    .join('');
}
