import { buildScene, DEFAULT_BLADE_ANGLE_DEG } from '@pergola/scene/build';
import { VIEW_PRESETS } from '@pergola/scene/camera';
import { getSunlight, STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useRef, useState, type ReactNode } from 'react';

import { useAppNavigation, type ScreenProps } from '../../../navigation';
import type { CaptureHandle } from '../../../services/scene';
import { Badge, Button, ChoiceGroup, createOptions, Row, Toggle, useLayout, useTexts } from '../../../ui';
import { usePermission } from '../../session';
import { CaptureButton, CaptureNotice, useCapture } from '../capture';
import { DesignScreen, type DesignProps } from '../design-screen';
import { LouverSlider } from '../louver-slider';
import { Overlay, OverlayColumn } from '../overlay';
import { DEFAULT_VIEWPOINT, SceneCanvas } from '../scene-canvas';
import { SceneErrorBoundary } from '../scene-error-boundary';
import { sceneTexts } from '../scene-texts';
import { useIsArAvailable } from '../use-ar-capabilities';
import { ProfileCard } from './profile-card';
import { DEFAULT_SHADE_STUDY, ShadeControls } from './shade-controls';
import { useProfileSelection } from './use-profile-selection';
import { ToolbarGroup, ViewerLayout } from './viewer-layout';
import { viewerTexts } from './viewer-texts';

function Viewer({ project, design, assembly }: DesignProps): ReactNode {
  const t = useTexts(viewerTexts);
  const [viewpoint, setViewpoint] = useState(DEFAULT_VIEWPOINT);
  const [bladeAngleDeg, setBladeAngleDeg] = useState(DEFAULT_BLADE_ANGLE_DEG);
  const [isStudyingShade, setIsStudyingShade] = useState(false);
  const [study, setStudy] = useState(DEFAULT_SHADE_STUDY);
  const scene = useMemo(
    () => buildScene(assembly, { surroundings: 'terrace', bladeAngleDeg }),
    [assembly, bladeAngleDeg],
  );
  const sunlight = useMemo(
    () => (isStudyingShade ? getSunlight(study) : STUDIO_SUNLIGHT),
    [isStudyingShade, study],
  );
  const { part, highlight, selectProfile } = useProfileSelection(assembly, scene);
  const viewRef = useRef<CaptureHandle>(null);
  const capture = useCapture(project, design, viewRef, { kind: '3d' });
  const canCapture = usePermission('project.edit');

  function captureWithoutHighlight(): void {
    selectProfile(null);
    // The picture may go on a quote, so the view first draws a frame with no selection.
    requestAnimationFrame(() => capture.mutate());
  }

  const toolbar = (
    <>
      <ToolbarGroup>
        <ChoiceGroup
          label={t('view')}
          isLabelHidden
          options={createOptions(VIEW_PRESETS, t)}
          value={viewpoint.hasMoved ? null : viewpoint.preset}
          onChange={(preset) => setViewpoint({ preset: preset ?? viewpoint.preset, hasMoved: false })}
        />
      </ToolbarGroup>
      {assembly.bladeOpeningDeg !== null && (
        <ToolbarGroup>
          <LouverSlider
            maxAngleDeg={assembly.bladeOpeningDeg}
            angleDeg={bladeAngleDeg}
            onChange={setBladeAngleDeg}
          />
        </ToolbarGroup>
      )}
      <ToolbarGroup>
        <Row gap="xl" justify="space-between">
          <Toggle label={t('shade')} value={isStudyingShade} onChange={setIsStudyingShade} />
          {canCapture && <CaptureButton capture={capture} onPress={captureWithoutHighlight} />}
        </Row>
      </ToolbarGroup>
    </>
  );
  return (
    <ViewerLayout
      toolbar={toolbar}
      panel={
        isStudyingShade && (
          <ShadeControls study={study} isSunUp={sunlight.intensity > 0} onChange={setStudy} />
        )
      }
    >
      <SceneCanvas
        ref={viewRef}
        scene={scene}
        highlight={highlight}
        sunlight={sunlight}
        viewpoint={viewpoint}
        onProfileTap={selectProfile}
        onCameraMove={() => setViewpoint({ ...viewpoint, hasMoved: true })}
      />
      <Overlay edge="top">
        <OverlayColumn>
          <CaptureNotice capture={capture} />
        </OverlayColumn>
      </Overlay>
      <Overlay edge="bottom">
        {part ? (
          <ProfileCard part={part} onClose={() => selectProfile(null)} />
        ) : (
          viewpoint === DEFAULT_VIEWPOINT && <Badge label={t('hint')} />
        )}
      </Overlay>
    </ViewerLayout>
  );
}

export function ViewerScreen({ projectId, designId }: ScreenProps<'Viewer'>): ReactNode {
  const t = useTexts(sceneTexts);
  const { isPhone } = useLayout();
  const navigation = useAppNavigation();
  const arButton = useIsArAvailable() && (
    <Button
      label={t('arTitle')}
      icon={ScanLine}
      isLabelHidden={isPhone}
      onPress={() => navigation.navigate('Ar', { projectId, designId })}
    />
  );
  return (
    <DesignScreen projectId={projectId} designId={designId} title={t('viewerTitle')} action={arButton}>
      {(design) => (
        <SceneErrorBoundary>
          <Viewer {...design} />
        </SceneErrorBoundary>
      )}
    </DesignScreen>
  );
}
