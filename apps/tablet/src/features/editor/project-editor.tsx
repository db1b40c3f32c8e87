import { projectStatusTexts, type Project } from '@pergola/domain/projects';
import { applyFix, type AssembledProject, type Catalog, type Design } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Screen } from '../../navigation';
import { useLanguage, useLayout, useTexts } from '../../ui';
import { SaveStatus, useProject } from '../sync';
import { syncTexts } from '../sync/sync-texts';
import { CustomerSection } from './customer-section';
import { DesignWorkspace } from './design-workspace';
import { EditorMenu } from './editor-menu';
import { UndoButtons } from './history/undo-buttons';
import { useProjectEdits } from './history/use-project-edits';
import { PergolaTabs } from './pergola-tabs';
import { ProblemBar } from './problem-bar';
import { ProjectLinks } from './project-links';
import { editorTexts } from './texts';
import { TotalBar } from './total-bar';
import { useSettledProblems } from './use-settled-problems';

interface ProjectEditorProps {
  project: Project;
  catalog: Catalog;
  calculation: AssembledProject;
}

export function ProjectEditor({ project, catalog, calculation }: ProjectEditorProps): ReactNode {
  const t = useTexts(editorTexts);
  const tStatus = useTexts(projectStatusTexts);
  const tSync = useTexts(syncTexts);
  const { saveState } = useProject(project.id);
  const language = useLanguage();
  const { isWide, isPhone } = useLayout();
  const { editProject, ...undoControls } = useProjectEdits(project);
  const problems = useSettledProblems(calculation.problems);
  const [selectedDesignId, setSelectedDesignId] = useState<string>();

  const { name, customerName, customerPhone, siteAddress, designs } = project;
  const status = project.archivedAt === null ? tStatus(project.status) : t('archived');
  const designIndex = Math.max(
    0,
    designs.findIndex(({ id }) => id === selectedDesignId),
  );
  const design = designs[designIndex];
  const assembly = calculation.assemblies[designIndex];
  if (design === undefined || assembly === undefined) throw new Error(`Project ${project.id} has no design`);

  function replaceDesign(changedDesign: Design, typedField?: string): void {
    const changedDesigns = designs.map((current) =>
      current.id === changedDesign.id ? changedDesign : current,
    );
    editProject({ designs: changedDesigns }, typedField && `${changedDesign.id}:${typedField}`);
  }
  const renameDesign = useLatestCallback((text: string) => replaceDesign({ ...design, name: text }, 'name'));

  return (
    <Screen
      layout="fill"
      title={name}
      subtitle={isPhone ? `${status} · ${tSync(saveState)}` : status}
      actions={
        <>
          {!isPhone && <SaveStatus projectId={project.id} />}
          <UndoButtons {...undoControls} />
          <EditorMenu
            project={project}
            design={design}
            designName={getPergolaName(designs, design.id, language)}
            catalog={catalog}
            editProject={editProject}
            onSelectDesign={setSelectedDesignId}
          />
        </>
      }
    >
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
              onSelectDesign={setSelectedDesignId}
              onFix={(fix) => replaceDesign(applyFix(design, fix))}
            />
          )
        }
      >
        {!isWide && <ProjectLinks projectId={project.id} />}
        <CustomerSection {...{ name, customerName, customerPhone, siteAddress }} editProject={editProject} />
        {(designs.length > 1 || design.name !== '') && (
          <PergolaTabs
            options={designs.map(({ id }) => ({ value: id, label: getPergolaName(designs, id, language) }))}
            selectedDesignId={design.id}
            designName={design.name}
            onSelect={setSelectedDesignId}
            onRename={renameDesign}
          />
        )}
      </DesignWorkspace>
      <TotalBar projectId={project.id} calculation={calculation} />
    </Screen>
  );
}
