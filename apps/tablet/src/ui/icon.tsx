import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDirection } from './language';
import { UNCLIPPED_SVG, useColors, type ColorName } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  /** For arrows and chevrons, which point the other way in Hebrew. */
  isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = 20,
  isDirectional,
}: IconProps): ReactNode {
  const colors = useColors();
  const direction = useDirection();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Source color={colors[color]} size={size} strokeWidth={1.8} style={UNCLIPPED_SVG} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
