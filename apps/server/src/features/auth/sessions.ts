import { hash } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';

import { ACCESS_TOKEN_AUDIENCE, type Session } from '../../http/guard';
import type { Services } from '../../services';

const REFRESH_TOKEN_AUDIENCE = 'refresh';
const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
export const REFRESH_TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

interface RefreshClaims extends Session {
  generation: number;
  /** Set for a browser's token, which is valid only with the secret that has this hash. */
  browserSecretHash?: string;
}

function matchesBrowserSecret({ browserSecretHash }: RefreshClaims, browserSecret: string): boolean {
  return browserSecretHash === undefined || browserSecretHash === hash('sha256', browserSecret);
}

async function issueTokens(
  { tokenSigner }: Services,
  { userId, sessionId, generation, browserSecretHash }: RefreshClaims,
): Promise<TokenPair> {
  const claims = { userId, sessionId, generation, browserSecretHash };
  return {
    accessToken: await tokenSigner.sign(ACCESS_TOKEN_AUDIENCE, claims, ACCESS_TOKEN_LIFETIME_SECONDS),
    refreshToken: await tokenSigner.sign(REFRESH_TOKEN_AUDIENCE, claims, REFRESH_TOKEN_LIFETIME_SECONDS),
  };
}

export async function startSession(
  services: Services,
  userId: string,
  browserSecret?: string,
): Promise<TokenPair> {
  const { id, generation } = await services.database
    .insertInto('sessions')
    .values({ userId, refreshedAt: services.getCurrentTime().toISOString() })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  const browserSecretHash = browserSecret && hash('sha256', browserSecret);
  return issueTokens(services, { userId, sessionId: id, generation, browserSecretHash });
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const claims = await services.tokenSigner.verify<RefreshClaims>(REFRESH_TOKEN_AUDIENCE, refreshToken);
  if (claims !== null)
    await services.database.deleteFrom('sessions').where('id', '=', claims.sessionId).execute();
}

/**
 * Exchanges a refresh token for its successor. A client that lost the response may resend the token.
 * Once the successor has been used, a resend means that the token was copied, and the session ends.
 * It also ends when a browser's token arrives without its `browserSecret`, which a sign-out deletes.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string,
  browserSecret: string,
): Promise<TokenPair> {
  const claims = await services.tokenSigner.verify<RefreshClaims>(REFRESH_TOKEN_AUDIENCE, refreshToken);
  if (claims === null) throw new ProblemError('unauthenticated');
  if (!matchesBrowserSecret(claims, browserSecret)) {
    await endSession(services, refreshToken);
    throw new ProblemError('unauthenticated');
  }

  const generation = claims.generation + 1;
  const session = await services.database
    .updateTable('sessions')
    .set({ generation, refreshedAt: services.getCurrentTime().toISOString() })
    .where('id', '=', claims.sessionId)
    .where('generation', '<=', generation)
    .returning('id')
    .executeTakeFirst();
  if (session === undefined) {
    await endSession(services, refreshToken);
    throw new ProblemError('unauthenticated');
  }
  return issueTokens(services, { ...claims, generation });
}
