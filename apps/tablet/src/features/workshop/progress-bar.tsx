import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SPACING } from '../../ui';

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.done, { flex: value }]} />
      <View style={{ flex: max - value }} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: SPACING.sm,
    flexDirection: 'row',
    alignSelf: 'stretch',
    backgroundColor: colors.surfaceSunken,
  },
  done: { backgroundColor: colors.success },
}));
