import type { RouteOutput } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { Quote, QuoteDetails } from '@pergola/domain/quotes';
import { skipToken, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi, useSession } from '../session';
import { getProjectQuotesKey, getQuoteKey, QUOTES_KEY } from './query-keys';

/** How often an open screen checks whether the customer has opened or answered. */
const ANSWER_POLL_INTERVAL_MS = 20_000;
const MAX_PROJECT_QUOTE_COUNT = 200;

export function useQuoteDefaults(): UseQueryResult<RouteOutput<typeof quoteRoutes.getQuoteDefaults>> {
  const { api, role } = useSession();
  return useQuery({
    queryKey: [QUOTES_KEY, 'defaults'],
    queryFn: () => api.call(quoteRoutes.getQuoteDefaults),
    enabled: quoteRoutes.getQuoteDefaults.access.anyOf.some((key) => role.permissions.includes(key)),
  });
}

/** Newest first. */
export function useProjectQuotes(projectId: string): UseQueryResult<Quote[]> {
  const api = useApi();
  const query = { projectId, limit: MAX_PROJECT_QUOTE_COUNT };
  return useQuery({
    queryKey: getProjectQuotesKey(projectId),
    queryFn: async () => (await api.call(quoteRoutes.listQuotes, { query })).items,
    staleTime: 0,
    refetchInterval: ANSWER_POLL_INTERVAL_MS,
  });
}

export function useQuote(quoteId: string | undefined): UseQueryResult<QuoteDetails> {
  const api = useApi();
  return useQuery({
    queryKey: getQuoteKey(quoteId),
    queryFn:
      quoteId === undefined ? skipToken : () => api.call(quoteRoutes.getQuote, { params: { id: quoteId } }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'sent' && ANSWER_POLL_INTERVAL_MS,
  });
}

/** Caches a new quote at once, so that it can be shared even if the connection drops now. */
export function cacheNumberedQuote(queryClient: QueryClient, details: QuoteDetails): void {
  const { copy, signedAcceptance, ledgerEntries, hasDisplacedDesigns, ...quote } = details;
  queryClient.setQueryData(getQuoteKey(quote.id), details);
  queryClient.setQueryData<Quote[]>(getProjectQuotesKey(quote.projectId), (quotes = []) => [
    quote,
    ...quotes.filter(({ id }) => id !== quote.id),
  ]);
}
