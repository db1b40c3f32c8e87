import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Checkable } from './checkable';
import { Field, type FieldProps } from './field';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import {
  createStyles,
  DISABLED_OPACITY,
  INSET_FOCUS_RING,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from './theme';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): ChoiceOption<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice among a few, all in sight. `segments` fill the width; `chips` scroll sideways, as for filters. */
export function ChoiceGroup<Value>({
  options,
  value,
  onChange,
  disabled,
  appearance = 'segments',
  ...fieldProps
}: ChoiceProps<Value> & { appearance?: 'segments' | 'chips' }): ReactNode {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={fieldProps.label} style={styles[appearance]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'text';
        return (
          <Checkable
            key={String(option.value)}
            role="radio"
            isChecked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.option,
              appearance === 'chips' ? styles.chip : styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
              disabled && !isSelected && styles.disabled,
            ]}
          >
            {option.icon && <Icon source={option.icon} color={color} size={18} />}
            <Text variant="label" color={color} align="center">
              {option.label}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
  return (
    <Field {...fieldProps}>
      {appearance === 'chips' ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Field>
  );
}

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A `switch` turns a setting on; a `checkbox` selects or ticks off a row. */
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
}

/** The whole row is the target. The native Switch is not used because it cannot mirror without a restart. */
export function Toggle({
  label,
  description,
  value,
  onChange,
  role = 'switch',
  disabled,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Checkable
      role={role}
      isChecked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {role === 'checkbox' && (
        <View style={[styles.checkbox, value && styles.checked]}>
          {value && <Icon source={Check} color="onAccent" size={18} />}
        </View>
      )}
      <View style={styles.toggleTexts}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Checkable>
  );
}

const useStyles = createStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surfaceSunken,
    borderRadius: RADIUS.control,
  },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  chip: { ...INSET_FOCUS_RING, paddingHorizontal: SPACING.lg, backgroundColor: colors.surfaceSunken },
  selected: { backgroundColor: colors.text },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  toggle: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  toggleTexts: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    alignItems: 'flex-start',
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));
