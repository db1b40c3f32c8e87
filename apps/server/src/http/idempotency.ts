import { hash } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';
import type { FastifyRequest } from 'fastify';
import { stringify } from 'safe-stable-stringify';

import type { Transaction } from '../db/database';
import type { AuthorizedMember } from './guard';

const MAX_KEY_LENGTH = 200;

/** Runs `write` once per Idempotency-Key. The key commits with the write, so a refused write frees it. */
export async function runIdempotently(
  {
    request,
    transaction,
    member,
  }: { request: FastifyRequest; transaction: Transaction; member: AuthorizedMember },
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return write();
  if (key.length > MAX_KEY_LENGTH) {
    throw new ProblemError('invalid-request', {
      reason: `Idempotency-Key exceeds ${MAX_KEY_LENGTH} characters`,
    });
  }

  const requestHash = hash('sha256', stringify([member.userId, request.method, request.url, request.body]));
  // A concurrent duplicate waits here until the first request's transaction ends.
  const inserted = await transaction
    .insertInto('idempotencyKeys')
    .values({ companyId: member.companyId, key, requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (inserted === undefined) {
    const stored = await transaction
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) throw new ProblemError('idempotency-key-reused');
    return stored.response;
  }

  const response = await write();
  await transaction
    .updateTable('idempotencyKeys')
    .set({ response: JSON.stringify(response ?? null) })
    .where('key', '=', key)
    .execute();
  return response;
}
