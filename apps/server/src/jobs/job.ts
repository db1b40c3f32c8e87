import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Services } from '../services';

/** Background work from the queue in PostgreSQL. A job that throws is retried with exponential backoff. */
export interface Job<Payload> {
  name: string;
  /** A crontab time pattern in UTC, for a job that also runs on a schedule. */
  schedule?: string;
  /** Such jobs have their own runner, so that they do not delay mail. */
  isLongRunning?: boolean;
  run(payload: Payload, services: Services): Promise<void>;
}

/** Pass the transaction of the write that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: Payload,
  runAt: Date | null = null,
): Promise<void> {
  await sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${runAt})`.execute(transaction);
}
