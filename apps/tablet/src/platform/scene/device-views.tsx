import type { Scene } from '@pergola/scene/format';
import { STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import { TEXTURES } from '@pergola/scene/textures';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NativeArView, NativeSceneView } from '../../../modules/pergola-scene';
import type { ArViewProps, SceneViewProps } from '../../services/scene';

function useSceneJson(scene: Scene): string {
  return useMemo(() => JSON.stringify({ ...scene, textures: TEXTURES }), [scene]);
}

export function DeviceSceneView({
  scene,
  highlight,
  sunlight,
  camera,
  onProfileTap,
  onCameraMove,
  ref,
}: SceneViewProps): ReactNode {
  return (
    <NativeSceneView
      ref={ref}
      style={StyleSheet.absoluteFill}
      scene={useSceneJson(scene)}
      highlight={highlight && JSON.stringify(highlight)}
      sunlight={JSON.stringify(sunlight)}
      camera={camera && JSON.stringify(camera)}
      onProfileTap={({ nativeEvent }) => onProfileTap?.(nativeEvent.hit ?? null)}
      onCameraMove={() => onCameraMove?.()}
    />
  );
}

export function DeviceArView({
  scene,
  placement,
  onSurfaceTap,
  onTrackingChange,
  onSessionReset,
  ref,
}: ArViewProps): ReactNode {
  return (
    <NativeArView
      ref={ref}
      style={StyleSheet.absoluteFill}
      scene={useSceneJson(scene)}
      sunlight={JSON.stringify(STUDIO_SUNLIGHT)}
      placement={placement && JSON.stringify(placement)}
      onSurfaceTap={({ nativeEvent }) => onSurfaceTap(nativeEvent.hit ?? null)}
      onTrackingChange={({ nativeEvent }) => onTrackingChange(nativeEvent.state)}
      onSessionReset={() => onSessionReset()}
    />
  );
}
