import {
  getContent,
  getRequiredPermissions,
  MAX_DESIGN_COUNT,
  PROJECT_TEXT_LIMITS,
  type Project,
} from '@pergola/domain/projects';
import { completeDesign, EMPTY_ADJUSTMENTS, type Catalog, type Design } from '@pergola/engine';
import { commonTexts, getPergolaName } from '@pergola/locale';
import { useAtom } from 'jotai';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services';
import type { ProjectState } from '../../sync/sync-view';
import { ConfirmDialog, useLanguage, useTexts, type MenuAction } from '../../ui';
import { ProjectMenu } from '../projects/project-menu';
import { useSession } from '../session';
import { useIsOnline, useProjectValue, useSync } from '../sync';
import { AddPergolaDialog } from './add-pergola-dialog';
import { useEditProject } from './history/use-project-edits';
import { getSelectedDesign, selectedDesignIdAtom } from './selected-design';
import { SaveTemplateDialog } from './templates/save-template-dialog';
import { templateTexts } from './templates/texts';
import { editorTexts } from './texts';

type ProjectSummary = Pick<Project, 'id' | 'name' | 'status' | 'archivedAt'> & { designCount: number };

function selectSummary({ project }: ProjectState): ProjectSummary | undefined {
  if (project === undefined) return undefined;
  const { id, name, status, archivedAt, designs } = project;
  return { id, name, status, archivedAt, designCount: designs.length };
}

type OpenDialog = { kind: 'add' } | { kind: 'remove' | 'template'; design: Design; designName: string };

/** The menu of a project and its selected pergola. An action reads the designs when it is chosen, so typing renders no menu. */
export function EditorMenu({ projectId, catalog }: { projectId: string; catalog: Catalog }): ReactNode {
  const { getProject, createProject } = useSync();
  const summary = useProjectValue(projectId, selectSummary);
  const [selectedDesignId, selectDesign] = useAtom(selectedDesignIdAtom);
  const editProject = useEditProject(projectId);
  const language = useLanguage();
  const t = useTexts(editorTexts);
  const tCommon = useTexts(commonTexts);
  const tTemplate = useTexts(templateTexts);
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { permissions } = useSession().role;
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  if (summary === undefined) return null;

  const closeDialog = (): void => setOpenDialog(null);
  const canAddPergola = permissions.includes('design.create') && summary.designCount < MAX_DESIGN_COUNT;
  const canRemovePergola = permissions.includes('design.delete') && summary.designCount > 1;

  function readProject(): Project {
    const project = getProject(projectId);
    if (project === undefined) throw new Error(`Project ${projectId} is not on the device`);
    return project;
  }

  function openDesignDialog(kind: 'remove' | 'template'): void {
    const project = readProject();
    const design = getSelectedDesign(project.designs, selectedDesignId);
    setOpenDialog({ kind, design, designName: getPergolaName(project.designs, design.id, language) });
  }

  function addPergola(fields: Partial<Design>): void {
    const addedDesign = completeDesign({ ...fields, id: createId(), name: '' }, catalog);
    editProject({ designs: [...readProject().designs, addedDesign] });
    selectDesign(addedDesign.id);
    closeDialog();
  }

  function removePergola(designId: string): void {
    const designs = readProject().designs.filter(({ id }) => id !== designId);
    // Another user may have removed the other pergolas while the dialog was open.
    if (designs.length > 0) editProject({ designs });
    closeDialog();
  }

  function duplicateProject(): void {
    const project = readProject();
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
    canAddPergola && {
      label: t('addPergola'),
      icon: SquarePlus,
      onPress: () => setOpenDialog({ kind: 'add' }),
    },
    canAddPergola && {
      label: t('duplicatePergola'),
      icon: CopyPlus,
      onPress: () => addPergola(getSelectedDesign(readProject().designs, selectedDesignId)),
    },
    canRemovePergola && {
      label: t('removePergola'),
      icon: SquareMinus,
      onPress: () => openDesignDialog('remove'),
    },
    permissions.includes('design.create') && {
      label: tTemplate('saveAsTemplate'),
      icon: BookmarkPlus,
      disabledReason: isOnline ? undefined : tCommon('needsConnection'),
      onPress: () => openDesignDialog('template'),
    },
    permissions.includes('project.create') && {
      label: t('duplicateProject'),
      icon: Copy,
      onPress: duplicateProject,
    },
  ];
  return (
    <>
      <ProjectMenu project={summary} actions={actions} onDeleted={() => navigation.popTo('Projects')} />
      {openDialog?.kind === 'add' && (
        <AddPergolaDialog catalog={catalog} onAdd={addPergola} onClose={closeDialog} />
      )}
      {openDialog?.kind === 'template' && (
        <SaveTemplateDialog design={openDialog.design} onClose={closeDialog} />
      )}
      {openDialog?.kind === 'remove' && (
        <ConfirmDialog
          title={t('removePergola')}
          message={t('removePergolaMessage', { name: openDialog.designName })}
          confirmLabel={tCommon('remove')}
          isDestructive
          onConfirm={() => removePergola(openDialog.design.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
