import { PROJECT_EDIT_PERMISSIONS } from '@pergola/domain/projects';
import { defineTexts } from '@pergola/locale';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';

import { IconButton, Row, useTexts } from '../../../ui';
import { useSession } from '../../session';
import type { UndoControls } from './use-project-edits';

const undoTexts = defineTexts({
  undo: { en: 'Undo', he: 'ביטול הפעולה' },
  redo: { en: 'Redo', he: 'ביצוע מחדש' },
});

/** Renders nothing for a member who can edit nothing. */
export const UndoButtons = memo(function UndoButtons({
  canUndo,
  canRedo,
  undoEdit,
  redoEdit,
}: UndoControls): ReactNode {
  const t = useTexts(undoTexts);
  const { permissions } = useSession().role;
  if (!PROJECT_EDIT_PERMISSIONS.some((permission) => permissions.includes(permission))) return null;
  return (
    <Row gap="none">
      <IconButton icon={Undo} isIconDirectional label={t('undo')} disabled={!canUndo} onPress={undoEdit} />
      <IconButton icon={Redo} isIconDirectional label={t('redo')} disabled={!canRedo} onPress={redoEdit} />
    </Row>
  );
});
