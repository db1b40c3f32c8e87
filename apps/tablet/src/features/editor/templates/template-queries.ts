import { templateRoutes, type DesignTemplate } from '@pergola/api/routes/templates';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi, usePermission } from '../../session';

const QUERY_KEY = ['templates'];

/** Has no data for a member without `design.view`. */
export function useTemplates(): UseQueryResult<DesignTemplate[]> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await api.call(templateRoutes.listTemplates)).items,
    enabled: usePermission('design.view'),
  });
}

export function useSaveTemplate(): UseMutationResult<DesignTemplate, Error, DesignTemplate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: DesignTemplate) =>
      api.call(templateRoutes.saveTemplate, { params: { templateId: id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

export function useDeleteTemplate(onDeleted: () => void): UseMutationResult<undefined, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (templateId: string) => api.call(templateRoutes.deleteTemplate, { params: { templateId } }),
    onSuccess() {
      onDeleted();
      return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });
}
