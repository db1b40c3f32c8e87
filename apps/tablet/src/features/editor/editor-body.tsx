import { APPROVED_STATUSES } from '@pergola/domain/projects';
import { applyFix, type AssembledProject, type Catalog, type Design } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { memo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Notice, Stack, useLanguage, useLayout, useTexts } from '../../ui';
import { useCalculation } from '../catalog/use-calculation';
import { CustomerSection } from './customer-section';
import { DesignWorkspace } from './design-workspace';
import { useEditProject } from './history/use-project-edits';
import { useOpenProject } from './open-project';
import { PergolaTabs } from './pergola-tabs';
import { ProblemBar } from './problem-bar';
import { ProjectLinks } from './project-links';
import { editorTexts } from './texts';
import { TotalBar } from './total-bar';
import { useSettledProblems } from './use-settled-problems';

const AcceptedNotice = memo(function AcceptedNotice(): ReactNode {
  const t = useTexts(editorTexts);
  return (
    <Stack padding="sm">
      <Notice message={t('alreadyAccepted')} />
    </Stack>
  );
});

function CalculatedBody({
  catalog,
  calculation,
}: {
  catalog: Catalog;
  calculation: AssembledProject;
}): ReactNode {
  const language = useLanguage();
  const { isWide } = useLayout();
  const { project, design, selectDesign } = useOpenProject();
  const editProject = useEditProject(project);
  const problems = useSettledProblems(calculation.problems);

  const { name, customerName, customerPhone, siteAddress, designs } = project;
  const assembly = calculation.assemblies.find(({ designId }) => designId === design.id);
  if (assembly === undefined) throw new Error(`The calculation has no assembly for design ${design.id}`);

  function replaceDesign(changedDesign: Design, typedField?: string): void {
    const changedDesigns = designs.map((current) =>
      current.id === changedDesign.id ? changedDesign : current,
    );
    editProject({ designs: changedDesigns }, typedField && `${changedDesign.id}:${typedField}`);
  }
  const renameDesign = useLatestCallback((text: string) => replaceDesign({ ...design, name: text }, 'name'));

  const links = (
    <ProjectLinks
      projectId={project.id}
      designId={designs.length > 1 ? design.id : undefined}
      isInTotalBar={isWide}
    />
  );
  return (
    <>
      <DesignWorkspace
        design={design}
        assembly={assembly}
        catalog={catalog}
        problems={problems.filter(({ designId }) => designId === design.id)}
        advice={calculation.advice.filter(({ designId }) => designId === design.id)}
        onChange={replaceDesign}
        problemBar={
          problems.length > 0 && (
            <ProblemBar
              projectId={project.id}
              problems={problems}
              selectedDesignId={design.id}
              getDesignName={(designId) => getPergolaName(designs, designId, language)}
              onSelectDesign={selectDesign}
              onFix={(fix) => replaceDesign(applyFix(design, fix))}
            />
          )
        }
      >
        {!isWide && links}
        {APPROVED_STATUSES.includes(project.status) && <AcceptedNotice />}
        <CustomerSection {...{ name, customerName, customerPhone, siteAddress }} editProject={editProject} />
        {(designs.length > 1 || design.name !== '') && (
          <PergolaTabs
            options={designs.map(({ id }) => ({ value: id, label: getPergolaName(designs, id, language) }))}
            selectedDesignId={design.id}
            designName={design.name}
            onSelect={selectDesign}
            onRename={renameDesign}
          />
        )}
      </DesignWorkspace>
      <TotalBar projectId={project.id} calculation={calculation} links={isWide && links} />
    </>
  );
}

export function EditorBody({ catalog }: { catalog: Catalog }): ReactNode {
  const calculation = useCalculation(useOpenProject().project);
  return calculation && <CalculatedBody catalog={catalog} calculation={calculation} />;
}
