import { hash } from 'node:crypto';

import { expect, test } from 'vitest';

import { MIGRATIONS } from '.';

// A database that has run a migration never runs it again, so an edit would not reach it.
const PINNED_HASHES = {
  '0001-core': '96e14a5e4f26a09d',
  '0002-accounts': 'cf277da8062457d4',
  '0003-catalog': 'f263bb2e06d2b9d0',
  '0004-projects': 'd5675c9b31f8192d',
  '0005-templates': '95ae0c536500aaab',
  '0006-snapshots': '5b560affab3fb8d7',
  '0007-quotes': '13e6d0ff7354163c',
  '0008-customer-links': '1009bac6aeec40aa',
  '0009-workshop': 'b1395aaca9db7621',
  '0010-billing': '2f4361a0213d2b1e',
};

test('no migration has been edited since its hash was pinned', () => {
  const hashes = Object.entries(MIGRATIONS).map(([name, script]) => [
    name,
    hash('sha256', script).slice(0, 16),
  ]);
  expect(Object.fromEntries(hashes)).toEqual(PINNED_HASHES);
});
