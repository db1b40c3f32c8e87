import { APPROVED_STATUSES, type Project } from '@pergola/domain/projects';
import { commonTexts, isolateText } from '@pergola/locale';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionMenu, ConfirmDialog, useTexts, type MenuAction } from '../../ui';
import { usePermission } from '../session';
import { useSync } from '../sync';
import { projectListTexts } from './project-list-texts';

interface ProjectMenuProps {
  project: Pick<Project, 'id' | 'name' | 'status' | 'archivedAt'>;
  /** Listed before Archive and Delete. */
  actions?: (MenuAction | false)[];
  onDeleted?: () => void;
}

export function ProjectMenu({ project, actions = [], onDeleted }: ProjectMenuProps): ReactNode {
  const t = useTexts(projectListTexts);
  const tCommon = useTexts(commonTexts);
  const { setProjectArchived, deleteProject } = useSync();
  const canArchive = usePermission('project.archive');
  const canDelete = usePermission('project.delete');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isArchived = project.archivedAt !== null;

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    deleteProject(project.id);
    onDeleted?.();
  }

  const archiveAction: MenuAction = {
    label: t(isArchived ? 'restore' : 'archive'),
    icon: isArchived ? ArchiveRestore : Archive,
    onPress: () => setProjectArchived(project.id, !isArchived),
  };
  const deleteAction: MenuAction = {
    label: t('delete'),
    icon: Trash,
    isDestructive: true,
    disabledReason: APPROVED_STATUSES.includes(project.status) ? t('archiveOnly') : undefined,
    onPress: () => setIsConfirmingDelete(true),
  };
  return (
    <>
      <ActionMenu
        title={project.name}
        actions={[...actions, canArchive && archiveAction, canDelete && deleteAction]}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage', { name: isolateText(project.name) })}
          confirmLabel={tCommon('delete')}
          isDestructive
          onConfirm={confirmDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
