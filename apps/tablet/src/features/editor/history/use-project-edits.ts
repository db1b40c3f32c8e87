import type { Permission } from '@pergola/domain/permissions';
import {
  getRequiredPermissions,
  type Project,
  type ProjectChanges,
  type ProjectContent,
} from '@pergola/domain/projects';
import { deepEqual } from 'fast-equals';
import { atom, useAtomValue, useStore, type WritableAtom } from 'jotai';
import { useCallback, useMemo } from 'react';

import { useSession } from '../../session';
import { useSync } from '../../sync';
import { EMPTY_HISTORY, recordStep, redoStep, undoStep, type UndoHistory } from './undo-history';

type ProjectHistory = UndoHistory<ProjectContent>;

/** Edits in quick succession with the same `typedField` are undone together. */
export type EditProject = (changes: ProjectChanges, typedField?: string) => void;

type HistoryDirection = 'undo' | 'redo';

interface Step {
  before: ProjectChanges;
  after: ProjectChanges;
}

/** The history of the project that was edited last. The editor and the BOQ screen share it. */
const currentHistoryAtom = atom<{ key: string; history: ProjectHistory } | null>(null);

function getCurrentValues(project: Project, changes: ProjectChanges): ProjectChanges {
  const keys = Object.keys(changes) as (keyof ProjectChanges)[];
  return Object.fromEntries(keys.map((key) => [key, project[key]]));
}

function useHistoryAtom(projectId: string): WritableAtom<ProjectHistory, [ProjectHistory], void> {
  const key = `${useSession().memberId}:${projectId}`;
  return useMemo(
    () =>
      atom(
        (get) => {
          const current = get(currentHistoryAtom);
          return current?.key === key ? current.history : EMPTY_HISTORY;
        },
        (_get, set, history: ProjectHistory) => set(currentHistoryAtom, { key, history }),
      ),
    [key],
  );
}

/** Returns a stable function that saves an edit through the outbox and records it for undo. */
export function useEditProject(projectId: string): EditProject {
  const { getProject, editProject } = useSync();
  const store = useStore();
  const historyAtom = useHistoryAtom(projectId);
  return useCallback(
    (after, mergeKey) => {
      const project = getProject(projectId);
      if (project === undefined) return;
      const before = getCurrentValues(project, after);
      if (deepEqual(before, after)) return;
      editProject(projectId, after);
      store.set(
        historyAtom,
        recordStep(store.get(historyAtom), { before, after, mergeKey, timeMs: Date.now() }),
      );
    },
    [projectId, getProject, editProject, store, historyAtom],
  );
}

/** A step is refused when someone else has since changed its fields, so that undo never discards their work. */
function canApplyStep(
  project: Project,
  { before, after }: Step,
  permissions: readonly Permission[],
): boolean {
  return (
    deepEqual(getCurrentValues(project, before), before) &&
    getRequiredPermissions(project, { ...project, ...after }).every((permission) =>
      permissions.includes(permission),
    )
  );
}

function getNextStep(
  { undoSteps, redoSteps }: ProjectHistory,
  direction: HistoryDirection,
): Step | undefined {
  if (direction === 'redo') return redoSteps.at(-1);
  const lastStep = undoSteps.at(-1);
  return lastStep && { before: lastStep.after, after: lastStep.before };
}

/** Undo or redo. The caller renders again only when `isAvailable` changes, and not on every edit. */
export function useHistoryStep(
  projectId: string,
  direction: HistoryDirection,
): { isAvailable: boolean; applyStep: () => void } {
  const { permissions } = useSession().role;
  const { getProjectAtom, editProject } = useSync();
  const store = useStore();
  const historyAtom = useHistoryAtom(projectId);
  const isAvailableAtom = useMemo(
    () =>
      atom((get) => {
        const { project } = get(getProjectAtom(projectId));
        const step = getNextStep(get(historyAtom), direction);
        return project !== undefined && step !== undefined && canApplyStep(project, step, permissions);
      }),
    [getProjectAtom, projectId, historyAtom, direction, permissions],
  );

  function applyStep(): void {
    const history = store.get(historyAtom);
    const step = getNextStep(history, direction);
    if (step === undefined || !store.get(isAvailableAtom)) return;
    editProject(projectId, step.after);
    store.set(historyAtom, direction === 'undo' ? undoStep(history) : redoStep(history));
  }

  return { isAvailable: useAtomValue(isAvailableAtom), applyStep };
}
