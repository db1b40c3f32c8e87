import { ProblemError } from '@pergola/domain/problems';
import { sql } from 'kysely';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';

/** Starts every write: it serialises a company's writes, so each validates against the current list. */
export async function lockPriceList(
  { transaction, member }: MemberContext,
  expectedRevision?: string,
): Promise<void> {
  const { revision } = await transaction
    .selectFrom('priceLists')
    .select('revision')
    .where('companyId', '=', member.companyId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (expectedRevision !== undefined && revision !== expectedRevision)
    throw new ProblemError('price-list-changed');
}

/** Ends every write: the new revision invalidates the caches of all servers and devices. */
export async function recordPriceListChange(
  context: MemberContext,
  action: string,
  details: Record<string, unknown>,
): Promise<void> {
  await context.transaction
    .updateTable('priceLists')
    .set({ revision: sql`gen_random_uuid()` })
    .where('companyId', '=', context.member.companyId)
    .execute();
  await recordHistory(context, { action, details });
}
