import { Piscina } from 'piscina';

import type * as tasks from './tasks';

type Tasks = typeof tasks;

/** Runs CPU-bound work off the thread that answers requests. */
export interface WorkerPool {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

export function createWorkerPool(workerUrl: URL): WorkerPool {
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, maxThreads: 2, idleTimeout: 60_000 });
  return {
    run: (name, input, signal) => pool.run({ name, input }, { signal }),
    close: () => pool.destroy(),
  };
}
