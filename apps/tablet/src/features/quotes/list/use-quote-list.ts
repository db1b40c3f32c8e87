import type { RouteOutput } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { Quote, QuoteFilter } from '@pergola/domain/quotes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, usePermission } from '../../session';
import { QUOTES_KEY } from '../query-keys';

interface QuoteSelection {
  filter: QuoteFilter | undefined;
  search: string;
}

const LIST_POLL_INTERVAL_MS = 60_000;

export function useQuoteList(selection: QuoteSelection): UseInfiniteQueryResult<Quote[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [QUOTES_KEY, 'list', selection],
    queryFn: ({ pageParam }) =>
      api.call(quoteRoutes.listQuotes, { query: { ...selection, cursor: pageParam ?? undefined } }),
    enabled: usePermission('quotes.view'),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: LIST_POLL_INTERVAL_MS,
    meta: { persist: selection.search === '' },
  });
}

export function useQuoteOverview(): UseQueryResult<RouteOutput<typeof quoteRoutes.getQuoteOverview>> {
  const api = useApi();
  return useQuery({
    queryKey: [QUOTES_KEY, 'overview'],
    queryFn: () => api.call(quoteRoutes.getQuoteOverview),
    staleTime: 0,
    refetchInterval: LIST_POLL_INTERVAL_MS,
  });
}
