import { workshopRoutes } from '@pergola/api/routes/workshop';
import { createSawList, productionTexts } from '@pergola/documents/saw-list';
import { isBarCut, type SawBar } from '@pergola/domain/workshop';
import type { CatalogItem } from '@pergola/engine';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { ErrorNotice } from '../../../ui';
import { BarList } from '../../cut-list/bar-list';
import { usePermission } from '../../session';
import { useSync } from '../../sync';
import { getListKey } from '../workshop-queries';
import { useTickedBars } from './use-ticked-bars';

interface SawListViewProps {
  owner: { kind: 'workOrder' | 'batch'; id: string; number: number };
  /** As the server last sent them. */
  bars: SawBar[];
  items: CatalogItem[];
  /** Whether bars can still be ticked. */
  isOpen: boolean;
  header: ReactElement;
}

/** Fills its parent with bars to tick off. Ticks go through the outbox, so they work offline. */
export function SawListView({ owner, bars, items, isOpen, header }: SawListViewProps): ReactNode {
  const { queueCall } = useSync();
  const canTick = usePermission('manufacturing.edit') && isOpen;
  const { groups, parts } = useMemo(() => createSawList(bars, items), [bars, items]);
  const cutBarIds = new Set(
    useTickedBars(bars)
      .filter(isBarCut)
      .map((bar) => bar.id),
  );
  const { kind, id, number } = owner;

  const tick = useMutation({
    mutationFn: ({ barId, isCut }: { barId: string; isCut: boolean }) =>
      queueCall(
        workshopRoutes.setBarCut,
        { params: { id: barId }, body: { isCut } },
        {
          subjectId: id,
          label: { he: productionTexts.he(kind, { number }), en: productionTexts.en(kind, { number }) },
          queryKeys: [getListKey(id)],
        },
      ),
  });

  function getBarId(groupKey: string, barIndex: number): string {
    const bar = groups.find((group) => group.key === groupKey)?.sawBars[barIndex];
    if (bar === undefined) throw new Error(`Group ${groupKey} has no bar at barIndex ${barIndex}`);
    return bar.id;
  }

  return (
    <>
      <ErrorNotice error={tick.error} />
      <BarList
        groups={groups}
        parts={parts}
        header={header}
        tickOff={{
          isCut: (groupKey, barIndex) => cutBarIds.has(getBarId(groupKey, barIndex)),
          onChange: canTick
            ? (groupKey, barIndex, isCut) => tick.mutate({ barId: getBarId(groupKey, barIndex), isCut })
            : undefined,
        }}
      />
    </>
  );
}
