import { captureResult, type TaskResult } from './task-result';
import * as tasks from './tasks';

/**
 * The entry point of worker threads.
 * @public
 */
export default function runTask({
  name,
  input,
}: {
  name: keyof typeof tasks;
  input: never;
}): Promise<TaskResult<unknown>> {
  const task: (taskInput: never) => unknown = tasks[name];
  return captureResult(() => task(input));
}
