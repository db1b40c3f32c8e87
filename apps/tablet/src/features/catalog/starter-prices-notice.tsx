import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { Button, Notice, useTexts } from '../../ui';
import { usePermission } from '../session';
import { setupTexts } from './setup-texts';
import { useHasStarterPrices } from './use-setup';

/** Renders nothing once the company has confirmed its prices. */
export function StarterPricesNotice(): ReactNode {
  const t = useTexts(setupTexts);
  const navigation = useAppNavigation();
  const canViewPrices = usePermission('boq.view');
  const canEditPrices = usePermission('boq.pricelist');
  if (!useHasStarterPrices() || !canViewPrices) return null;
  return (
    <Notice tone="warning" message={t('starterPrices')}>
      {canEditPrices && <Button label={t('reviewPrices')} onPress={() => navigation.navigate('PriceList')} />}
    </Notice>
  );
}
