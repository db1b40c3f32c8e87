import type { Credentials } from '@pergola/api';
import { accountRoutes } from '@pergola/api/routes/account';
import { authRoutes } from '@pergola/api/routes/auth';
import { normalizeEmail, type User } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import { handle } from './handler';
import type { Tables } from './tables';

/** Signing in accepts the user's open invitation. */
export function signInUser(tables: Tables, { email, password }: Credentials): User {
  const user = tables.users.find((row) => row.email === normalizeEmail(email) && row.password === password);
  if (user === undefined) throw new ProblemError('invalid-credentials');
  const member = tables.members.find((row) => row.email === user.email && row.status !== 'removed');
  if (member === undefined) throw new ProblemError('no-membership');
  Object.assign(member, { status: 'active', userId: user.id, name: user.name, invitationExpiresAt: null });
  return user;
}

export const accountHandlers = [
  handle(authRoutes.getAccount, ({ tables: { company, entitlement }, user, member, role }) => ({
    user: { id: user.id, email: user.email, name: user.name, language: user.language },
    memberships: [{ memberId: member.id, company, role, entitlement }],
  })),

  handle(accountRoutes.updateUser, ({ user, body }) => {
    Object.assign(user, body);
  }),
];
