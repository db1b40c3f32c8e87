import { hash } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Services } from '../../services';

const WINDOW_MINUTES = 15;

/** The attempts allowed in one window. A whole workshop can share one client address. */
const ATTEMPT_LIMITS = {
  passwordFailuresByEmail: 10,
  passwordFailuresByAddress: 100,
  resetRequestsByEmail: 3,
  resetRequestsByAddress: 30,
};

/** A counter in PostgreSQL, which all server processes share. */
export interface Throttle {
  key: string;
  limit: number;
}

/** `subject` is hashed, because people sometimes type a password into the email field. */
export function getThrottle(kind: keyof typeof ATTEMPT_LIMITS, subject: string): Throttle {
  return { key: `${kind}:${hash('sha256', subject)}`, limit: ATTEMPT_LIMITS[kind] };
}

export async function assertAttemptsLeft(services: Services, throttles: Throttle[]): Promise<void> {
  const exhaustedCounter = await services.database
    .selectFrom('throttleCounters')
    .select('key')
    .where('expiresAt', '>', services.getCurrentTime().toISOString())
    .where(({ eb, or }) =>
      or(throttles.map(({ key, limit }) => eb('key', '=', key).and('attemptCount', '>=', limit))),
    )
    .executeTakeFirst();
  if (exhaustedCounter !== undefined) throw new ProblemError('too-many-requests');
}

/** Counts one attempt against each throttle in order, and refuses it at the first whose limit it exceeds. */
export async function countAttempt(services: Services, throttles: Throttle[]): Promise<void> {
  const now = services.getCurrentTime();
  const expiresAt = addMinutes(now, WINDOW_MINUTES).toISOString();
  const isWindowOpen = sql`throttle_counters.expires_at > ${now}`;
  for (const { key, limit } of throttles) {
    const { attemptCount } = await services.database
      .insertInto('throttleCounters')
      .values({ key, attemptCount: 1, expiresAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          attemptCount: sql`case when ${isWindowOpen} then throttle_counters.attempt_count + 1 else 1 end`,
          expiresAt: sql`case when ${isWindowOpen} then throttle_counters.expires_at else excluded.expires_at end`,
        }),
      )
      .returning('attemptCount')
      .executeTakeFirstOrThrow();
    if (attemptCount > limit) throw new ProblemError('too-many-requests');
  }
}

export async function resetThrottle({ database }: Services, { key }: Throttle): Promise<void> {
  await database.deleteFrom('throttleCounters').where('key', '=', key).execute();
}
