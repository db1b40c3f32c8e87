import { getAccessLevel, type AccessLevel } from '@pergola/domain/billing';
import { hasProblemCode } from '@pergola/domain/problems';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { LazyGate } from '../../navigation/lazy-gate';
import { LoadingState } from '../../ui';
import { useSession } from '../session';
import { useSyncStatus } from '../sync';
import { useUnfinishedPurchases } from './use-billing-service';

const CLOCK_INTERVAL_MS = 10_000;

function useAccessLevel(): AccessLevel {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return getAccessLevel(useSession().entitlement, now);
}

/** Renders the app while the company is entitled, and the subscription gate otherwise. */
export function EntitlementGate({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const accessLevel = useAccessLevel();
  const { pullError } = useSyncStatus();
  useUnfinishedPurchases();

  // Fetches what the server refused while the gate was shown, so that it is cached for offline work.
  useEffect(() => {
    if (accessLevel !== 'full') return;
    void queryClient.invalidateQueries({
      predicate: ({ state }) => hasProblemCode(state.error, 'subscription-required'),
    });
  }, [accessLevel, queryClient]);

  if (accessLevel !== 'full') {
    return (
      <LazyGate>
        {({ LockedApp }) => <LockedApp isReadOnlyPeriod={accessLevel === 'read-only'}>{children}</LockedApp>}
      </LazyGate>
    );
  }
  // Just after an expiry or a purchase, the entitlement and the last pull disagree until one is fetched again.
  return hasProblemCode(pullError, 'subscription-required') ? <LoadingState /> : children;
}
