import { fitCamera, type ViewPreset } from '@pergola/scene/camera';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import type { SceneViewProps } from '../../services/scene';
import { useTexts } from '../../ui';
import { sceneTexts } from './scene-texts';

/** The chosen preset, and whether the user has since moved the camera away from it. */
export interface Viewpoint {
  preset: ViewPreset;
  hasMoved: boolean;
}

export const DEFAULT_VIEWPOINT: Viewpoint = { preset: 'corner', hasMoved: false };

type SceneCanvasProps = Omit<SceneViewProps, 'camera'> & { viewpoint: Viewpoint };

function FocusedCanvas({ viewpoint, onCameraMove, ...viewProps }: SceneCanvasProps): ReactNode {
  const t = useTexts(sceneTexts);
  const { SceneView } = useServices();
  const { bounds, backgroundColor } = viewProps.scene;
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  // A view that has just been mounted needs a camera, even when an earlier one was moved.
  const [hasMovedThisView, setHasMovedThisView] = useState(false);
  const fittedCamera = useMemo(
    () => (aspectRatio === null ? null : fitCamera(bounds, viewpoint.preset, aspectRatio)),
    [bounds, viewpoint.preset, aspectRatio],
  );

  return (
    <View
      role="img"
      aria-label={t('model')}
      style={[styles.fill, { backgroundColor }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setAspectRatio(layout.width / layout.height);
      }}
    >
      {fittedCamera && (
        <SceneView
          {...viewProps}
          camera={viewpoint.hasMoved && hasMovedThisView ? null : fittedCamera}
          onCameraMove={() => {
            setHasMovedThisView(true);
            onCameraMove?.();
          }}
        />
      )}
    </View>
  );
}

/** Keeps the whole pergola in view until the user moves the camera. A covered screen holds no GPU resources. */
export function SceneCanvas(props: SceneCanvasProps): ReactNode {
  return useIsFocused() ? <FocusedCanvas {...props} /> : <View style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
