import { isOwnerRole } from '@pergola/domain/accounts';
import { commonTexts, isolateText } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { Button, Notice, Panel, Row, Stack, Text, useLayout, useTexts } from '../../ui';
import { AccountPanel } from '../account/account-panel';
import { accountTexts } from '../account/account-texts';
import { SignOutDialog } from '../account/sign-out-dialogs';
import { useFormatters, useSession } from '../session';
import { useIsOnline, useUnsentCount } from '../sync';
import { billingTexts } from './billing-texts';
import { Benefits, GateLayout } from './gate-layout';
import { LegalLinks } from './legal-links';
import { PurchaseSection } from './purchase-section';
import { useBillingService } from './use-billing-service';

function GateHeading(): ReactNode {
  const t = useTexts(billingTexts);
  const { isPhone } = useLayout();
  const { formatDate } = useFormatters();
  const { company, entitlement } = useSession();
  const companyName = isolateText(company.name);
  return (
    <Stack gap="xs">
      <Text variant={isPhone ? 'title' : 'display'} role="heading" aria-level={1}>
        {t(entitlement === null ? 'startTitle' : 'endedTitle')}
      </Text>
      <Text color="textMuted">
        {entitlement === null
          ? t('startSubtitle', { companyName })
          : t('endedSubtitle', { companyName, date: formatDate(entitlement.expiresAt) })}
      </Text>
    </Stack>
  );
}

/** For a member who cannot buy here: one who is not the owner, or the owner in a browser. */
function WaitingSection(): ReactNode {
  const t = useTexts(billingTexts);
  const { role, refreshAccount } = useSession();
  const refresh = useMutation({ mutationFn: refreshAccount });
  const isOwner = isOwnerRole(role);
  return (
    <Panel title={t(isOwner ? 'subscribeInApp' : 'askOwner')}>
      <Text>{t(isOwner ? 'subscribeInAppExplanation' : 'askOwnerExplanation')}</Text>
      <Button label={t('checkAgain')} variant="primary" isBusy={refresh.isPending} onPress={refresh.mutate} />
      {refresh.isSuccess && (
        <Text role="status" color="textMuted" align="center">
          {t('stillInactive')}
        </Text>
      )}
    </Panel>
  );
}

export function GateScreen({ children }: { children?: ReactNode }): ReactNode {
  const t = useTexts(billingTexts);
  const tAccount = useTexts(accountTexts);
  const tCommon = useTexts(commonTexts);
  const { isWide } = useLayout();
  const { company, entitlement } = useSession();
  const billing = useBillingService();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const [view, setView] = useState<'gate' | 'account' | 'signOut'>('gate');

  if (view === 'account') {
    return (
      <GateLayout>
        <Row>
          <Button
            label={tCommon('back')}
            variant="plain"
            icon={ArrowLeft}
            isIconDirectional
            isLabelHidden
            onPress={() => setView('gate')}
          />
          <Text variant="title" role="heading" aria-level={1} grow>
            {company.name}
          </Text>
        </Row>
        <AccountPanel />
      </GateLayout>
    );
  }

  const footer = (
    <Row gap="sm" justify="center" wrap>
      <Button
        label={tAccount('title')}
        variant="plain"
        icon={CircleUser}
        onPress={() => setView('account')}
      />
      <Button
        label={tAccount('signOut')}
        variant="plain"
        icon={LogOut}
        isIconDirectional
        onPress={() => setView('signOut')}
      />
    </Row>
  );
  return (
    <GateLayout footer={footer}>
      <GateHeading />
      {unsentCount > 0 && <Notice tone="warning" message={t('unsentChanges', { count: unsentCount })} />}
      {children}
      {!isOnline && <Notice tone="warning" message={t('offline')} />}
      {billing === null ? <WaitingSection /> : <PurchaseSection billing={billing} />}
      <LegalLinks />
      {!isWide && entitlement === null && <Benefits />}
      {view === 'signOut' && <SignOutDialog onClose={() => setView('gate')} />}
    </GateLayout>
  );
}
