import { errors, jwtVerify, SignJWT } from 'jose';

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
  return {
    sign: (audience, claims, lifetimeSeconds) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(new Date(getCurrentTime().getTime() + lifetimeSeconds * 1000))
        .sign(key),

    async verify<Claims>(audience: string, token: string): Promise<Claims | null> {
      try {
        const options = { audience, algorithms: ['HS256'], currentDate: getCurrentTime() };
        return (await jwtVerify<Claims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
