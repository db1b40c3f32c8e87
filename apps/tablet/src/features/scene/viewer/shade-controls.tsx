import type { Language } from '@pergola/locale';
import type { ShadeStudy } from '@pergola/scene/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Select, SPACING, Stack, Text, useLanguage, useTexts } from '../../../ui';
import { SliderField } from '../slider-field';
import { viewerTexts } from './viewer-texts';

export const DEFAULT_SHADE_STUDY: ShadeStudy = { facingDeg: 180, month: 7, hour: 15 };

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const DEGREES_PER_POINT = 45;
const HOUR_RANGE = { min: 6, max: 20, step: 0.5 };
const MONTH_RANGE = { min: 1, max: 12, step: 1 };

function formatHour(hour: number): string {
  return `${Math.floor(hour)}:${String((hour % 1) * 60).padStart(2, '0')}`;
}

function formatMonth(month: number, language: Language): string {
  return new Date(2000, month - 1, 15).toLocaleDateString(language, { month: 'long' });
}

interface ShadeControlsProps {
  study: ShadeStudy;
  isSunUp: boolean;
  onChange: (study: ShadeStudy) => void;
}

export function ShadeControls({ study, isSunUp, onChange }: ShadeControlsProps): ReactNode {
  const t = useTexts(viewerTexts);
  const language = useLanguage();
  return (
    <Stack gap="xs">
      <Row gap="sm" wrap style={styles.controls}>
        <View style={styles.control}>
          <SliderField
            label={t('hour')}
            valueText={formatHour(study.hour)}
            value={study.hour}
            {...HOUR_RANGE}
            onChange={(hour) => onChange({ ...study, hour })}
          />
        </View>
        <View style={styles.control}>
          <SliderField
            label={t('month')}
            valueText={formatMonth(study.month, language)}
            value={study.month}
            {...MONTH_RANGE}
            onChange={(month) => onChange({ ...study, month })}
          />
        </View>
        <View style={styles.control}>
          <Select
            isInline
            label={t('facing')}
            options={COMPASS_POINTS.map((point, index) => ({
              value: index * DEGREES_PER_POINT,
              label: t(point),
            }))}
            value={study.facingDeg}
            onChange={(facingDeg) => onChange({ ...study, facingDeg })}
          />
        </View>
      </Row>
      <Text variant="caption" color={isSunUp ? 'textMuted' : 'warning'}>
        {t(isSunUp ? 'sunBasis' : 'sunDown')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: SPACING.xxl },
  control: { flexGrow: 1, flexBasis: 300, maxWidth: '100%' },
});
