import { KERF_MM, type MarkedBar } from '@pergola/engine';

import { LINE_WIDTHS } from '../drawing/canvas';
import type { Contour, Drawing, Label } from '../drawing/drawing';
import { createHatch } from '../drawing/hatch';
import { measureLabel } from '../drawing/label';
import { createPolygon, getBoxCorners } from '../drawing/polygon';
import type { CutRun } from './bar-group';

const STROKE_MARGIN = 1;

interface BarScale {
  /** The width of a bar of `longestStockMm`; shorter bars are drawn to the same scale. */
  width: number;
  height: number;
  fontSize: number;
  longestStockMm: number;
}

/**
 * The bar's height is exaggerated, so a mitre is drawn at its true angle only where the piece has room.
 * Angles of opposite signs lean the same way.
 */
function drawPiece(run: CutRun, left: number, width: number, height: number): Contour {
  const [startInset = 0, endInset = 0] = run.endAnglesDeg.map((angleDeg) => {
    const inset = Math.tan((Number(angleDeg) * Math.PI) / 180) * height;
    return Math.sign(inset) * Math.min(Math.abs(inset), width / 4);
  });
  const points = [
    { x: left + Math.max(startInset, 0), y: 0 },
    { x: left + width - Math.max(endInset, 0), y: 0 },
    { x: left + width + Math.min(endInset, 0), y: height },
    { x: left - Math.min(startInset, 0), y: height },
  ];
  return { points, isClosed: true, mark: run.mark };
}

/** The mark and length where both fit on the piece, else the mark alone, else nothing. */
function labelPiece(run: CutRun, left: number, width: number, { height, fontSize }: BarScale): Label[] {
  const centre = { x: left + width / 2, y: height / 2 };
  return [`${run.mark} · ${run.lengthMm}`, run.mark]
    .map((text): Label => ({
      layer: 'marks',
      text,
      centre,
      angleDeg: 0,
      fontSize,
      color: 'ink',
      isTag: false,
    }))
    .filter((label) => measureLabel(label).width <= width)
    .slice(0, 1);
}

/** A bar to scale, with its pieces in cutting order and its waste hatched. */
export function layOutBar(bar: MarkedBar, runs: CutRun[], endTrimMm: number, barScale: BarScale): Drawing {
  const height = barScale.height - 2 * STROKE_MARGIN;
  const scale = (barScale.width - 2 * STROKE_MARGIN) / barScale.longestStockMm;
  const pieces: Contour[] = [];
  const labels: Label[] = [];
  // An offcut from the rack is not trimmed again, and so may have no room for the trim.
  const spareMm = bar.cutsMm.reduce((rest, cutMm) => rest - cutMm - KERF_MM, bar.stockMm + KERF_MM);
  let left = Math.min(endTrimMm, spareMm) * scale;
  for (const run of runs) {
    for (let index = 0; index < run.count; index++) {
      pieces.push(drawPiece(run, left, run.lengthMm * scale, height));
      labels.push(...labelPiece(run, left, run.lengthMm * scale, { ...barScale, height }));
      left += (run.lengthMm + KERF_MM) * scale;
    }
  }

  const width = bar.stockMm * scale;
  const stock = [
    createPolygon(getBoxCorners({ x: width / 2, y: height / 2 }, { width, height })),
    ...createHatch({ x: 0, y: height }, { x: width, y: height }, height),
  ];
  return {
    bounds: { x: -STROKE_MARGIN, y: -STROKE_MARGIN, width: barScale.width, height: barScale.height },
    scale,
    shapes: [
      { layer: 'frame', stroke: 'muted', strokeWidth: LINE_WIDTHS.hairline, contours: stock },
      { layer: 'frame', fill: 'shade', stroke: 'ink', strokeWidth: LINE_WIDTHS.regular, contours: pieces },
    ],
    labels,
  };
}
