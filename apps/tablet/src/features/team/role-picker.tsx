import { canAssignRole, getRoleName, type Role } from '@pergola/domain/accounts';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import {
  Checkable,
  createStyles,
  Field,
  Icon,
  Notice,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
  Stack,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useTexts,
  type FieldProps,
} from '../../ui';
import { useSession } from '../session';
import { CapabilityList } from './capabilities';
import { teamTexts } from './team-texts';

interface RolePickerProps extends FieldProps {
  roles: Role[];
  roleId: string;
  onChange: (roleId: string) => void;
}

/** Offers the roles that the user may assign. */
export function RolePicker({ roles, roleId, onChange, ...fieldProps }: RolePickerProps): ReactNode {
  const t = useTexts(teamTexts);
  const language = useLanguage();
  const styles = useStyles();
  const { permissions } = useSession().role;
  const assignableRoles = roles.filter((role) => canAssignRole(permissions, role));
  if (assignableRoles.length === 0) return <Notice message={t('noAssignableRole')} />;

  return (
    <Field {...fieldProps}>
      <Stack gap="xs" role="radiogroup" aria-label={fieldProps.label}>
        {assignableRoles.map((role) => {
          const isSelected = role.id === roleId;
          return (
            <Checkable
              key={role.id}
              role="radio"
              isChecked={isSelected}
              onPress={() => onChange(role.id)}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Icon source={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'border'} />
              <Text variant="strong" style={styles.name}>
                {getRoleName(role, language)}
              </Text>
              <CapabilityList role={role} />
            </Checkable>
          );
        })}
      </Stack>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.control,
  },
  name: { flexGrow: 1 },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
