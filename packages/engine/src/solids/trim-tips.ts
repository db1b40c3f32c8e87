import { getCyclic } from '../geometry/polygon';
import type { TipTrim } from '../model/assembly';
import type { PieceSolid, Point2, Point3 } from '../model/geometry';
import { addScaled, getDotProduct } from './vectors';

export type Prism = Pick<PieceSolid, 'outline' | 'startFace' | 'endFace'>;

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

/** The prism that `extrude` makes of `outline` along `axis`, with the tips of its mitres cut off. */
export function trimTips(
  outline: Point2[],
  extrude: (outline: Point2[]) => Prism,
  axis: Point3,
  trims: TipTrim[],
): Prism {
  let prism = extrude(outline);
  const cuts = trims.map(({ end, lengthMm, normal }) => {
    const face = `${end}Face` as const;
    const tipOffset = Math.max(...prism[face].map((point) => getDotProduct(point, normal)));
    const limit = tipOffset - lengthMm * Math.abs(getDotProduct(axis, normal));
    return { face, normal, getExcess: (point: Point3): number => getDotProduct(point, normal) - limit };
  });
  for (const { face, getExcess } of cuts)
    prism = extrude(splitSides(prism.outline, prism[face].map(getExcess)));
  for (const { face, normal, getExcess } of cuts) {
    prism[face] = prism[face].map((point) =>
      addScaled(point, axis, -Math.max(0, getExcess(point)) / getDotProduct(axis, normal)),
    );
  }
  return prism;
}
