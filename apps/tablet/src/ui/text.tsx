import { isolateNumbers } from '@pergola/locale';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useDirection } from './language';
import { scaleWithBrowserFont } from './text-scale';
import { createStyles, TYPOGRAPHY, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Fills the rest of a row, and wraps there. */
  grow?: boolean;
}

// Android ignores `writingDirection`, and takes a paragraph's direction from its first strong character.
const DIRECTION_MARKS = Platform.OS === 'android' ? { ltr: '\u200e', rtl: '\u200f' } : null;

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  grow,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const direction = useDirection();
  // Devices mirror `left` and `right` under a right-to-left layout; browsers do not.
  const alignments = Platform.OS === 'web' && direction === 'rtl' ? mirroredAlignments : plainAlignments;
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        variants[variant],
        alignments[align],
        styles[direction],
        grow && styles.grow,
        colorStyles[color],
        style,
      ]}
    >
      {DIRECTION_MARKS?.[direction]}
      {typeof children === 'string' ? isolateNumbers(children) : children}
    </NativeText>
  );
});

const useColorStyles = createStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([name, { fontFamily, fontSize, lineHeight }]) => [
      name,
      { fontFamily, fontSize: scaleWithBrowserFont(fontSize), lineHeight: scaleWithBrowserFont(lineHeight) },
    ]),
  ),
);
const plainAlignments = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
const mirroredAlignments = { ...plainAlignments, start: plainAlignments.end, end: plainAlignments.start };
const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  grow: { flex: 1 },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
