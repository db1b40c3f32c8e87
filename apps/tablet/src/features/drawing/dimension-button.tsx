import { getBounds, getLabelCorners, type Label } from '@pergola/documents/drawing';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../ui';
import type { ViewTransform } from './camera';

interface DimensionButtonProps {
  label: Label;
  name: string;
  transform: ViewTransform;
  isSelected: boolean;
  onPress: () => void;
}

/** A touch target over a dimension that the drawing has painted. */
export function DimensionButton({
  label,
  name,
  transform,
  isSelected,
  onPress,
}: DimensionButtonProps): ReactNode {
  const styles = useStyles();
  const { x, y } = transform.toViewOffset(label.centre);
  const { width, height } = getBounds(getLabelCorners(label, SPACING.xs).map(transform.toViewOffset));
  return (
    <Pressable
      role="button"
      aria-label={`${name} ${label.text}`}
      onPress={() => onPress()}
      style={[styles.button, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      {({ pressed }) => <View style={[{ width, height }, (pressed || isSelected) && styles.highlight]} />}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: { borderWidth: 2, borderColor: colors.accent, borderRadius: RADIUS.control },
}));
