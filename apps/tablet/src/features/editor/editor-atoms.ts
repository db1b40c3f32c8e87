import type { Project } from '@pergola/domain/projects';
import type { DesignProblem } from '@pergola/engine';
import { atom, type Atom } from 'jotai';

import type { ProjectState } from '../../sync/sync-view';
import type { Calculator } from '../catalog/use-calculation';
import type { ProjectAtoms } from './design-atoms';
import { NO_PROBLEMS } from './use-settled-problems';

export interface EditorAtoms extends ProjectAtoms {
  projectAtom: Atom<Project>;
  problemsAtom: Atom<DesignProblem[]>;
}

/** Derives the calculation from a project's state. The atoms throw once the project is deleted. */
export function createEditorAtoms(stateAtom: Atom<ProjectState>, calculate: Calculator): EditorAtoms {
  const projectAtom = atom((get) => {
    const { project } = get(stateAtom);
    if (project === undefined) throw new Error('stateAtom holds no project');
    return project;
  });
  // These two keep their identity across a save and a change of the customer, which recalculate nothing.
  const designsAtom = atom((get) => get(projectAtom).designs);
  const adjustmentsAtom = atom((get) => get(projectAtom).adjustments);
  const calculationAtom = atom((get) =>
    calculate({ designs: get(designsAtom), adjustments: get(adjustmentsAtom) }),
  );
  const problemsAtom = atom((get) => {
    const { problems } = get(calculationAtom);
    return problems.length > 0 ? problems : NO_PROBLEMS;
  });
  return { projectAtom, designsAtom, calculationAtom, problemsAtom };
}
