import { addService } from '@pergola/domain/adjustments';
import type { PriceList } from '@pergola/engine';
import { getLocalizedName, unitTerms } from '@pergola/locale';
import PenLine from 'lucide-react-native/icons/pen-line';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services';
import { OptionDialog, useLanguage, useTexts } from '../../ui';
import { useFormatters } from '../session';
import type { AdjustmentDialogProps } from './edit-dialog';
import { FreeLineDialog } from './free-line-dialog';
import { boqTexts } from './texts';

/** Adds one of the price list's services at once, or goes on to a free line's form. */
export function AddLineDialog({
  priceList,
  ...dialogProps
}: AdjustmentDialogProps & { priceList: PriceList }): ReactNode {
  const t = useTexts(boqTexts);
  const tUnit = useTexts(unitTerms);
  const language = useLanguage();
  const { createId } = useServices();
  const { formatUnitPrice } = useFormatters();
  const [freeLineId, setFreeLineId] = useState<string | null>(null);
  const { adjustments, onSave, onClose } = dialogProps;

  const serviceOptions = priceList.items
    .filter((item) => item.category === 'services' && !item.isRetired)
    .map((item) => ({
      value: item.id,
      label: getLocalizedName(item, language),
      description: `${formatUnitPrice(item.unitPrice)} / ${tUnit(item.unit)}`,
      icon: Wrench,
    }));

  function selectOption(itemId: string | null): void {
    if (itemId === null) setFreeLineId(createId());
    else onSave(addService(adjustments, { id: createId(), itemId }));
  }

  return (
    <OptionDialog
      title={t('addLine')}
      options={[
        { value: null, label: t('freeLine'), description: t('freeLineHint'), icon: PenLine },
        ...serviceOptions,
      ]}
      onSelect={selectOption}
      onClose={onClose}
    >
      {freeLineId !== null && <FreeLineDialog {...dialogProps} lineId={freeLineId} />}
    </OptionDialog>
  );
}
