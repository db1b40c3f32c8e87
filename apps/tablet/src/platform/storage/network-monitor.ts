import { REQUEST_TIMEOUT_MS } from '@pergola/api';
import { operationsRoutes } from '@pergola/api/routes/operations';
import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../services/storage';

// The backend is probed, not the internet: a workshop's own server can be reachable without it, or down with it.
NetInfo.configure({
  reachabilityUrl: `${process.env.EXPO_PUBLIC_API_URL ?? ''}${operationsRoutes.getHealth.path}`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok && response.headers.has('x-request-id'),
  reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
  useNativeReachability: false,
});

export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // It is null or undefined while a probe is in progress.
      if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
    }),
};
