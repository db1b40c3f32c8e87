import { bindScope, type AccountScope, type ApiClient } from '@pergola/api';
import { accountRoutes } from '@pergola/api/routes/account';
import { authRoutes } from '@pergola/api/routes/auth';
import type { Account, Membership, User } from '@pergola/domain/accounts';
import { deactivateEntitlement } from '@pergola/domain/billing';
import { hasProblemCode, ProblemError } from '@pergola/domain/problems';
import { deepEqual } from 'fast-equals';
import { useStore } from 'jotai';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services';
import { useLanguage } from '../../ui';
import { accountAtom, lastCompanyIdAtom, sessionErrorAtom } from './atoms';
import { SessionContext, type Session } from './session-context';

const ACCOUNT_REFRESH_INTERVAL_MS = 30_000;

function connectAccount(
  client: ApiClient,
  scope: AccountScope,
  store: ReturnType<typeof useStore>,
): Pick<Session, 'api' | 'scope' | 'refreshAccount'> {
  const api = bindScope(client, scope, handleApiError);

  /** A response can arrive after its user has signed out. */
  function isStillSignedIn(): boolean {
    return store.get(accountAtom)?.user.id === scope.userId;
  }

  function endSession(error: unknown): void {
    store.set(sessionErrorAtom, error);
    store.set(accountAtom, null);
  }

  function handleApiError(error: unknown): void {
    if (!isStillSignedIn()) return;
    if (hasProblemCode(error, 'unauthenticated')) endSession(error);
    // A 402 ends a renewal's offline grace, even if the connection drops before the account is fetched.
    else if (hasProblemCode(error, 'subscription-required'))
      void api.call(authRoutes.getAccount).catch(getUnentitledAccount).then(storeAccount);
    // The role or membership may have changed.
    else if (error instanceof ProblemError && error.status === 403) void refreshAccount();
  }

  function getUnentitledAccount(): Account | null {
    const account = store.get(accountAtom);
    return account && deactivateEntitlement(account, scope.companyId);
  }

  async function refreshAccount(): Promise<void> {
    // With the server unreachable, the stored account stays in force.
    storeAccount(await api.call(authRoutes.getAccount).catch(() => null));
  }

  function storeAccount(account: Account | null): void {
    if (account === null || !isStillSignedIn()) return;
    if (account.memberships.length === 0) endSession(new ProblemError('no-membership'));
    else if (!deepEqual(account, store.get(accountAtom))) store.set(accountAtom, account);
  }

  return { api, scope, refreshAccount };
}

interface SessionProviderProps {
  user: User;
  membership: Membership;
  children: ReactNode;
}

export function SessionProvider({ user, membership, children }: SessionProviderProps): ReactNode {
  const { api } = useServices();
  const store = useStore();
  const language = useLanguage();
  const userId = user.id;
  const companyId = membership.company.id;
  const connection = useMemo(
    () => connectAccount(api, { userId, companyId }, store),
    [api, userId, companyId, store],
  );
  const session = useMemo(() => ({ ...membership, ...connection, user }), [membership, connection, user]);

  useEffect(() => {
    void connection.refreshAccount();
    const timer = setInterval(connection.refreshAccount, ACCOUNT_REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void connection.refreshAccount();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [connection]);

  // Otherwise joining a second company could change which membership is first, and so switch companies.
  useEffect(() => store.set(lastCompanyIdAtom, companyId), [companyId, store]);

  // Mail follows the language that the user last used. A failed update is repeated at the next start.
  useEffect(() => {
    if (store.get(accountAtom)?.user.language === language) return;
    const update = connection.api.call(accountRoutes.updateUser, { body: { language } });
    void Promise.allSettled([update]).then(connection.refreshAccount);
  }, [connection, language, store]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
