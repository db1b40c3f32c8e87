import { randomUUID } from 'node:crypto';

import { SYSTEM_ROLE_KEYS, SYSTEM_ROLES, type SystemRoleKey } from '@pergola/domain/permissions';
import type { Insertable } from 'kysely';

import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { insertStarterPriceList } from '../catalog/insert-starter-price-list';

export interface CreatedCompany {
  companyId: string;
  roleIds: Record<SystemRoleKey, string>;
}

export async function createCompany(
  transaction: Transaction,
  profile: Insertable<Tables['companies']>,
): Promise<CreatedCompany> {
  const { id: companyId } = await transaction
    .insertInto('companies')
    .values(profile)
    .returning('id')
    .executeTakeFirstOrThrow();
  const roleIds = {
    owner: randomUUID(),
    sales: randomUUID(),
    production: randomUUID(),
    bookkeeper: randomUUID(),
  };
  await transaction
    .insertInto('roles')
    .values(
      SYSTEM_ROLE_KEYS.map((systemKey) => ({
        id: roleIds[systemKey],
        companyId,
        isSystem: true,
        systemKey,
        ...SYSTEM_ROLES[systemKey],
      })),
    )
    .execute();
  await insertStarterPriceList({ transaction, member: { companyId } });
  return { companyId, roleIds };
}
