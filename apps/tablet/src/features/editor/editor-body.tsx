import { APPROVED_STATUSES, getContent, type ProjectContent } from '@pergola/domain/projects';
import { applyFix, type Catalog, type Design } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { useAtom } from 'jotai';
import { memo, useMemo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Notice, Stack, useLanguage, useTexts } from '../../ui';
import type { Calculator } from '../catalog/use-calculation';
import { useProject } from '../sync';
import { CustomerSection } from './customer-section';
import { DesignWorkspace } from './design-workspace';
import { useEditorArrangement } from './editor-layout';
import { useEditProject } from './history/use-project-edits';
import { PergolaTabs } from './pergola-tabs';
import { ProblemBar } from './problem-bar';
import { ProjectLinks } from './project-links';
import { getSelectedDesign, selectedDesignIdAtom } from './selected-design';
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

interface EditorBodyProps {
  projectId: string;
  catalog: Catalog;
  calculate: Calculator;
}

type CalculatedBodyProps = EditorBodyProps & ProjectContent & { isAccepted: boolean };

// It takes the project's content alone, so that a save and the server's new version do not render it.
const CalculatedBody = memo(function CalculatedBody({
  projectId,
  catalog,
  calculate,
  isAccepted,
  designs,
  adjustments,
  ...details
}: CalculatedBodyProps): ReactNode {
  const language = useLanguage();
  const { hasLinksInTotalBar } = useEditorArrangement();
  const [selectedDesignId, selectDesign] = useAtom(selectedDesignIdAtom);
  const editProject = useEditProject(projectId);
  const calculation = useMemo(() => calculate({ designs, adjustments }), [calculate, designs, adjustments]);
  const problems = useSettledProblems(calculation.problems);

  const design = getSelectedDesign(designs, selectedDesignId);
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
      projectId={projectId}
      designId={designs.length > 1 ? design.id : undefined}
      isInTotalBar={hasLinksInTotalBar}
    />
  );
  return (
    <DesignWorkspace
      design={design}
      assembly={assembly}
      catalog={catalog}
      problems={problems.filter(({ designId }) => designId === design.id)}
      advice={calculation.advice.filter(({ designId }) => designId === design.id)}
      onChange={replaceDesign}
      footer={
        <TotalBar projectId={projectId} calculation={calculation} links={hasLinksInTotalBar && links} />
      }
      problemBar={
        problems.length > 0 && (
          <ProblemBar
            projectId={projectId}
            problems={problems}
            selectedDesignId={design.id}
            getDesignName={(designId) => getPergolaName(designs, designId, language)}
            onSelectDesign={selectDesign}
            onFix={(fix) => replaceDesign(applyFix(design, fix))}
          />
        )
      }
    >
      {!hasLinksInTotalBar && links}
      {isAccepted && <AcceptedNotice />}
      <CustomerSection {...details} editProject={editProject} />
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
  );
});

export function EditorBody(props: EditorBodyProps): ReactNode {
  const { project } = useProject(props.projectId);
  return (
    project && (
      <CalculatedBody
        {...props}
        {...getContent(project)}
        isAccepted={APPROVED_STATUSES.includes(project.status)}
      />
    )
  );
}
