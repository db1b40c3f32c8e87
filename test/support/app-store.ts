import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { APIError, AppStoreServerAPIClient, type Status } from '@apple/app-store-server-library';
import { createAppleStore } from '@pergola/server/features/billing/apple-store';
import type { Services } from '@pergola/server/services';
import fastify from 'fastify';
import { jwtVerify } from 'jose';

import { LOCAL_STORE_APP } from '../../dev/server/local-store';
import { signAsLocalStore, type AppleTransaction } from './billing';

type MakeFetchRequest = AppStoreServerAPIClient['makeFetchRequest'];
export type AppStore = Awaited<ReturnType<typeof startAppStore>>;

interface Subscription {
  status: Status;
  transaction: AppleTransaction & { environment?: string };
  renewalInfo?: object;
  /** Sent in place of the signed `transaction`. */
  signedTransactionInfo?: string;
}

const ISSUER_ID = randomUUID();
const KEY_ID = 'TESTKEY123';

/** Apple's client, with its transport replaced so that every request goes to `<url>/<environment>`. */
function createLocalClientClass(url: string): typeof AppStoreServerAPIClient {
  return class extends AppStoreServerAPIClient {
    private readonly localUrl: string;

    constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
      super(...parameters);
      const [, , , , environment] = parameters;
      this.localUrl = `${url}/${environment}`;
    }

    protected override makeFetchRequest(...[path, query, method, , headers]: Parameters<MakeFetchRequest>) {
      // The client reads only `ok`, `status` and `json`, which node-fetch's Response shares with Node's.
      const response: unknown = fetch(`${this.localUrl}${path}?${query}`, { method, headers });
      return response as ReturnType<MakeFetchRequest>;
    }
  };
}

/** A loopback server with the App Store Server API's Get All Subscription Statuses, on the server's clock. */
export async function startAppStore({ settings, getCurrentTime }: Services) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, Subscription>();
  const errorStatuses = new Map<string, number>();
  const server = fastify({ forceCloseConnections: true });

  server.addHook('preHandler', async ({ headers }, reply) => {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    const options = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' };
    const result = await jwtVerify(token, publicKey, options).catch(() => null);
    if (result?.protectedHeader.kid !== KEY_ID || result.payload.bid !== LOCAL_STORE_APP.bundleId)
      return reply.status(401).send('Unauthenticated');
  });
  server.get<{ Params: { environment: string; transactionId: string } }>(
    '/:environment/inApps/v1/subscriptions/:transactionId',
    async ({ params: { environment, transactionId } }, reply) => {
      const errorStatus = errorStatuses.get(transactionId);
      if (errorStatus !== undefined) return reply.status(errorStatus).send();
      const subscription = subscriptions.get(transactionId);
      if (!subscription || environment !== (subscription.transaction.environment ?? 'Production'))
        return reply.status(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });

      const { transaction, renewalInfo, ...itemFields } = subscription;
      const signedFields = { environment, signedDate: getCurrentTime().getTime() };
      const item = {
        originalTransactionId: transactionId,
        signedTransactionInfo: await signAsLocalStore({ ...transaction, ...signedFields }),
        signedRenewalInfo: await signAsLocalStore({ autoRenewStatus: 1, ...renewalInfo, ...signedFields }),
        ...itemFields,
      };
      const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }];
      return { ...LOCAL_STORE_APP, environment, data };
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const apiKey = {
    issuerId: ISSUER_ID,
    keyId: KEY_ID,
    privateKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
  };
  return {
    store: createAppleStore({ ...settings.apple!, apiKey }, createLocalClientClass(url)),
    /** The status with which to answer every request about an original transaction id. */
    errorStatuses,

    /** Changes what the API reports, and sends no notification. */
    setSubscription(subscription: Subscription) {
      subscriptions.set(subscription.transaction.originalTransactionId, subscription);
    },

    stop: () => server.close(),
  };
}
