import { createHash } from 'node:crypto';

import { expect, test } from 'vitest';

import { EXPECTED_DIGEST, writeSeededResults } from './testing/seeded-results';

test('1,000 seeded designs give the results pinned for this engine version', () => {
  const hash = createHash('sha256');
  writeSeededResults((json) => hash.update(`${json}\n`));

  expect(hash.digest('hex')).toBe(EXPECTED_DIGEST);
});
