import { s } from '@pergola/api';
import { PLANS, type Entitlement, type Plan } from '@pergola/domain/accounts';
import { Command, Option } from 'commander';
import { sql } from 'kysely';

import { grantEntitlement } from '../features/billing/grant-entitlement';
import { listSubscriptions } from '../features/billing/save-purchase';
import { companyIdOption, createRequiredOption } from './options';
import { runAdminTransaction, type AdminContext } from './run-admin-transaction';

interface GrantOptions {
  company: string;
  until: string;
  plan: Plan;
}

function describeEntitlement({ companyId, active, expiresAt, source }: Entitlement): string {
  if (!active) return `Company ${companyId} has no active entitlement.`;
  const origin =
    source === 'operator'
      ? 'by your grant'
      : `by its ${source} subscription, which only its buyer can cancel`;
  return `Company ${companyId} is entitled until ${expiresAt}, ${origin}.`;
}

/** Grants access to the end of the day `until` in the company's time zone. */
export async function grantUntilDate(
  { transaction, now }: AdminContext,
  { company: companyId, until, plan }: GrantOptions,
): Promise<Entitlement> {
  const { expiresAt } = await transaction
    .selectFrom('companies')
    .select(sql<string>`(${until}::date + time '23:59:59') at time zone time_zone`.as('expiresAt'))
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(() => new Error(`No company has the id ${companyId}`));
  if (expiresAt <= now.toISOString()) throw new Error(`--until ${until} is in the past`);
  return grantEntitlement({ transaction, member: { companyId, userId: null }, now }, { plan, expiresAt });
}

export async function endGrant({ transaction, now }: AdminContext, companyId: string): Promise<Entitlement> {
  const context = { transaction, member: { companyId, userId: null }, now };
  const grant = (await listSubscriptions(context)).find(
    ({ source, expiresAt }) => source === 'operator' && expiresAt > now.toISOString(),
  );
  if (grant === undefined) {
    throw new Error(
      `Company ${companyId} has no active grant; only its buyer can cancel a store subscription`,
    );
  }
  return grantEntitlement(context, { plan: grant.plan, expiresAt: now.toISOString() });
}

export const grantEntitlementCommand = new Command('grant-entitlement')
  .description('Give a company access without a store, replacing any earlier grant')
  .addOption(companyIdOption)
  .addOption(
    createRequiredOption('--until <date>', 'the last day of access, as YYYY-MM-DD', s.calendarDate()),
  )
  .addOption(new Option('--plan <plan>', 'the plan that Settings shows').choices(PLANS).default('yearly'))
  .action(async (options: GrantOptions) => {
    console.log(
      describeEntitlement(await runAdminTransaction((context) => grantUntilDate(context, options))),
    );
  });

export const endEntitlementCommand = new Command('end-entitlement')
  .description("End a company's grant now")
  .addOption(companyIdOption)
  .action(async ({ company }: { company: string }) => {
    console.log(describeEntitlement(await runAdminTransaction((context) => endGrant(context, company))));
  });
