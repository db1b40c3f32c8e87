import { INVITATION_LIFETIME_DAYS } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';
import { addHours } from 'date-fns/addHours';

import { enqueueJob } from '../../jobs/job';
import type { ActorContext } from '../actor';
import { recordHistory } from '../history/record-history';
import type { InvitationKey } from './find-invitation';
import { sendInvitationJob } from './send-invitation';

/** Marks `email`, which is normalised, as invited. Replaces any earlier invitation, and queues the mail. */
export async function issueInvitation(
  context: ActorContext,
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
  const expiresAt = addHours(now, 24 * INVITATION_LIFETIME_DAYS).toISOString();
  const key = await transaction
    .insertInto('invitations')
    .values({ companyId, memberId, invitedBy, language, expiresAt })
    .returning(['companyId', 'id'])
    .executeTakeFirstOrThrow();

  await enqueueJob(transaction, sendInvitationJob, key);
  await recordHistory(context, { action: 'member.invited', details: { memberId, roleId } });
  return { ...key, memberId };
}
