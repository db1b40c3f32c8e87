import type { ReactNode } from 'react';

import { Screen } from '../../navigation';
import { ErrorState, LoadingState } from '../../ui';

interface PendingScreenProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
}

/** Stands in for a screen whose header and footer depend on `query`'s data. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactNode {
  return (
    <Screen title={title}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
}
