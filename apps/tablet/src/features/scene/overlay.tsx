import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SPACING, Stack, type StackProps } from '../../ui';

const CARD_MAX_WIDTH = 520;

/** Lays controls over the top or bottom of a picture. Touches beside them reach the picture. */
export function Overlay({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.overlay, styles[edge]]}>{children}</View>;
}

export function OverlayCard(props: Omit<StackProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <Stack padding="md" {...props} style={[styles.column, styles.card]} />;
}

/** Gives notices the width of a card. */
export function OverlayColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm" style={useStyles().column}>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  column: { width: '100%', maxWidth: CARD_MAX_WIDTH },
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.panel,
  },
}));
