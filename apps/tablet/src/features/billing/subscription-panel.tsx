import { defineTexts } from '@pergola/locale';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';

import { Badge, ListRow, Panel, useTexts } from '../../ui';
import { useFormatters, useSession } from '../session';

const texts = defineTexts({
  title: { en: 'Subscription', he: 'מנוי' },
  monthly: { en: 'Monthly plan', he: 'מסלול חודשי' },
  yearly: { en: 'Yearly plan', he: 'מסלול שנתי' },
  active: { en: 'Active', he: 'פעיל' },
  trial: { en: 'Free trial', he: 'תקופת ניסיון' },
  none: { en: 'No active subscription', he: 'אין מנוי פעיל' },
  renewsOn: { en: 'Renews on {{date}}', he: 'יתחדש ב־{{date}}' },
  endsOn: { en: 'Valid until {{date}}', he: 'בתוקף עד {{date}}' },
});

export function SubscriptionPanel(): ReactNode {
  const t = useTexts(texts);
  const { entitlement } = useSession();
  const { formatDate } = useFormatters();
  const [openedAt] = useState(Date.now);
  return (
    <Panel title={t('title')} isList>
      {entitlement?.active && Date.parse(entitlement.expiresAt) > openedAt ? (
        <ListRow
          icon={CreditCard}
          title={t(entitlement.plan)}
          subtitle={t(entitlement.willRenew ? 'renewsOn' : 'endsOn', {
            date: formatDate(entitlement.expiresAt),
          })}
          trailing={<Badge tone="success" label={t(entitlement.trial ? 'trial' : 'active')} />}
        />
      ) : (
        <ListRow icon={CreditCard} title={t('none')} />
      )}
    </Panel>
  );
}
