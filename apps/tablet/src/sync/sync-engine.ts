import type { AccountScope, ApiClient } from '@pergola/api';
import type { Permission } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import { shallowEqual } from 'fast-equals';
import { atom, type Atom } from 'jotai/vanilla';

import type { StorageServices } from '../services/storage';
import { getCacheSignature } from './cache-signature';
import { createCallOutbox, keepRefusedCall, type CallOutbox } from './call-outbox';
import { createConnection } from './connection';
import { createEditBuffer } from './edit-buffer';
import { getChangeError } from './get-change-error';
import { applyEdit, isOnServer, keepLocalChanges, revertFailedWrite } from './pending-project';
import { createProjectActions, type ProjectActions } from './project-actions';
import { createProjectCache, getCacheState } from './project-cache';
import { createProjectFiles, type ProjectFiles } from './project-files';
import { createProjectOutbox } from './project-outbox';
import { createRecordStore } from './record-store';
import type { QueuedCall } from './records';
import { createSyncView, type AtomStore, type SyncView, type UnsentChange } from './sync-view';

export interface SyncStatus {
  isOnline: boolean;
  /** False while only the recent projects have been read from the disk. */
  isCacheLoaded: boolean;
  /** False until the first pull has fetched every project. */
  isCacheComplete: boolean;
  /** Whether a pull has ended since the app started, with or without success. */
  hasPulled: boolean;
  /** Why the last pull failed; null when it succeeded. */
  pullError: unknown;
  /** Why the last attempt left changes waiting, such as an expired subscription; null when it did not. */
  sendError: unknown;
}

export interface SyncEngineOptions {
  services: Omit<StorageServices, 'network'> & { createId(): string };
  api: ApiClient;
  scope: AccountScope;
  atomStore: AtomStore;
  refetchQueries(queryKeys: QueuedCall['queryKeys']): Promise<unknown>;
}

type ChangeId = Pick<UnsentChange, 'kind' | 'id'>;

/** The cached projects and the outbox of one user in one company. */
export interface SyncEngine
  extends ProjectActions, Pick<ProjectFiles, 'getProjectFiles'>, Omit<SyncView, 'publish'> {
  statusAtom: Atom<SyncStatus>;
  /** Loads the outbox and the cache, which is reset if `permissions` have changed. Never rejects. */
  start(permissions: readonly Permission[]): Promise<void>;
  /** No further request is started. */
  stop(): void;
  /** Stops, and deletes all that the device holds for this user in any company, unsent changes included. */
  eraseLocalData(): Promise<void>;
  setOnline(isOnline: boolean): void;
  /** Sends everything that can be sent. Never rejects: see `sendError`. */
  sendChanges(): Promise<void>;
  /** Fetches the projects that have changed on the server. Never rejects: see `pullError`. */
  refreshProjects(): Promise<void>;
  /** Resolves once the server has every edit of the project; rejects with the reason that it does not. */
  waitForProject(id: string): Promise<Project>;
  queueCall: CallOutbox['add'];
  /** Resolves once the server has every queued call of a subject; rejects with the reason that it does not. */
  waitForChange(subjectId: string): Promise<void>;
  /** Removes every queued call of a subject. */
  discardChange(subjectId: string): Promise<void>;
  /** Overwrite for a conflict; Try again for a refusal. */
  keepFailedChange(change: ChangeId): Promise<void>;
  /** Reload for a conflict; Discard for a refusal. */
  revertFailedChange(change: ChangeId): Promise<void>;
}

export function createSyncEngine({
  services,
  api,
  scope,
  atomStore,
  refetchQueries,
}: SyncEngineOptions): SyncEngine {
  const { createId } = services;
  const statusAtom = atom<SyncStatus>({
    isOnline: true,
    isCacheLoaded: false,
    isCacheComplete: false,
    hasPulled: false,
    pullError: null,
    sendError: null,
  });
  let pendingLoad: Promise<void> | null = null;
  let unsubscribeFromOtherTabs: (() => void) | null = null;
  let permissions: readonly Permission[] = [];

  const scopeDirectory = `${scope.userId}/${scope.companyId}`;
  const files = services.openFileStore(scopeDirectory);
  const { getProjectFiles, removeProjectFiles } = createProjectFiles(services, scopeDirectory);
  const connection = createConnection(api, (isOnline) => setStatus({ isOnline }));
  const store = createRecordStore(services, scope, (ids) => {
    view.publish(ids);
    setStatus({ isCacheComplete: getCacheState(store.records)?.isComplete ?? false });
  });
  const cache = createProjectCache(store, connection, removeProjectFiles);
  const callOutbox = createCallOutbox({ store, api, files, createId, canSend, refetchQueries });
  const projectOutbox = createProjectOutbox({
    store,
    connection,
    createId,
    canSend,
    onProjectDeleted: discardProjectData,
  });
  const editBuffer = createEditBuffer(
    (edit) => projectOutbox.update(edit.after.id, (stored) => applyEdit(stored, edit)),
    (id) => view.publish({ pendingProjects: [id] }),
  );
  const view: SyncView = createSyncView(store.records, editBuffer, atomStore);

  function setStatus(changes: Partial<SyncStatus>): void {
    const status = { ...atomStore.get(statusAtom), ...changes };
    if (!shallowEqual(status, atomStore.get(statusAtom))) atomStore.set(statusAtom, status);
  }

  function stopEngine(): void {
    unsubscribeFromOtherTabs?.();
    unsubscribeFromOtherTabs = null;
  }

  function isStarted(): boolean {
    return unsubscribeFromOtherTabs !== null;
  }

  function canSend(): boolean {
    return isStarted() && connection.isOnline();
  }

  async function discardProjectData(projectId: string): Promise<void> {
    for (const [subjectId, queue] of [...store.records.callQueues]) {
      if (queue.projectId === projectId) await callOutbox.update(subjectId, () => []);
    }
    await removeProjectFiles(projectId);
  }

  async function loadRecords(): Promise<void> {
    await store.load({
      pendingProjects: await store.listIds('pendingProjects'),
      callQueues: await store.listIds('callQueues'),
    });
    await cache.open(getCacheSignature(permissions));
    await cache.loadRemaining();
    setStatus({ isCacheLoaded: true });
  }

  /** A load that fails, as on a full disk, is repeated by the next call. */
  function ensureLoaded(): Promise<void> {
    pendingLoad ??= loadRecords().catch((error: unknown) => {
      pendingLoad = null;
      throw error;
    });
    return pendingLoad;
  }

  async function sendCalls(subjectId: string, projectId: string | null): Promise<void> {
    if (projectId !== null && isAwaitingCreation(projectId)) {
      await projectOutbox.send(projectId);
      if (isAwaitingCreation(projectId)) return;
    }
    await callOutbox.send(subjectId);
  }

  function isAwaitingCreation(projectId: string): boolean {
    const entry = store.records.pendingProjects.get(projectId);
    return entry !== undefined && !isOnServer(entry);
  }

  async function sendOutbox(): Promise<void> {
    const { pendingProjects, callQueues } = store.records;
    await editBuffer.flush();
    if (pendingProjects.size + callQueues.size === 0) return;
    await connection.ensureOnline();
    const results = await Promise.allSettled([
      ...[...pendingProjects.keys()].map((id) => projectOutbox.send(id)),
      ...[...callQueues].map(([subjectId, { projectId }]) => sendCalls(subjectId, projectId)),
    ]);
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection !== undefined) throw rejection.reason;
  }

  async function runAndRecordError(
    statusKey: 'pullError' | 'sendError',
    task: () => Promise<void>,
  ): Promise<void> {
    try {
      await ensureLoaded();
      await task();
      setStatus({ [statusKey]: null });
    } catch (error) {
      setStatus({ [statusKey]: error });
    }
  }

  return {
    ...view,
    ...createProjectActions({ scope, editBuffer, createId, getProject: view.getProject }),
    statusAtom,
    getProjectFiles,
    setOnline: connection.setOnline,
    queueCall: callOutbox.add,
    discardChange: (subjectId) => callOutbox.update(subjectId, () => []),

    async sendChanges() {
      if (isStarted()) await runAndRecordError('sendError', sendOutbox);
    },

    async refreshProjects() {
      if (!isStarted()) return;
      const canViewProjects = permissions.includes('project.view');
      await runAndRecordError('pullError', canViewProjects ? cache.pullChanges : connection.ensureOnline);
      setStatus({ hasPulled: true });
    },

    async start(currentPermissions) {
      permissions = currentPermissions;
      unsubscribeFromOtherTabs ??= store.subscribeToOtherTabs();
      pendingLoad = null;
      await runAndRecordError('pullError', ensureLoaded);
    },

    stop: stopEngine,

    async eraseLocalData() {
      stopEngine();
      const keys = await services.storage.listKeys(`${scope.userId}/`);
      await services.storage.updateItems(keys, () => keys.map(() => null));
      await services.openFileStore(scope.userId).clear();
    },

    async waitForProject(id) {
      await editBuffer.flush();
      await connection.ensureOnline();
      await projectOutbox.send(id);

      const state = atomStore.get(view.getProjectAtom(id));
      if (state.isUnsent) throw getChangeError(state) ?? new ProblemError('offline');
      if (state.project === undefined) throw new ProblemError('project-deleted');
      return state.project;
    },

    async waitForChange(subjectId) {
      const queue = store.records.callQueues.get(subjectId);
      if (queue === undefined) return;
      await connection.ensureOnline();
      await sendCalls(subjectId, queue.projectId);

      const change = atomStore
        .get(view.unsentChangesAtom)
        .find(({ kind, id }) => kind === 'calls' && id === subjectId);
      if (change !== undefined) throw getChangeError(change) ?? new ProblemError('offline');
    },

    keepFailedChange: ({ kind, id }) =>
      kind === 'project'
        ? projectOutbox.update(id, (entry) => entry && keepLocalChanges(entry))
        : callOutbox.update(id, (calls) => calls.map(keepRefusedCall)),

    revertFailedChange: ({ kind, id }) =>
      kind === 'project'
        ? projectOutbox.update(id, (entry) => entry && revertFailedWrite(entry))
        : callOutbox.update(id, (calls) => calls.filter(({ refusal }) => refusal === null)),
  };
}
