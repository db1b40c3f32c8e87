import type { PricedItem, PriceList } from '@pergola/engine';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceGroup, createOptions, Row, SPACING, Stack, useLayout, useTexts } from '../../../ui';
import { SidePane } from '../side-pane';
import { useHasStarterPrices } from '../use-setup';
import { ConfirmPricesNotice } from './confirm-prices-notice';
import { ItemList } from './item-list';
import { SeriesPanel } from './series-panel';
import { SettingsPanel } from './settings-panel';
import { priceListTexts } from './texts';

const TABS = ['items', 'series'] as const;

interface PriceListContentProps {
  priceList: PriceList;
  onEditItem: (item: PricedItem) => void;
}

/** The items and the series: side by side on a wide screen, and as two tabs otherwise. */
export function PriceListContent({ priceList, onEditItem }: PriceListContentProps): ReactNode {
  const t = useTexts(priceListTexts);
  const { isWide } = useLayout();
  const hasStarterPrices = useHasStarterPrices();
  const [tab, setTab] = useState<(typeof TABS)[number]>(hasStarterPrices ? 'series' : 'items');
  const itemList = <ItemList items={priceList.items} onEditItem={onEditItem} />;
  const seriesPanels = (
    <>
      <ConfirmPricesNotice />
      {priceList.series.map((series) => (
        <SeriesPanel key={series.id} series={series} />
      ))}
      <SettingsPanel settings={priceList.settings} />
    </>
  );

  if (isWide) {
    return (
      <Row gap="none" align="stretch" grow>
        {itemList}
        <SidePane>{seriesPanels}</SidePane>
      </Row>
    );
  }
  return (
    <Stack gap="none" grow>
      <View style={styles.tabs}>
        <ChoiceGroup
          label={t('view')}
          isLabelHidden
          options={createOptions(TABS, t)}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'items' ? (
        itemList
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <Stack padding="md">{seriesPanels}</Stack>
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md } });
