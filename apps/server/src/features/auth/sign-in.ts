import type { Credentials } from '@pergola/api';
import { ProblemError } from '@pergola/domain/problems';

import type { RequestContext } from '../../http/handle';
import { acceptInvitation } from '../team/accept-invitation';
import { findInvitationForUser } from '../team/find-invitation';
import { startSession, type TokenPair } from './sessions';
import { verifyCredentials } from './verify-credentials';

export async function signIn(
  context: RequestContext,
  credentials: Credentials,
  browserSecret?: string,
): Promise<TokenPair> {
  const { services } = context;
  const userId = await verifyCredentials(context, credentials);
  if (userId === null) throw new ProblemError('invalid-credentials');

  const member = await services.database
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (member === undefined) {
    // For a user with no company, signing in accepts an open invitation.
    const invitation = await findInvitationForUser(services, userId);
    if (invitation === undefined) throw new ProblemError('no-membership');
    await acceptInvitation(services, invitation, null);
  }
  return startSession(services, userId, browserSecret);
}
