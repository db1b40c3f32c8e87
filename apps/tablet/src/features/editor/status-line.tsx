import { PROJECT_EDIT_PERMISSIONS, projectStatusTexts, type Project } from '@pergola/domain/projects';
import { atom, useStore } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';

import type { SaveState } from '../../sync/edit-buffer';
import type { ProjectState } from '../../sync/sync-view';
import { Text, useTexts } from '../../ui';
import { useSession } from '../session';
import { useProjectValue, useSync } from '../sync';
import { syncTexts } from '../sync/sync-texts';
import { editorTexts } from './texts';

/** "Saving" is shown for this long after a save, so that it does not flicker between keystrokes. */
const SAVED_DELAY_MS = 600;

function useShownSaveState(projectId: string): SaveState {
  const store = useStore();
  const stateAtom = useSync().getProjectAtom(projectId);
  const [shownState, setShownState] = useState(() => store.get(stateAtom).saveState);
  useEffect(() => {
    const saveStateAtom = atom((get) => get(stateAtom).saveState);
    let timer: ReturnType<typeof setTimeout> | undefined;
    function showSaveState(): void {
      const saveState = store.get(saveStateAtom);
      clearTimeout(timer);
      if (saveState === 'saved') timer = setTimeout(() => setShownState(saveState), SAVED_DELAY_MS);
      else setShownState(saveState);
    }
    showSaveState();
    const unsubscribe = store.sub(saveStateAtom, showSaveState);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, stateAtom]);
  return shownState;
}

function selectStatus({
  project,
  failure,
}: ProjectState): (Pick<Project, 'status' | 'archivedAt'> & { hasFailed: boolean }) | undefined {
  return project && { status: project.status, archivedAt: project.archivedAt, hasFailed: failure !== null };
}

/** The project's status, and whether its edits are on the device's disk. It is placed inside a `Text`. */
export function StatusLine({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(editorTexts);
  const tStatus = useTexts(projectStatusTexts);
  const tSync = useTexts(syncTexts);
  const { permissions } = useSession().role;
  const project = useProjectValue(projectId, selectStatus);
  const shownState = useShownSaveState(projectId);

  if (project === undefined) return null;
  const status = project.archivedAt === null ? tStatus(project.status) : t('archived');
  if (!PROJECT_EDIT_PERMISSIONS.some((permission) => permissions.includes(permission))) return status;
  const isRefused = shownState === 'saved' && project.hasFailed;
  return (
    <>
      {`${status} · `}
      <Text variant="caption" color={shownState === 'disk-full' || isRefused ? 'danger' : 'textMuted'}>
        {tSync(isRefused ? 'notSynced' : shownState)}
      </Text>
    </>
  );
}
