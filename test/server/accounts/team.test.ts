import { authRoutes } from '@pergola/api/routes/auth';
import { teamRoutes } from '@pergola/api/routes/team';
import { PERMISSIONS, PERMISSIONS_BY_AREA } from '@pergola/domain/permissions';
import { describe, expect } from 'vitest';

import { assignCustomRole, createEmail, findMember } from '../../support/accounts';
import { expectProblem } from '../../support/expect-problem';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

async function getMemberParams(api, company, role) {
  return { memberId: (await findMember(api, company.getEmail(role))).id };
}

async function signInWith(company, permissions) {
  const role = await assignCustomRole(company, permissions);
  return { role, api: await company.signIn('sales') };
}

function transferOwnership(api, company, memberId) {
  return api.call(teamRoutes.transferOwnership, {
    body: { memberId, formerOwnerRoleId: company.roleIds.sales },
  });
}

async function getRoleKey(api) {
  return (await api.call(authRoutes.getAccount)).memberships[0].role.systemKey;
}

describe('nobody grants a permission that they lack', () => {
  const MANAGER = ['project.view', ...PERMISSIONS_BY_AREA.team];

  test('by inviting', async ({ company }) => {
    const { api } = await signInWith(company, MANAGER);
    const body = { email: createEmail(), roleId: company.roleIds.sales };
    await expectProblem(api.call(teamRoutes.inviteMember, { body }), 'permission-not-held');
  });

  test('by resending an invitation', async ({ company }) => {
    const owner = await company.signIn('owner');
    const body = { email: createEmail(), roleId: company.roleIds.sales };
    const { id: memberId } = await owner.call(teamRoutes.inviteMember, { body });
    const { api } = await signInWith(company, MANAGER);
    await expectProblem(
      api.call(teamRoutes.resendInvitation, { params: { memberId } }),
      'permission-not-held',
    );
  });

  test('by assigning a role', async ({ company }) => {
    const { api } = await signInWith(company, MANAGER);
    const input = {
      params: await getMemberParams(api, company, 'sales'),
      body: { roleId: company.roleIds.sales },
    };
    await expectProblem(api.call(teamRoutes.changeMemberRole, input), 'permission-not-held');
  });

  test('by creating a role', async ({ company }) => {
    const { api } = await signInWith(company, MANAGER);
    const body = { name: 'Reader', permissions: ['project.view', 'quotes.view'] };
    await expectProblem(api.call(teamRoutes.createRole, { body }), 'permission-not-held');
  });

  test('by editing their own role', async ({ company }) => {
    const { api, role } = await signInWith(company, MANAGER);
    const input = {
      params: { roleId: role.id },
      body: { name: role.name, permissions: [...MANAGER, 'boq.view'] },
    };
    await expectProblem(api.call(teamRoutes.updateRole, input), 'permission-not-held');
  });
});

describe('the owner', () => {
  test('cannot be removed', async ({ company }) => {
    const { api } = await signInWith(company, PERMISSIONS);
    const params = await getMemberParams(api, company, 'owner');
    await expectProblem(api.call(teamRoutes.removeMember, { params }), 'owner-protected');
    await expectProblem(api.call(teamRoutes.withdrawInvitation, { params }), 'not-found');
  });

  test('cannot be demoted, even by themselves', async ({ company }) => {
    const api = await company.signIn('owner');
    const input = {
      params: await getMemberParams(api, company, 'owner'),
      body: { roleId: company.roleIds.sales },
    };
    await expectProblem(api.call(teamRoutes.changeMemberRole, input), 'owner-protected');
  });

  test('cannot invite a second owner', async ({ company }) => {
    const api = await company.signIn('owner');
    const body = { email: createEmail(), roleId: company.roleIds.owner };
    await expectProblem(api.call(teamRoutes.inviteMember, { body }), 'owner-protected');
  });

  test('hands over ownership and takes the chosen role', async ({ company }) => {
    const [owner, successor] = [await company.signIn('owner'), await company.signIn('production')];
    const { memberId } = await getMemberParams(owner, company, 'production');
    await transferOwnership(owner, company, memberId);
    expect([await getRoleKey(owner), await getRoleKey(successor)]).toEqual(['sales', 'owner']);
  });

  test('cannot hand over to someone who has not joined', async ({ company }) => {
    const owner = await company.signIn('owner');
    const body = { email: createEmail(), roleId: company.roleIds.sales };
    const { id: memberId } = await owner.call(teamRoutes.inviteMember, { body });
    await expectProblem(transferOwnership(owner, company, memberId), 'not-found');
  });

  test('is one person after two concurrent handovers', async ({ server, company }) => {
    const owner = await company.signIn('owner');
    const successors = [
      await getMemberParams(owner, company, 'sales'),
      await getMemberParams(owner, company, 'production'),
    ];
    await Promise.allSettled(successors.map(({ memberId }) => transferOwnership(owner, company, memberId)));

    const owners = await server.services.database
      .selectFrom('members')
      .select('id as memberId')
      .where('roleId', '=', company.roleIds.owner)
      .execute();
    expect(owners).toEqual([expect.toBeOneOf(successors)]);
  });
});

describe('roles', () => {
  test('a change to a role holds from the next request', async ({ company }) => {
    const { api, role } = await signInWith(company, ['project.view', 'team.view']);
    await api.call(teamRoutes.listMembers);
    const input = { params: { roleId: role.id }, body: { name: role.name, permissions: ['project.view'] } };
    await (await company.signIn('owner')).call(teamRoutes.updateRole, input);
    await expectProblem(api.call(teamRoutes.listMembers), 'not-permitted');
  });

  test('a role is not saved without its prerequisites', async ({ company }) => {
    await expect(assignCustomRole(company, ['project.view', 'quotes.create'])).rejects.toMatchObject({
      code: 'role-prerequisite-missing',
      details: { permissions: 'boq.view, quotes.view' },
    });
  });

  test.for([' sales ', 'ייצור'])('the name "%s" is taken by a built-in role', async (name, { company }) => {
    const api = await company.signIn('owner');
    const body = { name, permissions: ['project.view'] };
    await expectProblem(api.call(teamRoutes.createRole, { body }), 'role-name-taken');
  });

  test('a built-in role cannot be changed', async ({ company }) => {
    const api = await company.signIn('owner');
    const input = {
      params: { roleId: company.roleIds.owner },
      body: { name: 'X', permissions: ['project.view'] },
    };
    await expectProblem(api.call(teamRoutes.updateRole, input), 'role-built-in');
  });

  test('a role can be deleted once its last member has been removed', async ({ company }) => {
    const params = { roleId: (await assignCustomRole(company, ['project.view'])).id };
    const api = await company.signIn('owner');
    await expectProblem(api.call(teamRoutes.deleteRole, { params }), 'role-in-use');

    await api.call(teamRoutes.removeMember, { params: await getMemberParams(api, company, 'sales') });
    await api.call(teamRoutes.deleteRole, { params });
    const { items } = await api.call(teamRoutes.listRoles);
    expect(items.map(({ name }) => name)).toEqual(['Owner', 'Sales', 'Production', 'Bookkeeper']);
  });
});

test('the members and roles of another company are not found', async ({ server, company }) => {
  const otherCompany = await createTestCompany(server);
  const params = await getMemberParams(await otherCompany.signIn('owner'), otherCompany, 'sales');
  const api = await company.signIn('owner');
  const body = { email: createEmail(), roleId: otherCompany.roleIds.sales };
  await expectProblem(api.call(teamRoutes.removeMember, { params }), 'not-found');
  await expectProblem(api.call(teamRoutes.inviteMember, { body }), 'not-found');
});
