import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from './field';
import { formTexts } from './form-texts';
import { Icon } from './icon';
import { useTexts } from './language';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from './theme';

interface StepProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** Moves `value` to the next multiple of `step` in `direction`, within `min` and `max`. */
export function StepButton({
  label,
  value,
  min,
  max,
  step = 1,
  direction,
  onChange,
}: StepProps & { direction: 1 | -1 }): ReactNode {
  const t = useTexts(formTexts);
  const styles = useStyles();
  const isIncrease = direction === 1;
  const stepCount = (isIncrease ? Math.floor(value / step) : Math.ceil(value / step)) + direction;
  const isAtLimit = isIncrease ? value >= max : value <= min;
  return (
    <Pressable
      role="button"
      aria-label={`${t(isIncrease ? 'increase' : 'decrease')}: ${label}`}
      disabled={isAtLimit}
      onPress={() => onChange(Math.min(max, Math.max(min, stepCount * step)))}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon source={isIncrease ? Plus : Minus} color={isAtLimit ? 'rule' : 'text'} />
    </Pressable>
  );
}

/** A small count, changed with − and +. */
export function Stepper({
  value,
  min,
  max,
  step,
  onChange,
  disabled,
  ...fieldProps
}: StepProps & FieldProps & { disabled?: boolean }): ReactNode {
  const styles = useStyles();
  const stepProps = { label: fieldProps.label, value, min, max, step, onChange };
  return (
    <Field {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        style={[styles.box, disabled && styles.disabled, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text aria-live="polite" grow style={styles.value}>
          {value}
        </Text>
        {!disabled && <StepButton {...stepProps} direction={-1} />}
        {!disabled && <StepButton {...stepProps} direction={1} />}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  disabled: { backgroundColor: colors.background, borderColor: colors.rule },
  invalid: { borderColor: colors.danger },
  value: { paddingHorizontal: SPACING.md },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderStartWidth: 1,
    borderStartColor: colors.rule,
  },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
