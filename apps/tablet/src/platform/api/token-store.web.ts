import { createMemoryTokenStore, type TokenStore } from '@pergola/api';
import { BROWSER_SECRET_COOKIE } from '@pergola/api/routes/auth';

function readSecretCookie(): string | undefined {
  return document.cookie.split('; ').find((cookie) => cookie.startsWith(`${BROWSER_SECRET_COOKIE}=`));
}

const memoryStore = createMemoryTokenStore({ usesCookie: true });
let secretCookieAtWrite: string | undefined;

export const tokenStore: TokenStore = {
  ...memoryStore,

  // The cookie changes when another tab signs out or in, and this tab must then stop using its access token.
  read: async () => (readSecretCookie() === secretCookieAtWrite ? memoryStore.read() : null),

  async write(tokens) {
    if (tokens === null) document.cookie = `${BROWSER_SECRET_COOKIE}=; Path=/; Max-Age=0`;
    secretCookieAtWrite = readSecretCookie();
    await memoryStore.write(tokens);
  },
};
