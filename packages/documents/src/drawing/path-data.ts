import type { Point2 } from '@pergola/engine';

import type { Contour, Label } from './drawing';

export const DASH_PATTERN = '5 3';

function formatPoint({ x, y }: Point2, precision: number): string {
  return `${Math.round(x * precision) / precision} ${Math.round(y * precision) / precision}`;
}

function getContourData({ points, isClosed, repeat }: Contour): string {
  const [first, ...rest] = points.map(({ x, y }) => ({
    x: Math.round(x * 100) / 100,
    y: Math.round(y * 100) / 100,
  }));
  if (first === undefined) return '';
  let outline = '';
  let pen = first;
  for (const point of rest) {
    outline += `l${formatPoint({ x: point.x - pen.x, y: point.y - pen.y }, 100)}`;
    pen = point;
  }
  if (isClosed) {
    outline += 'z';
    pen = first;
  }
  const data = `M${formatPoint(first, 100)}${outline}`;
  if (repeat === undefined) return data;

  // Relative commands make every copy the same text, so a row of 300 slats costs one `repeat`.
  const move = { x: first.x + repeat.step.x - pen.x, y: first.y + repeat.step.y - pen.y };
  return data + `m${formatPoint(move, 10_000)}${outline}`.repeat(repeat.count - 1);
}

/** The `d` attribute of an SVG path. */
export function getPathData(contours: Contour[]): string {
  return contours.map(getContourData).join('');
}

/** The SVG transform that moves the origin to the label's centre, with x along its text. */
export function getLabelTransform({ centre, angleDeg }: Label): string {
  return `translate(${formatPoint(centre, 100)}) rotate(${angleDeg.toFixed(1)})`;
}
