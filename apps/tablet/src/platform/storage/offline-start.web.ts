/** Installs the service worker, and asks the browser not to evict the outbox when the disk runs low. */
export function prepareOfflineStart(): void {
  // The production build adds this element together with the worker's script.
  const scriptUrl = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  // Browsers offer neither API on a page that is served over plain HTTP.
  if (scriptUrl === undefined || !('serviceWorker' in navigator)) return;
  // A refusal of either leaves the app working online.
  void Promise.allSettled([navigator.serviceWorker.register(scriptUrl), navigator.storage.persist()]);
}
