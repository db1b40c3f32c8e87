import type { StoreSettings } from '@pergola/server/store-settings';
import type { FastifyInstance } from 'fastify';

import { signTransactionRoute, type LocalTransaction } from './signing-route';
import { createStoreSigner } from './create-signer';

export const LOCAL_STORE_APP = {
  bundleId: 'app.pergola.quoting.dev',
  appAppleId: 1,
  environment: 'Production',
};

export const pendingLocalSigner = createStoreSigner();

/** Settings under which the real App Store verifier trusts the local store, and contacts nobody. */
export async function createLocalStoreSettings(publicUrl: string): Promise<StoreSettings> {
  const { rootCertificate } = await pendingLocalSigner;
  const { bundleId, appAppleId } = LOCAL_STORE_APP;
  return {
    apple: { bundleId, appId: appAppleId, rootCertificate, hasOnlineChecks: false, apiKey: null },
    google: null,
    sandboxCompanyIds: [],
    termsUrl: `${publicUrl}/local-store/terms`,
    privacyUrl: `${publicUrl}/local-store/privacy`,
  };
}

export function registerLocalStore(server: FastifyInstance): void {
  server.post<{ Body: LocalTransaction }>(signTransactionRoute.path, async ({ body }) => {
    const signer = await pendingLocalSigner;
    return { receipt: await signer.signPayload({ ...body, ...LOCAL_STORE_APP, signedDate: Date.now() }) };
  });
  server.get('/local-store/terms', async () => 'In production, this link opens the address in TERMS_URL.');
  server.get(
    '/local-store/privacy',
    async () => 'In production, this link opens the address in PRIVACY_URL.',
  );
}
