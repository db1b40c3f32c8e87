import type { Project } from '@pergola/domain/projects';
import type { Design } from '@pergola/engine';
import { atom, useAtom } from 'jotai';
import { createContext, useContext } from 'react';

export const OpenProjectContext = createContext<Project | null>(null);

const selectedDesignIdAtom = atom<string | null>(null);

interface OpenProject {
  project: Project;
  /** The selected pergola, or the first. */
  design: Design;
  selectDesign: (designId: string) => void;
}

export function useOpenProject(): OpenProject {
  const project = useContext(OpenProjectContext);
  const [selectedDesignId, selectDesign] = useAtom(selectedDesignIdAtom);
  const design = project?.designs.find(({ id }) => id === selectedDesignId) ?? project?.designs[0];
  if (project === null || design === undefined) {
    throw new Error('useOpenProject needs a project with at least one design in OpenProjectContext');
  }
  return { project, design, selectDesign };
}
