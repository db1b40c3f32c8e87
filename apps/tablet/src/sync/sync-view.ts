import type { Project } from '@pergola/domain/projects';
import { replaceEqualDeep } from '@tanstack/react-query';
import { atom, type Atom, type createStore, type PrimitiveAtom } from 'jotai/vanilla';

import type { EditBuffer, SaveState } from './edit-buffer';
import { applyEdit } from './pending-project';
import { compareByRecency } from './project-cache';
import type { RecordIds } from './record-store';
import type { CallQueue, Failure, PendingProject, Records } from './records';

export type AtomStore = ReturnType<typeof createStore>;

export interface ProjectState {
  /** The server's project with this user's changes applied; undefined when it is unknown or deleted. */
  project: Project | undefined;
  saveState: SaveState;
  isUnsent: boolean;
  failure: Failure | null;
}

/** One changed thing, however many edits or calls it took. */
export type UnsentChange =
  | { kind: 'project'; id: string; failure: Failure | null; entry: PendingProject; saveState: SaveState }
  | { kind: 'calls'; id: string; failure: Failure | null; queue: CallQueue };

/** What screens show: the cache with the outbox and the edit buffer laid over it, as jotai atoms. */
export interface SyncView {
  unsentChangesAtom: Atom<UnsentChange[]>;
  callQueuesAtom: Atom<CallQueue[]>;
  /** Changes whenever the result of `listProjects` may have changed. */
  listRevisionAtom: Atom<number>;
  getProjectAtom(projectId: string): Atom<ProjectState>;
  getProject(projectId: string): Project | undefined;
  /** Most recently updated first. */
  listProjects(): Project[];
  /** Updates the atoms of `ids`. Its cost does not depend on the number of cached projects. */
  publish(ids: RecordIds): void;
}

export function createSyncView(records: Records, editBuffer: EditBuffer, atomStore: AtomStore): SyncView {
  const projectAtoms = new Map<string, PrimitiveAtom<ProjectState>>();
  const unsentChangesAtom = atom<UnsentChange[]>([]);
  const callQueuesAtom = atom<CallQueue[]>([]);
  const listRevisionAtom = atom(0);

  function getEntry(id: string): PendingProject | undefined {
    const [stored, edit] = [records.pendingProjects.get(id), editBuffer.edits.get(id)];
    return edit === undefined ? stored : applyEdit(stored, edit);
  }

  function buildProject(id: string): Project | undefined {
    const entry = getEntry(id);
    const cached = records.cachedProjects.get(id)?.project ?? undefined;
    if (entry === undefined) return cached;
    const { isDeleted, ...local } = entry.local;
    if (isDeleted && entry.failure === null) return undefined;
    return { ...local, version: entry.base.version, status: (cached ?? entry.base).status };
  }

  function buildProjectState(id: string): ProjectState {
    const entry = getEntry(id);
    return {
      project: buildProject(id),
      saveState: editBuffer.getSaveState(id),
      isUnsent: entry !== undefined,
      failure: entry?.failure ?? null,
    };
  }

  function listUnsentProjectIds(): string[] {
    return [...new Set([...records.pendingProjects.keys(), ...editBuffer.edits.keys()])];
  }

  function listUnsentChanges(): UnsentChange[] {
    const changes: UnsentChange[] = [];
    for (const id of listUnsentProjectIds()) {
      const entry = getEntry(id);
      if (entry)
        changes.push({
          kind: 'project',
          id,
          entry,
          failure: entry.failure,
          saveState: editBuffer.getSaveState(id),
        });
    }
    for (const [id, queue] of records.callQueues) {
      changes.push({
        kind: 'calls',
        id,
        queue,
        failure: queue.calls.find(({ refusal }) => refusal)?.refusal ?? null,
      });
    }
    return changes;
  }

  return {
    unsentChangesAtom,
    callQueuesAtom,
    listRevisionAtom,

    getProjectAtom(id) {
      const projectAtom = projectAtoms.get(id) ?? atom(buildProjectState(id));
      projectAtoms.set(id, projectAtom);
      return projectAtom;
    },

    getProject(id) {
      const projectAtom = projectAtoms.get(id);
      return projectAtom === undefined ? buildProject(id) : atomStore.get(projectAtom).project;
    },

    listProjects() {
      const ids = new Set([...records.cachedProjects.keys(), ...listUnsentProjectIds()]);
      return [...ids].flatMap((id) => buildProject(id) ?? []).sort(compareByRecency);
    },

    publish({ pendingProjects = [], cachedProjects = [], callQueues = [] }) {
      for (const id of [...pendingProjects, ...cachedProjects]) {
        const projectAtom = projectAtoms.get(id);
        // Unchanged designs keep their identity across a save, so screens do not recalculate them.
        if (projectAtom)
          atomStore.set(projectAtom, (state) => replaceEqualDeep(state, buildProjectState(id)));
      }
      if (callQueues.length > 0) atomStore.set(callQueuesAtom, [...records.callQueues.values()]);
      if (callQueues.length + pendingProjects.length > 0) {
        atomStore.set(unsentChangesAtom, (changes) => replaceEqualDeep(changes, listUnsentChanges()));
      }
      atomStore.set(listRevisionAtom, (revision) => revision + 1);
    },
  };
}
