import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, SPACING, Stack, Text, useLayout } from '../../ui';

export function Figure({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Stack gap="none" accessible style={styles.figure}>
      <Text variant="display">{value}</Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Stack>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={useLayout().isPhone ? 'lg' : 'xxl'} wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: 64 }, row: { rowGap: SPACING.sm } });
