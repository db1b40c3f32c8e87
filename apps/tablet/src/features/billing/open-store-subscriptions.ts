import type { Store } from '@pergola/domain/billing';
import { Linking } from 'react-native';

const SUBSCRIPTION_PAGE_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function openStoreSubscriptions(store: Store): void {
  void Linking.openURL(SUBSCRIPTION_PAGE_URLS[store]);
}
