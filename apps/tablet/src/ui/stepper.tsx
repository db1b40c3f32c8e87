import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Field, type FieldProps } from './field';
import { formTexts } from './form-texts';
import { Icon, type IconSource } from './icon';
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

interface StepPressableProps {
  label: string;
  icon: IconSource;
  disabled: boolean;
  onPress: () => void;
}

const StepPressable = memo(function StepPressable({
  label,
  icon,
  disabled,
  onPress,
}: StepPressableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon source={icon} color={disabled ? 'rule' : 'text'} />
    </Pressable>
  );
});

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
  const isIncrease = direction === 1;
  const stepValue = useLatestCallback(() => {
    const stepCount = (isIncrease ? Math.floor(value / step) : Math.ceil(value / step)) + direction;
    onChange(Math.min(max, Math.max(min, stepCount * step)));
  });
  return (
    <StepPressable
      label={`${t(isIncrease ? 'increase' : 'decrease')}: ${label}`}
      icon={isIncrease ? Plus : Minus}
      disabled={isIncrease ? value >= max : value <= min}
      onPress={stepValue}
    />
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
