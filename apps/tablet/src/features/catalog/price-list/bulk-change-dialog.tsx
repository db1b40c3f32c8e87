import { catalogRoutes } from '@pergola/api/routes/catalog';
import { aluminiumPriceChangeSchema, percentageChangeSchema } from '@pergola/api/routes/catalog-schemas';
import { attachCosts, listBulkChanges, type BulkChange, type WithRevision } from '@pergola/domain/catalog';
import type { PriceList } from '@pergola/engine';
import { useMemo, useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import {
  ChoiceGroup,
  createOptions,
  Dialog,
  Notice,
  QueryView,
  SubmitScope,
  useSchemaForm,
  useTexts,
} from '../../../ui';
import { RequestButton } from '../../requests/request-button';
import { SaveActions } from '../save-actions';
import { useCatalogMutation } from '../use-catalog-mutation';
import { useItemCosts } from '../use-item-costs';
import { useValidValues } from '../use-valid-values';
import { AluminiumPriceFields, PercentageFields } from './bulk-change-fields';
import { BulkChangePreview } from './bulk-change-preview';
import { priceListTexts } from './texts';

const KINDS: BulkChange['kind'][] = ['percentage', 'aluminium-price'];

interface BulkChangeDialogProps {
  priceList: WithRevision<PriceList>;
  onClose: () => void;
}

export function BulkChangeDialog({
  priceList: { items, revision },
  onClose,
}: BulkChangeDialogProps): ReactNode {
  const t = useTexts(priceListTexts);
  // One key for the dialog, so that retrying after a lost reply cannot apply a percentage twice.
  const [idempotencyKey] = useState(useServices().createId);
  const [kind, setKind] = useState<BulkChange['kind']>('percentage');
  const percentageForm = useSchemaForm(percentageChangeSchema, {
    kind: 'percentage',
    category: 'profiles',
    target: 'selling',
    changePct: '',
  });
  const aluminiumForm = useSchemaForm(aluminiumPriceChangeSchema, {
    kind: 'aluminium-price',
    costPerKg: '',
    markupPct: '',
  });
  const percentageChange = useValidValues(percentageForm, percentageChangeSchema);
  const aluminiumChange = useValidValues(aluminiumForm, aluminiumPriceChangeSchema);
  const change = kind === 'percentage' ? percentageChange : aluminiumChange;

  const costsQuery = useItemCosts();
  const costs = costsQuery.data;
  const itemChanges = useMemo(
    () => (change && costs ? listBulkChanges(attachCosts(items, costs), change) : []),
    [items, costs, change],
  );
  const [excludedItemIds, setExcludedItemIds] = useState<string[]>([]);
  const applyChange = useCatalogMutation((api, bulkChange: BulkChange) =>
    api.call(catalogRoutes.applyBulkChange, {
      body: { revision, change: bulkChange, excludedItemIds },
      idempotencyKey,
    }),
  );

  const actions = (
    <SaveActions error={applyChange.error} onCancel={onClose}>
      <RequestButton
        label={t('apply')}
        variant="primary"
        disabled={itemChanges.length === 0}
        isBusy={applyChange.isPending}
        onPress={() => change && applyChange.mutate(change, { onSuccess: onClose })}
      />
    </SaveActions>
  );
  return (
    <Dialog
      title={t('changePrices')}
      // In a scope of their own, so that Enter in a field cannot apply prices before they are reviewed.
      actions={<SubmitScope>{actions}</SubmitScope>}
      hasUnsavedChanges={itemChanges.length > 0}
      onClose={onClose}
    >
      <ChoiceGroup
        label={t('changeKind')}
        isLabelHidden
        options={createOptions(KINDS, t)}
        value={kind}
        onChange={setKind}
      />
      {kind === 'percentage' ? (
        <PercentageFields control={percentageForm.control} />
      ) : (
        <AluminiumPriceFields control={aluminiumForm.control} items={items} />
      )}
      <Notice message={t('ratesUnchanged')} />
      {change && (
        <QueryView query={costsQuery}>
          {() => (
            <BulkChangePreview
              changes={itemChanges}
              excludedItemIds={excludedItemIds}
              onChange={setExcludedItemIds}
            />
          )}
        </QueryView>
      )}
    </Dialog>
  );
}
