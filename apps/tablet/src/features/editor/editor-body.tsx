import { APPROVED_STATUSES, type Project } from '@pergola/domain/projects';
import type { Catalog, Design, DesignProblem } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { useAtom, useAtomValue } from 'jotai';
import { memo, useCallback, useMemo, type ReactNode } from 'react';

import { Notice, Stack, useAtomSlice, useLanguage, useTexts } from '../../ui';
import type { Calculator } from '../catalog/use-calculation';
import { usePermission } from '../session';
import { useSync } from '../sync';
import { AdviceBar } from './advice-bar';
import { CustomerSection } from './customer-section';
import { DesignControls } from './design-controls/design-controls';
import { DesignSpecification } from './design-specification';
import { DesignWorkspace } from './design-workspace';
import { EditedDesignProvider } from './edited-design';
import { createEditorAtoms, type EditorAtoms } from './editor-atoms';
import { useEditorArrangement } from './editor-layout';
import { useEditProject } from './history/use-project-edits';
import { PergolaTabs } from './pergola-tabs';
import { ProblemBar } from './problem-bar';
import { ProjectLinks } from './project-links';
import { getSelectedDesign, selectedDesignIdAtom } from './selected-design';
import { editorTexts } from './texts';
import { TotalBar } from './total-bar';
import { useSettledProblems } from './use-settled-problems';

function selectOverview({ status, designs }: Project): {
  isAccepted: boolean;
  designs: Pick<Design, 'id' | 'name'>[];
} {
  return {
    isAccepted: APPROVED_STATUSES.includes(status),
    designs: designs.map(({ id, name }) => ({ id, name })),
  };
}

interface EditorPanesProps {
  projectId: string;
  catalog: Catalog;
  atoms: EditorAtoms;
  problems: DesignProblem[];
}

// Memoised, so that the unsettled problems of a half-typed length do not render it.
const EditorPanes = memo(function EditorPanes({
  projectId,
  catalog,
  atoms,
  problems,
}: EditorPanesProps): ReactNode {
  const { projectAtom, designsAtom, calculationAtom } = atoms;
  const t = useTexts(editorTexts);
  const language = useLanguage();
  const canEdit = usePermission('design.edit');
  const { hasLinksInTotalBar } = useEditorArrangement();
  const { isAccepted, designs } = useAtomSlice(projectAtom, selectOverview);
  const [selectedDesignId, selectDesign] = useAtom(selectedDesignIdAtom);
  const editProject = useEditProject(projectId);
  const saveDesigns = useCallback(
    (changedDesigns: Design[], typedField?: string) => editProject({ designs: changedDesigns }, typedField),
    [editProject],
  );

  const design = getSelectedDesign(designs, selectedDesignId);
  const designProblems = problems.filter(({ designId }) => designId === design.id);
  const links = (
    <ProjectLinks
      projectId={projectId}
      designId={designs.length > 1 ? design.id : undefined}
      isInTotalBar={hasLinksInTotalBar}
    />
  );
  const problemBar = (
    <ProblemBar
      projectId={projectId}
      problems={problems}
      selectedDesignId={design.id}
      getDesignName={(designId) => getPergolaName(designs, designId, language)}
      onSelectDesign={selectDesign}
    />
  );
  return (
    <EditedDesignProvider
      designsAtom={designsAtom}
      calculationAtom={calculationAtom}
      designId={design.id}
      onChange={saveDesigns}
    >
      <DesignWorkspace
        isEditable={canEdit}
        hasProblems={designProblems.length > 0}
        status={problems.length > 0 ? problemBar : <AdviceBar />}
        footer={
          <TotalBar
            projectId={projectId}
            calculationAtom={calculationAtom}
            links={hasLinksInTotalBar && links}
          />
        }
      >
        {(dimensionFocus) => (
          <>
            {!hasLinksInTotalBar && links}
            {isAccepted && (
              <Stack padding="sm">
                <Notice message={t('alreadyAccepted')} />
              </Stack>
            )}
            <CustomerSection projectId={projectId} />
            {(designs.length > 1 || design.name !== '') && (
              <PergolaTabs
                options={designs.map(({ id }) => ({
                  value: id,
                  label: getPergolaName(designs, id, language),
                }))}
                selectedDesignId={design.id}
                designName={design.name}
                onSelect={selectDesign}
              />
            )}
            {canEdit ? (
              <DesignControls
                key={design.id}
                catalog={catalog}
                problems={designProblems}
                dimensionFocus={dimensionFocus}
              />
            ) : (
              <DesignSpecification catalog={catalog} />
            )}
          </>
        )}
      </DesignWorkspace>
    </EditedDesignProvider>
  );
});

interface EditorBodyProps {
  projectId: string;
  catalog: Catalog;
  calculate: Calculator;
}

export function EditorBody({ projectId, catalog, calculate }: EditorBodyProps): ReactNode {
  const stateAtom = useSync().getProjectAtom(projectId);
  const atoms = useMemo(() => createEditorAtoms(stateAtom, calculate), [stateAtom, calculate]);
  const problems = useSettledProblems(useAtomValue(atoms.problemsAtom));
  return <EditorPanes projectId={projectId} catalog={catalog} atoms={atoms} problems={problems} />;
}
