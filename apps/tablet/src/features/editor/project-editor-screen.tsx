import { memo, type ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../navigation';
import { usePermission } from '../session';
import { ProjectGate } from '../sync';
import { CatalogGate } from './catalog-gate';
import { EditorActions } from './editor-actions';
import { EditorBody } from './editor-body';
import { OpenProjectContext } from './open-project';
import { ProjectDetails } from './project-details';
import { StatusLine } from './status-line';

/** A keystroke does not render this frame: its parts read the project from `OpenProjectContext`. */
const EditorFrame = memo(function EditorFrame({
  projectId,
  name,
}: {
  projectId: string;
  name: string;
}): ReactNode {
  return (
    <CatalogGate title={name}>
      {(catalog) => (
        <Screen
          layout="fill"
          title={name}
          subtitle={<StatusLine projectId={projectId} />}
          actions={<EditorActions catalog={catalog} />}
        >
          <EditorBody catalog={catalog} />
        </Screen>
      )}
    </CatalogGate>
  );
});

export function ProjectEditorScreen({ projectId }: ScreenProps<'ProjectEditor'>): ReactNode {
  const canViewDesigns = usePermission('design.view');
  return (
    <ProjectGate projectId={projectId}>
      {(project) =>
        canViewDesigns && project.designs.length > 0 ? (
          <OpenProjectContext key={projectId} value={project}>
            <EditorFrame projectId={projectId} name={project.name} />
          </OpenProjectContext>
        ) : (
          <ProjectDetails project={project} />
        )
      }
    </ProjectGate>
  );
}
