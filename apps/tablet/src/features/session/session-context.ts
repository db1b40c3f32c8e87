import type { AccountScope, ApiClient } from '@pergola/api';
import type { Membership, User } from '@pergola/domain/accounts';
import type { Permission } from '@pergola/domain/permissions';
import { createContext, useContext } from 'react';

export interface Session extends Membership {
  user: User;
  scope: AccountScope;
  api: ApiClient;
  /** Set after an expiry, while cached data can be read but the server answers 402. */
  isReadOnly?: boolean;
  /** Fetches the company, role and entitlement again. Call it after changing one of them. */
  refreshAccount(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) throw new Error('useSession was called outside SessionProvider');
  return session;
}

/** The API client of the signed-in user and their current company. */
export function useApi(): ApiClient {
  return useSession().api;
}

export function usePermission(permission: Permission): boolean {
  return useSession().role.permissions.includes(permission);
}
