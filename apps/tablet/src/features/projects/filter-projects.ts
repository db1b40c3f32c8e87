import { getSearchTerms, getSearchText, type Project, type ProjectStatus } from '@pergola/domain/projects';

export type ProjectFilter = 'all' | ProjectStatus | 'archived';

// Folding costs far more than matching, and a search matches every project on each keystroke.
const searchTextCache = new WeakMap<Project, string>();

function getCachedSearchText(project: Project): string {
  const searchText = searchTextCache.get(project) ?? getSearchText(project);
  searchTextCache.set(project, searchText);
  return searchText;
}

function matchesFilter({ archivedAt, status }: Project, filter: ProjectFilter): boolean {
  if (archivedAt !== null) return filter === 'archived';
  return filter === 'all' || filter === status;
}

export function filterProjects(projects: Project[], filter: ProjectFilter, query: string): Project[] {
  const terms = getSearchTerms(query);
  return projects.filter(
    (project) =>
      matchesFilter(project, filter) && terms.every((term) => getCachedSearchText(project).includes(term)),
  );
}
