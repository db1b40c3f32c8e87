import { assembleDesign, type AssembledDesign } from './assemble-design';
import type { AssembledProject } from './model/calculation';
import type { Catalog } from './model/catalog';
import type { Design } from './model/design';
import { sumDecimals } from './pricing/money';
import { CALC_VERSION } from './version';

const resultCache = new WeakMap<Design, { catalog: Catalog; index: number; result: AssembledDesign }>();

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. */
function getMarkPrefix(designIndex: number): string {
  const letter = ALPHABET.charAt(designIndex % ALPHABET.length);
  return designIndex < ALPHABET.length
    ? letter
    : getMarkPrefix(Math.floor(designIndex / ALPHABET.length) - 1) + letter;
}

/** Results are cached by object identity, so designs, catalogs and results must never be mutated. */
export function assembleDesigns(designs: Design[], catalog: Catalog): AssembledDesign[] {
  return designs.map((design, index) => {
    const cached = resultCache.get(design);
    if (cached?.catalog === catalog && cached.index === index) return cached.result;
    const result = assembleDesign(design, catalog, getMarkPrefix(index));
    resultCache.set(design, { catalog, index, result });
    return result;
  });
}

export function combineDesigns(results: AssembledDesign[]): AssembledProject {
  return {
    calcVersion: CALC_VERSION,
    assemblies: results.map((result) => result.assembly),
    cutList: results.flatMap((result) => result.cutList),
    quantities: results.flatMap((result) => result.quantities),
    weightKg: sumDecimals(results.map((result) => result.assembly.weightKg)).toFixed(),
    problems: results.flatMap((result) => result.problems),
    advice: results.flatMap((result) => result.advice),
  };
}

/** Everything about a project's designs that needs no price. Each design is built and cut on its own. */
export function assembleProject(designs: Design[], catalog: Catalog): AssembledProject {
  return combineDesigns(assembleDesigns(designs, catalog));
}
