import { getCyclic } from '../geometry/polygon';
import type { Placement } from '../model/assembly';
import type { PieceSolid, Point2, Point3 } from '../model/geometry';
import { addScaled, getDotProduct } from './vectors';

export type Prism = Pick<PieceSolid, 'outline' | 'startFace' | 'endFace'>;

/** A square cut: nothing remains beyond `limit` in the direction `outward`. */
interface Trim {
  face: 'startFace' | 'endFace';
  outward: Point3;
  limit: number;
}

/** Adds a vertex on each side of `outline` along which `excesses`, one for each vertex, change sign. */
function splitSides(outline: Point2[], excesses: number[]): Point2[] {
  return outline.flatMap((from, index) => {
    const to = getCyclic(outline, index + 1);
    const fromExcess = getCyclic(excesses, index);
    const toExcess = getCyclic(excesses, index + 1);
    if (fromExcess * toExcess >= 0) return [from];
    const share = fromExcess / (fromExcess - toExcess);
    return [from, { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }];
  });
}

/** The prism that `extrude` makes of `outline`, with the tips of its mitres cut off square. */
export function trimTips(
  outline: Point2[],
  extrude: (outline: Point2[]) => Prism,
  axis: Point3,
  trimMm: NonNullable<Placement['tipTrimMm']>,
): Prism {
  let prism = extrude(outline);
  const trims: Trim[] = [];
  for (const end of ['start', 'end'] as const) {
    if (trimMm[end] === 0) continue;
    const face = `${end}Face` as const;
    const outward = end === 'end' ? axis : { x: -axis.x, y: -axis.y, z: -axis.z };
    const offsets = prism[face].map((point) => getDotProduct(point, outward));
    const limit = Math.max(...offsets) - trimMm[end];
    prism = extrude(
      splitSides(
        prism.outline,
        offsets.map((offset) => offset - limit),
      ),
    );
    trims.push({ face, outward, limit });
  }
  for (const { face, outward, limit } of trims) {
    prism[face] = prism[face].map((point) =>
      addScaled(point, outward, Math.min(0, limit - getDotProduct(point, outward))),
    );
  }
  return prism;
}
