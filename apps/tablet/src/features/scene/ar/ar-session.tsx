import { commonTexts } from '@pergola/locale';
import {
  createArFlow,
  getArPlacement,
  getArStep,
  reduceArFlow,
  type SurfaceHit,
  type TrackingState,
} from '@pergola/scene/ar';
import { buildMarkerScene, buildScene, DEFAULT_BLADE_ANGLE_DEG } from '@pergola/scene/build';
import { useMemo, useReducer, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { ArSessionService, CaptureHandle } from '../../../services/scene';
import { Badge, Button, Notice, Stack, Text, useTexts } from '../../../ui';
import { CaptureNotice, useCapture } from '../capture';
import type { DesignProps } from '../design-screen';
import { Overlay, OverlayCard, OverlayColumn } from '../overlay';
import { AdjustmentCard } from './adjustment-card';
import { arTexts } from './ar-texts';
import { CalibrationCard } from './calibration-card';

export interface ArSessionProps extends DesignProps {
  service: ArSessionService;
  hasLidar: boolean;
}

export function ArSession({
  project,
  design,
  assembly,
  service,
  hasLidar,
  onRetry,
}: ArSessionProps & { onRetry: () => void }): ReactNode {
  const t = useTexts(arTexts);
  const tCommon = useTexts(commonTexts);
  const [flow, dispatch] = useReducer(reduceArFlow, hasLidar, createArFlow);
  const [tracking, setTracking] = useState<TrackingState>('initializing');
  const [hasMissedSurface, setHasMissedSurface] = useState(false);
  const [bladeAngleDeg, setBladeAngleDeg] = useState(DEFAULT_BLADE_ANGLE_DEG);
  const viewRef = useRef<CaptureHandle>(null);
  const capture = useCapture(project, design, viewRef, { kind: 'ar', lidar: hasLidar });
  const step = getArStep(flow);
  const placement = useMemo(() => getArPlacement(flow), [flow]);

  // With LiDAR, the scanned ground receives the pergola's real shadow.
  const pergolaScene = useMemo(
    () => buildScene(assembly, { surroundings: hasLidar ? 'none' : 'shadows', bladeAngleDeg }),
    [assembly, hasLidar, bladeAngleDeg],
  );
  const markerScene = useMemo(() => buildMarkerScene(flow.referencePoints), [flow.referencePoints]);

  function handleSurfaceTap(hit: SurfaceHit | null): void {
    Keyboard.dismiss();
    // A point that is measured while tracking is poor would spoil the scale.
    if (tracking !== 'normal') return;
    setHasMissedSurface(hit === null);
    if (hit !== null) dispatch({ type: 'tap-surface', hit });
  }

  return (
    <Stack gap="none" grow>
      <service.ArView
        ref={viewRef}
        scene={step === 'calibrate' ? markerScene : pergolaScene}
        placement={placement}
        onSurfaceTap={handleSurfaceTap}
        onTrackingChange={setTracking}
        onSessionReset={() => dispatch({ type: 'restart' })}
      />
      <Overlay edge="bottom">
        <OverlayColumn>
          {tracking !== 'normal' && (
            <Notice tone={tracking === 'failed' ? 'danger' : 'warning'} title={t(tracking)}>
              {tracking === 'failed' && <Button label={tCommon('retry')} onPress={onRetry} />}
            </Notice>
          )}
          {tracking === 'normal' && hasMissedSurface && <Notice message={t('noSurface')} />}
          <CaptureNotice capture={capture} />
        </OverlayColumn>
        {step === 'calibrate' && <CalibrationCard flow={flow} dispatch={dispatch} />}
        {step === 'place' && (
          <OverlayCard gap="xs">
            <Text variant="heading">{t('placeTitle')}</Text>
            <Text>{t(assembly.edges.some((edge) => edge.isWall) ? 'placeAtWall' : 'placeFreely')}</Text>
          </OverlayCard>
        )}
        {step === 'adjust' && (
          <>
            <Badge label={t('trueScale')} />
            <AdjustmentCard
              assembly={assembly}
              flow={flow}
              dispatch={dispatch}
              bladeAngleDeg={bladeAngleDeg}
              onBladeAngleChange={setBladeAngleDeg}
              capture={capture}
            />
          </>
        )}
      </Overlay>
    </Stack>
  );
}
