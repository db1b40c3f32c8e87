import { quoteRoutes, type HistoryEntry } from '@pergola/api/routes/quotes';
import { isolateLtr, isolateText } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, type ScreenProps } from '../../../navigation';
import {
  createStyles,
  EmptyState,
  ListRow,
  QueryView,
  SPACING,
  useLanguage,
  useLayout,
  useTexts,
  type IconSource,
} from '../../../ui';
import { useApi, useFormatters, useSession } from '../../session';
import { useProject } from '../../sync';
import { QUOTES_KEY } from '../query-keys';
import { describeHistoryEntry, mergeAutosaves } from './describe-history';
import { historyTexts } from './history-texts';

function getActionIcon(action: string): IconSource {
  if (/^quote\.(invoice|payment|refund)-/.test(action)) return Banknote;
  if (action.startsWith('quote.')) return FileText;
  if (action.startsWith('snapshot.')) return Images;
  return action.startsWith('project.') ? Folder : Factory;
}

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const t = useTexts(historyTexts);
  const styles = useStyles();
  const { isPhone } = useLayout();
  const language = useLanguage();
  const { currency } = useSession().company;
  const time = isolateLtr(useFormatters().formatDateTime(entry.createdAt));
  const actorName = entry.details.isByCustomer ? t('customer') : entry.userName;
  return (
    <View style={[styles.row, !isPhone && styles.wideRow]}>
      <ListRow
        icon={getActionIcon(entry.action)}
        title={describeHistoryEntry(entry, language, currency)}
        subtitle={actorName ? `${isolateText(actorName)} · ${time}` : time}
      />
    </View>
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
          <FlashList
            data={entries}
            keyExtractor={(entry) => String(entry.id)}
            renderItem={({ item }) => <HistoryRow entry={item} />}

            ListEmptyComponent={<EmptyState icon={Clock} title={t('empty')} />}
            onEndReached={() => history.hasNextPage && void history.fetchNextPage({ cancelRefetch: false })}
            maintainVisibleContentPosition={{ disabled: true }}
            tabIndex={0}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.rule },
  wideRow: { paddingHorizontal: SPACING.md },
}));
