import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { CatalogStatus, WithRevision } from '@pergola/domain/catalog';
import type { Catalog, PriceList } from '@pergola/engine';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useApi, usePermission } from '../session';

export const CATALOG_QUERY_KEY = 'catalog';
const STATUS_POLL_INTERVAL_MS = 20_000;

export function useCatalogStatus(): UseQueryResult<CatalogStatus> {
  const api = useApi();
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'status'],
    queryFn: () => api.call(catalogRoutes.getCatalogStatus),
    staleTime: STATUS_POLL_INTERVAL_MS / 4,
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
}

/** A large query that is fetched again only when the server reports another revision. */
function useRevisionedQuery<Data extends { revision: string }>(
  name: string,
  fetchData: (api: ApiClient) => Promise<Data>,
  isEnabled: boolean,
): UseQueryResult<Data> {
  const api = useApi();
  const serverRevision = useCatalogStatus().data?.revision;
  const query = useQuery({
    queryKey: [CATALOG_QUERY_KEY, name],
    queryFn: () => fetchData(api),
    enabled: isEnabled,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && STATUS_POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  const cachedRevision = query.data?.revision;
  useEffect(() => {
    if (!isEnabled || serverRevision === undefined || cachedRevision === undefined) return;
    if (serverRevision !== cachedRevision) void refetch({ cancelRefetch: false });
  }, [isEnabled, serverRevision, cachedRevision, refetch]);
  return query;
}

/** Has no data for a member without `boq.view`. */
export function usePriceList(): UseQueryResult<WithRevision<PriceList>> {
  const canViewPrices = usePermission('boq.view');
  return useRevisionedQuery('price-list', (api) => api.call(catalogRoutes.getPriceList), canViewPrices);
}

/** Every member has a catalog. With `boq.view` it is the price list itself, so only one is downloaded. */
export function useCatalog(): UseQueryResult<WithRevision<Catalog>> {
  const canViewPrices = usePermission('boq.view');
  const priceList = usePriceList();
  const catalog = useRevisionedQuery('geometry', (api) => api.call(catalogRoutes.getCatalog), !canViewPrices);
  return canViewPrices ? priceList : catalog;
}

/** Returns a function that resolves once the catalog queries on screen have been fetched again. */
export function useRefreshCatalog(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [CATALOG_QUERY_KEY] }), [queryClient]);
}
