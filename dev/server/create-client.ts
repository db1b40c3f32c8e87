import { createHttpClient, createMemoryTokenStore, type ApiClient } from '@pergola/api';

/** A signed-out client that keeps its tokens in memory. */
export function createClient(serverUrl: string): ApiClient {
  return createHttpClient(serverUrl, createMemoryTokenStore({ usesCookie: false }));
}
