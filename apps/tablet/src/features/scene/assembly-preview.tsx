import type { Assembly } from '@pergola/engine';
import { buildScene } from '@pergola/scene/build';
import type { Bounds } from '@pergola/scene/format';
import { STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import { deepEqual } from 'fast-equals';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { DEFAULT_VIEWPOINT, SceneCanvas } from './scene-canvas';
import { SceneErrorBoundary } from './scene-error-boundary';

/** The camera stays where the user has moved it until the pergola changes size. */
function AssemblyView({ assembly }: { assembly: Assembly }): ReactNode {
  // A keystroke's total is shown first, and the meshes follow.
  const deferredAssembly = useDeferredValue(assembly);
  const scene = useMemo(() => buildScene(deferredAssembly, { surroundings: 'terrace' }), [deferredAssembly]);
  const [boundsAtMove, setBoundsAtMove] = useState<Bounds | null>(null);
  return (
    <SceneCanvas
      scene={scene}
      highlight={null}
      sunlight={STUDIO_SUNLIGHT}
      viewpoint={{ ...DEFAULT_VIEWPOINT, hasMoved: deepEqual(boundsAtMove, scene.bounds) }}
      onCameraMove={() => setBoundsAtMove(scene.bounds)}
    />
  );
}

/** A live 3D picture that fills its parent. */
export function AssemblyPreview({ assembly }: { assembly: Assembly }): ReactNode {
  return (
    <SceneErrorBoundary>
      <AssemblyView assembly={assembly} />
    </SceneErrorBoundary>
  );
}
