import type { ApiClient } from '@pergola/api';
import { operationsRoutes } from '@pergola/api/routes/operations';
import { hasProblemCode, ProblemError } from '@pergola/domain/problems';

import type { Refusal } from './records';

/** Whether the server is reachable, according to the latest request or network event. */
export interface Connection {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  /** Calls a route, and records whether the server answered. */
  call: ApiClient['call'];
  /** Probes the server while offline. Rejects with `offline` when it is still unreachable. */
  ensureOnline(): Promise<void>;
}

const RETRYABLE_STATUSES = [401, 402, 429];

/** Returns the server's final refusal of a request. Rethrows an error after which the request is resent. */
export function convertToRefusal(error: unknown): Refusal {
  if (!(error instanceof ProblemError)) throw error;
  const { status, code, details } = error;
  if (status >= 500 || RETRYABLE_STATUSES.includes(status) || code === 'no-membership') throw error;
  return { kind: 'refusal', code, details };
}

export function createConnection(api: ApiClient, onChange: (isOnline: boolean) => void): Connection {
  let isOnline = true;

  const connection: Connection = {
    isOnline: () => isOnline,

    setOnline(value) {
      isOnline = value;
      onChange(value);
    },

    async call(route, ...input) {
      try {
        const output = await api.call(route, ...input);
        connection.setOnline(true);
        return output;
      } catch (error) {
        connection.setOnline(!hasProblemCode(error, 'offline'));
        throw error;
      }
    },

    async ensureOnline() {
      if (!isOnline) await connection.call(operationsRoutes.getHealth);
    },
  };
  return connection;
}
