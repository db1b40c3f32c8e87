import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import pTimeout from 'p-timeout';

/** The client has no timeout of its own. */
const REQUEST_TIMEOUT_MS = 20_000;

const NOT_FOUND_ERRORS = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** The unverified state of each subscription of the account that made `transactionId`; empty for an unknown id. */
export async function fetchSubscriptionStatuses(
  client: AppStoreServerAPIClient,
  transactionId: string,
): Promise<LastTransactionsItem[]> {
  try {
    const { data: groups = [] } = await pTimeout(client.getAllSubscriptionStatuses(transactionId), {
      milliseconds: REQUEST_TIMEOUT_MS,
    });
    return groups.flatMap((group) => group.lastTransactions ?? []);
  } catch (error) {
    if (!(error instanceof APIException)) throw error;
    if (error.apiError !== null && NOT_FOUND_ERRORS.includes(error.apiError)) return [];
    // APIException has no message, and the log keeps only an error's `code`.
    const message = `The App Store Server API responded with status ${error.httpStatusCode}`;
    throw Object.assign(new Error(message, { cause: error }), { code: `app-store-${error.httpStatusCode}` });
  }
}
