import { authRoutes, type Tokens } from '@pergola/api/routes/auth';

import { handlePublic, handleUser, type RequestContext } from '../../http/handle';
import type { Feature } from '../feature';
import { loadAccount } from './load-account';
import { pruneCredentialsJob } from './prune-credentials';
import { requestPasswordReset, sendPasswordResetJob } from './request-password-reset';
import { endSession, REFRESH_TOKEN_LIFETIME_SECONDS, refreshSession, type TokenPair } from './sessions';
import { signIn } from './sign-in';

const COOKIE_NAME = 'pergola_refresh';
const COOKIE_PATH = '/auth';

type TokenContext = RequestContext & { body: { refreshToken?: string; useCookie?: boolean } };

function readRefreshToken({ request, body }: TokenContext): string {
  return (body.useCookie ? request.cookies[COOKIE_NAME] : body.refreshToken) ?? '';
}

function deliverTokens({ reply, body, services }: TokenContext, tokens: TokenPair): Tokens {
  if (!body.useCookie) return tokens;
  reply.setCookie(COOKIE_NAME, tokens.refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: services.settings.publicUrl.startsWith('https:'),
    maxAge: REFRESH_TOKEN_LIFETIME_SECONDS,
  });
  return { accessToken: tokens.accessToken };
}

export const authFeature: Feature = {
  handlers: [
    handlePublic(authRoutes.signIn, async (context) =>
      deliverTokens(context, await signIn(context, context.body)),
    ),

    handlePublic(authRoutes.refreshTokens, async (context) =>
      deliverTokens(context, await refreshSession(context.services, readRefreshToken(context))),
    ),

    handlePublic(authRoutes.signOut, async (context) => {
      await endSession(context.services, readRefreshToken(context));
      context.reply.clearCookie(COOKIE_NAME, { path: COOKIE_PATH });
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
