import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Row, SPACING, StepButton, Text, TOUCH_TARGET, useColors } from '../../ui';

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
  return (
    <View>
      <Row justify="space-between">
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="strong">{valueText}</Text>
      </Row>
      <Row gap="none" {...LEFT_TO_RIGHT}>
        <Slider
          aria-label={label}
          aria-valuenow={value}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuetext={valueText}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          style={styles.slider}
        />
        <StepButton {...stepProps} direction={-1} />
        <StepButton {...stepProps} direction={1} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET, marginEnd: SPACING.md } });
