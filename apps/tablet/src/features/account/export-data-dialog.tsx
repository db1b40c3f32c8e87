import { operationsRoutes } from '@pergola/api/routes/operations';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { Text, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useSession } from '../session';
import { accountTexts } from './account-texts';

export function ExportDataDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const { api, company } = useSession();
  const { sharing } = useServices();
  const request = useMutation({
    async mutationFn() {
      const archive = await api.call(operationsRoutes.exportCompanyData);
      await sharing.exportFile({ ...archive, name: `${company.name}.zip` });
    },
    onSuccess: onClose,
  });
  return (
    <RequestDialog
      title={t('exportData')}
      submitLabel={t('download')}
      request={request}
      onSubmit={request.mutate}
      onClose={onClose}
    >
      <Text>{t('exportExplanation')}</Text>
    </RequestDialog>
  );
}
