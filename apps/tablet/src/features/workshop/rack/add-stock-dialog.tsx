import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { RackStock } from '@pergola/domain/workshop';
import { RAL_SWATCHES } from '@pergola/engine';
import { commonTexts, getLocalizedName } from '@pergola/locale';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '../../../services';
import {
  FormChoiceGroup,
  FormField,
  FormLengthField,
  FormSelect,
  Row,
  Stack,
  Toggle,
  useLanguage,
  useSchemaForm,
  useTexts,
} from '../../../ui';
import { useCatalog } from '../../catalog/use-catalog';
import { SwatchPicker } from '../../editor/design-controls/swatch-picker';
import { RequestDialog } from '../../requests/request-dialog';
import { useWorkshopMutation } from '../workshop-queries';
import { rackTexts } from './texts';

const DEFAULT_COATING = { finish: RAL_SWATCHES[0].finish, colorCode: RAL_SWATCHES[0].colorCode };

interface AddStockDialogProps {
  /** The last entry. Its profile, colour and kind are kept, because a rack is counted profile by profile. */
  previousStock: RackStock | null;
  onAdded: (stock: RackStock) => void;
  onClose: () => void;
}

export function AddStockDialog({ previousStock, onAdded, onClose }: AddStockDialogProps): ReactNode {
  const t = useTexts(rackTexts);
  const tCommon = useTexts(commonTexts);
  const language = useLanguage();
  const items = useCatalog().data?.items;
  const [idempotencyKey] = useState(useServices().createId);
  const { control, formState, handleSubmit } = useSchemaForm(workshopRoutes.addRackStock.body, {
    itemId: '',
    coating: DEFAULT_COATING,
    isOffcut: true,
    ...previousStock,
    lengthMm: undefined,
    count: 1,
  });
  const coating = useController({ control, name: 'coating' }).field;
  const add = useWorkshopMutation((api, body: RackStock) =>
    api.call(workshopRoutes.addRackStock, { body, idempotencyKey }),
  );
  const profileOptions = useMemo(
    () =>
      (items ?? [])
        .filter((item) => item.stockLengthMm !== null)
        .map((item) => ({ value: item.id, label: getLocalizedName(item, language), description: item.code })),
    [items, language],
  );
  const kindOptions = [
    { value: true, label: t('offcut') },
    { value: false, label: t('wholeBar') },
  ];

  return (
    <RequestDialog
      title={t('add')}
      submitLabel={tCommon('add')}
      request={add}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit((stock) => add.mutate(stock, { onSuccess: () => onAdded(stock) }))}
      onClose={onClose}
    >
      <FormSelect control={control} name="itemId" label={t('profile')} options={profileOptions} />
      <FormChoiceGroup
        control={control}
        name="isOffcut"
        label={t('kind')}
        isLabelHidden
        options={kindOptions}
      />
      <Row align="flex-start">
        <Stack grow>
          <FormLengthField control={control} name="lengthMm" label={t('length')} />
        </Stack>
        <FormField control={control} name="count" kind="integer" label={t('count')} grow />
      </Row>
      <Toggle
        label={t('isCoated')}
        value={coating.value !== null}
        onChange={(isCoated) => coating.onChange(isCoated ? DEFAULT_COATING : null)}
      />
      {coating.value && (
        <SwatchPicker
          label={t('color')}
          value={coating.value}
          standardColorCodes={[coating.value.colorCode]}
          onChange={coating.onChange}
        />
      )}
    </RequestDialog>
  );
}
