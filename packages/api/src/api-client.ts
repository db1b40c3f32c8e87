import type { Route, RouteInput, RouteOutput } from './route';

/** The user and company on whose behalf a request is made. */
export interface AccountScope {
  userId: string;
  companyId: string;
}

export interface CallOptions {
  scope?: AccountScope;
  idempotencyKey?: string;
}

export type CallArguments<R extends Route> =
  unknown extends RouteInput<R> ? [input?: CallOptions] : [input: RouteInput<R> & CallOptions];

export interface Credentials {
  email: string;
  password: string;
}

/** The app's only way to the backend. Every method rejects with a `ProblemError`. */
export interface ApiClient {
  signIn(credentials: Credentials): Promise<void>;
  /** Forgets the tokens even when the server cannot be reached. */
  signOut(): Promise<void>;
  call<R extends Route>(route: R, ...input: CallArguments<R>): Promise<RouteOutput<R>>;
}

/** Returns a client whose calls can only act for `scope`, whoever signs in later. */
export function bindScope(
  client: ApiClient,
  scope: AccountScope,
  onError?: (error: unknown) => void,
): ApiClient {
  return {
    ...client,
    async call<R extends Route>(route: R, ...[input]: CallArguments<R>): Promise<RouteOutput<R>> {
      try {
        return await client.call(route, ...([{ ...input, scope }] as CallArguments<R>));
      } catch (error) {
        onError?.(error);
        throw error;
      }
    },
  };
}
