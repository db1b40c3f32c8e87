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

/** Edits in quick succession with the same `typedField` are undone together. */
export type EditProject = (changes: ProjectChanges, typedField?: string) => void;

export interface UndoControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** The history of the project that was edited last. The editor and the BOQ screen share it. */
const currentHistoryAtom = atom<{ key: string; history: UndoHistory<ProjectContent> } | null>(null);

function getCurrentValues(project: Project, changes: ProjectChanges): ProjectChanges {
  const keys = Object.keys(changes) as (keyof ProjectChanges)[];
  return Object.fromEntries(keys.map((key) => [key, project[key]]));
}

/** Saves edits through the outbox, and records them for undo. The returned functions are stable. */
export function useProjectEdits(project: Project): UndoControls & { editProject: EditProject } {
  const sync = useSync();
  const { memberId, role } = useSession();
  const [current, setCurrent] = useAtom(currentHistoryAtom);
  const key = `${memberId}:${project.id}`;
  const history: UndoHistory<ProjectContent> = current?.key === key ? current.history : EMPTY_HISTORY;

  /** A step is refused when someone else has since changed its fields, so that undo never discards their work. */
  function canReplace(expected: ProjectChanges, replacement: ProjectChanges): boolean {
    return (
      deepEqual(getCurrentValues(project, expected), expected) &&
      getRequiredPermissions(project, { ...project, ...replacement }).every((permission) =>
        role.permissions.includes(permission),
      )
    );
  }

  function commitChanges(changes: ProjectChanges, nextHistory: UndoHistory<ProjectContent>): void {
    sync.editProject(project.id, changes);
    setCurrent({ key, history: nextHistory });
  }

  const lastStep = history.undoSteps.at(-1);
  const nextStep = history.redoSteps.at(-1);
  return {
    canUndo: lastStep !== undefined && canReplace(lastStep.after, lastStep.before),
    canRedo: nextStep !== undefined && canReplace(nextStep.before, nextStep.after),
    undoEdit: useLatestCallback(() => lastStep && commitChanges(lastStep.before, undoStep(history))),
    redoEdit: useLatestCallback(() => nextStep && commitChanges(nextStep.after, redoStep(history))),
    editProject: useLatestCallback<EditProject>((after, mergeKey) => {
      const before = getCurrentValues(project, after);
      if (deepEqual(before, after)) return;
      commitChanges(after, recordStep(history, { before, after, mergeKey, timeMs: Date.now() }));
    }),
  };
}
