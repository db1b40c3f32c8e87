import { isOwnerRole, type Entitlement } from '@pergola/domain/accounts';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';

import { Badge, ListRow, Panel, Stack, useTexts } from '../../ui';
import { useFormatters, useSession } from '../session';
import { billingTexts } from './billing-texts';
import { LegalLinks } from './legal-links';
import { openStoreSubscriptions } from './open-store-subscriptions';

function getDateTextKey({
  active,
  trial,
  willRenew,
}: Entitlement): 'endedOn' | 'validUntil' | 'firstPaymentOn' | 'renewsOn' {
  if (!active) return 'endedOn';
  if (!willRenew) return 'validUntil';
  return trial ? 'firstPaymentOn' : 'renewsOn';
}

function StatusBadge({ entitlement: { active, trial } }: { entitlement: Entitlement }): ReactNode {
  const t = useTexts(billingTexts);
  if (!active) return <Badge tone="warning" label={t('ended')} />;
  return <Badge tone="success" label={t(trial ? 'trial' : 'active')} />;
}

export function SubscriptionPanel(): ReactNode {
  const t = useTexts(billingTexts);
  const { entitlement, role } = useSession();
  const { formatDate } = useFormatters();
  if (entitlement === null) return null;
  const { plan, source, expiresAt } = entitlement;
  return (
    <Stack gap="none">
      <Panel title={t('subscription')} isList>
        <ListRow
          icon={CreditCard}
          title={t(`${plan}Plan`)}
          subtitle={t(getDateTextKey(entitlement), { date: formatDate(expiresAt) })}
          trailing={<StatusBadge entitlement={entitlement} />}
        />
        {source === 'operator' && (
          <ListRow icon={Handshake} title={t('granted')} subtitle={t('grantedExplanation')} />
        )}
        {source !== 'operator' && isOwnerRole(role) && (
          <ListRow
            icon={ExternalLink}
            title={t('manage', { storeName: t(source) })}
            subtitle={t('manageExplanation')}
            onPress={() => openStoreSubscriptions(source)}
          />
        )}
      </Panel>
      <LegalLinks />
    </Stack>
  );
}
