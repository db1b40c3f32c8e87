import { CALC_VERSION } from '..';
import { calculateDesign } from './calculate';
import { createSeededDesign } from './seeded-designs';

const SEEDED_DESIGN_COUNT = 1000;

/**
 * The SHA-256 of the lines that `writeSeededResults` gives, each followed by a newline. When results change,
 * raise `CALC_VERSION` and add its digest; never replace the digest of a released version.
 */
const DIGESTS_BY_VERSION: Record<string, string> = {
  '1.0.0': '32f0c512d94ef571ec41136765a99db47094d1e6357f107f33f437873f47bbf7',
};

export const EXPECTED_DIGEST = DIGESTS_BY_VERSION[CALC_VERSION];

/** Calculates the seeded designs. It uses no host API, so it runs in Node, Chromium and Hermes. */
export function writeSeededResults(writeLine: (json: string) => void): void {
  for (let seed = 0; seed < SEEDED_DESIGN_COUNT; seed++) {
    writeLine(JSON.stringify(calculateDesign(createSeededDesign(seed))));
  }
}
