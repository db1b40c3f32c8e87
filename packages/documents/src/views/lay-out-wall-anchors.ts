import type { Edge, Point2, WallAnchor } from '@pergola/engine';

import { Canvas, fitScale, LINE_WIDTHS, type Viewport } from '../drawing/canvas';
import { addRunningDimension, RUNNING_DIMENSION_DEPTH_EM } from '../drawing/dimensions';
import type { Drawing } from '../drawing/drawing';
import { createPolygon, getBoxCorners } from '../drawing/polygon';

const MARGIN_EM = { width: 6, height: 0 };
const STRIP_HEIGHT_EM = 1.4;
const ROW_PITCH_EM = STRIP_HEIGHT_EM + RUNNING_DIMENSION_DEPTH_EM + 1.5;
const ANCHOR_SIZE = { width: 5, height: 5 };
const DIAGONAL = { x: Math.SQRT1_2, y: Math.SQRT1_2 };

export function getWallName(edgeIndex: number): string {
  return `W${edgeIndex + 1}`;
}

export function addAnchors(canvas: Canvas, centres: Point2[]): void {
  const diamonds = centres.map((centre) => createPolygon(getBoxCorners(centre, ANCHOR_SIZE, DIAGONAL)));
  canvas.addShape({ layer: 'walls', fill: 'accent' }, diamonds);
  for (const { points } of diamonds) canvas.reserveArea(points);
}

/** One wall seen from under the pergola: a strip for each level of anchors, measured from its left end. */
export function layOutWallAnchors(wall: Edge, anchors: WallAnchor[], viewport: Viewport): Drawing {
  const { fontSize } = viewport;
  const canvas = new Canvas(fitScale({ width: wall.lengthMm, height: 1 }, viewport, MARGIN_EM), fontSize);
  const strip = { width: wall.lengthMm * canvas.scale, height: STRIP_HEIGHT_EM * fontSize };
  const levelsMm = [...new Set(anchors.map((anchor) => Math.round(anchor.point.z)))].sort((a, b) => b - a);

  levelsMm.forEach((levelMm, index) => {
    const y = index * ROW_PITCH_EM * fontSize;
    const offsetsMm = anchors
      .filter(({ point }) => Math.round(point.z) === levelMm)
      .map(({ offsetMm }) => offsetMm);
    canvas.addShape({ layer: 'walls', fill: 'shade', stroke: 'ink', strokeWidth: LINE_WIDTHS.regular }, [
      createPolygon(getBoxCorners({ x: strip.width / 2, y }, strip)),
    ]);
    addAnchors(
      canvas,
      offsetsMm.map((offsetMm) => ({ x: offsetMm * canvas.scale, y })),
    );
    addRunningDimension(canvas, {
      origin: { x: 0, y: y + strip.height },
      direction: { x: 1, y: 0 },
      side: { x: 0, y: 1 },
      offsetsMm: [...offsetsMm, wall.lengthMm],
    });
    canvas.addLabel({ text: `+${levelMm}`, centre: { x: -2.2 * fontSize, y } });
  });
  return canvas.finish();
}
