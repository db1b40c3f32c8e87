import { ProblemError } from '@pergola/domain/problems';
import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';

import { ErrorState, LoadingState } from '../ui';
import { ScreenDefinitionContext, type ScreenDefinition } from './screen-definition';

/** Leaves the network and the main thread to the first screen. */
const PRELOAD_DELAY_MS = 500;

// React.lazy would keep a failed download forever, and suspend even for code that has been preloaded.
const loadedComponents = new Map<ScreenDefinition, ComponentType>();

async function loadComponent(definition: ScreenDefinition): Promise<ComponentType> {
  const screenModule = await definition.load().catch((cause: unknown) => {
    throw new ProblemError('offline', {}, { cause });
  });
  const component = screenModule.default as ComponentType;
  loadedComponents.set(definition, component);
  return component;
}

/** Downloads every screen's code in a browser, so that each opens at once and after the signal is lost. */
export function useScreenPreload(definitions: ScreenDefinition[]): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const timer = setTimeout(() => Promise.allSettled(definitions.map(loadComponent)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [definitions]);
}

interface ScreenHostProps {
  definition: ScreenDefinition;
  params?: object;
}

function LoadedScreen({ definition, params }: ScreenHostProps): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const [component, setComponent] = useState(() => loadedComponents.get(definition));
  useEffect(() => {
    loadComponent(definition).then((loadedComponent) => setComponent(() => loadedComponent), showBoundary);
  }, [definition, showBoundary]);
  return component === undefined ? <LoadingState /> : createElement(component, params);
}

export function ScreenHost({ definition, params }: ScreenHostProps): ReactNode {
  return (
    <ScreenDefinitionContext value={definition}>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <LoadedScreen definition={definition} params={params} />
      </ErrorBoundary>
    </ScreenDefinitionContext>
  );
}
