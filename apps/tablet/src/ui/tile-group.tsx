import type { ReactNode } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { Checkable } from './checkable';
import type { ChoiceOption, ChoiceProps } from './choices';
import { Field } from './field';
import { Row } from './layout';
import { Text } from './text';
import { scaleWithBrowserFont } from './text-scale';
import { createStyles, FONT_FAMILIES, PRESSED_OPACITY, RADIUS, SPACING } from './theme';

const MIN_TILE_WIDTH = 62;

interface TileProps {
  role: 'radio' | 'checkbox';
  label: string;
  picture: ReactNode;
  isChecked: boolean;
  onPress: () => void;
  style?: ViewStyle;
}

export function Tile({ label, picture, style, ...checkableProps }: TileProps): ReactNode {
  const styles = useStyles();
  const { isChecked } = checkableProps;
  return (
    <Checkable
      {...checkableProps}
      style={({ pressed }) => [styles.tile, isChecked && styles.checked, pressed && styles.pressed, style]}
    >
      {picture}
      <Text variant="caption" color={isChecked ? 'accent' : 'text'} align="center" style={styles.label}>
        {label}
      </Text>
    </Checkable>
  );
}

interface TileGroupProps<Value> extends Omit<ChoiceProps<Value>, 'disabled'> {
  options: readonly (ChoiceOption<Value> & { picture: ReactNode })[];
}

/** One choice among a few pictures. */
export function TileGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: TileGroupProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="xs" align="stretch" wrap>
        {options.map((option) => (
          <Tile
            key={String(option.value)}
            role="radio"
            label={option.label}
            picture={option.picture}
            isChecked={option.value === value}
            onPress={() => option.value !== value && onChange(option.value)}
            style={{ flexBasis: scaleWithBrowserFont(MIN_TILE_WIDTH * fontScale) }}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.control,
  },
  checked: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
  label: { fontFamily: FONT_FAMILIES.medium },
}));
