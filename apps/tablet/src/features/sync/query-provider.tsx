import { IsRestoringProvider, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useServices } from '../../services';
import { getCacheSignature } from '../../sync/cache-signature';
import { createQueryPersistence } from '../../sync/query-persistence';
import { useSession } from '../session';

/** Restores the stored queries before any is fetched, and resets them when the member's permissions change. */
export function QueryProvider({
  queryClient,
  children,
}: {
  queryClient: QueryClient;
  children: ReactNode;
}): ReactNode {
  const { storage } = useServices();
  const { scope, role } = useSession();
  const signature = getCacheSignature(role.permissions);
  const previousSignature = useRef(signature);
  const [persistence] = useState(() => createQueryPersistence(queryClient, storage, scope));
  const [isRestoring, setIsRestoring] = useState(true);

  useEffect(() => {
    const havePermissionsChanged = signature !== previousSignature.current;
    previousSignature.current = signature;
    void persistence.restore(signature).finally(() => {
      setIsRestoring(false);
      if (havePermissionsChanged) void queryClient.resetQueries();
    });
    return persistence.subscribe(signature);
  }, [queryClient, persistence, signature]);

  // Components observe their queries only once restoring has ended.
  useEffect(() => {
    if (!isRestoring) persistence.removeUnusedQueries();
  }, [persistence, isRestoring]);

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
