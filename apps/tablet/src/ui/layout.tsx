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

function renderStack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const stackStyle = [
    gaps[gap],
    padding && paddings[padding],
    align && { alignItems: align },
    justify && { justifyContent: justify },
    grow && styles.grow,
  ];
  return <View {...viewProps} style={[stackStyle, style]} />;
}

export function Stack(props: StackProps): ReactNode {
  return renderStack(props);
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactNode {
  const rowStyle = [styles.row, stackProps.align === undefined && styles.centred, wrap && styles.wrap, style];
  return renderStack({ ...stackProps, style: rowStyle });
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().rule }} />;
}

function createSpacingStyles(property: 'gap' | 'padding'): Record<string, ViewStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(SPACING).map(([name, size]) => [name, { [property]: size }])),
  );
}

const gaps = createSpacingStyles('gap');
const paddings = createSpacingStyles('padding');
const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
