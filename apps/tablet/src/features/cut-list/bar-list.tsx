import {
  describeBarGroup,
  getLongestStockMm,
  indexEndAngles,
  summarizeBars,
  type BarGroup,
} from '@pergola/documents/bars';
import { foldBars, type FoldedBar, type MarkedBar, type Part } from '@pergola/engine';
import { getLocalizedName } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Stack, useLanguage, useTexts } from '../../ui';
import { BarRow } from './bar-row';
import { BarTicks, type TickOff } from './bar-ticks';
import { Figure, FigureRow } from './figure';
import { GroupHeading } from './ruled-row';
import { cutListTexts } from './texts';

/** A group's heading, or one of its folded bars. */
interface ListItem {
  group: BarGroup;
  foldedBar: FoldedBar<MarkedBar> | null;
}

function BarSummary({ groups }: { groups: BarGroup[] }): ReactNode {
  const t = useTexts(cutListTexts);
  const { barCount, cutCount, wastePct } = summarizeBars(groups);
  return (
    <Stack padding="lg">
      <FigureRow>
        <Figure label={t('bars')} value={barCount} />
        <Figure label={t('cuts')} value={cutCount} />
        <Figure label={t('waste')} value={`${wastePct}%`} />
      </FigureRow>
    </Stack>
  );
}

function findIdenticalBarIndexes(bar: MarkedBar, bars: MarkedBar[]): number[] {
  return bars.flatMap((other, index) => (foldBars([bar, other]).length === 1 ? index : []));
}

interface BarListProps {
  groups: BarGroup[];
  /** The parts that the bars' marks name. */
  parts: Pick<Part, 'mark' | 'endAnglesDeg'>[];
  /** Scrolls with the list, in place of the totals. */
  header?: ReactElement;
  /** Adds a box to tick for each bar. */
  tickOff?: TickOff;
}

/** Fills its parent with bars drawn to scale, grouped by profile and coating. */
export function BarList({ groups, parts, header, tickOff }: BarListProps): ReactNode {
  const language = useLanguage();
  const endAnglesByMark = useMemo(() => indexEndAngles(parts), [parts]);
  const longestStockMm = getLongestStockMm(groups);
  const items = useMemo(
    () =>
      groups.flatMap((group) => [null, ...foldBars(group.bars)].map((foldedBar) => ({ group, foldedBar }))),
    [groups],
  );

  function renderItem({ item: { group, foldedBar } }: { item: ListItem }): ReactElement {
    const groupName = getLocalizedName(group, language);
    if (foldedBar === null)
      return <GroupHeading title={groupName} details={describeBarGroup(group, language)} />;
    return (
      <BarRow
        {...foldedBar}
        endTrimMm={group.endTrimMm}
        endAnglesByMark={endAnglesByMark}
        longestStockMm={longestStockMm}
      >
        {tickOff && (
          <BarTicks
            groupKey={group.key}
            groupName={groupName}
            barIndexes={findIdenticalBarIndexes(foldedBar.bar, group.bars)}
            tickOff={tickOff}
          />
        )}
      </BarRow>
    );
  }

  return (
    <FlashList
      tabIndex={0}
      data={items}
      getItemType={(item) => (item.foldedBar === null ? 'heading' : 'bar')}
      ListHeaderComponent={header ?? <BarSummary groups={groups} />}
      renderItem={renderItem}
    />
  );
}
