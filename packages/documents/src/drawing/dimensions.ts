import type { DimensionField, Point2 } from '@pergola/engine';

import type { Canvas } from './canvas';
import { getReadableAngleDeg, measureLabel } from './label';
import { getDistance, getNormal, getUnitVector, interpolatePoint, movePoint } from './vector';

const TICK_EM = 0.28;
const OVERSHOOT_EM = 0.35;
const TEXT_OFFSET_EM = 0.75;
export const RUNNING_PITCH_EM = 1.25;
const ALTERNATIVE_FRACTIONS = [0.35, 0.65, 0.25, 0.75, 0.15, 0.85];

function addTick(canvas: Canvas, point: Point2, direction: Point2): void {
  const slant = movePoint(direction, getNormal(direction), 1);
  const length = TICK_EM * canvas.fontSize;
  canvas.addTick(movePoint(point, slant, -length), movePoint(point, slant, length));
}

interface DimensionOptions {
  /** The measured points, in millimetres. */
  start: Point2;
  end: Point2;
  lengthMm: number;
  /** From the measured points to the dimension line, along `getNormal`, in drawing units. */
  offset: number;
  /** Where the figure stands along the line. The default is the middle. */
  labelFraction?: number;
  /** Shows the length as a tag on the line, which edits this field. */
  editedField?: DimensionField | null;
}

/** An aligned dimension with extension lines and oblique ticks. */
export function addDimension(canvas: Canvas, options: DimensionOptions): void {
  const { fontSize } = canvas;
  const { offset, editedField, labelFraction = 0.5 } = options;
  const direction = getUnitVector(options.start, options.end);
  const normal = getNormal(direction);
  const start = movePoint(canvas.fromMm(options.start), normal, offset);
  const end = movePoint(canvas.fromMm(options.end), normal, offset);
  for (const point of [start, end]) {
    addTick(canvas, point, direction);
    if (offset === 0) continue;
    const overshoot = OVERSHOOT_EM * fontSize;
    canvas.addDimensionLine(
      movePoint(point, normal, overshoot - offset),
      movePoint(point, normal, overshoot),
    );
  }

  const isTag = Boolean(editedField);
  const text = String(Math.round(options.lengthMm));
  const { width, height } = measureLabel({ text, fontSize, isTag });
  const labelPoint = interpolatePoint(start, end, labelFraction);
  const halfGap = width / 2 + 1;
  const isOnLine = isTag && getDistance(start, labelPoint) > halfGap + TICK_EM * fontSize;
  if (isOnLine) {
    canvas.addDimensionLine(start, movePoint(labelPoint, direction, -halfGap));
    canvas.addDimensionLine(movePoint(labelPoint, direction, halfGap), end);
  } else {
    canvas.addDimensionLine(start, end);
  }

  const textOffset = isTag ? height : TEXT_OFFSET_EM * fontSize;
  const pointsOnLine = [
    ...ALTERNATIVE_FRACTIONS.map((fraction) => interpolatePoint(start, end, fraction)),
    movePoint(labelPoint, normal, OVERSHOOT_EM * fontSize),
  ];
  canvas.addLabel({
    text,
    centre: isOnLine ? labelPoint : movePoint(labelPoint, normal, textOffset),
    alternatives: pointsOnLine.map((point) => movePoint(point, normal, textOffset)),
    target: labelPoint,
    angleDeg: getReadableAngleDeg(direction),
    ...(editedField && { field: editedField, isTag, color: 'accent' }),
  });
}

/** Moves sorted positions apart until they are `pitch` apart, centring each crowded run on its own mean. */
function spreadPositions(positions: number[], pitch: number): number[] {
  const runs: { first: number; count: number }[] = [];
  for (const position of positions) {
    let run = { first: position, count: 1 };
    for (let last = runs.at(-1); last && last.first + last.count * pitch > run.first; last = runs.at(-1)) {
      runs.pop();
      const count = last.count + run.count;
      run = {
        first: (last.first * last.count + (run.first - last.count * pitch) * run.count) / count,
        count,
      };
    }
    runs.push(run);
  }
  return runs.flatMap(({ first, count }) =>
    Array.from({ length: count }, (_, index) => first + index * pitch),
  );
}

/** The room that a running dimension's figures take beside its line. */
export const RUNNING_DIMENSION_DEPTH_EM = 4.4;

interface RunningDimensionOptions {
  /** The point of the dimension line that reads zero, in drawing units. */
  origin: Point2;
  direction: Point2;
  /** The unit vector from the line towards its figures. */
  side: Point2;
  offsetsMm: number[];
}

/** Distances from one origin, as they read on a tape that is hooked there. */
export function addRunningDimension(canvas: Canvas, options: RunningDimensionOptions): void {
  const { fontSize, scale } = canvas;
  const { origin, direction, side } = options;
  const offsetsMm = [...new Set([0, ...options.offsetsMm.map(Math.round)])].sort((a, b) => a - b);
  const positions = offsetsMm.map((offsetMm) => offsetMm * scale);
  const labelPositions = spreadPositions(positions, RUNNING_PITCH_EM * fontSize);
  canvas.addDimensionLine(
    movePoint(origin, direction, Math.min(...positions)),
    movePoint(origin, direction, Math.max(...positions)),
  );

  offsetsMm.forEach((offsetMm, index) => {
    const text = String(offsetMm);
    const point = movePoint(origin, direction, offsetMm * scale);
    const leaderEnd = movePoint(
      movePoint(origin, direction, labelPositions[index] ?? 0),
      side,
      0.8 * fontSize,
    );
    addTick(canvas, point, direction);
    canvas.addDimensionLine(movePoint(point, side, -0.6 * fontSize), point);
    canvas.addDimensionLine(point, leaderEnd);
    const centre = movePoint(leaderEnd, side, measureLabel({ text, fontSize, isTag: false }).width / 2 + 1);
    canvas.addLabel({
      text,
      centre,
      alternatives: [1, -1].map((sign) => movePoint(centre, direction, sign * TEXT_OFFSET_EM * fontSize)),
      target: leaderEnd,
      angleDeg: getReadableAngleDeg(side),
    });
  });
}
