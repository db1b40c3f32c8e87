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
    if (signature !== previousSignature.current) void queryClient.resetQueries();
    previousSignature.current = signature;
    void persistence.restore(signature).finally(() => setIsRestoring(false));
    return persistence.subscribe(signature);
  }, [queryClient, persistence, signature]);

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
