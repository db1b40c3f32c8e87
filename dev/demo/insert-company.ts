import { randomUUID } from 'node:crypto';

import type { Company } from '@pergola/domain/accounts';
import type { SystemRoleKey } from '@pergola/domain/permissions';
import type { Transaction } from '@pergola/server/db/database';
import { grantEntitlement } from '@pergola/server/features/billing/grant-entitlement';
import { createCompany, type CreatedCompany } from '@pergola/server/features/company/create-company';
import { addYears } from 'date-fns/addYears';

export interface CompanySeed {
  profile: Partial<Company> & Pick<Company, 'name'>;
  members: { role: SystemRoleKey; email: string; name: string }[];
  passwordHash: string;
  isEntitled: boolean;
}

export async function insertUser(
  transaction: Transaction,
  user: { email: string; name: string; passwordHash: string },
): Promise<string> {
  const id = randomUUID();
  await transaction
    .insertInto('users')
    .values({ id, language: 'en', ...user })
    .execute();
  return id;
}

/** Inserts a company whose members are already active, which the product only does through invitations. */
export async function insertCompany(
  transaction: Transaction,
  { profile, members, passwordHash, isEntitled }: CompanySeed,
): Promise<CreatedCompany> {
  const { companyId, roleIds } = await createCompany(transaction, profile);
  for (const { role, email, name } of members) {
    const userId = await insertUser(transaction, { email, name, passwordHash });
    await transaction
      .insertInto('members')
      .values({ companyId, userId, email, roleId: roleIds[role], status: 'active' })
      .execute();
  }
  if (isEntitled) {
    const expiresAt = addYears(new Date(), 1).toISOString();
    const context = { transaction, member: { companyId, userId: null }, now: new Date() };
    await grantEntitlement(context, { plan: 'yearly', expiresAt });
  }
  return { companyId, roleIds };
}
