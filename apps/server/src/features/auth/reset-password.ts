import { ProblemError } from '@pergola/domain/problems';

import type { Services } from '../../services';
import { hashLinkToken } from './link-tokens';
import { hashPassword } from './passwords';
import { replacePassword } from './replace-password';
import { getThrottle, resetThrottle } from './throttle';

interface PasswordReset {
  tokenHash: string;
  userId: string;
  email: string;
}

export function loadPasswordReset(services: Services, token: string): Promise<PasswordReset> {
  return services.database
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select(['tokenHash', 'userId', 'email'])
    .where('tokenHash', '=', hashLinkToken(token))
    .where('expiresAt', '>', services.getCurrentTime().toISOString())
    .executeTakeFirstOrThrow(() => new ProblemError('account-link-expired'));
}

export async function resetPassword(
  services: Services,
  { tokenHash, userId, email }: PasswordReset,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await services.database.transaction().execute(async (transaction) => {
    // Of two concurrent uses of a link, only one deletes its row.
    await transaction
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', tokenHash)
      .returning('userId')
      .executeTakeFirstOrThrow(() => new ProblemError('account-link-expired'));
    await replacePassword(transaction, { userId, passwordHash, keptSessionId: null });
  });
  await resetThrottle(services, getThrottle('passwordFailuresByEmail', email));
}
