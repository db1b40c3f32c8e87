import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { ItemCost } from '@pergola/domain/catalog';
import type { PricedItem } from '@pergola/engine';
import { commonTexts, getLocalizedName, isolateText } from '@pergola/locale';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { ConfirmDialog, Dialog, QueryView, useLanguage, useSchemaForm } from '../../../ui';
import { createEdit } from '../../requests/create-edit';
import { EditConflictDialog } from '../../requests/edit-conflict-dialog';
import { RequestButton } from '../../requests/request-button';
import { SaveActions } from '../save-actions';
import { useCatalogMutation } from '../use-catalog-mutation';
import { useItemCosts } from '../use-item-costs';
import { ItemFields } from './item-fields';
import { itemFormSchema, type ItemValues } from './item-form-schema';
import { priceListTexts } from './texts';

/** It has no default category or unit: a wrong unit would misprice every quote. */
const NEW_ITEM: Partial<ItemValues> = {
  code: '',
  nameHe: '',
  nameEn: '',
  stockLengthMm: null,
  otherStockLengthsMm: [],
  section: null,
  unitWeightKg: null,
  unitPrice: '',
  unitCost: null,
  isRetired: false,
};

interface ItemDialogProps {
  /** Null adds an item. */
  item: PricedItem | null;
  onClose: () => void;
}

function getInitialValues(item: PricedItem | null, costs: ItemCost[]): Partial<ItemValues> {
  if (item === null) return NEW_ITEM;
  const { id, ...fields } = item;
  return { ...fields, unitCost: costs.find(({ itemId }) => itemId === id)?.unitCost ?? null };
}

export function ItemDialog({ item, onClose }: ItemDialogProps): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const tCommon = commonTexts[language];
  const [newItemId] = useState(useServices().createId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const costsQuery = useItemCosts(item !== null);
  const form = useSchemaForm(itemFormSchema, NEW_ITEM);
  // Set on opening and on Reload only, so that a refetch cannot replace what was typed.
  const [initialValues, setInitialValues] = useState<Partial<ItemValues>>();
  const costs = item === null ? [] : costsQuery.data;
  if (initialValues === undefined && costs !== undefined) setInitialValues(getInitialValues(item, costs));
  useLayoutEffect(() => initialValues && form.reset(initialValues), [form, initialValues]);

  const saveItem = useCatalogMutation(
    (api, { values, overwrite }: { values: ItemValues; overwrite: boolean }) =>
      item === null || initialValues === undefined
        ? api.call(catalogRoutes.createItem, {
            body: { id: newItemId, ...values },
            idempotencyKey: newItemId,
          })
        : api.call(catalogRoutes.updateItem, {
            params: { itemId: item.id },
            body: createEdit(values, initialValues, overwrite),
          }),
  );
  const deleteItem = useCatalogMutation((api, itemId: string) =>
    api.call(catalogRoutes.deleteItem, { params: { itemId } }),
  );

  function saveValues(values: ItemValues, { overwrite = false } = {}): void {
    saveItem.mutate({ values, overwrite }, { onSuccess: onClose });
  }

  const deleteButton = item !== null && (
    <RequestButton label={tCommon('delete')} variant="danger" onPress={() => setIsConfirmingDelete(true)} />
  );
  const actions = (
    <SaveActions
      error={saveItem.error}
      hasInvalidFields={Object.keys(form.formState.errors).length > 0}
      destructiveAction={deleteButton}
      onCancel={onClose}
    >
      <RequestButton
        label={tCommon('save')}
        variant="primary"
        disabled={initialValues === undefined}
        isBusy={saveItem.isPending}
        onPress={form.handleSubmit((values) => saveValues(values))}
      />
    </SaveActions>
  );
  return (
    <Dialog
      title={t(item === null ? 'addItem' : 'editItem')}
      isWide
      actions={actions}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <QueryView query={{ ...costsQuery, data: initialValues }}>{() => <ItemFields form={form} />}</QueryView>
      <EditConflictDialog
        request={saveItem}
        onReload={() => setInitialValues(undefined)}
        onOverwrite={form.handleSubmit((values) => saveValues(values, { overwrite: true }))}
      />
      {isConfirmingDelete && item !== null && (
        <ConfirmDialog
          title={t('deleteTitle', { name: isolateText(getLocalizedName(item, language)) })}
          message={t('deleteMessage')}
          confirmLabel={tCommon('delete')}
          isDestructive
          isBusy={deleteItem.isPending}
          error={deleteItem.error}
          onConfirm={() => deleteItem.mutate(item.id, { onSuccess: onClose })}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Dialog>
  );
}
