import { normalizeIP } from '@fastify/rate-limit';
import type { Credentials } from '@pergola/api';
import { normalizeEmail } from '@pergola/domain/accounts';

import type { RequestContext } from '../../http/handle';
import { verifyPassword } from './passwords';
import { assertAttemptsLeft, countAttempt, getThrottle, resetThrottle } from './throttle';

/** Resolves to the user's id, or to null for a wrong password and an unknown email alike. Throttled. */
export async function verifyCredentials(
  { services, request }: RequestContext,
  credentials: Credentials,
): Promise<string | null> {
  const email = normalizeEmail(credentials.email);
  const emailThrottle = getThrottle('passwordFailuresByEmail', email);
  const throttles = [getThrottle('passwordFailuresByAddress', normalizeIP(request.ip)), emailThrottle];
  await assertAttemptsLeft(services, throttles);

  const user = await services.database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(credentials.password, user?.passwordHash);
  if (user === undefined || !isPasswordCorrect) {
    await countAttempt(services, throttles);
    return null;
  }

  // Concurrent guesses all pass the first check, so a correct one is checked again after the slow hash.
  await assertAttemptsLeft(services, throttles);
  await resetThrottle(services, emailThrottle);
  return user.id;
}
