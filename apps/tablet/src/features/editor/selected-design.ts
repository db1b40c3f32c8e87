import type { Project } from '@pergola/domain/projects';
import type { Design } from '@pergola/engine';
import { atom } from 'jotai';

export const selectedDesignIdAtom = atom<string | null>(null);

/** The selected pergola, or the first. */
export function getSelectedDesign({ id, designs }: Project, selectedDesignId: string | null): Design {
  const design = designs.find((candidate) => candidate.id === selectedDesignId) ?? designs[0];
  if (design === undefined) throw new Error(`Project ${id} has no design to select`);
  return design;
}
