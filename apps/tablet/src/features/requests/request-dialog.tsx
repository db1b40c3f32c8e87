import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Button, Dialog, ErrorNotice, Notice, useTexts } from '../../ui';
import { useIsOnline } from '../sync';
import { RequestButton } from './request-button';

interface RequestDialogProps {
  title: string;
  submitLabel: string;
  request: { isPending: boolean; error: unknown };
  onSubmit: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A dialog whose one action is a request that cannot be queued. Offline, it is disabled and says why. */
export function RequestDialog({
  submitLabel,
  request,
  onSubmit,
  isDestructive,
  children,
  ...dialogProps
}: RequestDialogProps): ReactNode {
  const t = useTexts(commonTexts);
  const isOnline = useIsOnline();
  const actions = (
    <>
      <Button label={t('cancel')} variant="plain" onPress={dialogProps.onClose} />
      <RequestButton
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={request.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Dialog {...dialogProps} actions={actions}>
      {isOnline ? (
        <ErrorNotice error={request.error} />
      ) : (
        <Notice tone="warning" message={t('needsConnection')} />
      )}
      {children}
    </Dialog>
  );
}
