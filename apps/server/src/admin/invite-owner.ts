import { INVITATION_LIFETIME_DAYS, normalizeEmail } from '@pergola/domain/accounts';
import type { Language } from '@pergola/locale';
import { Command } from 'commander';

import { issueInvitation } from '../features/team/issue-invitation';
import { lockTeam } from '../features/team/lock-team';
import { addInvitationLink } from '../features/team/send-invitation';
import { withdrawInvitation } from '../features/team/withdraw-invitation';
import { companyIdOption, languageOption, ownerEmailOption } from './options';
import { runAdminTransaction, type AdminContext } from './run-admin-transaction';

export interface OwnerOptions {
  owner: string;
  language: Language;
}

/** Replaces any open invitation to own the company, and returns the message for the operator. */
export async function inviteOwner(
  { transaction, settings, now }: AdminContext,
  companyId: string,
  { owner, language }: OwnerOptions,
): Promise<string> {
  await lockTeam(transaction, companyId);
  const ownerRole = await transaction
    .selectFrom('roles')
    .select('id')
    .where('companyId', '=', companyId)
    .where('systemKey', '=', 'owner')
    .executeTakeFirstOrThrow(() => new Error(`No company has the id ${companyId}`));
  const currentOwner = await transaction
    .selectFrom('members')
    .select(['id', 'email', 'status'])
    .where('companyId', '=', companyId)
    .where('roleId', '=', ownerRole.id)
    .where('status', '!=', 'removed')
    .executeTakeFirst();
  if (currentOwner?.status === 'active') {
    throw new Error(`${currentOwner.email} owns company ${companyId}; only they can hand it over`);
  }

  const context = { transaction, member: { companyId, userId: null }, now };
  if (currentOwner !== undefined) await withdrawInvitation(context, currentOwner.id);
  const email = normalizeEmail(owner);
  const invitation = await issueInvitation(context, { email, roleId: ownerRole.id, language });
  const url = await addInvitationLink(transaction, { ...invitation, language }, settings.publicUrl);
  return [
    `Queued an invitation to ${email}; the running server mails it.`,
    `You can also give the owner this link, which works once, for ${INVITATION_LIFETIME_DAYS} days:`,
    url,
  ].join('\n');
}

export const inviteOwnerCommand = new Command('invite-owner')
  .description('Invite an owner to a company that has none, such as after an invitation has expired')
  .addOption(companyIdOption)
  .addOption(ownerEmailOption)
  .addOption(languageOption)
  .action(async (options: OwnerOptions & { company: string }) => {
    console.log(await runAdminTransaction((context) => inviteOwner(context, options.company, options)));
  });
