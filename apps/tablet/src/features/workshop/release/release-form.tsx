import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { ReleaseDraft } from '@pergola/api/routes/workshop-work-orders';
import { joinDetails } from '@pergola/documents/details';
import { describeAdvice, describeFix, describeProblem } from '@pergola/domain/descriptions';
import { getErrorMessage, ProblemError } from '@pergola/domain/problems';
import { isRemeasurement } from '@pergola/domain/workshop';
import { applyFix, assembleProject, type Design, type Fix } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { atom, useAtom, useAtomValue } from 'jotai';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../../navigation';
import { useServices } from '../../../services';
import { Button, Notice, Stack, useLanguage, useTexts } from '../../../ui';
import { MeasurementControls } from '../../editor/design-controls/measurement-controls';
import { DesignWorkspace } from '../../editor/design-workspace';
import { EditedDesignProvider } from '../../editor/edited-design';
import { useSettledProblems } from '../../editor/use-settled-problems';
import { PergolaPicker } from '../../projects/pergola-picker';
import { useWorkshopMutation } from '../workshop-queries';
import { DifferenceView } from './difference-view';
import { ReleaseFooter } from './release-footer';
import { releaseTexts } from './texts';

const STRUCTURAL_ADVICE_CODES = [
  'post-span',
  'divider-span',
  'slat-span',
  'unsupported-corner',
  'steep-mitre',
];

export function ReleaseForm({ draft }: { draft: ReleaseDraft }): ReactNode {
  const t = useTexts(releaseTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { projectId, quoteId, catalog, agreedDesigns } = draft;
  const revision = (draft.workOrder?.revision ?? 0) + 1;
  const [idempotencyKey] = useState(useServices().createId);
  const [designsAtom] = useState(() => atom(draft.designs));
  const [designs, setDesigns] = useAtom(designsAtom);
  const [selectedDesignId, setSelectedDesignId] = useState(designs[0]?.id);
  const measuredAtom = useMemo(
    () => atom((get) => assembleProject(get(designsAtom), catalog)),
    [designsAtom, catalog],
  );
  const measured = useAtomValue(measuredAtom);
  const problems = useSettledProblems(measured.problems);
  const needsChangeOrder = !isRemeasurement(agreedDesigns, designs);
  const isBlocked = needsChangeOrder || measured.problems.length > 0;

  const release = useWorkshopMutation((api) =>
    api.call(workshopRoutes.releaseWorkOrder, {
      params: { id: projectId },
      body: { quoteId, revision, designs },
      idempotencyKey,
    }),
  );
  // Runs after the render that clears `hasUnsavedChanges`, so leaving does not ask.
  useEffect(() => {
    if (release.data) navigation.popTo('WorkOrder', release.data);
  }, [navigation, release.data]);

  const design = designs.find(({ id }) => id === selectedDesignId);
  if (design === undefined) return null;
  const designProblems = problems.filter(({ designId }) => designId === design.id);

  function getFixedDesigns(fix: Fix): Design[] {
    return designs.map((other) => (other.id === fix.designId ? applyFix(other, fix) : other));
  }

  function renderFinding(
    tone: 'danger' | 'warning',
    message: string,
    finding: { designId: string | null; fixes: Fix[] },
  ): ReactNode {
    const { designId, fixes } = finding;
    const title =
      designId !== null && designs.length > 1 ? getPergolaName(designs, designId, language) : undefined;
    return (
      <Notice tone={tone} title={title} message={message}>
        {fixes
          .filter((fix) => isRemeasurement(agreedDesigns, getFixedDesigns(fix)))
          .map((fix, index) => (
            <Button
              key={index}
              label={describeFix(fix, language)}
              onPress={() => setDesigns(getFixedDesigns(fix))}
            />
          ))}
      </Notice>
    );
  }

  function renderStatus(): ReactNode {
    if (needsChangeOrder) {
      return (
        <Notice
          tone="danger"
          message={getErrorMessage(new ProblemError('release-needs-change-order'), language)}
        >
          <Button label={t('reset')} onPress={() => setDesigns(draft.designs)} />
        </Notice>
      );
    }
    const [problem] = problems;
    if (problem) return renderFinding('danger', describeProblem(problem, language), problem);
    const advice = measured.advice.find(({ code }) => STRUCTURAL_ADVICE_CODES.includes(code));
    return advice && renderFinding('warning', describeAdvice(advice, language), advice);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails([
        draft.projectName,
        draft.customerName,
        t('quote', { number: draft.quoteNumber }),
      ])}
      layout="fill"
      hasUnsavedChanges={designs !== draft.designs && !release.isSuccess}
      footer={
        <ReleaseFooter deposit={draft.deposit} revision={revision} isBlocked={isBlocked} request={release} />
      }
    >
      {designs.length > 1 && (
        <Stack padding="sm">
          <PergolaPicker designs={designs} selectedDesignId={design.id} onSelect={setSelectedDesignId} />
        </Stack>
      )}
      <EditedDesignProvider
        key={design.id}
        designsAtom={designsAtom}
        calculationAtom={measuredAtom}
        designId={design.id}
        onChange={setDesigns}
      >
        <DesignWorkspace isEditable hasProblems={designProblems.length > 0} status={renderStatus()}>
          {(dimensionFocus) => (
            <MeasurementControls catalog={catalog} problems={designProblems} dimensionFocus={dimensionFocus}>
              {!isBlocked && <DifferenceView draft={draft} designs={designs} measured={measured} />}
            </MeasurementControls>
          )}
        </DesignWorkspace>
      </EditedDesignProvider>
    </Screen>
  );
}
