import { workshopRoutes } from '@pergola/api/routes/workshop';
import { formatCutRun } from '@pergola/documents/bars';
import { listRecutSources, MAX_RECUT_COUNT, type SawPart, type WorkOrder } from '@pergola/domain/workshop';
import { roleTerms } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { QueryView, Select, Stepper, useTexts, ValueRow } from '../../../ui';
import { RequestDialog } from '../../requests/request-dialog';
import { useRack, useWorkshopMutation } from '../workshop-queries';
import { workOrderTexts } from './texts';

interface RecutDialogProps {
  workOrder: WorkOrder;
  part: SawPart;
  onAdded: () => void;
  onClose: () => void;
}

/** Offers the shortest rack item that fits, and otherwise a new bar. */
export function RecutDialog({ workOrder, part, onAdded, onClose }: RecutDialogProps): ReactNode {
  const t = useTexts(workOrderTexts);
  const tRole = useTexts(roleTerms);
  const rack = useRack();
  const [idempotencyKey] = useState(useServices().createId);
  // `part.mark` belongs to the revision that was on screen when the dialog opened.
  const [revision] = useState(workOrder.revision);
  const [count, setCount] = useState(1);
  const [selectedId, setSelectedId] = useState<string | null>();

  const rackOptions = listRecutSources(workOrder, { ...part, count }, rack.data?.items ?? []).map(
    ({ id, isOffcut, lengthMm }) => ({
      value: id,
      label: t(isOffcut ? 'offcut' : 'rackBar', { lengthMm }),
    }),
  );
  const options = [...rackOptions, { value: null, label: t('newBar', { lengthMm: part.stockMm }) }];
  const rackItemId = (options.find(({ value }) => value === selectedId) ?? rackOptions[0])?.value ?? null;
  const body = { revision, mark: part.mark, count, rackItemId };
  const add = useWorkshopMutation(
    (api) => api.call(workshopRoutes.addRecut, { params: { id: workOrder.id }, body, idempotencyKey }),
    onAdded,
  );

  return (
    <RequestDialog
      title={t('recutTitle', { mark: part.mark })}
      submitLabel={t('addRecut')}
      request={add}
      onSubmit={add.mutate}
      onClose={onClose}
    >
      <ValueRow isTotal label={tRole(part.role)} value={formatCutRun({ ...part, count })} />
      <Stepper
        label={t('recutCount')}
        value={count}
        min={1}
        max={Math.min(part.count, MAX_RECUT_COUNT)}
        onChange={setCount}
      />
      <QueryView query={rack}>
        {() => (
          <Select
            label={t('cutFrom')}
            hint={rackOptions.length === 0 ? t('nothingOnRack') : undefined}
            options={options}
            value={rackItemId}
            onChange={setSelectedId}
          />
        )}
      </QueryView>
    </RequestDialog>
  );
}
