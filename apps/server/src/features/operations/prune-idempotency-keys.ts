import { sql } from 'kysely';

import type { Job } from '../../jobs/job';

/** The retention period is far longer than a device stays offline with an unacknowledged write. */
export const pruneIdempotencyKeysJob: Job<unknown> = {
  name: 'prune_idempotency_keys',
  schedule: '0 1 * * *',
  async run(_payload, { database }) {
    await database
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', sql<string>`now() - interval '90 days'`)
      .execute();
  },
};
