import { indexCosts } from '@pergola/domain/catalog';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { CATEGORIES, type PricedItem } from '@pergola/engine';
import { categoryTerms, commonTexts } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  ChoiceGroup,
  createOptions,
  createStyles,
  Divider,
  EmptyState,
  ErrorNotice,
  Row,
  SearchField,
  Stack,
  useLanguage,
  useLayout,
  type ChoiceOption,
} from '../../../ui';
import { usePermission } from '../../session';
import { useCostVisibility } from '../use-cost-visibility';
import { useItemCosts } from '../use-item-costs';
import { filterItems, type ItemFilter } from './filter-items';
import { ItemRow } from './item-row';
import { priceListTexts } from './texts';

interface ItemListProps {
  items: PricedItem[];
  onEditItem: (item: PricedItem) => void;
}

export function ItemList({ items, onEditItem }: ItemListProps): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const styles = useStyles();
  const { isPhone } = useLayout();
  const canEdit = usePermission('boq.pricelist');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ItemFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => filterItems(items, filter, deferredQuery), [items, filter, deferredQuery]);

  const [areCostsVisible, setAreCostsVisible] = useCostVisibility();
  const { data: costs, error: costsError } = useItemCosts(areCostsVisible);
  const costByItemId = useMemo(
    () => (areCostsVisible && costs ? indexCosts(costs) : undefined),
    [areCostsVisible, costs],
  );

  const filterOptions: ChoiceOption<ItemFilter>[] = [
    { value: 'all', label: commonTexts[language]('all') },
    ...createOptions(CATEGORIES, categoryTerms[language]),
    { value: 'retired', label: t('retired') },
  ];

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Stack gap="none" grow>
      <Stack gap="sm" padding={isPhone ? 'md' : 'lg'}>
        <Row gap="sm">
          <SearchField label={t('searchItems')} value={query} onChangeText={setQuery} grow />
          {canEdit && (
            <Button
              label={t(areCostsVisible ? 'hideCosts' : 'showCosts')}
              variant="plain"
              icon={areCostsVisible ? EyeOff : Eye}
              isLabelHidden={isPhone}
              onPress={() => setAreCostsVisible(!areCostsVisible)}
            />
          )}
        </Row>
        <ChoiceGroup
          label={itemFieldTerms[language]('category')}
          isLabelHidden
          appearance="chips"
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
        {areCostsVisible && <ErrorNotice error={costsError} />}
      </Stack>
      <View style={styles.list}>
        <FlashList
          key={`${filter} ${deferredQuery}`}
          tabIndex={0}
          data={matches}
          keyExtractor={(item) => item.id}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <ItemRow
              item={item}
              unitCost={costByItemId && (costByItemId.get(item.id) ?? null)}
              onPress={canEdit ? () => onEditItem(item) : undefined}
            />
          )}
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('noMatches')}>
              <Button label={t('showAll')} onPress={clearFilters} />
            </EmptyState>
          }
        />
      </View>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flex: 1, backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
}));
