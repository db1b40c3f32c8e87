import { isPriced } from '@pergola/domain/catalog';
import type { Project } from '@pergola/domain/projects';
import type { BoqLine, Calculation, PriceList, PricingAdjustments } from '@pergola/engine';
import { getPergolaName, isolateLtr } from '@pergola/locale';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Screen, useAppNavigation, type ScreenProps } from '../../navigation';
import { Button, Row, Stack, Text, useLanguage, useLayout, useTexts } from '../../ui';
import { MarginPanel } from '../catalog/margin-panel';
import { ProjectExportButton } from '../catalog/project-export-button';
import { useCalculation } from '../catalog/use-calculation';
import { usePriceList } from '../catalog/use-catalog';
import { CatalogGate } from '../editor/catalog-gate';
import { UndoButtons } from '../editor/history/undo-buttons';
import { useEditProject } from '../editor/history/use-project-edits';
import { useFormatters, usePermission } from '../session';
import { ProjectGate } from '../sync';
import { AddLineDialog } from './add-line-dialog';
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
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  const canAdd = usePermission('boq.create');
  const canEdit = usePermission('boq.edit');
  const canRemove = usePermission('boq.delete');
  const canQuote = usePermission('quotes.create');
  const editProject = useEditProject(project.id);
  const [isAdding, setIsAdding] = useState(false);
  const [openLineKey, setOpenLineKey] = useState<string | null>(null);
  const openLine = calculation.lines.find(({ key }) => key === openLineKey);

  // Services and free lines are listed last, so the list scrolls to show one that was just added.
  const list = useRef<FlashListRef<BoqListRow>>(null);
  const addedLineCount = project.adjustments.services.length + project.adjustments.freeLines.length;
  const previousAddedLineCount = useRef(addedLineCount);
  useEffect(() => {
    if (addedLineCount > previousAddedLineCount.current) list.current?.scrollToEnd();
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
  function getName(designId: string | null): string | undefined {
    return designId !== null && project.designs.length > 1
      ? getPergolaName(project.designs, designId, language)
      : undefined;
  }

  function renderLine(line: BoqLine): ReactElement {
    const isRemovable = line.scope === 'service' || line.scope === 'free';
    const canOpen = canEdit || (canRemove && isRemovable);
    return (
      <LineRow
        line={line}
        pergolaName={getName(line.designId)}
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
        <Row>
          {canAdd && (
            <Button
              label={t('addLine')}
              icon={Plus}
              variant="primary"
              isLabelHidden={isPhone}
              onPress={() => setIsAdding(true)}
            />
          )}
          <Text variant="caption" color="textMuted" grow>
            {t('engineVersion', { version: isolateLtr(calculation.calcVersion) })}
          </Text>
          <Stack gap="none">
            <Text variant="caption" color="textMuted" align="end">
              {t('subtotal')}
            </Text>
            <Text variant="title" align="end" testID="boq-subtotal">
              {formatMoney(calculation.subtotal)}
            </Text>
          </Stack>
          {canQuote && !isPhone && (
            <Button
              label={t('quote')}
              onPress={() => navigation.navigate('QuoteEditor', { projectId: project.id })}
            />
          )}
        </Row>
      }
    >
      <FlashList
        ref={list}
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
            getName={getName}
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
