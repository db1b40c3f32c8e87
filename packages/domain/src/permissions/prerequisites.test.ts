import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PERMISSIONS, type Permission } from './permissions';
import { addPermission, getMissingPrerequisites, removePermission } from './prerequisites';

test('there are 30 distinct permissions', () => {
  expect(new Set(PERMISSIONS).size).toBe(30);
});

test('quoting brings the views of projects, the bill of quantities and quotes', () => {
  expect(addPermission([], 'quotes.create')).toEqual([
    'project.view',
    'boq.view',
    'quotes.view',
    'quotes.create',
  ]);
});

test('a team change needs team.manage but no project permission', () => {
  expect(getMissingPrerequisites(['team.delete'])).toEqual(['team.view', 'team.manage']);
});

test('removing a permission removes those that need it', () => {
  expect(removePermission(addPermission([], 'quotes.create'), 'boq.view')).toEqual([
    'project.view',
    'quotes.view',
  ]);
});

test('no sequence of toggles leaves a prerequisite missing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PERMISSIONS), { size: 'medium' }), (toggles) => {
      let permissions: Permission[] = [];
      for (const permission of toggles) {
        const toggle = permissions.includes(permission) ? removePermission : addPermission;
        permissions = toggle(permissions, permission);
      }
      expect(getMissingPrerequisites(permissions)).toEqual([]);
    }),
  );
});
