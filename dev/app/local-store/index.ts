import { createStoreBillingService } from '@pergola/tablet/src/platform/billing/store-billing-service';
import type { AppServices } from '@pergola/tablet/src/services';
import { Platform } from 'react-native';

import { createLocalStoreClient } from './local-store-client';

/**
 * Replaces the device's store with a local one that charges nothing. In a browser, `?store=cancelled`,
 * `pending` or `refused` sets how purchases end, and `?store=off` leaves the browser without a store.
 */
export function addLocalStore(services: AppServices): AppServices {
  const outcome = Platform.OS === 'web' ? new URLSearchParams(location.search).get('store') : null;
  if (outcome === 'off') return services;
  return {
    ...services,
    createBillingService: (api, companyId) =>
      createStoreBillingService({
        store: 'apple',
        client: createLocalStoreClient(services, companyId, outcome),
        // The local store changes only through its client's calls.
        watchPurchases: () => () => undefined,
        api,
        companyId,
      }),
  };
}
