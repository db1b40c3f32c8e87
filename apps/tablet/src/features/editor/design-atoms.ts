import type { Advice, AssembledProject, Assembly, Design } from '@pergola/engine';
import { atom, type Atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { getSelectedDesign } from './selected-design';

export interface ProjectAtoms {
  designsAtom: Atom<Design[]>;
  calculationAtom: Atom<AssembledProject>;
}

export interface DesignAtoms {
  designAtom: Atom<Design>;
  /** The design's assembly or, while a half-typed length leaves that empty, the last one built for its shape. */
  assemblyAtom: Atom<Assembly>;
  isAssemblyOutdatedAtom: Atom<boolean>;
  adviceAtom: Atom<Advice[]>;
}

interface ShapedAssembly {
  /** Designs with the same key number their edges alike. */
  shapeKey: string;
  assembly: Assembly;
}

function getShapeKey({ id, outline }: Design): string {
  return [id, ...Object.values(outline).filter((value) => typeof value === 'string')].join();
}

function retainBuiltAssembly(current: ShapedAssembly, previous?: ShapedAssembly): ShapedAssembly {
  return current.assembly.edges.length === 0 && previous?.shapeKey === current.shapeKey ? previous : current;
}

export function createDesignAtoms(
  { designsAtom, calculationAtom }: ProjectAtoms,
  designId: string,
): DesignAtoms {
  const designAtom = atom((get) => getSelectedDesign(get(designsAtom), designId));
  const currentAtom = atom((get): ShapedAssembly => {
    const design = get(designAtom);
    const assembly = get(calculationAtom).assemblies.find((candidate) => candidate.designId === design.id);
    if (assembly === undefined) throw new Error(`The calculation has no assembly for design ${design.id}`);
    return { shapeKey: getShapeKey(design), assembly };
  });
  const builtAtom = selectAtom(currentAtom, retainBuiltAssembly);
  return {
    designAtom,
    assemblyAtom: atom((get) => get(builtAtom).assembly),
    isAssemblyOutdatedAtom: atom((get) => get(builtAtom) !== get(currentAtom)),
    adviceAtom: atom((get) => get(calculationAtom).advice.filter((advice) => advice.designId === designId)),
  };
}
