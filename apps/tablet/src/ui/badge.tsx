import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { getToneColors, SPACING, useColors, type Tone } from './theme';

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}): ReactNode {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={14} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: SPACING.xs },
});
