import { randomUUID } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';

import type { Services } from '../../services';
import { recordHistory } from '../history/record-history';
import type { OpenInvitation } from './find-invitation';
import { lockTeam } from './lock-team';

interface NewUser {
  name: string;
  language: Language;
  passwordHash: string;
}

/** Makes the invited member active. `newUser` is ignored if the address already has an account. */
export async function acceptInvitation(
  { database }: Services,
  { id, companyId, memberId, email }: OpenInvitation,
  newUser: NewUser | null,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockTeam(transaction, companyId);
    // Of two concurrent uses of a link, only one deletes its row.
    await transaction
      .deleteFrom('invitations')
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ProblemError('account-link-expired'));

    if (newUser !== null) {
      await transaction
        .insertInto('users')
        .values({ id: randomUUID(), email, ...newUser })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .execute();
    }
    const { id: userId } = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    await transaction
      .updateTable('members')
      .set({ userId, status: 'active' })
      .where('id', '=', memberId)
      .execute();
    await recordHistory(
      { transaction, member: { companyId, userId } },
      { action: 'invitation.accepted', details: { memberId } },
    );
  });
}
