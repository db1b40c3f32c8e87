import { ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';

import type { Transaction } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { recordHistory } from '../history/record-history';
import type { InvitationKey } from './find-invitation';
import { INVITATION_LIFETIME_DAYS, sendInvitationJob } from './send-invitation';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export interface InviterContext {
  transaction: Transaction;
  /** `userId` is null when the operator invites. */
  member: { companyId: string; userId: string | null };
  now: Date;
}

/** Marks `email`, which is normalised, as invited. Replaces any earlier invitation, and queues the mail. */
export async function issueInvitation(
  context: InviterContext,
  { email, roleId, language }: { email: string; roleId: string; language: Language },
): Promise<InvitationKey & { memberId: string }> {
  const { transaction, now } = context;
  const { companyId, userId: invitedBy } = context.member;
  const { id: memberId } = await transaction
    .insertInto('members')
    .values({ companyId, email, roleId, status: 'invited' })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'email'])
        .doUpdateSet({ roleId, status: 'invited' })
        .where('members.status', '!=', 'active'),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError('already-member'));

  await transaction
    .deleteFrom('invitations')
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .execute();
  const expiresAt = new Date(now.getTime() + INVITATION_LIFETIME_DAYS * MS_PER_DAY).toISOString();
  const key = await transaction
    .insertInto('invitations')
    .values({ companyId, memberId, invitedBy, language, expiresAt })
    .returning(['companyId', 'id'])
    .executeTakeFirstOrThrow();

  await enqueueJob(transaction, sendInvitationJob, key);
  await recordHistory(context, { action: 'member.invited', details: { memberId, roleId } });
  return { ...key, memberId };
}
