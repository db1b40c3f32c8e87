import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { SetupStep } from '@pergola/domain/catalog';
import type { UseMutationResult } from '@tanstack/react-query';

import { useCatalogStatus } from './use-catalog';
import { useCatalogMutation } from './use-catalog-mutation';

export function useHasStarterPrices(): boolean {
  const { data: status } = useCatalogStatus();
  return status !== undefined && !status.completedSetupSteps.includes('prices');
}

export function useCompleteSetupStep(): UseMutationResult<unknown, Error, SetupStep> {
  return useCatalogMutation((api, step: SetupStep) =>
    api.call(catalogRoutes.completeSetupStep, { params: { step } }),
  );
}
