import { hasProblemCode } from '@pergola/domain/problems';

import type { ApiClient, CallArguments } from './api-client';
import type { Route, RouteOutput } from './route';
import { authRoutes, type Tokens } from './routes/auth';
import { sendRequest, type RequestInput } from './send-request';

export { REQUEST_TIMEOUT_MS } from './send-request';

export interface TokenStore {
  /** True in browsers, where the refresh token stays in an HttpOnly cookie. */
  usesCookie: boolean;
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

export function createMemoryTokenStore({ usesCookie }: { usesCookie: boolean }): TokenStore {
  let storedTokens: Tokens | null = null;
  return {
    usesCookie,
    read: async () => storedTokens,
    write: async (tokens) => {
      storedTokens = tokens;
    },
  };
}

export function createHttpClient(baseUrl: string, tokenStore: TokenStore): ApiClient {
  const useCookie = tokenStore.usesCookie;
  let pendingRefresh: Promise<string> | null = null;

  async function storeTokensFrom(route: Route, body: object): Promise<string> {
    const tokens = (await sendRequest(baseUrl, route, { body: { ...body, useCookie } })) as Tokens;
    await tokenStore.write(tokens);
    return tokens.accessToken;
  }

  async function replaceAccessToken(rejectedToken: string | undefined): Promise<string> {
    const tokens = await tokenStore.read();
    if (tokens !== null && tokens.accessToken !== rejectedToken) return tokens.accessToken;
    return storeTokensFrom(authRoutes.refreshTokens, { refreshToken: tokens?.refreshToken });
  }

  /** Requests that are rejected together share one refresh. */
  function refreshAccessToken(rejectedToken?: string): Promise<string> {
    pendingRefresh ??= replaceAccessToken(rejectedToken).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendAuthorizedRequest(route: Route, input: RequestInput): Promise<unknown> {
    const accessToken = (await tokenStore.read())?.accessToken ?? (await refreshAccessToken());
    try {
      return await sendRequest(baseUrl, route, { ...input, accessToken });
    } catch (error) {
      if (!hasProblemCode(error, 'unauthenticated')) throw error;
      return sendRequest(baseUrl, route, { ...input, accessToken: await refreshAccessToken(accessToken) });
    }
  }

  return {
    async signIn(credentials) {
      await storeTokensFrom(authRoutes.signIn, credentials);
    },

    async signOut() {
      // A refresh that finished later would store its tokens again.
      await Promise.allSettled([pendingRefresh]);
      const body = { refreshToken: (await tokenStore.read())?.refreshToken, useCookie };
      await tokenStore.write(null);
      await Promise.allSettled([sendRequest(baseUrl, authRoutes.signOut, { body })]);
    },

    call<R extends Route>(route: R, ...[input = {}]: CallArguments<R>): Promise<RouteOutput<R>> {
      const output =
        route.access === 'public' ? sendRequest(baseUrl, route, input) : sendAuthorizedRequest(route, input);
      return output as Promise<RouteOutput<R>>;
    },
  };
}
