import type { Route } from '@pergola/api';
import type { ProblemCode } from '@pergola/domain/problems';
import type {
  Project,
  ProjectChanges,
  ProjectConflict,
  ProjectContent,
  ProjectRevision,
} from '@pergola/domain/projects';
import type { Language } from '@pergola/locale';

export const OUTBOX_FORMAT_VERSION = 1;

export interface Refusal {
  kind: 'refusal';
  code: ProblemCode;
  details: Record<string, unknown>;
}

export interface Conflict extends ProjectConflict {
  kind: 'conflict';
}

/** Why a change is not sent again until the user decides. */
export type Failure = Refusal | Conflict;

/** A project as the user has left it on this device. */
export interface LocalProject extends Project {
  isDeleted: boolean;
}

export type ProjectWrite =
  | { type: 'create'; body: ProjectContent & { id: string } }
  | { type: 'update'; body: ProjectChanges & { version: number } }
  | { type: 'archive' | 'restore' | 'delete'; body?: undefined };

export type ProjectRequest = ProjectWrite & { idempotencyKey: string };

/** The outbox entry of one project. The difference between `base` and `local` is what remains to be sent. */
export interface PendingProject {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** The server's version on which the edits were made. */
  base: Project;
  local: LocalProject;
  /** Stored before its first attempt, and resent unchanged until the server answers it. */
  request: ProjectRequest | null;
  failure: Failure | null;
}

export interface QueuedCall<Input = { params?: object; query?: object; body?: object }> {
  /** Also the idempotency key. */
  id: string;
  route: Pick<Route, 'method' | 'path' | 'summary' | 'access'>;
  input: Input;
  /** The upload's name in the local file store. */
  fileName: string | null;
  /** The queries that are refetched after the server answers the call. */
  queryKeys: readonly (readonly unknown[])[];
  refusal: Refusal | null;
}

/** The outbox entry of one changed thing other than a project. Its calls are sent in order. */
export interface CallQueue {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  label: Record<Language, string>;
  projectId: string | null;
  calls: QueuedCall[];
}

export interface CacheState {
  /** The cache format and the permissions under which the projects were fetched. */
  signature: string;
  cursor: number;
  /** Whether a pull has ever reached the end of the server's changes. */
  isComplete: boolean;
  /** The project versions that came in responses to writes, by project id, until a pull returns them too. */
  unconfirmedVersions: Record<string, number>;
  /** The top of the list, which start-up loads before the other projects. */
  recentProjects: Pick<Project, 'id' | 'updatedAt'>[];
}

/** Every stored record, by collection and id. */
export interface Records {
  pendingProjects: Map<string, PendingProject>;
  callQueues: Map<string, CallQueue>;
  cachedProjects: Map<string, ProjectRevision>;
  cacheStates: Map<string, CacheState>;
}
