import { PROJECT_EDIT_PERMISSIONS, projectStatusTexts } from '@pergola/domain/projects';
import { useEffect, useState, type ReactNode } from 'react';

import { Text, useTexts } from '../../ui';
import { useSession } from '../session';
import { useProject } from '../sync';
import { syncTexts } from '../sync/sync-texts';
import { editorTexts } from './texts';

/** "Saving" is shown for this long after a save, so that it does not flicker between keystrokes. */
const SAVED_DELAY_MS = 600;

/** The project's status, and whether its edits are on the device's disk. It is placed inside a `Text`. */
export function StatusLine({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(editorTexts);
  const tStatus = useTexts(projectStatusTexts);
  const tSync = useTexts(syncTexts);
  const { permissions } = useSession().role;
  const { project, saveState, failure } = useProject(projectId);
  const [shownState, setShownState] = useState(saveState);
  if (saveState !== 'saved' && saveState !== shownState) setShownState(saveState);
  useEffect(() => {
    const timer = setTimeout(() => setShownState(saveState), SAVED_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveState]);

  if (project === undefined) return null;
  const status = project.archivedAt === null ? tStatus(project.status) : t('archived');
  if (!PROJECT_EDIT_PERMISSIONS.some((permission) => permissions.includes(permission))) return status;
  const isRefused = shownState === 'saved' && failure !== null;
  return (
    <>
      {`${status} · `}
      <Text variant="caption" color={shownState === 'disk-full' || isRefused ? 'danger' : 'textMuted'}>
        {tSync(isRefused ? 'notSynced' : shownState)}
      </Text>
    </>
  );
}
