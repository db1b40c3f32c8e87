import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, Row, SPACING, Text } from '../../ui';

export function RuledRow({ children }: { children: ReactNode }): ReactNode {
  return <Row style={useStyles().row}>{children}</Row>;
}

export function GroupHeading({ title, details }: { title: string; details?: string }): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {details ? <Text variant="caption">{details}</Text> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
