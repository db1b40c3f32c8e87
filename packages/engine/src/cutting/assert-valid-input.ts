import type { CuttingInput } from '../model/cutting';

/** Fifty times the largest pergola. A plan lists every piece, so its memory grows with their count. */
const MAX_PIECE_COUNT = 1_000_000;

/** @throws RangeError that names the first invalid value. */
export function assertValidInput({ parts, stock, kerfMm, endTrimMm = 0 }: CuttingInput): void {
  for (const { lengthMm, count = 0 } of [...parts, ...stock]) {
    if (!Number.isInteger(lengthMm) || lengthMm <= 0)
      throw new RangeError(`lengthMm must be a positive integer, got ${lengthMm}`);
    if (!Number.isInteger(count) || count < 0)
      throw new RangeError(`count must be a non-negative integer, got ${count}`);
  }
  if (![kerfMm, endTrimMm].every((value) => Number.isInteger(value) && value >= 0)) {
    throw new RangeError(
      `kerfMm and endTrimMm must be non-negative integers, got ${kerfMm} and ${endTrimMm}`,
    );
  }
  const pieceCount = parts.reduce((sum, { count }) => sum + count, 0);
  if (Number.isNaN(pieceCount)) throw new RangeError('count is required in each of parts');
  if (pieceCount > MAX_PIECE_COUNT)
    throw new RangeError(`parts may hold at most ${MAX_PIECE_COUNT} pieces, got ${pieceCount}`);
}
