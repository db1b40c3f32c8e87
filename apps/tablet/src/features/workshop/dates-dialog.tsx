import { workshopRoutes } from '@pergola/api/routes/workshop';
import { productionTexts } from '@pergola/documents/saw-list';
import type { JobDates, JobIdentity } from '@pergola/domain/workshop';
import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { FormField, useSchemaForm, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useWorkshopMutation } from './workshop-queries';

export function DatesDialog({
  job,
  onClose,
}: {
  job: JobIdentity & JobDates;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(productionTexts);
  const tCommon = useTexts(commonTexts);
  const { control, formState, handleSubmit } = useSchemaForm(workshopRoutes.setJobDates.body, {
    dueOn: job.dueOn,
    installationOn: job.installationOn,
  });
  const save = useWorkshopMutation(
    (api, body: JobDates) => api.call(workshopRoutes.setJobDates, { params: { id: job.projectId }, body }),
    onClose,
  );
  return (
    <RequestDialog
      title={job.projectName}
      submitLabel={tCommon('save')}
      request={save}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit((dates) => save.mutate(dates))}
      onClose={onClose}
    >
      <FormField control={control} name="dueOn" kind="date" label={t('dueOn')} />
      <FormField control={control} name="installationOn" kind="date" label={t('installationOn')} isNullable />
    </RequestDialog>
  );
}
