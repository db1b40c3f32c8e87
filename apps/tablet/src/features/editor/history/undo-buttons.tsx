import { PROJECT_EDIT_PERMISSIONS, type Project } from '@pergola/domain/projects';
import { defineTexts } from '@pergola/locale';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton, useTexts } from '../../../ui';
import { useSession } from '../../session';
import { useUndoControls } from './use-project-edits';

const undoTexts = defineTexts({
  undo: { en: 'Undo', he: 'ביטול הפעולה' },
  redo: { en: 'Redo', he: 'ביצוע מחדש' },
});

/** Renders nothing for a member who can edit nothing. */
export function UndoButtons({ project }: { project: Project }): ReactNode {
  const t = useTexts(undoTexts);
  const { permissions } = useSession().role;
  const { canUndo, canRedo, undoEdit, redoEdit } = useUndoControls(project);
  if (!PROJECT_EDIT_PERMISSIONS.some((permission) => permissions.includes(permission))) return null;
  return (
    <>
      <IconButton icon={Undo} isIconDirectional label={t('undo')} disabled={!canUndo} onPress={undoEdit} />
      <IconButton icon={Redo} isIconDirectional label={t('redo')} disabled={!canRedo} onPress={redoEdit} />
    </>
  );
}
