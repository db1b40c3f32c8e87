import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../navigation';
import type { ProjectState } from '../../sync/sync-view';
import { CatalogGate } from '../catalog/catalog-gate';
import { useCalculator } from '../catalog/use-calculation';
import { usePermission } from '../session';
import { ProjectGate, useProjectValue } from '../sync';
import { EditorBody } from './editor-body';
import { EditorMenu } from './editor-menu';
import { UndoButtons } from './history/undo-buttons';
import { ProjectDetails } from './project-details';
import { StatusLine } from './status-line';

/** A keystroke does not render this frame: each of its parts subscribes to what it shows. */
function EditorFrame({ projectId, name }: { projectId: string; name: string }): ReactNode {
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
}

/** Undefined unless the project is on the device and has a design. */
function selectEditorTitle({ project }: ProjectState): string | undefined {
  return project?.designs.length ? project.name : undefined;
}

export function ProjectEditorScreen({ projectId }: ScreenProps<'ProjectEditor'>): ReactNode {
  const canViewDesigns = usePermission('design.view');
  const name = useProjectValue(projectId, selectEditorTitle);
  if (canViewDesigns && name !== undefined)
    return <EditorFrame key={projectId} projectId={projectId} name={name} />;
  return <ProjectGate projectId={projectId}>{(project) => <ProjectDetails project={project} />}</ProjectGate>;
}
