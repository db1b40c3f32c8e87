import {
  getRequiredPermissions,
  type Project,
  type ProjectChanges,
  type ProjectContent,
} from '@pergola/domain/projects';
import { deepEqual } from 'fast-equals';
import { atom, useAtom } from 'jotai';
import useLatestCallback from 'use-latest-callback';

import { useSession } from '../../session';
import { useSync } from '../../sync';
import { EMPTY_HISTORY, recordStep, redoStep, undoStep, type UndoHistory } from './undo-history';

type ProjectHistory = UndoHistory<ProjectContent>;

/** Edits in quick succession with the same `typedField` are undone together. */
export type EditProject = (changes: ProjectChanges, typedField?: string) => void;

interface UndoControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** The history of the project that was edited last. The editor and the BOQ screen share it. */
const currentHistoryAtom = atom<{ key: string; history: ProjectHistory } | null>(null);

function getCurrentValues(project: Project, changes: ProjectChanges): ProjectChanges {
  const keys = Object.keys(changes) as (keyof ProjectChanges)[];
  return Object.fromEntries(keys.map((key) => [key, project[key]]));
}

function useProjectHistory(projectId: string): {
  history: ProjectHistory;
  commitChanges: (changes: ProjectChanges, nextHistory: ProjectHistory) => void;
} {
  const { editProject } = useSync();
  const key = `${useSession().memberId}:${projectId}`;
  const [current, setCurrent] = useAtom(currentHistoryAtom);
  return {
    history: current?.key === key ? current.history : EMPTY_HISTORY,
    commitChanges(changes, nextHistory) {
      editProject(projectId, changes);
      setCurrent({ key, history: nextHistory });
    },
  };
}

/** Returns a stable function that saves an edit through the outbox and records it for undo. */
export function useEditProject(project: Project): EditProject {
  const { history, commitChanges } = useProjectHistory(project.id);
  return useLatestCallback<EditProject>((after, mergeKey) => {
    const before = getCurrentValues(project, after);
    if (deepEqual(before, after)) return;
    commitChanges(after, recordStep(history, { before, after, mergeKey, timeMs: Date.now() }));
  });
}

export function useUndoControls(project: Project): UndoControls {
  const { permissions } = useSession().role;
  const { history, commitChanges } = useProjectHistory(project.id);

  /** A step is refused when someone else has since changed its fields, so that undo never discards their work. */
  function canReplace(expected: ProjectChanges, replacement: ProjectChanges): boolean {
    return (
      deepEqual(getCurrentValues(project, expected), expected) &&
      getRequiredPermissions(project, { ...project, ...replacement }).every((permission) =>
        permissions.includes(permission),
      )
    );
  }

  const lastStep = history.undoSteps.at(-1);
  const nextStep = history.redoSteps.at(-1);
  return {
    canUndo: lastStep !== undefined && canReplace(lastStep.after, lastStep.before),
    canRedo: nextStep !== undefined && canReplace(nextStep.before, nextStep.after),
    undoEdit: useLatestCallback(() => lastStep && commitChanges(lastStep.before, undoStep(history))),
    redoEdit: useLatestCallback(() => nextStep && commitChanges(nextStep.after, redoStep(history))),
  };
}
