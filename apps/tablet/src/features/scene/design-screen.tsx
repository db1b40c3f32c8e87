import type { Project } from '@pergola/domain/projects';
import type { Assembly, Design } from '@pergola/engine';
import Box from 'lucide-react-native/icons/box';
import Images from 'lucide-react-native/icons/images';
import { Fragment, type ReactNode } from 'react';

import { Screen, useAppNavigation, type ScreenProps } from '../../navigation';
import { Button, EmptyState, QueryView, Stack, useLayout, useTexts } from '../../ui';
import { useCalculation } from '../catalog/use-calculation';
import { useCatalog } from '../catalog/use-catalog';
import { PergolaPicker } from '../projects/pergola-picker';
import { ProjectGate } from '../sync';
import { sceneTexts } from './scene-texts';

export interface DesignProps {
  project: Project;
  design: Design;
  assembly: Assembly;
}

interface DesignScreenProps extends ScreenProps<'Viewer'> {
  title: string;
  action?: ReactNode;
  /** Is mounted again for each design. */
  children: (props: DesignProps) => ReactNode;
}

function ProjectDesigns({
  project,
  designId,
  title,
  action,
  children,
}: DesignScreenProps & { project: Project }): ReactNode {
  const t = useTexts(sceneTexts);
  const { isPhone } = useLayout();
  const navigation = useAppNavigation();
  const { error, refetch } = useCatalog();
  const assemblies = useCalculation(project)?.assemblies;
  const assembly = assemblies?.find((candidate) => candidate.designId === designId) ?? assemblies?.[0];
  const design = project.designs.find(({ id }) => id === assembly?.designId);
  const params = { projectId: project.id };

  const actions = (
    <>
      <Button
        label={t('gallery')}
        variant="plain"
        icon={Images}
        isLabelHidden={isPhone}
        onPress={() => navigation.navigate('Gallery', params)}
      />
      {action}
    </>
  );
  return (
    <Screen title={title} subtitle={project.name} layout="fill" actions={actions}>
      {project.designs.length > 1 && (
        <Stack padding="sm">
          <PergolaPicker
            designs={project.designs}
            selectedDesignId={assembly?.designId}
            onSelect={(id) => navigation.setParams({ designId: id })}
          />
        </Stack>
      )}
      <QueryView query={{ data: assemblies, error, refetch }}>
        {() =>
          design && assembly?.parts.length ? (
            <Fragment key={assembly.designId}>{children({ project, design, assembly })}</Fragment>
          ) : (
            <EmptyState icon={Box} title={t('nothingTitle')} message={t('nothingMessage')}>
              <Button label={t('openDesign')} onPress={() => navigation.popTo('ProjectEditor', params)} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

/** The frame of the 3D and AR screens: it loads a project, and shows one of its pergolas. */
export function DesignScreen(props: DesignScreenProps): ReactNode {
  return (
    <ProjectGate projectId={props.projectId}>
      {(project) => <ProjectDesigns {...props} project={project} />}
    </ProjectGate>
  );
}
