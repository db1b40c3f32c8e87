import { isolateLtr } from '@pergola/locale';
import type { ReactNode } from 'react';

import { useTexts } from '../../ui';
import { sceneTexts } from './scene-texts';
import { SliderField } from './slider-field';

const STEP_DEG = 5;

interface LouverSliderProps {
  maxAngleDeg: number;
  angleDeg: number;
  onChange: (angleDeg: number) => void;
}

export function LouverSlider({ maxAngleDeg, angleDeg, onChange }: LouverSliderProps): ReactNode {
  const t = useTexts(sceneTexts);
  return (
    <SliderField
      label={t('louvers')}
      valueText={isolateLtr(`${angleDeg}°`)}
      value={angleDeg}
      min={0}
      max={maxAngleDeg}
      step={STEP_DEG}
      onChange={onChange}
    />
  );
}
