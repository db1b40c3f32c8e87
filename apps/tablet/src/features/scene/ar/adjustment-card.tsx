import type { Assembly } from '@pergola/engine';
import { isolateLtr } from '@pergola/locale';
import { LIFT_RANGE_MM, type ArAction, type ArFlow } from '@pergola/scene/ar';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';

import { ChoiceGroup, createOptions, IconButton, Row, useLayout, useTexts } from '../../../ui';
import { CaptureButton, type Capture } from '../capture';
import { LouverSlider } from '../louver-slider';
import { OverlayCard } from '../overlay';
import { SliderField } from '../slider-field';
import { arTexts } from './ar-texts';

const ROTATION_RANGE_DEG = { min: -180, max: 180, step: 1 };

type Adjustment = 'rotation' | 'height' | 'louvers';

interface AdjustmentCardProps {
  assembly: Assembly;
  flow: ArFlow;
  dispatch: (action: ArAction) => void;
  bladeAngleDeg: number;
  onBladeAngleChange: (angleDeg: number) => void;
  capture: Capture;
}

/** Shows one slider at a time, so that the card leaves the yard in sight. There is no control for scale. */
export function AdjustmentCard({
  assembly,
  flow,
  dispatch,
  bladeAngleDeg,
  onBladeAngleChange,
  capture,
}: AdjustmentCardProps): ReactNode {
  const t = useTexts(arTexts);
  const { isPhone } = useLayout();
  const { bladeOpeningDeg } = assembly;
  const [adjustment, setAdjustment] = useState<Adjustment>('rotation');
  const adjustments: Adjustment[] =
    bladeOpeningDeg === null ? ['rotation', 'height'] : ['rotation', 'height', 'louvers'];
  return (
    <OverlayCard gap="sm">
      {adjustment === 'rotation' && (
        <SliderField
          label={t('rotation')}
          valueText={isolateLtr(`${flow.rotationDeg}°`)}
          value={flow.rotationDeg}
          {...ROTATION_RANGE_DEG}
          onChange={(rotationDeg) => dispatch({ type: 'set-rotation', rotationDeg })}
        />
      )}
      {adjustment === 'height' && (
        <SliderField
          label={t('height')}
          valueText={t('heightValue', { lift: isolateLtr(String(flow.liftMm)) })}
          value={flow.liftMm}
          {...LIFT_RANGE_MM}
          onChange={(liftMm) => dispatch({ type: 'set-lift', liftMm })}
        />
      )}
      {adjustment === 'louvers' && bladeOpeningDeg !== null && (
        <LouverSlider maxAngleDeg={bladeOpeningDeg} angleDeg={bladeAngleDeg} onChange={onBladeAngleChange} />
      )}
      <Row gap="sm">
        <IconButton icon={Eraser} label={t('restart')} onPress={() => dispatch({ type: 'restart' })} />
        <ChoiceGroup
          grow
          label={t('adjustment')}
          isLabelHidden
          options={createOptions(adjustments, t)}
          value={adjustment}
          onChange={setAdjustment}
        />
        <CaptureButton capture={capture} isLabelHidden={isPhone} />
      </Row>
    </OverlayCard>
  );
}
