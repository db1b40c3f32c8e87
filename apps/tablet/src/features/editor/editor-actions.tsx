import {
  getContent,
  getRequiredPermissions,
  MAX_DESIGN_COUNT,
  PROJECT_TEXT_LIMITS,
} from '@pergola/domain/projects';
import { completeDesign, EMPTY_ADJUSTMENTS, type Catalog, type Design } from '@pergola/engine';
import { commonTexts, getPergolaName } from '@pergola/locale';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services';
import { ConfirmDialog, useLanguage, useTexts, type MenuAction } from '../../ui';
import { ProjectMenu } from '../projects/project-menu';
import { useSession } from '../session';
import { useIsOnline, useSync } from '../sync';
import { AddPergolaDialog } from './add-pergola-dialog';
import { UndoButtons } from './history/undo-buttons';
import { useEditProject } from './history/use-project-edits';
import { useOpenProject } from './open-project';
import { SaveTemplateDialog } from './templates/save-template-dialog';
import { templateTexts } from './templates/texts';
import { editorTexts } from './texts';

/** Undo, redo and the menu of the open project and its selected pergola. */
export function EditorActions({ catalog }: { catalog: Catalog }): ReactNode {
  const { project, design, selectDesign } = useOpenProject();
  const editProject = useEditProject(project);
  const language = useLanguage();
  const t = useTexts(editorTexts);
  const tCommon = useTexts(commonTexts);
  const tTemplate = useTexts(templateTexts);
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { createProject } = useSync();
  const { permissions } = useSession().role;
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<'add' | 'remove' | 'template' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const canAddPergola = permissions.includes('design.create') && project.designs.length < MAX_DESIGN_COUNT;
  const canRemovePergola = permissions.includes('design.delete') && project.designs.length > 1;

  function addPergola(fields: Partial<Design>): void {
    const addedDesign = completeDesign({ ...fields, id: createId(), name: '' }, catalog);
    editProject({ designs: [...project.designs, addedDesign] });
    selectDesign(addedDesign.id);
    closeDialog();
  }

  function removePergola(): void {
    editProject({ designs: project.designs.filter(({ id }) => id !== design.id) });
    closeDialog();
  }

  function duplicateProject(): void {
    const name = t('copyName', { name: project.name }).slice(0, PROJECT_TEXT_LIMITS.name);
    const copy = { ...getContent(project), name };
    const copyAtListPrices = { ...copy, adjustments: EMPTY_ADJUSTMENTS };
    const canCopyAdjustments = getRequiredPermissions(copyAtListPrices, copy).every((permission) =>
      permissions.includes(permission),
    );
    navigation.replace('ProjectEditor', {
      projectId: createProject(canCopyAdjustments ? copy : copyAtListPrices),
    });
  }

  const actions: (MenuAction | false)[] = [
    canAddPergola && { label: t('addPergola'), icon: SquarePlus, onPress: () => setOpenDialog('add') },
    canAddPergola && { label: t('duplicatePergola'), icon: CopyPlus, onPress: () => addPergola(design) },
    canRemovePergola && {
      label: t('removePergola'),
      icon: SquareMinus,
      onPress: () => setOpenDialog('remove'),
    },
    permissions.includes('design.create') && {
      label: tTemplate('saveAsTemplate'),
      icon: BookmarkPlus,
      disabledReason: isOnline ? undefined : tCommon('needsConnection'),
      onPress: () => setOpenDialog('template'),
    },
    permissions.includes('project.create') && {
      label: t('duplicateProject'),
      icon: Copy,
      onPress: duplicateProject,
    },
  ];
  return (
    <>
      <UndoButtons project={project} />
      <ProjectMenu project={project} actions={actions} onDeleted={() => navigation.popTo('Projects')} />
      {openDialog === 'add' && (
        <AddPergolaDialog catalog={catalog} onAdd={addPergola} onClose={closeDialog} />
      )}
      {openDialog === 'template' && <SaveTemplateDialog design={design} onClose={closeDialog} />}
      {openDialog === 'remove' && (
        <ConfirmDialog
          title={t('removePergola')}
          message={t('removePergolaMessage', { name: getPergolaName(project.designs, design.id, language) })}
          confirmLabel={tCommon('remove')}
          isDestructive
          onConfirm={removePergola}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
