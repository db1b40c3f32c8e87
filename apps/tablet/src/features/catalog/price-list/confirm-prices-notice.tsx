import type { ReactNode } from 'react';

import { Button, ErrorNotice, Notice, useTexts } from '../../../ui';
import { usePermission } from '../../session';
import { setupTexts } from '../setup-texts';
import { useCompleteSetupStep, useHasStarterPrices } from '../use-setup';
import { priceListTexts } from './texts';

export function ConfirmPricesNotice(): ReactNode {
  const t = useTexts(priceListTexts);
  const tSetup = useTexts(setupTexts);
  const canEdit = usePermission('boq.pricelist');
  const completeStep = useCompleteSetupStep();
  if (!useHasStarterPrices()) return null;
  if (!canEdit) return <Notice tone="warning" message={tSetup('starterPrices')} />;
  return (
    <>
      <Notice tone="warning" title={t('starterTitle')} message={t('starterMessage')}>
        <Button
          label={tSetup('confirmPrices')}
          isBusy={completeStep.isPending}
          onPress={() => completeStep.mutate('prices')}
        />
      </Notice>
      <ErrorNotice error={completeStep.error} />
    </>
  );
}
