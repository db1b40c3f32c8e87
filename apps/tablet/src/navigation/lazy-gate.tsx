import { ProblemError } from '@pergola/domain/problems';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../services';
import { ErrorState, LoadingState } from '../ui';
import type * as LazyModule from './lazy-components';

type LazyComponents = typeof LazyModule;

/** Leaves the network and the main thread to the first screen. */
const PRELOAD_DELAY_MS = 500;

// React.lazy would keep a failed download forever, and suspend even for code that has been preloaded.
let loadedComponents: LazyComponents | null = null;

async function loadComponents(): Promise<LazyComponents> {
  loadedComponents = await import('./lazy-components').catch((cause: unknown) => {
    throw new ProblemError('offline', {}, { cause });
  });
  return loadedComponents;
}

/** Downloads the rest of the app, so that every screen opens at once and after the signal is lost. */
export function useLazyPreload(): void {
  const { prepareOfflineStart } = useServices();
  useEffect(() => {
    const timer = setTimeout(async () => {
      // LazyGate repeats a download that fails here, and shows its error.
      await loadComponents().catch(() => null);
      prepareOfflineStart?.();
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prepareOfflineStart]);
}

/** Shows a loading or error state until the components that are not in the first script have loaded. */
export function LazyGate({ children }: { children: (components: LazyComponents) => ReactNode }): ReactNode {
  const [components, setComponents] = useState(loadedComponents);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    if (error === null) loadComponents().then(setComponents, setError);
  }, [error]);

  if (components !== null) return children(components);
  return error === null ? <LoadingState /> : <ErrorState error={error} onRetry={() => setError(null)} />;
}
