import { ProblemError } from '@pergola/domain/problems';

import type { SaveState } from './edit-buffer';
import type { Failure } from './records';

/** Why an unsent change needs the user; null when it only waits for the server. */
export function getChangeError({
  failure,
  saveState,
}: {
  failure: Failure | null;
  saveState?: SaveState;
}): ProblemError | null {
  if (saveState === 'disk-full') return new ProblemError('device-storage-full');
  if (failure === null) return null;
  return failure.kind === 'conflict'
    ? new ProblemError('project-conflict')
    : new ProblemError(failure.code, failure.details);
}
