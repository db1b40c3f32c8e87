import './polyfills';

import { createHttpClient } from '@pergola/api';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v4 as createUuid } from 'uuid';

import type { AppServices } from '../services';
import { tokenStore } from './api/token-store';
import { billingServices } from './billing';
import { DatePicker } from './date-picker';
import { documentServices } from './documents';
import { preventFling } from './prevent-fling';
import { sceneServices } from './scene';
import { storageServices } from './storage';
import { prepareOfflineStart } from './storage/offline-start';
import { WindowOverlay } from './window-overlay';

export function createPlatformServices(): AppServices {
  return {
    ...storageServices,
    ...documentServices,
    ...sceneServices,
    ...billingServices,
    DatePicker,
    WindowOverlay,
    prepareOfflineStart,
    preventFling,
    // The web build leaves the address unset, and calls the server that served it.
    api: createHttpClient(process.env.EXPO_PUBLIC_API_URL ?? '', tokenStore),
    // crypto.randomUUID is missing on a page that is served over plain HTTP.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    // Older Android versions report Hebrew as "iw".
    deviceLanguage: ['he', 'iw'].includes(getLocales()[0].languageCode ?? '') ? 'he' : 'en',
  };
}
