import type { Entitlement } from '@pergola/domain/accounts';
import { filterViewPermissions, getReadOnlyEnd } from '@pergola/domain/billing';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Notice, Row, SPACING, Text, useColors, useTexts } from '../../ui';
import { SessionContext, useFormatters, useSession } from '../session';
import { billingTexts } from './billing-texts';

function useReadOnlyEndText(entitlement: Entitlement): string {
  return useFormatters().formatDateTime(getReadOnlyEnd(entitlement).toISOString());
}

export function ReadOnlyNotice({
  entitlement,
  onOpen,
}: {
  entitlement: Entitlement;
  onOpen: () => void;
}): ReactNode {
  const t = useTexts(billingTexts);
  return (
    <Notice message={t('readOnlyExplanation', { time: useReadOnlyEndText(entitlement) })}>
      <Button label={t('viewProjects')} onPress={onOpen} />
    </Notice>
  );
}

interface ReadOnlyAppProps {
  entitlement: Entitlement;
  onClose: () => void;
  children: ReactNode;
}

/** Gives `children` a session with view permissions only. The caches are above it, so they are not reset. */
export function ReadOnlyApp({ entitlement, onClose, children }: ReadOnlyAppProps): ReactNode {
  const t = useTexts(billingTexts);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const endText = useReadOnlyEndText(entitlement);
  const readOnlySession = useMemo(
    () => ({
      ...session,
      isReadOnly: true,
      role: { ...session.role, permissions: filterViewPermissions(session.role.permissions) },
    }),
    [session],
  );
  const bannerStyle = {
    backgroundColor: colors.warningSoft,
    paddingTop: insets.top,
    paddingHorizontal: SPACING.lg + Math.max(insets.left, insets.right),
  };

  return (
    <>
      <Row role="banner" gap="sm" style={bannerStyle}>
        <Icon source={Lock} color="warning" />
        <Text variant="label" color="warning" grow>
          {t('readOnlyUntil', { time: endText })}
        </Text>
        <Button label={t('subscription')} variant="link" onPress={onClose} />
      </Row>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <SessionContext value={readOnlySession}>{children}</SessionContext>
      </SafeAreaInsetsContext>
    </>
  );
}
