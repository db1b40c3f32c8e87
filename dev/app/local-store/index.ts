import type { AppServices } from '@pergola/tablet/src/services';

export function addLocalStore(services: AppServices): AppServices {
  return services;
}
