import { hash, randomBytes } from 'node:crypto';

import { buildPath, type Route } from '@pergola/api';
import type { Language } from '@pergola/locale';

export function hashLinkToken(token: string): string {
  return hash('sha256', token);
}

/** A link to the page at `route`, with a new 256-bit token. Only `tokenHash` may be stored. */
export function createLink(
  publicUrl: string,
  route: Route,
  language: Language,
): { url: string; tokenHash: string } {
  // Hexadecimal, because mail clients leave a trailing hyphen or underscore out of a link.
  const token = randomBytes(32).toString('hex');
  return {
    url: `${publicUrl}${buildPath(route, { token })}?language=${language}`,
    tokenHash: hashLinkToken(token),
  };
}
