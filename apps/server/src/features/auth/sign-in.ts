import type { Credentials } from '@pergola/api';
import { normalizeEmail } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { Services } from '../../services';
import { verifyPassword } from './passwords';
import { startSession, type TokenPair } from './sessions';

export async function signIn(services: Services, { email, password }: Credentials): Promise<TokenPair> {
  const { database } = services;
  const user = await database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', normalizeEmail(email))
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (user === undefined || !isPasswordCorrect) throw new ProblemError('invalid-credentials');

  const member = await database
    .selectFrom('members')
    .select('id')
    .where('userId', '=', user.id)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (member === undefined) throw new ProblemError('no-membership');
  return startSession(services, user.id);
}
