import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';

import type { Services } from '../services';
import type { Job } from './job';

export async function startJobRunner(
  jobs: Job<never>[],
  services: Services,
  log: FastifyBaseLogger,
): Promise<Runner> {
  const runner = await run({
    connectionString: services.settings.databaseUrl,
    concurrency: 2,
    maxPoolSize: 3,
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
  return runner;
}
