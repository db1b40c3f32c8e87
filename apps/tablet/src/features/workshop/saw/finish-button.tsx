import { isBarCut, type SawBar } from '@pergola/domain/workshop';
import { useState, type ReactNode } from 'react';

import { Button, Notice, Text, useTexts } from '../../../ui';
import { RequestDialog } from '../../requests/request-dialog';
import { usePermission } from '../../session';
import { useSync } from '../../sync';
import { useWorkshopMutation } from '../workshop-queries';
import { sawTexts } from './texts';
import { useTickedBars } from './use-ticked-bars';

interface FinishButtonProps {
  label: string;
  bars: SawBar[];
  finishList: () => Promise<unknown>;
}

/** Renders nothing without `manufacturing.edit`. */
export function FinishButton({ label, bars, finishList }: FinishButtonProps): ReactNode {
  const t = useTexts(sawTexts);
  const { sendChanges } = useSync();
  const [isConfirming, setIsConfirming] = useState(false);
  const untickedCount = useTickedBars(bars).filter((bar) => !isBarCut(bar)).length;
  const finish = useWorkshopMutation(async () => {
    await sendChanges();
    await finishList();
  });
  if (!usePermission('manufacturing.edit')) return null;
  return (
    <>
      <Button variant="primary" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <RequestDialog
          title={label}
          submitLabel={label}
          request={finish}
          onSubmit={finish.mutate}
          onClose={() => setIsConfirming(false)}
        >
          {untickedCount > 0 && <Notice tone="warning" message={t('unticked', { count: untickedCount })} />}
          <Text>{t('finishMessage')}</Text>
        </RequestDialog>
      )}
    </>
  );
}
