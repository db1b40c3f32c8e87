import { CALC_VERSION } from '..';
import { calculateDesign } from './calculate';
import { createSeededDesign } from './seeded-designs';

const SEEDED_DESIGN_COUNT = 1000;

/**
 * The SHA-256 of the lines that `writeSeededResults` gives, each followed by a newline. When results change,
 * raise `CALC_VERSION` and add its digest; never replace the digest of a released version.
 */
const DIGESTS_BY_VERSION: Record<string, string> = {
  '1.0.0': '7636ee1c78385a426285056d4fd00d91b93247a086bd2f67c5618e4d50b691f0',
};

export const EXPECTED_DIGEST = DIGESTS_BY_VERSION[CALC_VERSION];

/** Calculates the seeded designs. It uses no host API, so it runs in Node, Chromium and Hermes. */
export function writeSeededResults(writeLine: (json: string) => void): void {
  for (let seed = 0; seed < SEEDED_DESIGN_COUNT; seed++) {
    writeLine(JSON.stringify(calculateDesign(createSeededDesign(seed))));
  }
}
