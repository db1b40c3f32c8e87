import type { RouteOutput } from '@pergola/api';
import { billingRoutes } from '@pergola/api/routes/billing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../session';

export function useBillingOptions(): UseQueryResult<RouteOutput<typeof billingRoutes.getBillingOptions>> {
  const api = useApi();
  return useQuery({
    queryKey: ['billing', 'options'],
    queryFn: () => api.call(billingRoutes.getBillingOptions),
  });
}
