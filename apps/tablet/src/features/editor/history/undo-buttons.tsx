import { PROJECT_EDIT_PERMISSIONS } from '@pergola/domain/projects';
import { defineTexts } from '@pergola/locale';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton, useTexts } from '../../../ui';
import { useSession } from '../../session';
import { useHistoryStep } from './use-project-edits';

const undoTexts = defineTexts({
  undo: { en: 'Undo', he: 'ביטול הפעולה' },
  redo: { en: 'Redo', he: 'ביצוע מחדש' },
});

/** Renders nothing for a member who can edit nothing. */
export function UndoButtons({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(undoTexts);
  const { permissions } = useSession().role;
  const undo = useHistoryStep(projectId, 'undo');
  const redo = useHistoryStep(projectId, 'redo');
  if (!PROJECT_EDIT_PERMISSIONS.some((permission) => permissions.includes(permission))) return null;
  return (
    <>
      <IconButton
        icon={Undo}
        isIconDirectional
        label={t('undo')}
        disabled={!undo.isAvailable}
        onPress={undo.applyStep}
      />
      <IconButton
        icon={Redo}
        isIconDirectional
        label={t('redo')}
        disabled={!redo.isAvailable}
        onPress={redo.applyStep}
      />
    </>
  );
}
