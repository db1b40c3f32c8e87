import { ProblemError } from '@pergola/domain/problems';
import { Piscina } from 'piscina';

import { unwrapResult } from './task-result';
import type * as tasks from './tasks';

/** A queued task holds its input, which can be an uploaded file, in memory. */
const MAX_QUEUE_LENGTH = 64;

type Tasks = typeof tasks;
type TaskOutput<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

/** Runs CPU-bound work off the thread that answers requests. */
export interface WorkerPool {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal?: AbortSignal,
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

export function createWorkerPool(workerUrl: URL): WorkerPool {
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, maxThreads: 2, idleTimeout: 60_000 });
  return {
    run(name, input, signal) {
      if (pool.queueSize >= MAX_QUEUE_LENGTH) return Promise.reject(new ProblemError('too-many-requests'));
      return pool.run({ name, input }, { signal }).then(unwrapResult<TaskOutput<typeof name>>);
    },
    close: () => pool.destroy(),
  };
}
