import type { Transaction } from '../../db/database';

/** Stores a new password, cancels the user's reset links and ends their sessions, except `keptSessionId`. */
export async function replacePassword(
  transaction: Transaction,
  {
    userId,
    passwordHash,
    keptSessionId,
  }: { userId: string; passwordHash: string; keptSessionId: string | null },
): Promise<void> {
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await transaction.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}
