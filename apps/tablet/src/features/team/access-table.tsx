import type { Role } from '@pergola/domain/accounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel, Row, SPACING, Stack, Text, TOUCH_TARGET, useLayout } from '../../ui';
import { CapabilityList, CapabilityCells, CapabilityHeadings } from './capabilities';

/** Members or roles, with what each may do: columns on a wide screen, a line of text on a narrow one. */
export function AccessTable({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  const headings = isWide && (
    <Row>
      <CapabilityHeadings />
      <View style={styles.badgeColumn} />
      <View style={styles.actionColumn} />
    </Row>
  );
  return (
    <Panel title={title} action={headings} isList>
      {children}
    </Panel>
  );
}

interface AccessRowProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** A member's role, or a role's member count. */
  detail: string;
  role: Role;
  badge: ReactNode;
  action: ReactNode;
  testID?: string;
}

export function AccessRow({
  leading,
  title,
  subtitle,
  detail,
  role,
  badge,
  action,
  testID,
}: AccessRowProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <Row testID={testID} style={styles.row}>
      {leading}
      <Stack gap="xs" grow>
        <View>
          <Row gap="sm" wrap>
            <Text variant="strong">{title}</Text>
            {!isWide && badge}
          </Row>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {!isWide && (
          <Row gap="xs" wrap>
            <Text variant="label" style={styles.inlineDetail}>
              {detail}
            </Text>
            <CapabilityList role={role} />
          </Row>
        )}
      </Stack>
      {isWide && (
        <>
          <Text style={styles.detailColumn}>{detail}</Text>
          <CapabilityCells role={role} />
          <View style={styles.badgeColumn}>{badge}</View>
        </>
      )}
      <View style={styles.actionColumn}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  inlineDetail: { marginEnd: SPACING.xs },
  detailColumn: { width: '16%' },
  badgeColumn: { width: 108, alignItems: 'flex-end' },
  actionColumn: { width: TOUCH_TARGET, marginEnd: -SPACING.sm, alignItems: 'center' },
});
