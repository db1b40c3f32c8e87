import type { ApiClient } from '@pergola/api';
import { hasProblemCode } from '@pergola/domain/problems';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../session';
import { useRefreshCatalog } from './use-catalog';

/** An online write to the price list. It stays pending until the screen shows the result. */
export function useCatalogMutation<Variables = void, Result = unknown>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const refreshCatalog = useRefreshCatalog();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSettled: (_result, error) => (hasProblemCode(error, 'offline') ? undefined : refreshCatalog()),
  });
}
