// The web app's service worker. scripts/build-service-worker.ts bundles it; the app does not import it.
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const PRECACHE_MANIFEST: PrecacheEntry[];
declare const self: EventTarget & { skipWaiting(): Promise<void>; clients: { claim(): Promise<void> } };

const PAGE_TIMEOUT_SECONDS = 3;
/** The app's addresses. The API and the customers' pages share its origin and are left to the network. */
const APP_PATH = /^\/(app(\/.*)?)?(\?.*)?$/;

void self.skipWaiting();
self.addEventListener('activate', () => void self.clients.claim());

// The page comes from the network when there is one, so that a reload always brings the latest release.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error(`The page request answered status ${response.status}`);
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});
registerRoute(new NavigationRoute(pageStrategy, { allowlist: [APP_PATH] }));

precacheAndRoute(PRECACHE_MANIFEST);
