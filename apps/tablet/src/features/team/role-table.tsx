import { getRoleName } from '@pergola/domain/accounts';
import { PERMISSIONS } from '@pergola/domain/permissions';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useAppNavigation } from '../../navigation';
import { Badge, Button, createStyles, INSET_FOCUS_RING, Icon, Row, useLanguage, useTexts } from '../../ui';
import { AccessRow, AccessTable } from './access-table';
import type { Team } from './team-queries';
import { teamTexts } from './team-texts';

export function RoleTable({ members, roles }: Team): ReactNode {
  const t = useTexts(teamTexts);
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <AccessTable title={t('roles')}>
      {roles.map((role) => (
        <Pressable
          key={role.id}
          role="button"
          onPress={() => navigation.navigate('Role', { roleId: role.id })}
          style={({ pressed }) => [INSET_FOCUS_RING, pressed && styles.pressed]}
        >
          <AccessRow
            title={getRoleName(role, language)}
            subtitle={t('permissionCount', { granted: role.permissions.length, total: PERMISSIONS.length })}
            detail={t('memberCount', { count: members.filter(({ roleId }) => roleId === role.id).length })}
            role={role}
            badge={!role.isSystem && <Badge tone="info" label={t('custom')} />}
            action={<Icon source={ChevronRight} color="textMuted" isDirectional />}
          />
        </Pressable>
      ))}
      <Row padding="sm">
        <Button
          variant="link"
          icon={Plus}
          label={t('newRole')}
          onPress={() => navigation.navigate('NewRole', {})}
        />
      </Row>
    </AccessTable>
  );
}

const useStyles = createStyles((colors) => ({ pressed: { backgroundColor: colors.surfaceSunken } }));
