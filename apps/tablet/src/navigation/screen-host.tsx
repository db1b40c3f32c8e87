import { createElement, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ProjectsScreen } from '../features/projects/projects-screen';
import { ErrorState } from '../ui';
import { LazyGate } from './lazy-gate';
import { ScreenDefinitionContext, type ScreenDefinition } from './screen-definition';

interface ScreenHostProps {
  definition: ScreenDefinition;
  params?: object;
}

export function ScreenHost({ definition, params }: ScreenHostProps): ReactNode {
  const { name } = definition;
  return (
    <ScreenDefinitionContext value={definition}>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        )}
      >
        {name === 'Projects' ? (
          <ProjectsScreen />
        ) : (
          <LazyGate>
            {({ LAZY_SCREENS }) => createElement(LAZY_SCREENS[name] as ComponentType, params)}
          </LazyGate>
        )}
      </ErrorBoundary>
    </ScreenDefinitionContext>
  );
}
