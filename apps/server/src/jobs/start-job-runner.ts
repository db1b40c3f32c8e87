import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run } from 'graphile-worker';

import { createPool } from '../db/create-pool';
import type { Services } from '../services';
import type { Job } from './job';

export async function startJobRunner(
  jobs: Job<never>[],
  services: Services,
  log: FastifyBaseLogger,
): Promise<{ stop(): Promise<void> }> {
  // graphile-worker removes the error listener of its own pool before the connections have closed.
  const pgPool = createPool({ connectionString: services.settings.databaseUrl, max: 3 });
  const runner = await run({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    // The queue's own log lines quote error messages, which can hold a recipient's address.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload) => job.run(payload as never, services)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    log.error({ err: error, job: job.task_identifier, attempt: job.attempts }, 'job failed');
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
