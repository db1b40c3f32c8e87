import { isAddedLine } from '@pergola/domain/adjustments';
import { isPriced } from '@pergola/domain/catalog';
import type { Project } from '@pergola/domain/projects';
import type { BoqLine, Calculation, PriceList, PricingAdjustments } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../navigation';
import { Stack, useLanguage, useTexts } from '../../ui';
import { CatalogGate } from '../catalog/catalog-gate';
import { MarginPanel } from '../catalog/margin-panel';
import { ProjectExportButton } from '../catalog/project-export-button';
import { useCalculation } from '../catalog/use-calculation';
import { usePriceList } from '../catalog/use-catalog';
import { UndoButtons } from '../editor/history/undo-buttons';
import { useEditProject } from '../editor/history/use-project-edits';
import { usePermission } from '../session';
import { ProjectGate } from '../sync';
import { AddLineDialog } from './add-line-dialog';
import { BoqFooter } from './boq-footer';
import { BoqHeader } from './boq-header';
import { CategoryRow, LineRow } from './boq-rows';
import { FreeLineDialog } from './free-line-dialog';
import { listRows, type BoqListRow } from './list-rows';
import { OverrideDialog } from './override-dialog';
import { boqTexts } from './texts';

interface BoqProps {
  project: Project;
  calculation: Calculation;
  priceList: PriceList;
}

function Boq({ project, calculation, priceList }: BoqProps): ReactNode {
  const t = useTexts(boqTexts);
  const language = useLanguage();
  const canEdit = usePermission('boq.edit');
  const canRemove = usePermission('boq.delete');
  const editProject = useEditProject(project.id);
  const [isAdding, setIsAdding] = useState(false);
  const [openLineKey, setOpenLineKey] = useState<string | null>(null);
  const openLine = calculation.lines.find(({ key }) => key === openLineKey);

  // Services and free lines are listed last, so the list scrolls to show one that was just added.
  const listRef = useRef<FlashListRef<BoqListRow>>(null);
  const addedLineCount = project.adjustments.services.length + project.adjustments.freeLines.length;
  const previousAddedLineCount = useRef(addedLineCount);
  useEffect(() => {
    if (addedLineCount > previousAddedLineCount.current) listRef.current?.scrollToEnd();
    previousAddedLineCount.current = addedLineCount;
  }, [addedLineCount]);

  function closeDialog(): void {
    setIsAdding(false);
    setOpenLineKey(null);
  }

  function saveAdjustments(adjustments: PricingAdjustments): void {
    editProject({ adjustments });
    closeDialog();
  }

  /** A project's only pergola needs no name. */
  function getPergolaLabel(designId: string | null): string | undefined {
    return designId !== null && project.designs.length > 1
      ? getPergolaName(project.designs, designId, language)
      : undefined;
  }

  function renderLine(line: BoqLine): ReactElement {
    const canOpen = canEdit || (canRemove && isAddedLine(line));
    return (
      <LineRow
        line={line}
        pergolaName={getPergolaLabel(line.designId)}
        onPress={canOpen ? () => setOpenLineKey(line.key) : undefined}
      />
    );
  }

  const dialogProps = { adjustments: project.adjustments, onSave: saveAdjustments, onClose: closeDialog };
  return (
    <Screen
      layout="fill"
      title={t('title')}
      subtitle={project.name}
      actions={
        <>
          <UndoButtons projectId={project.id} />
          <ProjectExportButton project={project} sheet="boq" />
        </>
      }
      footer={
        <BoqFooter projectId={project.id} calculation={calculation} onAddLine={() => setIsAdding(true)} />
      }
    >
      <FlashList
        ref={listRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        data={listRows(calculation.lines)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) =>
          item.kind === 'line' ? (
            renderLine(item.line)
          ) : (
            <CategoryRow category={item.category} total={item.total} />
          )
        }
        ListHeaderComponent={
          <BoqHeader
            project={project}
            calculation={calculation}
            priceList={priceList}
            getPergolaLabel={getPergolaLabel}
            onSave={saveAdjustments}
          />
        }
        ListFooterComponent={
          <Stack padding="lg">
            <MarginPanel lines={calculation.lines} revenue={calculation.subtotal} />
          </Stack>
        }
      />
      {isAdding && <AddLineDialog {...dialogProps} priceList={priceList} />}
      {openLine?.scope === 'free' && <FreeLineDialog {...dialogProps} lineId={openLine.key} />}
      {openLine && openLine.scope !== 'free' && <OverrideDialog {...dialogProps} line={openLine} />}
    </Screen>
  );
}

function CalculatedBoq({ project }: { project: Project }): ReactNode {
  const t = useTexts(boqTexts);
  const calculation = useCalculation(project);
  const priceList = usePriceList().data;
  return (
    <CatalogGate title={t('title')}>
      {() =>
        priceList &&
        calculation &&
        isPriced(calculation) && <Boq project={project} calculation={calculation} priceList={priceList} />
      }
    </CatalogGate>
  );
}

export function BoqScreen({ projectId }: ScreenProps<'Boq'>): ReactNode {
  return <ProjectGate projectId={projectId}>{(project) => <CalculatedBoq project={project} />}</ProjectGate>;
}
