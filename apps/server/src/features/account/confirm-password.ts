import { ProblemError } from '@pergola/domain/problems';

import type { RequestContext } from '../../http/handle';
import { loadUser } from '../auth/load-account';
import { verifyCredentials } from '../auth/verify-credentials';

/** Shares the sign-in throttle, so that an unattended device cannot be used to guess the password. */
export async function confirmPassword(
  context: RequestContext,
  userId: string,
  password: string,
): Promise<void> {
  const { email } = await loadUser(context.services.database, userId);
  if ((await verifyCredentials(context, { email, password })) === null)
    throw new ProblemError('wrong-password');
}
