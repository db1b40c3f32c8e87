import type { AppServices } from '@pergola/tablet/src/services';

export function addSimulatedYard(services: AppServices): AppServices {
  return services;
}
