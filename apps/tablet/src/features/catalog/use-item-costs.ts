import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { ItemCost } from '@pergola/domain/catalog';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, usePermission } from '../session';
import { CATALOG_QUERY_KEY } from './use-catalog';

/** Costs are never written to the device, and leave memory with the last component that shows them. */
export function useItemCosts(isEnabled = true): UseQueryResult<ItemCost[]> {
  const api = useApi();
  const canViewCosts = usePermission('boq.pricelist');
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'costs'],
    queryFn: async () => (await api.call(catalogRoutes.listItemCosts)).items,
    enabled: isEnabled && canViewCosts,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}
