import type { Cassette, CassetteAngle, CassetteSlatRow, Point2 } from '@pergola/engine';

import { Canvas, fitScale, LINE_WIDTHS, type Viewport } from '../drawing/canvas';
import { addDimension, addRunningDimension, RUNNING_PITCH_EM } from '../drawing/dimensions';
import type { Contour, Drawing } from '../drawing/drawing';
import { getBounds, getBoxCorners } from '../drawing/polygon';
import { getDistance, getUnitVector, interpolatePoint } from '../drawing/vector';
import { DIMENSION_OFFSET_EM } from '../plan/add-edge-dimensions';

const MARGIN_EM = { width: 11, height: 5 };
const MARK_FRACTIONS = [0.3, 0.7, 0.15, 0.85];

/** A cassette must fit its bay, so its sizes round down as its parts' do. Coordinates have 3 decimal places. */
function roundDownMm(lengthMm: number): number {
  return Math.floor(lengthMm + 0.001);
}

function getAngleCorners({ start, end, widthMm }: CassetteAngle): Point2[] {
  const size = { width: getDistance(start, end), height: widthMm };
  return getBoxCorners(interpolatePoint(start, end, 0.5), size, getUnitVector(start, end));
}

function getSlatPoint(row: CassetteSlatRow, slatIndex: number, fraction: number): Point2 {
  return { x: row.x + row.lengthMm * fraction, y: row.y + slatIndex * row.pitchMm + row.widthMm / 2 };
}

function drawSlatRow(canvas: Canvas, row: CassetteSlatRow): Contour {
  const corners = getBoxCorners(getSlatPoint(row, 0, 0.5), { width: row.lengthMm, height: row.widthMm });
  return {
    points: corners.map((corner) => canvas.fromMm(corner)),
    isClosed: true,
    mark: row.mark,
    repeat: { count: row.count, step: canvas.fromMm({ x: 0, y: row.pitchMm }) },
  };
}

/** The y at which a tape is hooked: the upper end of the leftmost angle. */
export function getJigDatumMm({ angles }: Cassette): number {
  const leftAngle = [...angles].sort((first, second) => first.start.x - second.start.x)[0];
  return leftAngle ? Math.min(leftAngle.start.y, leftAngle.end.y) : 0;
}

/** All of `items`, or every nth and the last where there are more than `maxCount`. */
function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

/** The tape reading at the near edge of every slat. */
function listSlatOffsetsMm(cassette: Cassette): number[] {
  const datumMm = getJigDatumMm(cassette);
  return cassette.slats
    .flatMap((row) => Array.from({ length: row.count }, (_, index) => row.y + index * row.pitchMm - datumMm))
    .sort((a, b) => a - b);
}

function addMarks(canvas: Canvas, { slats, angles }: Cassette): void {
  for (const { mark, start, end } of angles) {
    canvas.addTag({ text: mark, centre: canvas.fromMm(interpolatePoint(start, end, 0.25)) });
  }
  for (const row of slats) {
    const getPoint = (fraction: number): Point2 =>
      canvas.fromMm(getSlatPoint(row, Math.floor(row.count / 2), fraction));
    canvas.addTag({
      text: `${row.mark} · ${row.lengthMm}`,
      centre: getPoint(0.5),
      alternatives: MARK_FRACTIONS.map(getPoint),
    });
  }
}

/** A cassette as it lies on the jig. */
export function layOutJig(cassette: Cassette, viewport: Viewport): Drawing {
  const { fontSize } = viewport;
  const scale = fitScale({ width: cassette.widthMm, height: cassette.lengthMm }, viewport, MARGIN_EM);
  const canvas = new Canvas(scale, fontSize);
  const style = { layer: 'roof', stroke: 'ink', strokeWidth: LINE_WIDTHS.hairline } as const;
  const angles = cassette.angles.map((angle) => ({
    points: getAngleCorners(angle).map((corner) => canvas.fromMm(corner)),
    isClosed: true,
    mark: angle.mark,
  }));
  canvas.addShape({ ...style, fill: 'muted' }, angles);
  canvas.addShape(
    { ...style, fill: 'shade' },
    cassette.slats.map((row) => drawSlatRow(canvas, row)),
  );

  const { x, y, width, height } = getBounds(cassette.angles.flatMap(getAngleCorners));
  const offset = DIMENSION_OFFSET_EM * fontSize;
  const topRight = { x: x + width, y };
  addDimension(canvas, { start: { x, y }, end: topRight, lengthMm: roundDownMm(width), offset });
  addDimension(canvas, {
    start: topRight,
    end: { ...topRight, y: y + height },
    lengthMm: roundDownMm(height),
    offset,
  });
  const maxLabelCount = (cassette.lengthMm * scale) / (RUNNING_PITCH_EM * fontSize);
  addRunningDimension(canvas, {
    origin: { x: x * scale - offset, y: getJigDatumMm(cassette) * scale },
    direction: { x: 0, y: 1 },
    side: { x: -1, y: 0 },
    offsetsMm: sampleEvenly(listSlatOffsetsMm(cassette), maxLabelCount),
  });
  addMarks(canvas, { ...cassette, slats: sampleEvenly(cassette.slats, maxLabelCount) });
  return canvas.finish();
}
