import type { PricingAdjustments } from '@pergola/engine';
import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Button, Dialog, useTexts } from '../../ui';
import { boqTexts } from './texts';

/** The props of every dialog that changes a project's price. */
export interface AdjustmentDialogProps {
  adjustments: PricingAdjustments;
  /** Saves, and closes the dialog. */
  onSave: (adjustments: PricingAdjustments) => void;
  onClose: () => void;
}

interface EditDialogProps {
  title: string;
  isDirty: boolean;
  /** Each action's button is hidden when its handler is false or omitted. */
  onSubmit: (() => void) | false;
  onReset?: (() => void) | false;
  onRemove?: (() => void) | false;
  onClose: () => void;
  children: ReactNode;
}

export function EditDialog({
  title,
  isDirty,
  onSubmit,
  onReset,
  onRemove,
  onClose,
  children,
}: EditDialogProps): ReactNode {
  const t = useTexts(commonTexts);
  const tBoq = useTexts(boqTexts);
  const actions = (
    <>
      {onRemove && <Button label={t('remove')} variant="danger" onPress={onRemove} />}
      {onReset && <Button label={tBoq('reset')} onPress={onReset} />}
      {onSubmit && <Button label={t('save')} variant="primary" onPress={onSubmit} />}
    </>
  );
  return (
    <Dialog title={title} hasUnsavedChanges={isDirty} actions={actions} onClose={onClose}>
      {children}
    </Dialog>
  );
}
