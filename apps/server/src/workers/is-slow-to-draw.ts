import type { Assembly } from '@pergola/engine';

/** Drawing time grows with the square of the piece count. Up to here it is less than a worker's start-up time. */
const MAX_INLINE_PIECE_COUNT = 200;

/** Whether `assemblies` must be drawn on a worker thread. */
export function isSlowToDraw(assemblies: Assembly[]): boolean {
  const pieceCount = assemblies.flatMap(({ parts }) => parts).reduce((sum, part) => sum + part.count, 0);
  return pieceCount > MAX_INLINE_PIECE_COUNT;
}
