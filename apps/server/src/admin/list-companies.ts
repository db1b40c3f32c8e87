import { Command } from 'commander';

import { runAdminTransaction } from './run-admin-transaction';

export const listCompaniesCommand = new Command('list-companies')
  .description('List the companies with their ids, owners and subscription end dates')
  .action(async () => {
    const companies = await runAdminTransaction(({ transaction }) =>
      transaction
        .selectFrom('companies')
        .innerJoin('roles', (join) =>
          join.onRef('roles.companyId', '=', 'companies.id').on('roles.systemKey', '=', 'owner'),
        )
        .leftJoin('members', (join) =>
          join.onRef('members.roleId', '=', 'roles.id').on('members.status', '!=', 'removed'),
        )
        .leftJoin('entitlements', (join) =>
          join.onRef('entitlements.companyId', '=', 'companies.id').on('entitlements.active', '=', true),
        )
        .select([
          'companies.id',
          'companies.name',
          'members.email as owner',
          'members.status as ownerStatus',
          'entitlements.expiresAt as subscribedUntil',
        ])
        .orderBy('companies.name')
        .execute(),
    );
    console.table(companies);
  });
