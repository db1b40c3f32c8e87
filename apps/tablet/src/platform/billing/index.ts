import { AppState, Platform } from 'react-native';

import { getStoreBillingModule } from '../../../modules/store-billing';
import type { BillingServices } from '../../services/billing';
import { createStoreBillingService } from './store-billing-service';

function watchPurchases(listener: () => void): () => void {
  const subscriptions = [
    getStoreBillingModule().addListener('onPurchasesChange', listener),
    // Google Play sends no event for a purchase that is made in its own app.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const billingServices: BillingServices = {
  createBillingService: (api, companyId) =>
    createStoreBillingService({
      store: Platform.OS === 'ios' ? 'apple' : 'google',
      client: getStoreBillingModule(),
      watchPurchases,
      api,
      companyId,
    }),
};
