import type { Point2 } from '@pergola/engine';

import { LINE_WIDTHS, type Canvas } from './canvas';
import type { Contour } from './drawing';
import { createLine, createPolygon } from './polygon';
import { getDistance, getNormal, getUnitVector, movePoint, scalePoint } from './vector';

const HATCH_PITCH = 6;

const WALL_THICKNESS_EM = 0.8;

/** Lines at 45° across the band that lies along `getNormal` of start to end. */
export function createHatch(start: Point2, end: Point2, thickness: number): Contour[] {
  const direction = getUnitVector(start, end);
  const normal = getNormal(direction);
  const length = getDistance(start, end);
  const lines: Contour[] = [];
  let position = HATCH_PITCH - thickness;
  while (position < length) {
    const depths = [Math.max(0, -position), Math.min(thickness, length - position)];
    const ends = depths.map((depth) =>
      movePoint(movePoint(start, direction, position + depth), normal, depth),
    );
    // The lines that neither end of the band shortens are one repeated contour.
    const count = position < 0 ? 1 : Math.max(1, Math.ceil((length - thickness - position) / HATCH_PITCH));
    const repeat = count > 1 ? { count, step: scalePoint(direction, HATCH_PITCH) } : undefined;
    lines.push({ ...createLine(...ends), repeat });
    position += count * HATCH_PITCH;
  }
  return lines;
}

/** Draws walls or ground in section. Each face is in millimetres, and has the solid along its `getNormal`. */
export function addSolidFaces(canvas: Canvas, facesMm: { start: Point2; end: Point2 }[]): void {
  const thickness = WALL_THICKNESS_EM * canvas.fontSize;
  const faces = facesMm.map(({ start, end }) => [canvas.fromMm(start), canvas.fromMm(end)] as const);
  canvas.addShape(
    { layer: 'walls', fill: 'shade' },
    faces.map(([start, end]) => {
      const normal = getNormal(getUnitVector(start, end));
      return createPolygon([
        start,
        end,
        movePoint(end, normal, thickness),
        movePoint(start, normal, thickness),
      ]);
    }),
  );
  canvas.addShape(
    { layer: 'walls', stroke: 'muted', strokeWidth: LINE_WIDTHS.hairline },
    faces.flatMap(([start, end]) => createHatch(start, end, thickness)),
  );
  canvas.addShape(
    { layer: 'walls', stroke: 'ink', strokeWidth: LINE_WIDTHS.heavy },
    faces.map((face) => createLine(...face)),
  );
}
