import { projectRoutes } from '@pergola/api/routes/projects';
import { hasProblemCode } from '@pergola/domain/problems';
import type { Project, ProjectRevision } from '@pergola/domain/projects';
import pLimit from 'p-limit';

import type { Connection } from './connection';
import type { RecordIds, RecordStore } from './record-store';
import type { CacheState, Records } from './records';

const STATE_ID = 'projects';
const RECENT_PROJECT_COUNT = 50;
const LOAD_BATCH_SIZE = 250;

interface ProjectCache {
  /** Loads the most recent projects. It empties the cache first if that was filled under another `signature`. */
  open(signature: string): Promise<void>;
  /** Loads the other projects in batches, between which edits are saved. */
  loadRemaining(): Promise<void>;
  /** Fetches what has changed on the server since the last pull. */
  pullChanges(): Promise<void>;
}

export function getCacheState(records: Records): CacheState | undefined {
  return records.cacheStates.get(STATE_ID);
}

export function compareByRecency(
  first: Pick<Project, 'updatedAt'>,
  second: Pick<Project, 'updatedAt'>,
): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt < second.updatedAt ? 1 : -1;
}

/** The records that are read and written to store revisions. */
export function getCacheIds(projectIds: string[]): RecordIds {
  return { cachedProjects: projectIds, cacheStates: [STATE_ID] };
}

/** Responses can arrive out of order, so a revision never replaces a newer one. */
function putRevisions(records: Records, revisions: ProjectRevision[]): void {
  const state = getCacheState(records);
  if (state === undefined) return;
  const recentById = new Map(state.recentProjects.map((recent) => [recent.id, recent]));
  for (const revision of revisions) {
    const { id, version, project } = revision;
    const cachedVersion = records.cachedProjects.get(id)?.version ?? 0;
    if (version < cachedVersion || (version === cachedVersion && project !== null)) continue;
    records.cachedProjects.set(id, revision);
    if (project?.archivedAt === null) recentById.set(id, { id, updatedAt: project.updatedAt });
    else recentById.delete(id);
  }
  state.recentProjects = [...recentById.values()].sort(compareByRecency).slice(0, RECENT_PROJECT_COUNT);
}

/** Stores the response to a write. */
export function putUnconfirmedRevision(records: Records, revision: ProjectRevision): void {
  const state = getCacheState(records);
  const cached = records.cachedProjects.get(revision.id);
  const isNewDeletion = revision.project === null && Boolean(cached?.project);
  if (state !== undefined && (isNewDeletion || revision.version > (cached?.version ?? 0))) {
    state.unconfirmedVersions[revision.id] = revision.version;
  }
  putRevisions(records, [revision]);
}

function confirmRevisions(state: CacheState, revisions: ProjectRevision[]): void {
  const pulledVersions = new Map(revisions.map(({ id, version }) => [id, version]));
  state.unconfirmedVersions = Object.fromEntries(
    Object.entries(state.unconfirmedVersions).filter(
      ([id, version]) => version > (pulledVersions.get(id) ?? 0),
    ),
  );
}

/** A complete pull returns every write that preceded it, unless the database was restored from a backup. */
function hasLostWrite(beforePull: CacheState, afterPull: CacheState | undefined): boolean {
  return Object.entries(beforePull.unconfirmedVersions).some(
    ([id, version]) => afterPull?.unconfirmedVersions[id] === version,
  );
}

export function createProjectCache(
  store: RecordStore,
  connection: Connection,
  removeProjectFiles: (projectId: string) => Promise<void>,
): ProjectCache {
  const runOnePull = pLimit(1);

  async function resetCache(signature: string): Promise<void> {
    // The state goes first and returns last, so an interrupted reset is repeated at the next start.
    await store.update(getCacheIds([]), ({ cacheStates }) => cacheStates.clear());
    await store.update({ cachedProjects: await store.listIds('cachedProjects') }, ({ cachedProjects }) =>
      cachedProjects.clear(),
    );
    await store.update(getCacheIds([]), ({ cacheStates }) => {
      cacheStates.set(STATE_ID, {
        signature,
        cursor: 0,
        isComplete: false,
        unconfirmedVersions: {},
        recentProjects: [],
      });
    });
  }

  /** Returns whether another page has to be fetched. */
  async function pullPage({ signature, cursor: since, isComplete }: CacheState): Promise<boolean> {
    const { items, cursor, hasMore } = await connection.call(projectRoutes.listProjectChanges, {
      query: { since },
    });
    if (items.length === 0 && isComplete) return false;
    // Before the cursor moves, so that an interrupted removal is repeated.
    await Promise.allSettled(
      items.filter(({ project }) => project === null).map(({ id }) => removeProjectFiles(id)),
    );
    await store.update(getCacheIds(items.map(({ id }) => id)), (records) => {
      const state = getCacheState(records);
      const wasReset = state?.signature !== signature || state.cursor < since;
      if (wasReset) return;
      putRevisions(records, items);
      confirmRevisions(state, items);
      state.cursor = Math.max(state.cursor, cursor);
      state.isComplete ||= !hasMore;
    });
    return hasMore;
  }

  async function pullAllPages(): Promise<void> {
    for (
      let state = getCacheState(store.records);
      state !== undefined;
      state = getCacheState(store.records)
    ) {
      try {
        if (await pullPage(state)) continue;
        if (!hasLostWrite(state, getCacheState(store.records))) return;
      } catch (error) {
        if (!hasProblemCode(error, 'change-cursor-expired')) throw error;
      }
      await resetCache(state.signature);
    }
  }

  return {
    async open(signature) {
      await store.load(getCacheIds([]));
      const state = getCacheState(store.records);
      if (state?.signature !== signature) return resetCache(signature);
      await store.load({ cachedProjects: state.recentProjects.map(({ id }) => id) });
    },

    async loadRemaining() {
      const ids = (await store.listIds('cachedProjects')).filter(
        (id) => !store.records.cachedProjects.has(id),
      );
      for (let index = 0; index < ids.length; index += LOAD_BATCH_SIZE) {
        await store.load({ cachedProjects: ids.slice(index, index + LOAD_BATCH_SIZE) });
      }
    },

    pullChanges: () => runOnePull(pullAllPages),
  };
}
