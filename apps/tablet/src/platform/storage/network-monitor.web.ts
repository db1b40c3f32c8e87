import type { NetworkMonitor } from '../../services/storage';

// NetInfo ignores these events in a browser that has `navigator.connection`, whose own event does not always fire.
export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    addEventListener('online', reportState);
    addEventListener('offline', reportState);
    return () => {
      removeEventListener('online', reportState);
      removeEventListener('offline', reportState);
    };
  },
};
