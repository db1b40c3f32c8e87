import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';

/** Signs expiring tokens. A token only verifies for the `audience` that it was signed for. */
export interface TokenSigner {
  sign(audience: string, claims: object, lifetimeSeconds: number): Promise<string>;
  /** Resolves to null for a malformed, forged or expired token. */
  verify<Claims>(audience: string, token: string): Promise<Claims | null>;
}

export async function createTokenSigner(secret: string, getCurrentTime: () => Date): Promise<TokenSigner> {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // A client sends the same access token many times, and checking its signature is a large share of a read.
  const verifiedPayloads = new LRUCache<string, JWTPayload>({ max: 5000 });

  return {
    sign: (audience, claims, lifetimeSeconds) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(new Date(getCurrentTime().getTime() + lifetimeSeconds * 1000))
        .sign(key),

    async verify<Claims>(audience: string, token: string): Promise<Claims | null> {
      const currentDate = getCurrentTime();
      const cached = verifiedPayloads.get(token);
      if (cached?.aud === audience && currentDate.getTime() < (cached.exp ?? 0) * 1000)
        return cached as Claims;
      try {
        const options = { audience, algorithms: ['HS256'], currentDate };
        const { payload } = await jwtVerify<Claims>(token, key, options);
        verifiedPayloads.set(token, payload);
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
