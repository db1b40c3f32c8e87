import { ProblemError, type ProblemCode } from '@pergola/domain/problems';

/** A thrown `ProblemError` would lose its code on the way from a worker thread. */
export type TaskResult<Value> = { value: Value } | { code: ProblemCode; details: Record<string, unknown> };

export async function captureResult<Value>(task: () => Value | Promise<Value>): Promise<TaskResult<Value>> {
  try {
    return { value: await task() };
  } catch (error) {
    if (error instanceof ProblemError) return { code: error.code, details: error.details };
    throw error;
  }
}

export function unwrapResult<Value>(result: TaskResult<Value>): Value {
  if ('code' in result) throw new ProblemError(result.code, result.details);
  return result.value;
}
