import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { ReactNode } from 'react';

import { Button, Dialog, ErrorNotice, FormField, Text, useSchemaForm, useTexts } from '../../../ui';
import { useQuoteMutation } from '../use-quote-mutation';
import { detailsTexts } from './details-texts';

const ROUTES = { decline: quoteRoutes.rejectQuote, cancel: quoteRoutes.cancelOrder };
export type ActionWithReason = keyof typeof ROUTES;

interface ReasonDialogProps {
  quoteId: string;
  action: ActionWithReason;
  onClose: () => void;
}

export function ReasonDialog({ quoteId, action, onClose }: ReasonDialogProps): ReactNode {
  const t = useTexts(detailsTexts);
  const route = ROUTES[action];
  const { control, handleSubmit, formState } = useSchemaForm(route.body, { note: '' });
  const save = useQuoteMutation<{ note: string }>(
    (api, body) => api.call(route, { params: { id: quoteId }, body }),
    onClose,
  );
  return (
    <Dialog
      title={t(action)}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={
        <Button
          label={t(action)}
          variant="danger"
          isBusy={save.isPending}
          onPress={handleSubmit((body) => save.mutate(body))}
        />
      }
    >
      <Text>{t(`${action}Message`)}</Text>
      <FormField control={control} name="note" label={t('reason')} multiline />
      <ErrorNotice error={save.error} />
    </Dialog>
  );
}
