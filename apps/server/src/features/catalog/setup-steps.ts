import type { CatalogStatus, SetupStep } from '@pergola/domain/catalog';
import { sql } from 'kysely';

import { assertAccess } from '../../http/guard';
import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';

export function loadCatalogStatus({ transaction }: MemberContext): Promise<CatalogStatus> {
  return transaction
    .selectFrom('priceLists')
    .select(['revision', 'completedSetupSteps'])
    .executeTakeFirstOrThrow();
}

export async function completeSetupStep(context: MemberContext, step: SetupStep): Promise<void> {
  assertAccess(context.member, step === 'prices' ? 'boq.pricelist' : 'team.manage');
  await context.transaction
    .updateTable('priceLists')
    .set({ completedSetupSteps: sql`array_append(array_remove(completed_setup_steps, ${step}), ${step})` })
    .where('companyId', '=', context.member.companyId)
    .execute();
  await recordHistory(context, { action: 'setup-step.completed', details: { step } });
}
