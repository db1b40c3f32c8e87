import { formatSize } from '@pergola/locale';
import { measureBounds } from '@pergola/scene/build';
import { MM_PER_METRE, scaleVector, subtractVectors, type Vector3 } from '@pergola/scene/format';
import { STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import { useServices } from '@pergola/tablet/src/services';
import type { ArViewProps } from '@pergola/tablet/src/services/scene';
import { useTexts } from '@pergola/tablet/src/ui';
import { useEffect, useEffectEvent, useMemo, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { SwitchBar } from './switch-bar';
import { useSwitches } from './switches';
import { CAMERA_POSITION, findGroundPoint, projectPoint, YARD_CAMERA, type ViewSize } from './yard-camera';
import { buildYardScene, convertToYard, TAPE_ENDS, transformMeshes } from './yard-scene';
import { yardTexts } from './yard-texts';

const ERRONEOUS_SESSION_SCALE = 1.05;

/** A ring that snaps a tap to the end of the tape, which stands in for walking up to it. */
const TAPE_END_STYLE: CSSProperties = {
  position: 'absolute',
  width: 32,
  height: 32,
  translate: '-50% -50%',
  border: '2px dashed #22282D',
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
};

export default function SimulatedArView({
  scene,
  placement,
  onSurfaceTap,
  onTrackingChange,
  onSessionReset,
  ref,
}: ArViewProps): ReactNode {
  const t = useTexts(yardTexts);
  const { SceneView } = useServices();
  const switches = useSwitches();
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  // A depth sensor measures true distances.
  const sessionScale = switches['scale-error'] && !switches.lidar ? ERRONEOUS_SESSION_SCALE : 1;
  const trackingState = switches['lost-tracking'] ? 'limited' : 'normal';

  const reportTracking = useEffectEvent(onTrackingChange);
  const reportReset = useEffectEvent(onSessionReset);
  useEffect(() => reportTracking(trackingState), [trackingState]);
  useEffect(() => reportReset(), [sessionScale]);

  const transform = useMemo(
    () => placement && convertToYard(placement, sessionScale),
    [placement, sessionScale],
  );
  const yardScene = useMemo(
    () => buildYardScene(transform ? transformMeshes(scene.meshes, transform) : []),
    [scene, transform],
  );

  /** Measures the profiles as they are drawn, along the pergola's own axes. */
  function describeCoverage(): string {
    const profileMeshes = scene.meshes.filter(({ rows }) => rows.some(({ code }) => code !== null));
    if (transform === null || profileMeshes.length === 0) return '';
    const { min, max } = measureBounds(transformMeshes(profileMeshes, { ...transform, yawRad: 0 }));
    const [width, , depth] = scaleVector(subtractVectors(max, min), MM_PER_METRE);
    return t('coverage', { size: formatSize(Math.round(width), Math.round(depth)) });
  }

  function reportTap(point: Vector3 | null): void {
    onSurfaceTap(
      point && {
        point: scaleVector(point, sessionScale),
        cameraPosition: scaleVector(CAMERA_POSITION, sessionScale),
      },
    );
  }

  return (
    <>
      <SwitchBar status={describeCoverage()} />
      <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <SceneView
          ref={ref}
          scene={yardScene}
          highlight={null}
          sunlight={STUDIO_SUNLIGHT}
          camera={YARD_CAMERA}
        />
        <div
          data-testid="yard"
          style={{ position: 'absolute', inset: 0 }}
          onClick={({ nativeEvent }) =>
            reportTap(findGroundPoint({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }, size))
          }
        />
        {TAPE_ENDS.map((point, index) => {
          const { x, y } = projectPoint(point, size);
          return (
            <button
              key={index}
              aria-label={t(index === 0 ? 'tapeStart' : 'tapeEnd')}
              style={{ ...TAPE_END_STYLE, left: x, top: y }}
              onClick={() => reportTap(point)}
            />
          );
        })}
      </View>
    </>
  );
}
