import type { ApiClient } from '@pergola/api';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../session';
import { useSync } from '../sync';
import { QUOTES_KEY } from './query-keys';

/** A write that settles once the quotes and projects on screen have been fetched again. */
export function useQuoteMutation<Input = void>(
  write: (api: ApiClient, input: Input) => Promise<unknown>,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, Input> {
  const api = useApi();
  const sync = useSync();
  const queryClient = useQueryClient();

  async function refreshQuotes(): Promise<void> {
    await Promise.all([queryClient.invalidateQueries({ queryKey: [QUOTES_KEY] }), sync.refreshProjects()]);
  }

  return useMutation({
    mutationFn: (input: Input) => write(api, input),
    async onSuccess() {
      await refreshQuotes();
      onSuccess?.();
    },
    // A refusal usually means that someone else has changed the quote.
    onError: () => void refreshQuotes(),
  });
}
