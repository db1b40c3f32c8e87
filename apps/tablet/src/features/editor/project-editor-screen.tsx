import { projectStatusTexts, type Project } from '@pergola/domain/projects';
import type { ReactNode } from 'react';

import { Screen, useAppNavigation, type ScreenProps } from '../../navigation';
import { Panel, Stack, useTexts } from '../../ui';
import { useCalculation } from '../catalog/use-calculation';
import { ProjectMenu } from '../projects/project-menu';
import { usePermission } from '../session';
import { ProjectGate } from '../sync';
import { CatalogGate } from './catalog-gate';
import { CustomerSection } from './customer-section';
import { useProjectEdits } from './history/use-project-edits';
import { ProjectEditor } from './project-editor';
import { ProjectLinks } from './project-links';

/** What a member without `design.view`, such as a bookkeeper, sees of a project. */
function ProjectDetails({ project }: { project: Project }): ReactNode {
  const tStatus = useTexts(projectStatusTexts);
  const navigation = useAppNavigation();
  const { editProject } = useProjectEdits(project);
  return (
    <Screen
      title={project.name}
      subtitle={tStatus(project.status)}
      actions={<ProjectMenu project={project} onDeleted={() => navigation.popTo('Projects')} />}
    >
      <Panel isList>
        <Stack gap="none">
          <CustomerSection {...project} editProject={editProject} />
          <ProjectLinks projectId={project.id} />
        </Stack>
      </Panel>
    </Screen>
  );
}

function CalculatedProject({ project }: { project: Project }): ReactNode {
  const calculation = useCalculation(project);
  return (
    <CatalogGate title={project.name}>
      {(catalog) =>
        calculation && <ProjectEditor project={project} catalog={catalog} calculation={calculation} />
      }
    </CatalogGate>
  );
}

export default function ProjectEditorScreen({ projectId }: ScreenProps<'ProjectEditor'>): ReactNode {
  const canViewDesigns = usePermission('design.view');
  return (
    <ProjectGate projectId={projectId}>
      {(project) =>
        canViewDesigns && project.designs.length > 0 ? (
          <CalculatedProject project={project} />
        ) : (
          <ProjectDetails project={project} />
        )
      }
    </ProjectGate>
  );
}
