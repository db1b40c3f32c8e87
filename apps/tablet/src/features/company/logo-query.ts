import type { ApiClient } from '@pergola/api';
import { companyRoutes, getLogoHash } from '@pergola/api/routes/company';
import { useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { useApi } from '../session';

/** A logo as a data URI. `logoUrl` holds a hash of the content, so the cached value never goes stale. */
export function getLogoQuery(api: ApiClient, logoUrl: string | null): FetchQueryOptions<string | null> {
  return {
    queryKey: ['company', 'logo', logoUrl],
    staleTime: Infinity,
    async queryFn() {
      if (logoUrl === null) return null;
      const logo = await api.call(companyRoutes.getLogo, { params: { hash: getLogoHash(logoUrl) } });
      return `data:${logo.contentType};base64,${fromByteArray(logo.bytes)}`;
    },
  };
}

/** Null when there is no logo, and until it has loaded. */
export function useLogoDataUri(logoUrl: string | null): string | null {
  return useQuery(getLogoQuery(useApi(), logoUrl)).data ?? null;
}
