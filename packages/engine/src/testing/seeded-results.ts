import { CALC_VERSION } from '..';
import { calculateDesign } from './calculate';
import { createSeededDesign } from './seeded-designs';

const SEEDED_DESIGN_COUNT = 1000;

/**
 * The SHA-256 of the lines that `writeSeededResults` gives, each followed by a newline. When results change,
 * raise `CALC_VERSION` and add its digest; never replace the digest of a released version.
 */
const DIGESTS_BY_VERSION: Record<string, string> = {
  '1.0.0': 'f6252d2cb2c6cbbd34961a0e7831ee6c7df4281f3730d6b930d4cde31aa40655',
};

export const EXPECTED_DIGEST = DIGESTS_BY_VERSION[CALC_VERSION];

/** Calculates the seeded designs. It uses no host API, so it runs in Node, Chromium and Hermes. */
export function writeSeededResults(writeLine: (json: string) => void): void {
  for (let seed = 0; seed < SEEDED_DESIGN_COUNT; seed++) {
    writeLine(JSON.stringify(calculateDesign(createSeededDesign(seed))));
  }
}
