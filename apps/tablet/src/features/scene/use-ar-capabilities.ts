import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../services';
import type { ArCapabilities } from '../../services/scene';
import { usePermission } from '../session';

export const AR_QUERY_KEY = 'ar';

/** Asked again on each focus, because Android only learns the answer once it has had a connection. */
export function useArCapabilities(): UseQueryResult<ArCapabilities> {
  const { ar } = useServices();
  return useQuery({
    queryKey: [AR_QUERY_KEY, 'capabilities'],
    queryFn: () => ar.getCapabilities(),
    networkMode: 'always',
    meta: { persist: false },
  });
}

/** Whether to show an AR button. */
export function useIsArAvailable(): boolean {
  const canUseAr = usePermission('design.ar');
  return useArCapabilities().data?.isSupported === true && canUseAr;
}
