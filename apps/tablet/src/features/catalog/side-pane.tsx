import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles, SPACING } from '../../ui';

/** The scrolling column at the end side of a wide screen. */
export function SidePane({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  pane: {
    flexGrow: 0,
    flexShrink: 0,
    width: '36%',
    maxWidth: 480,
    borderStartWidth: 1,
    borderStartColor: colors.rule,
  },
  content: { padding: SPACING.lg, gap: SPACING.lg },
}));
