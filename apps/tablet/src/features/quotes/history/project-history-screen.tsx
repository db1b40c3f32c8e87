import { quoteRoutes, type HistoryEntry } from '@pergola/api/routes/quotes';
import { isolateLtr, isolateText } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '../../../navigation';
import {
  CONTENT_MAX_WIDTH,
  Divider,
  EmptyState,
  ListRow,
  QueryView,
  useLanguage,
  useTexts,
} from '../../../ui';
import { useApi, useFormatters, useSession } from '../../session';
import { useProject } from '../../sync';
import { QUOTES_KEY } from '../query-keys';
import { describeHistoryEntry, mergeAutosaves } from './describe-history';
import { historyTexts } from './history-texts';

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const t = useTexts(historyTexts);
  const language = useLanguage();
  const { currency } = useSession().company;
  const time = isolateLtr(useFormatters().formatDateTime(entry.createdAt));
  const actorName = entry.details.isByCustomer ? t('customer') : entry.userName;
  return (
    <ListRow
      icon={entry.action.startsWith('quote.') ? FileText : Folder}
      title={describeHistoryEntry(entry, language, currency)}
      subtitle={actorName ? `${isolateText(actorName)} · ${time}` : time}
    />
  );
}

export function ProjectHistoryScreen({ projectId }: ScreenProps<'ProjectHistory'>): ReactNode {
  const t = useTexts(historyTexts);
  const api = useApi();
  const { project } = useProject(projectId);
  const history = useInfiniteQuery({
    queryKey: [QUOTES_KEY, 'history', projectId],
    queryFn: ({ pageParam }) =>
      api.call(quoteRoutes.listProjectHistory, {
        params: { id: projectId },
        query: { cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => mergeAutosaves(pages.flatMap((page) => page.items)),
    staleTime: 0,
  });

  return (
    <Screen title={t('title')} subtitle={project?.name} layout="fill">
      <QueryView query={history}>
        {(entries) => (
          <View style={styles.column}>
            <FlashList
              data={entries}
              keyExtractor={(entry) => String(entry.id)}
              renderItem={({ item }) => <HistoryRow entry={item} />}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={<EmptyState icon={Clock} title={t('empty')} />}
              onEndReached={() => history.hasNextPage && void history.fetchNextPage({ cancelRefetch: false })}
              maintainVisibleContentPosition={{ disabled: true }}
              tabIndex={0}
            />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH.narrow, alignSelf: 'center' },
});
