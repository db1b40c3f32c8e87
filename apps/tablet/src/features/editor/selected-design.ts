import type { Design } from '@pergola/engine';
import { atom } from 'jotai';

export const selectedDesignIdAtom = atom<string | null>(null);

/** The selected pergola, or the first. */
export function getSelectedDesign<Entry extends Pick<Design, 'id'>>(
  designs: Entry[],
  selectedDesignId: string | null,
): Entry {
  const design = designs.find(({ id }) => id === selectedDesignId) ?? designs[0];
  if (design === undefined) throw new Error('designs must not be empty');
  return design;
}
