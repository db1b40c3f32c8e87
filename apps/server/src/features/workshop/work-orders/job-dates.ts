import type { JobDates } from '@pergola/domain/workshop';

import type { MemberContext } from '../../../http/handle';
import { recordHistory } from '../../history/record-history';
import { lockProject } from '../../projects/load-project';
import type { WorkshopContext } from '../lock-workshop';
import { loadOrder } from './load-order';

export async function storeJobDates(
  { transaction, member }: WorkshopContext,
  projectId: string,
  dates: JobDates,
): Promise<void> {
  await transaction
    .insertInto('jobDates')
    .values({ companyId: member.companyId, projectId, ...dates })
    .onConflict((conflict) => conflict.columns(['companyId', 'projectId']).doUpdateSet(dates))
    .execute();
}

export async function setJobDates(context: MemberContext, projectId: string, dates: JobDates): Promise<void> {
  await lockProject(context, projectId);
  await loadOrder(context, projectId);
  await storeJobDates(context, projectId, dates);
  await recordHistory(context, { action: 'job.scheduled', projectId, details: { ...dates } });
}
