import { getBounds, type Rect } from '@pergola/documents/drawing';
import type { Point2 } from '@pergola/engine';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '../../ui';

export const RING_RADIUS = 13;

const STROKE_WIDTH = 1.5;
const HALF_RING = `a${RING_RADIUS} ${RING_RADIUS} 0 0 0`;
const RING = `m${-RING_RADIUS} 0${HALF_RING} ${2 * RING_RADIUS} 0${HALF_RING} ${-2 * RING_RADIUS} 0`;

/** Grows a drawing's bounds to hold the rings around `centres`. */
export function includeRings({ x, y, width, height }: Rect, centres: Point2[]): Rect {
  const ringCorners = centres.flatMap((centre) => [
    { x: centre.x - RING_RADIUS - STROKE_WIDTH, y: centre.y - RING_RADIUS - STROKE_WIDTH },
    { x: centre.x + RING_RADIUS + STROKE_WIDTH, y: centre.y + RING_RADIUS + STROKE_WIDTH },
  ]);
  return getBounds([{ x, y }, { x: x + width, y: y + height }, ...ringCorners]);
}

/** Marks posts as draggable, with one path for all of them. `centres` are in drawing units. */
export function PostRings({ centres }: { centres: Point2[] }): ReactNode {
  const { accent } = useColors();
  const pathData = centres.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${RING}`).join('');
  return <Path testID="post-rings" d={pathData} fill="none" stroke={accent} strokeWidth={STROKE_WIDTH} />;
}
