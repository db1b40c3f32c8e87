import { joinDetails } from '@pergola/documents/details';
import { productionTexts } from '@pergola/documents/saw-list';
import { projectStatusTexts } from '@pergola/domain/projects';
import { isBarCut, type SawBar, type SawPart, type WorkOrder } from '@pergola/domain/workshop';
import type { Part } from '@pergola/engine';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../navigation';
import {
  Badge,
  Button,
  CONTENT_MAX_WIDTH,
  createOptions,
  ListRow,
  Panel,
  SPACING,
  Stack,
  Text,
  useLanguage,
  useLayout,
  useTexts,
} from '../../../ui';
import { PartList } from '../../cut-list/part-list';
import { PlanBrowser } from '../../cut-list/plan-browser';
import { TabBar } from '../../cut-list/tab-bar';
import { cutListTexts } from '../../cut-list/texts';
import { useFormatters, usePermission } from '../../session';
import { describeDates } from '../describe-dates';
import { SawListView } from '../saw/saw-list-view';
import { RecutDialog } from './recut-dialog';
import { RevisionChangesView } from './revision-changes-view';
import { workOrderTexts } from './texts';

const LIST_TABS = ['bars', 'parts', 'plans'] as const;
type Tab = (typeof LIST_TABS)[number] | 'changes';

function BatchLinks({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const t = useTexts(workOrderTexts);
  const tProduction = useTexts(productionTexts);
  const navigation = useAppNavigation();

  function countPieces(bars: SawBar[]): number {
    return bars
      .flatMap((bar) => bar.pieces)
      .filter((piece) => piece.workOrderNumber === workOrder.number && !piece.isScrap).length;
  }

  if (workOrder.batches.length === 0) return null;
  return (
    <Stack padding="lg">
      <Panel isList>
        {workOrder.batches.map(({ id, number }) => {
          const bars = workOrder.bars.filter((bar) => bar.batchId === id);
          return (
            <ListRow
              key={id}
              icon={Layers}
              title={tProduction('batch', { number })}
              subtitle={t('batchPieces', {
                cutCount: countPieces(bars.filter(isBarCut)),
                pieceCount: countPieces(bars),
              })}
              onPress={() => navigation.navigate('Batch', { batchId: id })}
            />
          );
        })}
      </Panel>
    </Stack>
  );
}

export function WorkOrderTabs({
  workOrder,
  ownBars,
}: {
  workOrder: WorkOrder;
  ownBars: SawBar[];
}): ReactNode {
  const t = useTexts(workOrderTexts);
  const tCutList = useTexts(cutListTexts);
  const tProduction = useTexts(productionTexts);
  const tStatus = useTexts(projectStatusTexts);
  const language = useLanguage();
  const { isPhone } = useLayout();
  const { formatDateTime } = useFormatters();
  const { id, number, revision, status, content, changes } = workOrder;
  const canRecut =
    usePermission('manufacturing.edit') && status === 'in_production' && !workOrder.needsReissue;
  const [tab, setTab] = useState<Tab>('bars');
  const [recutPart, setRecutPart] = useState<SawPart | null>(null);
  const parts = useMemo(() => content.assemblies.flatMap((assembly) => assembly.parts), [content]);
  const tabs: { value: Tab; label: string }[] = createOptions(LIST_TABS, tCutList);
  if (changes !== null) tabs.push({ value: 'changes', label: t('changes') });

  function renderRecutButton({ mark }: Part): ReactNode {
    const part = content.sawParts.find((candidate) => candidate.mark === mark);
    return (
      part && (
        <Button
          icon={RotateCcw}
          label={t('recutTitle', { mark })}
          isLabelHidden={isPhone}
          onPress={() => setRecutPart(part)}
        />
      )
    );
  }

  function showAddedRecut(): void {
    setRecutPart(null);
    setTab('bars');
  }

  return (
    <>
      <TabBar options={tabs} value={tab} onChange={setTab}>
        <Text variant="label">{joinDetails(describeDates(workOrder, language))}</Text>
        {status === 'done' && <Badge tone="success" label={tStatus(status)} />}
      </TabBar>
      {tab === 'bars' && (
        <SawListView
          owner={{ kind: 'workOrder', id, number }}
          bars={ownBars}
          items={content.items}
          isOpen={status === 'in_production'}
          header={<BatchLinks workOrder={workOrder} />}
        />
      )}
      {tab === 'parts' && (
        <PartList
          parts={parts}
          quantities={content.quantities}
          renderPartAction={canRecut ? renderRecutButton : undefined}
        />
      )}
      {tab === 'plans' && <PlanBrowser designs={content.designs} assemblies={content.assemblies} />}
      {tab === 'changes' && changes && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.changes}>
          <Panel
            title={tProduction('revision', { revision })}
            action={<Text color="textMuted">{formatDateTime(workOrder.issuedAt)}</Text>}
          >
            <RevisionChangesView changes={changes} />
          </Panel>
        </ScrollView>
      )}
      {recutPart && (
        <RecutDialog
          workOrder={workOrder}
          part={recutPart}
          onAdded={showAddedRecut}
          onClose={() => setRecutPart(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ changes: { padding: SPACING.lg, maxWidth: CONTENT_MAX_WIDTH.narrow } });
