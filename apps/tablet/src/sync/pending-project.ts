// The state transitions of a project's outbox entry. They are pure; project-outbox.ts stores their results.
import {
  getChanges,
  getContent,
  hasSameContent,
  mergeContent,
  type Project,
  type ProjectContent,
} from '@pergola/domain/projects';

import {
  OUTBOX_FORMAT_VERSION,
  type Failure,
  type LocalProject,
  type PendingProject,
  type ProjectWrite,
} from './records';

/** A user's change, from the project that was on screen to the project that they made of it. */
export interface ProjectEdit {
  before: Project;
  after: LocalProject;
}

function hasSameArchiveState(first: Project, second: Project): boolean {
  return (first.archivedAt === null) === (second.archivedAt === null);
}

export function isOnServer({ base }: PendingProject): boolean {
  return base.version > 0;
}

export function getNextWrite(pending: PendingProject): ProjectWrite | null {
  const { base, local } = pending;
  if (!isOnServer(pending))
    return local.isDeleted ? null : { type: 'create', body: { id: base.id, ...getContent(local) } };
  if (local.isDeleted) return { type: 'delete' };
  if (!hasSameContent(base, local))
    return { type: 'update', body: { version: base.version, ...getChanges(base, local) } };
  if (!hasSameArchiveState(base, local)) return { type: local.archivedAt === null ? 'restore' : 'archive' };
  return null;
}

export function hasUnsentWork(pending: PendingProject): boolean {
  return pending.request !== null || getNextWrite(pending) !== null;
}

/** Merges field by field, because another tab may have changed `stored` since this tab showed `before`. */
export function applyEdit(
  stored: PendingProject | undefined,
  { before, after }: ProjectEdit,
): PendingProject {
  if (stored === undefined) {
    return { formatVersion: OUTBOX_FORMAT_VERSION, base: before, local: after, request: null, failure: null };
  }
  const local = {
    ...after,
    ...mergeContent({ base: before, local: after, remote: stored.local }),
    archivedAt: hasSameArchiveState(before, after) ? stored.local.archivedAt : after.archivedAt,
  };
  // An edit may correct what was refused, but it does not resolve a conflict.
  const isConflictOpen = stored.failure?.kind === 'conflict' && !after.isDeleted;
  return { ...stored, local, failure: isConflictOpen ? stored.failure : null };
}

/** Moves the changes that were made since `ancestor` onto the server's `remote` version. */
function rebaseChanges(pending: PendingProject, ancestor: ProjectContent, remote: Project): PendingProject {
  const local = {
    ...pending.local,
    ...mergeContent({ base: ancestor, local: pending.local, remote }),
    archivedAt: hasSameArchiveState(pending.base, pending.local)
      ? remote.archivedAt
      : pending.local.archivedAt,
  };
  return { ...pending, base: remote, local, request: null, failure: null };
}

function getSentContent({ base, request }: PendingProject): ProjectContent {
  return { ...base, ...request?.body };
}

export function applyResponse(pending: PendingProject, response: Project): PendingProject {
  if (pending.request?.body !== undefined) return rebaseChanges(pending, getSentContent(pending), response);
  // Archiving checks no version. `base.version` is kept, so that later edits still detect other users' changes.
  return { ...pending, base: { ...pending.base, archivedAt: response.archivedAt }, request: null };
}

export function applyFailure(pending: PendingProject, failure: Failure): PendingProject {
  if (failure.kind === 'refusal') return { ...pending, request: null, failure };
  const remote = failure.project;
  if (hasSameContent(getSentContent(pending), remote)) return applyResponse(pending, remote);

  const rebased = rebaseChanges(pending, pending.base, remote);
  // There is nothing to choose when only the status has moved, or when the server already has these changes.
  const hasOneOutcome = hasSameContent(pending.base, remote) || hasSameContent(rebased.local, remote);
  return hasOneOutcome ? rebased : { ...pending, request: null, failure };
}

/** Overwrite for a conflict; Try again for a refusal. */
export function keepLocalChanges(pending: PendingProject): PendingProject {
  return pending.failure?.kind === 'conflict'
    ? rebaseChanges(pending, pending.base, pending.failure.project)
    : { ...pending, failure: null };
}

/** Reload for a conflict; Discard for a refusal. It reverts only the write that failed. */
export function revertFailedWrite(pending: PendingProject): PendingProject {
  const { base, local, failure } = pending;
  const failedWrite = getNextWrite(pending);
  if (failure === null || failedWrite === null) return pending;
  const revertedFields: Record<ProjectWrite['type'], Partial<LocalProject>> = {
    create: { isDeleted: true },
    update: getContent(base),
    archive: { archivedAt: base.archivedAt },
    restore: { archivedAt: base.archivedAt },
    delete: { isDeleted: false },
  };
  return { ...pending, local: { ...local, ...revertedFields[failedWrite.type] }, failure: null };
}
