import { expect, test } from 'vitest';

import { SYSTEM_ROLE_KEYS, SYSTEM_ROLES } from '../permissions';
import { assertUsableRole, CAPABILITIES, hasCapability } from './role-rules';

test.for(SYSTEM_ROLE_KEYS)('the built-in %s role could be saved as a custom one', (key) => {
  expect(() => assertUsableRole(SYSTEM_ROLES[key].permissions)).not.toThrow();
});

test('a role that opens no screen is refused', () => {
  expect(() => assertUsableRole(['team.view'])).toThrow('role-opens-nothing');
});

test.for([
  ['owner', ['quote', 'manufacture', 'invoice']],
  ['sales', ['quote']],
  ['production', ['manufacture']],
  ['bookkeeper', ['invoice']],
] as const)('the %s role may %j', ([key, expected]) => {
  expect(CAPABILITIES.filter((capability) => hasCapability(SYSTEM_ROLES[key], capability))).toEqual(expected);
});
