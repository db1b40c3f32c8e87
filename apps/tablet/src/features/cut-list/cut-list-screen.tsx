import { describeProblem } from '@pergola/domain/descriptions';
import type { Project } from '@pergola/domain/projects';
import type { AssembledProject, Design, DesignProblem } from '@pergola/engine';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, useState, type ReactNode } from 'react';

import { Screen, useAppNavigation, type ScreenProps } from '../../navigation';
import { Badge, Button, createOptions, EmptyState, QueryView, Text, useLanguage, useTexts } from '../../ui';
import { useCalculation } from '../catalog/use-calculation';
import { useCatalog } from '../catalog/use-catalog';
import { usePermission, useSession } from '../session';
import { ProjectGate } from '../sync';
import { BarList } from './bar-list';
import { ExportBar } from './export-bar';
import { PartList } from './part-list';
import { PlanBrowser } from './plan-browser';
import { ReleasedCutList } from './released-cut-list';
import { TabBar } from './tab-bar';
import { cutListTexts } from './texts';

const TABS = ['bars', 'parts', 'plans'] as const;

function BlockedState({ projectId, problems }: { projectId: string; problems: DesignProblem[] }): ReactNode {
  const t = useTexts(cutListTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const message = problems
    .slice(0, 3)
    .map((problem) => describeProblem(problem, language))
    .join('\n');
  return (
    <EmptyState icon={Ruler} title={t('blocked')} message={message}>
      <Button label={t('openEditor')} onPress={() => navigation.popTo('ProjectEditor', { projectId })} />
    </EmptyState>
  );
}

function CutListTabs({
  designs,
  assembledProject,
}: {
  designs: Design[];
  assembledProject: AssembledProject;
}): ReactNode {
  const t = useTexts(cutListTexts);
  const [tab, setTab] = useState<(typeof TABS)[number]>('bars');
  const { assemblies, cutList, quantities } = assembledProject;
  const parts = useMemo(() => assemblies.flatMap((assembly) => assembly.parts), [assemblies]);
  return (
    <>
      <TabBar options={createOptions(TABS, t)} value={tab} onChange={setTab}>
        <Badge tone="warning" label={t('notReleased')} />
        <Text variant="caption" color="textMuted">
          {t('notReleasedHint')}
        </Text>
      </TabBar>
      {tab === 'bars' && <BarList groups={cutList} parts={parts} />}
      {tab === 'parts' && <PartList parts={parts} quantities={quantities} />}
      {tab === 'plans' && <PlanBrowser designs={designs} assemblies={assemblies} />}
    </>
  );
}

function ProjectCutList({ project }: { project: Project }): ReactNode {
  const t = useTexts(cutListTexts);
  const { error, refetch } = useCatalog();
  const calculation = useCalculation(project);
  const navigation = useAppNavigation();
  const { isReadOnly } = useSession();
  const canRelease = usePermission('manufacturing.release') && project.status === 'approved';
  const actions = canRelease && (
    <Button label={t('release')} onPress={() => navigation.navigate('Release', { projectId: project.id })} />
  );
  const footer = !isReadOnly && calculation?.problems.length === 0 && (
    <ExportBar project={project} assembledProject={calculation} />
  );
  return (
    <Screen title={t('title')} subtitle={project.name} layout="list" actions={actions} footer={footer}>
      <QueryView query={{ data: calculation, error, refetch }}>
        {(assembledProject) =>
          assembledProject.problems.length > 0 ? (
            <BlockedState projectId={project.id} problems={assembledProject.problems} />
          ) : (
            <CutListTabs designs={project.designs} assembledProject={assembledProject} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CutListScreen({ projectId }: ScreenProps<'CutList'>): ReactNode {
  return (
    <ProjectGate projectId={projectId}>
      {(project) =>
        project.status === 'in_production' || project.status === 'done' ? (
          <ReleasedCutList projectId={projectId} />
        ) : (
          <ProjectCutList project={project} />
        )
      }
    </ProjectGate>
  );
}
