import { CAPABILITIES, hasCapability, type Role } from '@pergola/domain/accounts';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, useTexts } from '../../ui';
import { teamTexts } from './team-texts';

interface RoleProps {
  role: Pick<Role, 'permissions'>;
}

export function PermissionMark({ name, isAllowed }: { name: string; isAllowed: boolean }): ReactNode {
  const t = useTexts(teamTexts);
  return (
    <View accessible role="img" aria-label={t(isAllowed ? 'allowed' : 'notAllowed', { name })}>
      <Icon source={isAllowed ? Check : Minus} color={isAllowed ? 'success' : 'rule'} size={22} />
    </View>
  );
}

export function CapabilityHeadings(): ReactNode {
  const t = useTexts(teamTexts);
  return (
    <Row aria-hidden gap="none">
      {CAPABILITIES.map((capability) => (
        <View key={capability} style={styles.column}>
          <Text variant="caption" color="textMuted" align="center">
            {t(capability)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** Whether the role may quote, manufacture and invoice, in columns under `CapabilityHeadings`. */
export function CapabilityCells({ role }: RoleProps): ReactNode {
  const t = useTexts(teamTexts);
  return (
    <Row gap="none">
      {CAPABILITIES.map((capability) => (
        <View key={capability} style={styles.column}>
          <PermissionMark name={t(capability)} isAllowed={hasCapability(role, capability)} />
        </View>
      ))}
    </Row>
  );
}

/** Only what the role may do, on one line. */
export function CapabilityList({ role }: RoleProps): ReactNode {
  const t = useTexts(teamTexts);
  return (
    <Row gap="sm" wrap style={styles.list}>
      {CAPABILITIES.filter((capability) => hasCapability(role, capability)).map((capability) => (
        <Row key={capability} gap="xs">
          <Icon source={Check} color="success" size={14} />
          <Text variant="caption" color="success">
            {t(capability)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { width: 84, alignItems: 'center' },
  list: { flexShrink: 1 },
});
