import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRODUCT_IDS } from '@pergola/domain/billing';
import { createGoogleStore } from '@pergola/server/features/billing/google-store';
import fastify from 'fastify';
import { jwtVerify } from 'jose';

import { getDayTimestamp } from './billing';

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;
export type GooglePlay = Awaited<ReturnType<typeof startGooglePlay>>;

const PACKAGE_NAME = 'app.pergola.test';
const CLIENT_EMAIL = 'server@pergola.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

function createErrorBody(code: number, message: string) {
  return { error: { code, message } };
}

/** A loopback server with Google's token endpoint and the two Play Developer API calls that the product makes. */
export async function startGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptions = new Map<string, Subscription>();
  const errorStatuses = new Map<string, number>();
  const server = fastify({ forceCloseConnections: true });

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(String(body))),
  );
  server.post<{ Body: URLSearchParams }>('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion')!, publicKey);
    if (
      payload.iss !== CLIENT_EMAIL ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    return { access_token: accessToken, expires_in: 3600, token_type: 'Bearer' };
  });

  server.addHook<{ Params: { token?: string } }>(
    'preHandler',
    async ({ params: { token }, headers }, reply) => {
      if (token === undefined) return;
      if (headers.authorization !== `Bearer ${accessToken}`) {
        return reply.status(401).send(createErrorBody(401, 'Invalid Credentials'));
      }
      const status = subscriptions.has(token) ? errorStatuses.get(token) : 400;
      if (status !== undefined)
        return reply.status(status).send(createErrorBody(status, 'The request failed'));
    },
  );
  server.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }) => subscriptions.get(params.token),
  );
  server.post<{ Params: { productId: string; token: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token([^:]+)::acknowledge`,
    async ({ params }, reply) => {
      const subscription = subscriptions.get(params.token)!;
      if (subscription.lineItems![0]!.productId !== params.productId) {
        return reply.status(400).send(createErrorBody(400, 'The token does not match the subscription id'));
      }
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.status(204).send();
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Discards the request's host, so that nothing leaves this machine. */
  const fetchLocally: typeof fetch = (address, { method, headers, body, signal } = {}) =>
    fetch(url + new URL(String(address)).pathname, { method, headers, body, signal });

  return {
    subscriptions,
    /** The status with which to answer every request about a purchase token. */
    errorStatuses,
    createStore: (clientEmail = CLIENT_EMAIL) =>
      createGoogleStore(
        {
          packageName: PACKAGE_NAME,
          clientEmail,
          privateKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
        },
        fetchLocally,
      ),

    /** Adds a paid month that ends on day 30, and returns its purchase token. */
    addSubscription(companyId: string | undefined, fields: Subscription = {}, itemFields: LineItem = {}) {
      const token = randomUUID();
      subscriptions.set(token, {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        startTime: getDayTimestamp(0),
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: companyId ? { obfuscatedExternalAccountId: companyId } : undefined,
        lineItems: [
          {
            productId: PRODUCT_IDS.monthly,
            expiryTime: getDayTimestamp(30),
            latestSuccessfulOrderId: `GPA.${token}`,
            autoRenewingPlan: { autoRenewEnabled: true },
            ...itemFields,
          },
        ],
        ...fields,
      });
      return token;
    },

    updateSubscription(token: string, fields: Subscription, itemFields: LineItem = {}) {
      const subscription = Object.assign(subscriptions.get(token)!, fields);
      Object.assign(subscription.lineItems![0]!, itemFields);
    },

    stop: () => server.close(),
  };
}
