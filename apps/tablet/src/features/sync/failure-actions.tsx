import { commonTexts } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import type { UnsentChange } from '../../sync/sync-view';
import { Button, ErrorNotice, Row, Stack, useTexts } from '../../ui';
import { usePermission } from '../session';
import { changeTexts } from './change-texts';
import { useSync } from './sync-context';

export function FailureActions({ change }: { change: UnsentChange }): ReactNode {
  const t = useTexts(changeTexts);
  const tCommon = useTexts(commonTexts);
  const { keepFailedChange, revertFailedChange, createProject } = useSync();
  const navigation = useAppNavigation();
  const canCreate = usePermission('project.create');
  const keep = useMutation({ mutationFn: () => keepFailedChange(change) });
  const revert = useMutation({ mutationFn: () => revertFailedChange(change) });
  const isConflict = change.failure?.kind === 'conflict' || change.failure?.code === 'edit-conflict';
  const isProjectDeleted = change.failure?.kind === 'refusal' && change.failure.code === 'project-deleted';

  function saveAsNewProject(): void {
    if (change.kind !== 'project') return;
    const projectId = createProject(change.entry.local);
    revert.mutate();
    navigation.reset({ routes: [{ name: 'Projects' }, { name: 'ProjectEditor', params: { projectId } }] });
  }

  return (
    <Stack grow>
      <ErrorNotice error={keep.error ?? revert.error} />
      <Row gap="sm" justify="flex-end" wrap>
        <Button
          label={t(isConflict ? 'reload' : 'discard')}
          variant={isConflict ? 'secondary' : 'danger'}
          onPress={revert.mutate}
        />
        {!isProjectDeleted && (
          <Button
            label={isConflict ? t('overwrite') : tCommon('retry')}
            variant="primary"
            onPress={keep.mutate}
          />
        )}
        {isProjectDeleted && canCreate && (
          <Button
            label={t('saveAsNew')}
            variant="primary"
            isBusy={revert.isPending}
            onPress={saveAsNewProject}
          />
        )}
      </Row>
    </Stack>
  );
}
