import { subSeconds } from 'date-fns/subSeconds';

import type { Job } from '../../jobs/job';
import { REFRESH_TOKEN_LIFETIME_SECONDS } from './sessions';

/** Deletes the sessions, reset links and throttle counters that have expired. */
export const pruneCredentialsJob: Job<unknown> = {
  name: 'prune_credentials',
  schedule: '30 1 * * *',
  async run(_payload, services) {
    const { database } = services;
    const now = services.getCurrentTime();
    const oldestValidRefresh = subSeconds(now, REFRESH_TOKEN_LIFETIME_SECONDS);
    await database
      .deleteFrom('sessions')
      .where('refreshedAt', '<', oldestValidRefresh.toISOString())
      .execute();
    await database.deleteFrom('passwordResets').where('expiresAt', '<', now.toISOString()).execute();
    await database.deleteFrom('throttleCounters').where('expiresAt', '<', now.toISOString()).execute();
  },
};
