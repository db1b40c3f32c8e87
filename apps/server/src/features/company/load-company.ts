import type { Company } from '@pergola/domain/accounts';
import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../db/tables';
import type { ActorContext } from '../actor';

type CompanyContext = Omit<ActorContext, 'now'>;

function selectCompany({
  transaction,
  member,
}: CompanyContext): SelectQueryBuilder<Tables, 'companies', Company> {
  return transaction.selectFrom('companies').selectAll().where('id', '=', member.companyId);
}

export function loadCompany(context: CompanyContext): Promise<Company> {
  return selectCompany(context).executeTakeFirstOrThrow();
}

/** Like `loadCompany`, and other writers of the company's row wait until the transaction ends. */
export function lockCompany(context: CompanyContext): Promise<Company> {
  return selectCompany(context).forNoKeyUpdate().executeTakeFirstOrThrow();
}
