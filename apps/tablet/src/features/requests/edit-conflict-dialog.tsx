import { hasProblemCode } from '@pergola/domain/problems';
import { defineTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Button, Dialog, ErrorNotice, useTexts } from '../../ui';
import { changeTexts } from '../sync/change-texts';
import { RequestButton } from './request-button';

const texts = defineTexts({ title: { en: 'Your changes were not saved', he: 'השינויים שלכם לא נשמרו' } });

interface EditConflictDialogProps {
  request: { error: unknown; reset: () => void };
  onReload: () => void;
  onOverwrite: () => void;
}

/** Renders nothing unless `request` was refused with `edit-conflict`. Closing it keeps what was typed. */
export function EditConflictDialog({ request, onReload, onOverwrite }: EditConflictDialogProps): ReactNode {
  const t = useTexts(texts);
  const tChange = useTexts(changeTexts);
  if (!hasProblemCode(request.error, 'edit-conflict')) return null;

  function reloadForm(): void {
    request.reset();
    onReload();
  }

  const actions = (
    <>
      <Button label={tChange('reload')} onPress={reloadForm} />
      <RequestButton label={tChange('overwrite')} variant="primary" onPress={onOverwrite} />
    </>
  );
  return (
    <Dialog title={t('title')} actions={actions} onClose={request.reset}>
      <ErrorNotice error={request.error} />
    </Dialog>
  );
}
