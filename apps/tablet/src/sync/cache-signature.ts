import type { Permission } from '@pergola/domain/permissions';

/** Increment it when the shape of a cached response changes. The outbox is not affected. */
const CACHE_FORMAT_VERSION = 1;

/** Cached reads are valid only under the signature with which they were stored. */
export function getCacheSignature(permissions: readonly Permission[]): string {
  return [CACHE_FORMAT_VERSION, ...[...permissions].sort()].join(' ');
}
