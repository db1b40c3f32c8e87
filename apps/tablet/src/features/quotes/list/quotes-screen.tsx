import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { QuoteFilter } from '@pergola/domain/quotes';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Screen, useAppNavigation } from '../../../navigation';
import { useServices } from '../../../services';
import {
  Button,
  ChoiceGroup,
  createOptions,
  Divider,
  EmptyState,
  ErrorNotice,
  QueryView,
  SearchField,
  SPACING,
  Stack,
  useLanguage,
  useLayout,
  useTexts,
} from '../../../ui';
import { OfflineText } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { useSession } from '../../session';
import { listTexts } from './list-texts';
import { MonthlyChart } from './monthly-chart';
import { QuoteRow } from './quote-row';
import { useQuoteList, useQuoteOverview } from './use-quote-list';

const FILTER_ORDER = [
  undefined,
  'sent',
  'expiring',
  'accepted',
  'invoiced',
  'owed',
  'draft',
  'rejected',
] as const;
const SEARCH_DELAY_MS = 200;

export function QuotesScreen(): ReactNode {
  const t = useTexts(listTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { api, isReadOnly } = useSession();
  const { isPhone } = useLayout();
  const { sharing } = useServices();
  const [filter, setFilter] = useState<QuoteFilter>();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const quotes = useQuoteList({ filter, search });
  const overview = useQuoteOverview().data;

  const exportList = useMutation({
    async mutationFn() {
      const file = await api.call(quoteRoutes.exportQuotes, { query: { filter, search, language } });
      await sharing.exportFile({ ...file, name: `${t('title')}.xlsx` });
    },
  });

  function getFilterLabel(value: QuoteFilter | undefined): string {
    const counts: Record<string, number | undefined> = {
      expiring: overview?.expiringCount,
      accepted: overview?.uninvoicedCount,
    };
    const key = value ?? 'all';
    return counts[key] ? `${t(key)} (${counts[key]})` : t(key);
  }

  function clearSelection(): void {
    setFilter(undefined);
    setSearchText('');
  }

  const header = (
    <>
      <Stack padding="md" style={!isPhone && styles.wideMargins}>
        <ErrorNotice error={exportList.error} />
        {overview && <MonthlyChart months={overview.months} />}
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        <ChoiceGroup
          label={t('filter')}
          isLabelHidden
          appearance="chips"
          options={createOptions(FILTER_ORDER, getFilterLabel)}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      <Divider />
    </>
  );
  const emptyState =
    filter === undefined && search === '' ? (
      <EmptyState icon={FileText} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button
          label={t('openProjects')}
          onPress={() => navigation.reset({ routes: [{ name: 'Projects' }] })}
        />
      </EmptyState>
    ) : (
      <EmptyState icon={SearchX} title={t('noMatches')}>
        <Button label={t('showAll')} onPress={clearSelection} />
      </EmptyState>
    );

  return (
    <Screen
      title={t('title')}
      layout="fill"
      actions={
        !isReadOnly && (
          <>
            <OfflineText variant="caption" />
            <RequestButton
              label={t('export')}
              icon={Download}
              isLabelHidden={isPhone}
              isBusy={exportList.isPending}
              onPress={exportList.mutate}
            />
          </>
        )
      }
    >
      <FlashList
        data={quotes.data}
        keyExtractor={(quote) => quote.id}
        renderItem={({ item }) => <QuoteRow quote={item} />}

        ListHeaderComponent={header}
        ListEmptyComponent={<QueryView query={quotes}>{() => emptyState}</QueryView>}
        onEndReached={() => quotes.hasNextPage && void quotes.fetchNextPage({ cancelRefetch: false })}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ wideMargins: { paddingHorizontal: SPACING.xl } });
