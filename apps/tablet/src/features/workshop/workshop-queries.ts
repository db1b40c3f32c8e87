import type { ApiClient, RouteOutput } from '@pergola/api';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { Batch, PurchaseList, Rack, WorkOrder } from '@pergola/domain/workshop';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../session';
import { useSync } from '../sync';

export type Board = RouteOutput<typeof workshopRoutes.getBoard>;

export const WORKSHOP_KEY = 'workshop';
const POLL_INTERVAL_MS = 20_000;
const PLANNING_POLL_INTERVAL_MS = 500;
const PREFETCH_STALE_TIME_MS = 5 * 60_000;

/** Fetches whenever its screen comes to the front, and polls while it stays there. */
export function useLiveQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
    ...options,
  });
}

/** The key of a work order's or a batch's query. */
export function getListKey(id: string): string[] {
  return [WORKSHOP_KEY, 'list', id];
}

function getWorkOrderOptions(api: ApiClient, id: string): UseQueryOptions<WorkOrder> {
  return {
    queryKey: getListKey(id),
    queryFn: () => api.call(workshopRoutes.getWorkOrder, { params: { id } }),
  };
}

function getBatchOptions(api: ApiClient, id: string): UseQueryOptions<Batch> {
  return { queryKey: getListKey(id), queryFn: () => api.call(workshopRoutes.getBatch, { params: { id } }) };
}

function getBoardOptions(api: ApiClient): UseQueryOptions<Board> {
  return { queryKey: [WORKSHOP_KEY, 'board'], queryFn: () => api.call(workshopRoutes.getBoard) };
}

export function useBoard(): UseQueryResult<Board> {
  return useLiveQuery(getBoardOptions(useApi()));
}

/** Caches every list that is being cut, so that it opens at a saw with no signal. */
export function usePrefetchedLists({ jobs, batches }: Board): void {
  const api = useApi();
  const lists = [
    ...jobs.flatMap(({ workOrder }) =>
      workOrder?.status === 'in_production' ? getWorkOrderOptions(api, workOrder.id) : [],
    ),
    ...batches.filter(({ status }) => status === 'ready').map(({ id }) => getBatchOptions(api, id)),
  ];
  useQueries({
    queries: lists.map((options) => ({ ...options, staleTime: PREFETCH_STALE_TIME_MS })),
    subscribed: useIsFocused(),
  });
}

export function useWorkOrder(id: string): UseQueryResult<WorkOrder> {
  return useLiveQuery(getWorkOrderOptions(useApi(), id));
}

export function useBatch(id: string): UseQueryResult<Batch> {
  return useLiveQuery({
    ...getBatchOptions(useApi(), id),
    refetchInterval: ({ state }) =>
      state.data?.status === 'planning' ? PLANNING_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });
}

export function usePurchaseList(batch: Batch): UseQueryResult<PurchaseList> {
  const { id, revision, orderedAt, hasPurchaseChanges } = batch;
  const api = useApi();
  return useLiveQuery({
    // A cached list is not shown once the batch says that it has changed.
    queryKey: [WORKSHOP_KEY, 'purchases', id, revision, orderedAt, hasPurchaseChanges],
    queryFn: () => api.call(workshopRoutes.listBatchPurchases, { params: { id } }),
  });
}

export function useRack(): UseQueryResult<Rack> {
  const api = useApi();
  return useLiveQuery({ queryKey: [WORKSHOP_KEY, 'rack'], queryFn: () => api.call(workshopRoutes.getRack) });
}

/** A write that settles once the workshop data on screen, the board and the projects have been fetched again. */
export function useWorkshopMutation<Result, Input = void>(
  write: (api: ApiClient, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const api = useApi();
  const { refreshProjects } = useSync();
  const queryClient = useQueryClient();

  async function refreshWorkshop(): Promise<void> {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: [WORKSHOP_KEY] }),
      // Invalidation refetches only what is on screen, and the board may next be opened offline.
      queryClient.prefetchQuery(getBoardOptions(api)),
      refreshProjects(),
    ]);
  }

  return useMutation({
    mutationFn: (input: Input) => write(api, input),
    async onSuccess(result) {
      await refreshWorkshop();
      onSuccess?.(result);
    },
    onError: () => void refreshWorkshop(),
  });
}
