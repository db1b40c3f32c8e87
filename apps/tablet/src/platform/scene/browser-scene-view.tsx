import { ProblemError } from '@pergola/domain/problems';
import type { ProfileHit } from '@pergola/scene/format';
import type { Viewer, ViewerListeners } from '@pergola/scene/viewer';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SceneViewProps } from '../../services/scene';

async function loadViewer(container: HTMLElement, listeners: ViewerListeners): Promise<Viewer> {
  const { createViewer } = await import('@pergola/scene/viewer');
  try {
    return await createViewer(container, listeners);
  } catch (cause) {
    throw new ProblemError('graphics-unavailable', {}, { cause });
  }
}

export function BrowserSceneView({
  scene,
  highlight,
  sunlight,
  camera,
  onProfileTap,
  onCameraMove,
  ref,
}: SceneViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const pendingViewerRef = useRef<Promise<Viewer | undefined>>(null);
  const [viewer, setViewer] = useState<Viewer | null>(null);
  const { showBoundary } = useErrorBoundary();
  const reportProfileTap = useEffectEvent((hit: ProfileHit | null) => onProfileTap?.(hit));
  const reportCameraMove = useEffectEvent(() => onCameraMove?.());
  const reportError = useEffectEvent(showBoundary);

  useEffect(() => {
    let isMounted = true;
    const pendingViewer = loadViewer(containerRef.current as HTMLDivElement, {
      onProfileTap: (hit) => reportProfileTap(hit),
      onCameraMove: () => reportCameraMove(),
    }).catch((error: unknown) => void reportError(error));
    pendingViewerRef.current = pendingViewer;
    void pendingViewer.then((loadedViewer) => isMounted && setViewer(loadedViewer ?? null));
    return () => {
      isMounted = false;
      void pendingViewer.then((loadedViewer) => loadedViewer?.dispose());
    };
  }, []);

  useEffect(
    () => viewer?.update({ scene, highlight, sunlight, camera }),
    [viewer, scene, highlight, sunlight, camera],
  );

  useImperativeHandle(
    ref,
    () => ({
      async captureImage() {
        const loadedViewer = await pendingViewerRef.current;
        if (!loadedViewer) throw new ProblemError('capture-failed');
        loadedViewer.update({ scene, highlight, sunlight, camera });
        return loadedViewer.captureImage();
      },
    }),
    [scene, highlight, sunlight, camera],
  );

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {viewer === null && (
        <ActivityIndicator aria-hidden size="large" color="gray" style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
