import type { StoreSettings } from '../../store-settings';
import type { AppleStore } from './apple-store';
import type { GoogleStore } from './google-store';

/** A store that is not configured is null. */
export interface Stores {
  apple: AppleStore | null;
  google: GoogleStore | null;
}

/** Loads a store's library only when the store is configured. */
export async function createStores({ apple, google }: StoreSettings): Promise<Stores> {
  return {
    apple: apple && (await import('./apple-store')).createAppleStore(apple),
    google: google && (await import('./google-store')).createGoogleStore(google, fetch),
  };
}
