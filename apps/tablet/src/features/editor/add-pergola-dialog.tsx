import type { DesignTemplate } from '@pergola/api/routes/templates';
import type { Catalog, Design } from '@pergola/engine';
import { commonTexts } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { Button, Dialog, useTexts } from '../../ui';
import { TemplatePicker } from './templates/template-picker';
import { editorTexts } from './texts';

interface AddPergolaDialogProps {
  catalog: Catalog;
  onAdd: (fields: Partial<Design>) => void;
  onClose: () => void;
}

export function AddPergolaDialog({ catalog, onAdd, onClose }: AddPergolaDialogProps): ReactNode {
  const t = useTexts(editorTexts);
  const tCommon = useTexts(commonTexts);
  const [template, setTemplate] = useState<DesignTemplate | null>(null);
  return (
    <Dialog
      title={t('addPergola')}
      onClose={onClose}
      actions={
        <Button label={tCommon('add')} variant="primary" onPress={() => onAdd(template?.design ?? {})} />
      }
    >
      <TemplatePicker catalog={catalog} value={template} onChange={setTemplate} />
    </Dialog>
  );
}
