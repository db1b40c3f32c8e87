import { memo, type ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../navigation';
import { CatalogGate } from '../catalog/catalog-gate';
import { useCalculator } from '../catalog/use-calculation';
import { usePermission } from '../session';
import { ProjectGate } from '../sync';
import { EditorBody } from './editor-body';
import { EditorMenu } from './editor-menu';
import { UndoButtons } from './history/undo-buttons';
import { ProjectDetails } from './project-details';
import { StatusLine } from './status-line';

/** A keystroke does not render this frame: each of its parts subscribes to what it shows. */
const EditorFrame = memo(function EditorFrame({
  projectId,
  name,
}: {
  projectId: string;
  name: string;
}): ReactNode {
  const calculate = useCalculator();
  return (
    <CatalogGate title={name}>
      {(catalog) => (
        <Screen
          layout="fill"
          title={name}
          subtitle={<StatusLine projectId={projectId} />}
          actions={
            <>
              <UndoButtons projectId={projectId} />
              <EditorMenu projectId={projectId} catalog={catalog} />
            </>
          }
        >
          {calculate && <EditorBody projectId={projectId} catalog={catalog} calculate={calculate} />}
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
          <EditorFrame key={projectId} projectId={projectId} name={project.name} />
        ) : (
          <ProjectDetails project={project} />
        )
      }
    </ProjectGate>
  );
}
