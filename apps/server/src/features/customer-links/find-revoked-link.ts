import type { Language } from '@pergola/locale';

import type { Database } from '../../db/database';

export interface RevokedLink {
  language: Language;
  /** The company's current name and phone: the quote may no longer exist. */
  name: string;
  phone: string;
}

/** Searches every company, so `database` must be the owner's connection. */
export function findRevokedLink(database: Database, linkToken: string): Promise<RevokedLink | undefined> {
  return database
    .selectFrom('revokedQuoteLinks')
    .innerJoin('companies', 'companies.id', 'revokedQuoteLinks.companyId')
    .select(['revokedQuoteLinks.language', 'companies.name', 'companies.phone'])
    .where('linkToken', '=', linkToken)
    .executeTakeFirst();
}
