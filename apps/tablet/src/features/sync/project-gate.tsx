import type { Project } from '@pergola/domain/projects';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useEffect, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../navigation';
import { Button, EmptyState, ErrorState, LoadingState, useTexts } from '../../ui';
import { useProject, useSync, useSyncStatus } from './sync-context';
import { syncTexts } from './sync-texts';

function MissingProject(): ReactNode {
  const t = useTexts(syncTexts);
  const navigation = useAppNavigation();
  const { refreshProjects } = useSync();
  const { pullError } = useSyncStatus();
  // The project may have been created since the last pull.
  useEffect(() => void refreshProjects(), [refreshProjects]);
  if (pullError !== null) return <ErrorState error={pullError} onRetry={refreshProjects} />;
  return (
    <EmptyState icon={FolderX} title={t('projectNotFound')}>
      <Button label={t('allProjects')} onPress={() => navigation.reset({ routes: [{ name: 'Projects' }] })} />
    </EmptyState>
  );
}

interface ProjectGateProps {
  projectId: string;
  /** Renders the whole `Screen`. */
  children: (project: Project) => ReactNode;
}

/** Renders a project's screen, or a screen that says that the project is loading or missing. */
export function ProjectGate({ projectId, children }: ProjectGateProps): ReactNode {
  const t = useTexts(syncTexts);
  const { project, isLoading } = useProject(projectId);
  if (project !== undefined) return children(project);
  return <Screen title={t('project')}>{isLoading ? <LoadingState /> : <MissingProject />}</Screen>;
}
