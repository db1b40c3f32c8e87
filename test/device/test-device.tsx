import type { ApiClient, Route } from '@pergola/api';
import { authRoutes } from '@pergola/api/routes/auth';
import { ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';
import { createApp } from '@pergola/tablet/src/create-app';
import { createPlatformServices } from '@pergola/tablet/src/platform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { createInMemoryClient, createTables, type Handler } from '../../dev/in-memory-api';
import { CANNED_REPLIES } from './canned-replies';

jest.mock('@pergola/tablet/modules/pergola-scene', () => ({
  NativeSceneView: 'PergolaSceneView',
  NativeArView: 'PergolaArView',
  getPergolaSceneModule: () => ({ getCapabilities: async () => ({ isSupported: true, hasLidar: true }) }),
}));

jest.mock('@pergola/tablet/modules/store-billing', () => ({
  getStoreBillingModule: () => ({
    getProducts: async (productIds: string[]) =>
      productIds.map((id) => ({ id, displayPrice: '₪149.90', priceMicros: 149_900_000, trialPeriod: 'P1W' })),
    listUnfinishedPurchases: async () => [],
    addListener: () => ({ remove: jest.fn() }),
  }),
}));

export const OWNER_CREDENTIALS = { email: 'owner@device.test', password: 'test-password-2027' };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };
export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// A screen's first render includes transforming its modules.
configure({ asyncUtilTimeout: 60_000 });

// Finished mutations are collected after five minutes, and those timers must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

// The app also renders from its own timers and promises, which no act() call can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

interface LaunchOptions {
  /** The address under pergola://app/ that opens the app. */
  path?: string;
  language?: Language;
  window?: typeof TABLET_WINDOW;
  isSignedIn?: boolean;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** The whole app with its device services, on an in-memory backend. `api` arranges data as the owner. */
export async function createTestDevice({ isEntitled = true, handlers = [] as Handler[] } = {}) {
  const { password } = OWNER_CREDENTIALS;
  const tables = createTables({ getEmail: (role) => `${role}@device.test`, password, isEntitled });
  const api = createInMemoryClient(tables, [...handlers, ...CANNED_REPLIES]);
  await api.signIn(OWNER_CREDENTIALS);

  let isOnline = true;
  let lastOnlineRoute: Route | undefined;
  const calls: { route: Route; input: unknown }[] = [];
  const callErrors: unknown[] = [];
  const appApi: ApiClient = {
    ...api,
    async call(route, ...input) {
      if (!isOnline) throw new ProblemError('offline');
      if (route === lastOnlineRoute) isOnline = false;
      calls.push({ route, input: input[0] });
      return api.call(route, ...input).catch((error: unknown) => {
        callErrors.push(error);
        throw error;
      });
    },
  };

  return {
    api,
    tables,
    callErrors,
    listCallInputs: ({ method, path }: Route) =>
      calls.filter(({ route }) => route.method === method && route.path === path).map((call) => call.input),

    disconnectAfter(route: Route) {
      lastOnlineRoute = route;
    },

    async setOnline(isInternetReachable: boolean) {
      isOnline = isInternetReachable;
      const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
      await act(async () => listener({ isInternetReachable }));
    },

    async launchApp({
      path = 'projects',
      language = 'en',
      window = TABLET_WINDOW,
      isSignedIn = true,
    }: LaunchOptions = {}) {
      const account = isSignedIn ? await api.call(authRoutes.getAccount) : null;
      if (!isSignedIn) await api.signOut();
      await AsyncStorage.clear();
      await AsyncStorage.setItem('preferences/account', JSON.stringify(account));
      Dimensions.set({ window, screen: window });
      jest.mocked(Linking.getInitialURL).mockResolvedValue(`pergola://app/${path}`);

      const App = createApp({ ...createPlatformServices(), api: appApi, deviceLanguage: language });
      render(<App />);
    },
  };
}

/** Jest has no layout engine, and views such as drawings render only once they know their size. */
export async function emitLayoutEvents() {
  const event = { persist: jest.fn(), nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout !== undefined,
  );
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
}

export function waitUntilLoaded() {
  return waitFor(() => expect(screen.UNSAFE_queryAllByType('ActivityIndicator').length).toBe(0));
}
