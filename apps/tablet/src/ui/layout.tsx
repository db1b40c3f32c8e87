import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, useColors, type Spacing } from './theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = {
    gap: SPACING[gap],
    padding: padding && SPACING[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack align="center" {...stackProps} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().rule }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
