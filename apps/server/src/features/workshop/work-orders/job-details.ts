import { ProblemError } from '@pergola/domain/problems';
import type { JobDates, JobIdentity } from '@pergola/domain/workshop';
import { calculateDueDate } from '@pergola/domain/workshop/due-date';
import { sql, type Expression, type NotNull } from 'kysely';

import type { WorkshopContext } from '../lock-workshop';

/**
 * The job of each quote that meets `condition`, which can name the tables `quotes` and `projects`.
 * Until its dates are stored, a job is due when its quote's delivery time ends.
 */
export async function listJobDetails(
  { transaction }: WorkshopContext,
  condition: Expression<boolean>,
): Promise<(JobIdentity & JobDates)[]> {
  const rows = await transaction
    .selectFrom('quotes')
    .innerJoin('projects', 'projects.id', 'quotes.projectId')
    .innerJoin('companies', 'companies.id', 'quotes.companyId')
    .leftJoin('jobDates', 'jobDates.projectId', 'projects.id')
    .select(['quotes.projectId', 'projects.name as projectName', 'customerName', 'siteAddress'])
    .select(['dueOn', 'installationOn', 'acceptedAt', 'timeZone'])
    .select(sql<number>`copy #> '{content,terms,deliveryWorkingDays}'`.as('workingDayCount'))
    .where(condition)
    .orderBy('acceptedAt')
    .$narrowType<{ acceptedAt: NotNull }>()
    .execute();
  return rows.map(({ dueOn, acceptedAt, workingDayCount, timeZone, ...job }) => ({
    ...job,
    dueOn: dueOn ?? calculateDueDate(acceptedAt, workingDayCount, timeZone),
  }));
}

export async function loadJobDetails(
  context: WorkshopContext,
  quoteId: string,
): Promise<JobIdentity & JobDates> {
  const [job] = await listJobDetails(context, sql`quotes.id = ${quoteId}`);
  if (job === undefined) throw new ProblemError('not-found');
  return job;
}
