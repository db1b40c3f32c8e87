import type { Project } from '@pergola/domain/projects';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { Button, EmptyState, ErrorState, LoadingState, useTexts } from '../../ui';
import { usePermission } from '../session';
import { useSync, useSyncStatus } from '../sync';
import { filterProjects, type ProjectFilter } from './filter-projects';
import { projectListTexts } from './project-list-texts';

function NoProjects(): ReactNode {
  const t = useTexts(projectListTexts);
  const navigation = useAppNavigation();
  const canCreate = usePermission('project.create');
  if (!canCreate)
    return <EmptyState icon={PencilRuler} title={t('emptyForViewer')} message={t('emptyForViewerHint')} />;
  return (
    <EmptyState icon={PencilRuler} title={t('empty')} message={t('emptyHint')}>
      <Button label={t('createFirst')} icon={Plus} onPress={() => navigation.navigate('NewProject')} />
    </EmptyState>
  );
}

interface EmptyProjectListProps {
  /** Before filtering. */
  projects: Project[];
  query: string;
  onChangeFilters: (filter: ProjectFilter, query: string) => void;
}

export function EmptyProjectList({ projects, query, onChangeFilters }: EmptyProjectListProps): ReactNode {
  const t = useTexts(projectListTexts);
  const { refreshProjects } = useSync();
  const { isCacheLoaded, isCacheComplete, pullError } = useSyncStatus();
  if (!isCacheComplete && pullError !== null)
    return <ErrorState error={pullError} onRetry={refreshProjects} />;
  if (!isCacheComplete || !isCacheLoaded) return <LoadingState />;
  if (projects.length === 0) return <NoProjects />;

  const archivedCount = filterProjects(projects, 'archived', query).length;
  return (
    <EmptyState icon={SearchX} title={t('noMatches')}>
      {archivedCount > 0 ? (
        <Button
          label={t('showArchived', { count: archivedCount })}
          onPress={() => onChangeFilters('archived', query)}
        />
      ) : (
        <Button label={t('clearFilters')} onPress={() => onChangeFilters('all', '')} />
      )}
    </EmptyState>
  );
}
