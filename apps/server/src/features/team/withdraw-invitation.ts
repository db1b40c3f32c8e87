import type { ActorContext } from '../actor';
import { recordHistory } from '../history/record-history';
import { loadMember } from './member-queries';

export async function withdrawInvitation(context: ActorContext, memberId: string): Promise<void> {
  const { transaction } = context;
  const { userId } = await loadMember(transaction, memberId, ['invited']);
  await transaction.deleteFrom('invitations').where('memberId', '=', memberId).execute();
  // A former member keeps their row, through which the history shows their name.
  if (userId === null) await transaction.deleteFrom('members').where('id', '=', memberId).execute();
  else
    await transaction.updateTable('members').set({ status: 'removed' }).where('id', '=', memberId).execute();
  await recordHistory(context, { action: 'invitation.withdrawn', details: { memberId } });
}
