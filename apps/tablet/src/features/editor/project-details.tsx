import type { Project } from '@pergola/domain/projects';
import type { ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../navigation';
import { Panel, QueryView, Stack, useTexts } from '../../ui';
import { ProjectMenu } from '../projects/project-menu';
import { QuoteListPanel } from '../quotes/quote-list-panel';
import { useProjectQuotes } from '../quotes/quote-queries';
import { usePermission } from '../session';
import { CustomerSection } from './customer-section';
import { ProjectLinks } from './project-links';
import { StatusLine } from './status-line';
import { editorTexts } from './texts';

function ProjectQuotes({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(editorTexts);
  return (
    <QueryView query={useProjectQuotes(projectId)}>
      {(quotes) => <QuoteListPanel title={t('quotes')} quotes={quotes} />}
    </QueryView>
  );
}

/** What a member without `design.view`, such as a bookkeeper, sees of a project. */
export function ProjectDetails({ project }: { project: Project }): ReactNode {
  const canViewQuotes = usePermission('quotes.view');
  const navigation = useAppNavigation();
  return (
    <Screen
      title={project.name}
      subtitle={<StatusLine projectId={project.id} />}
      actions={<ProjectMenu project={project} onDeleted={() => navigation.popTo('Projects')} />}
    >
      <Panel isList>
        <Stack gap="none">
          <CustomerSection projectId={project.id} />
          <ProjectLinks projectId={project.id} />
        </Stack>
      </Panel>
      {canViewQuotes && <ProjectQuotes projectId={project.id} />}
    </Screen>
  );
}
