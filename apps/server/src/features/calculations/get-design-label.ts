import type { Design } from '@pergola/engine';

/** A pergola's name, or its number in the project. Null for a line that belongs to no pergola. */
export function getDesignLabel(designs: Design[], designId: string | null): string | null {
  const index = designs.findIndex(({ id }) => id === designId);
  return index === -1 ? null : designs[index]?.name || String(index + 1);
}
