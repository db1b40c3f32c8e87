import { PROJECT_STATUSES, projectStatusTexts } from '@pergola/domain/projects';
import { commonTexts } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../navigation';
import {
  Button,
  ChoiceGroup,
  createOptions,
  createStyles,
  SearchField,
  SPACING,
  Stack,
  useLayout,
  useTexts,
  type ChoiceOption,
} from '../../ui';
import { SetupChecklist } from '../catalog/setup-checklist';
import { usePermission } from '../session';
import { useSync } from '../sync';
import { EmptyProjectList } from './empty-project-list';
import { filterProjects, type ProjectFilter } from './filter-projects';
import { projectListTexts } from './project-list-texts';
import { ProjectRow } from './project-row';
import { useProjectList } from './use-project-list';

function useFilterOptions(): ChoiceOption<ProjectFilter>[] {
  const t = useTexts(projectListTexts);
  const tCommon = useTexts(commonTexts);
  const tStatus = useTexts(projectStatusTexts);
  return [
    { value: 'all', label: tCommon('all') },
    ...createOptions(PROJECT_STATUSES, tStatus),
    { value: 'archived', label: t('archived') },
  ];
}

export function ProjectsScreen(): ReactNode {
  const t = useTexts(projectListTexts);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const canCreate = usePermission('project.create');
  const filterOptions = useFilterOptions();
  const projects = useProjectList();
  const refresh = useMutation({ mutationFn: useSync().refreshProjects });
  const [filter, setFilter] = useState<ProjectFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingProjects = useMemo(
    () => filterProjects(projects, filter, deferredQuery),
    [projects, filter, deferredQuery],
  );
  const margins = isPhone ? styles.phoneMargins : styles.wideMargins;

  function changeFilters(newFilter: ProjectFilter, newQuery: string): void {
    setFilter(newFilter);
    setQuery(newQuery);
  }

  const newProjectButton = canCreate && (
    <Button
      label={t('newProject')}
      variant="primary"
      icon={Plus}
      isLabelHidden={isPhone}
      onPress={() => navigation.navigate('NewProject')}
    />
  );
  return (
    <Screen title={t('title')} actions={newProjectButton} layout="fill">
      <Stack gap="sm" style={[styles.filters, margins]}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        <ChoiceGroup
          label={t('status')}
          isLabelHidden
          appearance="chips"
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      <FlashList
        data={matchingProjects}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectRow project={item} />}
        refreshing={refresh.isPending}
        onRefresh={refresh.mutate}
        keyboardShouldPersistTaps="handled"
        // A new or edited project moves to the top, where it has to be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          filter === 'all' && query === '' ? <SetupChecklist style={[styles.checklist, margins]} /> : null
        }
        ListEmptyComponent={
          <EmptyProjectList projects={projects} query={deferredQuery} onChangeFilters={changeFilters} />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  filters: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
  checklist: { paddingVertical: SPACING.md },
  phoneMargins: { paddingHorizontal: SPACING.md },
  wideMargins: { paddingHorizontal: SPACING.xl },
}));
