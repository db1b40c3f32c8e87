import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Row, SPACING, StepButton, Text, TOUCH_TARGET, useColors } from '../../ui';

const LABEL_WIDTH = 88;

// Hours, months and angles grow to the right in both languages.
const LEFT_TO_RIGHT = Platform.OS === 'web' ? { dir: 'ltr' } : { style: { direction: 'ltr' as const } };

interface SliderFieldProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The − and + buttons make fine changes, and serve a keyboard. */
export function SliderField({ valueText, ...stepProps }: SliderFieldProps): ReactNode {
  const { label, value, min, max, step, onChange } = stepProps;
  const colors = useColors();
  // Slider reads a value of 0 as no value, so it is given step numbers that start at 1.
  const stepNumber = (value - min) / step + 1;
  const stepCount = (max - min) / step + 1;
  return (
    <Row gap="sm">
      <View style={styles.label}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="strong">{valueText}</Text>
      </View>
      <Row gap="none" grow {...LEFT_TO_RIGHT}>
        <Slider
          aria-label={label}
          aria-valuenow={stepNumber}
          aria-valuemin={1}
          aria-valuemax={stepCount}
          aria-valuetext={valueText}
          value={stepNumber}
          minimumValue={1}
          maximumValue={stepCount}
          step={1}
          onValueChange={(newStepNumber) => onChange(min + (Math.round(newStepNumber) - 1) * step)}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          style={styles.slider}
        />
        <StepButton {...stepProps} direction={-1} />
        <StepButton {...stepProps} direction={1} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: LABEL_WIDTH },
  slider: { flex: 1, height: TOUCH_TARGET, marginHorizontal: SPACING.sm },
});
