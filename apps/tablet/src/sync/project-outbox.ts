import { projectRoutes } from '@pergola/api/routes/projects';
import type { Project, ProjectConflict } from '@pergola/domain/projects';
import pLimit from 'p-limit';

import { convertToRefusal, type Connection } from './connection';
import { deduplicateCalls } from './deduplicate-calls';
import { applyFailure, applyResponse, getNextWrite, hasUnsentWork } from './pending-project';
import { getCacheIds, putUnconfirmedRevision } from './project-cache';
import type { RecordStore } from './record-store';
import type { Failure, PendingProject, ProjectRequest, Records } from './records';

const MAX_CONCURRENT_REQUESTS = 3;

type Outcome = { kind: 'saved'; project: Project } | { kind: 'deleted' } | Failure;

interface ProjectOutbox {
  /** Replaces the project's entry on disk. An entry with nothing left to send is removed. */
  update(projectId: string, getEntry: (stored?: PendingProject) => PendingProject | undefined): Promise<void>;
  /** Sends until nothing is left or the user has to decide. Rejects with an error that allows a retry. */
  send(projectId: string): Promise<void>;
}

interface ProjectOutboxOptions {
  store: RecordStore;
  connection: Connection;
  createId(): string;
  canSend(): boolean;
  /** Called when a project that this user deleted is gone for good. */
  onProjectDeleted(projectId: string): Promise<void>;
}

async function callRoute(
  connection: Connection,
  id: string,
  request: ProjectRequest,
): Promise<Project | undefined> {
  const input = { params: { id }, idempotencyKey: request.idempotencyKey };
  switch (request.type) {
    case 'create':
      return connection.call(projectRoutes.createProject, { ...input, body: request.body });
    case 'update':
      return connection.call(projectRoutes.updateProject, { ...input, body: request.body });
    case 'archive':
      return connection.call(projectRoutes.archiveProject, input);
    case 'restore':
      return connection.call(projectRoutes.restoreProject, input);
    case 'delete':
      return connection.call(projectRoutes.deleteProject, input);
  }
}

async function fetchOutcome(connection: Connection, id: string, request: ProjectRequest): Promise<Outcome> {
  try {
    const project = await callRoute(connection, id, request);
    return project === undefined ? { kind: 'deleted' } : { kind: 'saved', project };
  } catch (error) {
    const refusal = convertToRefusal(error);
    if (refusal.code === 'project-conflict')
      return { kind: 'conflict', ...(refusal.details as unknown as ProjectConflict) };
    if (refusal.code !== 'not-found') return refusal;
    return request.type === 'delete' ? { kind: 'deleted' } : { ...refusal, code: 'project-deleted' };
  }
}

function putEntry({ pendingProjects }: Records, id: string, entry: PendingProject | undefined): void {
  if (entry !== undefined && hasUnsentWork(entry)) pendingProjects.set(id, entry);
  else pendingProjects.delete(id);
}

function recordOutcome(records: Records, id: string, request: ProjectRequest, outcome: Outcome): void {
  const entry = records.pendingProjects.get(id);
  // Another tab may have sent the same request and recorded its outcome already.
  if (entry?.request?.idempotencyKey !== request.idempotencyKey) return;

  if (outcome.kind === 'deleted') {
    const version = records.cachedProjects.get(id)?.version ?? entry.base.version;
    putUnconfirmedRevision(records, { id, version, project: null });
    records.pendingProjects.delete(id);
    return;
  }
  if (outcome.kind !== 'refusal')
    putUnconfirmedRevision(records, { id, version: outcome.project.version, project: outcome.project });
  putEntry(
    records,
    id,
    outcome.kind === 'saved' ? applyResponse(entry, outcome.project) : applyFailure(entry, outcome),
  );
}

export function createProjectOutbox({
  store,
  connection,
  createId,
  canSend,
  onProjectDeleted,
}: ProjectOutboxOptions): ProjectOutbox {
  const runRequest = pLimit(MAX_CONCURRENT_REQUESTS);

  function isSendable(id: string): boolean {
    return canSend() && store.records.pendingProjects.get(id)?.failure === null;
  }

  function prepareRequest(records: Records, id: string): void {
    const entry = records.pendingProjects.get(id);
    if (entry === undefined || entry.request !== null || entry.failure !== null) return;
    const write = getNextWrite(entry);
    putEntry(records, id, { ...entry, request: write && { ...write, idempotencyKey: createId() } });
  }

  async function sendRequests(id: string): Promise<void> {
    while (isSendable(id)) {
      await store.update({ pendingProjects: [id] }, (records) => prepareRequest(records, id));
      const request = store.records.pendingProjects.get(id)?.request;
      if (!request) continue;

      const outcome = await fetchOutcome(connection, id, request);
      await store.update({ pendingProjects: [id], ...getCacheIds([id]) }, (records) =>
        recordOutcome(records, id, request, outcome),
      );
      if (outcome.kind === 'deleted') await onProjectDeleted(id);
    }
  }

  return {
    async update(id, getEntry) {
      let entry: PendingProject | undefined;
      await store.update({ pendingProjects: [id] }, (records) => {
        entry = getEntry(records.pendingProjects.get(id));
        putEntry(records, id, entry);
      });
      if (entry?.local.isDeleted && !hasUnsentWork(entry)) await onProjectDeleted(id);
    },

    send: deduplicateCalls(async (id) => {
      if (isSendable(id)) await runRequest(sendRequests, id);
    }),
  };
}
