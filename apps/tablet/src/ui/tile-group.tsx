import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkable } from './checkable';
import type { ChoiceOption, ChoiceProps } from './choices';
import { Field } from './field';
import { Text } from './text';
import { createStyles, PRESSED_OPACITY, RADIUS, SPACING } from './theme';

interface TileGroupProps<Value> extends ChoiceProps<Value> {
  options: readonly (ChoiceOption<Value> & { picture: ReactNode })[];
}

/** One choice among a few pictures. */
export function TileGroup<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: TileGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Checkable
              key={String(option.value)}
              role="radio"
              isChecked={isSelected}
              disabled={disabled}
              onPress={() => !isSelected && onChange(option.value)}
              style={({ pressed }) => [styles.tile, isSelected && styles.selected, pressed && styles.pressed]}
            >
              {option.picture}
              <Text variant="label" color={isSelected ? 'accent' : 'text'} align="center">
                {option.label}
              </Text>
            </Checkable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
