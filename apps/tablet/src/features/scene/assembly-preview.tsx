import type { Assembly } from '@pergola/engine';
import { lazy, Suspense, type ReactNode } from 'react';

import { LoadingState } from '../../ui';
import { SceneErrorBoundary } from './scene-error-boundary';

const AssemblyView = lazy(async () => ({ default: (await import('./lazy-components')).AssemblyView }));

/** A live 3D picture that fills its parent. */
export function AssemblyPreview({ assembly }: { assembly: Assembly }): ReactNode {
  return (
    <SceneErrorBoundary>
      <Suspense fallback={<LoadingState />}>
        <AssemblyView assembly={assembly} />
      </Suspense>
    </SceneErrorBoundary>
  );
}
