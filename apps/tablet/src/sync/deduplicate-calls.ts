/** Wraps `task` so that calls with the same id, made while it is running, share that run's promise. */
export function deduplicateCalls(task: (id: string) => Promise<void>): (id: string) => Promise<void> {
  const runsById = new Map<string, Promise<void>>();
  return (id) => {
    const run = runsById.get(id) ?? task(id).finally(() => runsById.delete(id));
    runsById.set(id, run);
    return run;
  };
}
