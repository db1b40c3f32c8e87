import * as tasks from './tasks';

/** The entry point of worker threads. */
export default function runTask({ name, input }: { name: keyof typeof tasks; input: never }): unknown {
  const task: (taskInput: never) => unknown = tasks[name];
  return task(input);
}
