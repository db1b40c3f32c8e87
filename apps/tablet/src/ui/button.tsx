import { memo, type ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconSource } from './icon';
import { useSubmitHandler } from './submit-scope';
import { Text } from './text';
import {
  createStyles,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useColors,
  type ColorName,
} from './theme';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'text',
  link: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconSource;
  isIconDirectional?: boolean;
  /** Shows the icon alone; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
  grow?: boolean;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isIconDirectional,
  isLabelHidden,
  disabled,
  isBusy,
  grow,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  useSubmitHandler(variant === 'primary' && !disabled && !isBusy ? onPress : null);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isLabelHidden && styles.iconOnly,
        grow && styles.grow,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon source={icon} color={color} isDirectional={isIconDirectional} />}
      {!isLabelHidden && (
        <Text variant="strong" color={color} align="center">
          {label}
        </Text>
      )}
    </Pressable>
  );
});

export function IconButton(props: ButtonProps & { icon: IconSource }): ReactNode {
  return <Button variant="plain" {...props} isLabelHidden />;
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  plain: { paddingHorizontal: SPACING.md },
  link: { paddingHorizontal: SPACING.sm },
  iconOnly: { paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
}));
