import { randomBytes } from 'node:crypto';

import type { CookieSerializeOptions } from '@fastify/cookie';
import { authRoutes, BROWSER_SECRET_COOKIE, type Tokens } from '@pergola/api/routes/auth';

import { handlePublic, handleUser, type RequestContext } from '../../http/handle';
import type { Feature } from '../feature';
import { loadAccount } from './load-account';
import { pruneCredentialsJob } from './prune-credentials';
import { requestPasswordReset, sendPasswordResetJob } from './request-password-reset';
import { endSession, REFRESH_TOKEN_LIFETIME_SECONDS, refreshSession, type TokenPair } from './sessions';
import { signIn } from './sign-in';

const REFRESH_COOKIE = 'pergola_refresh';
const REFRESH_COOKIE_PATH = '/auth';
/** Browsers' upper limit. A refresh does not renew the secret, because a late response would undo a sign-out. */
const BROWSER_SECRET_LIFETIME_SECONDS = 400 * 24 * 60 * 60;

type TokenContext = RequestContext & { body: { refreshToken?: string; useCookie?: boolean } };

function readRefreshToken({ request, body }: TokenContext): string {
  return (body.useCookie ? request.cookies[REFRESH_COOKIE] : body.refreshToken) ?? '';
}

function setCookie(
  { reply, services }: RequestContext,
  name: string,
  value: string,
  options: CookieSerializeOptions,
): void {
  const secure = services.settings.publicUrl.startsWith('https:');
  reply.setCookie(name, value, { ...options, sameSite: 'strict', secure });
}

function deliverTokens(context: TokenContext, tokens: TokenPair): Tokens {
  if (!context.body.useCookie) return tokens;
  setCookie(context, REFRESH_COOKIE, tokens.refreshToken, {
    path: REFRESH_COOKIE_PATH,
    httpOnly: true,
    maxAge: REFRESH_TOKEN_LIFETIME_SECONDS,
  });
  return { accessToken: tokens.accessToken };
}

export const authFeature: Feature = {
  handlers: [
    handlePublic(authRoutes.signIn, async (context) => {
      if (!context.body.useCookie) return signIn(context, context.body);
      const browserSecret = randomBytes(32).toString('hex');
      const tokens = await signIn(context, context.body, browserSecret);
      setCookie(context, BROWSER_SECRET_COOKIE, browserSecret, {
        path: '/',
        maxAge: BROWSER_SECRET_LIFETIME_SECONDS,
      });
      return deliverTokens(context, tokens);
    }),

    handlePublic(authRoutes.refreshTokens, async (context) => {
      const browserSecret = context.request.cookies[BROWSER_SECRET_COOKIE] ?? '';
      const tokens = await refreshSession(context.services, readRefreshToken(context), browserSecret);
      return deliverTokens(context, tokens);
    }),

    handlePublic(authRoutes.signOut, async (context) => {
      await endSession(context.services, readRefreshToken(context));
      context.reply.clearCookie(REFRESH_COOKIE, { path: REFRESH_COOKIE_PATH });
    }),

    handlePublic(authRoutes.requestPasswordReset, (context) =>
      requestPasswordReset(context, context.body.email),
    ),

    handleUser(authRoutes.getAccount, ({ services, session, now }) =>
      loadAccount(services.database, session.userId, now),
    ),
  ],
  jobs: [sendPasswordResetJob, pruneCredentialsJob],
};
