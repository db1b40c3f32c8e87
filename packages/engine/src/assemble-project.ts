import Big from 'big.js';

import { buildAssembly } from './assembly/build-assembly';
import { findItem } from './assembly/find-item';
import type { DesignContext } from './assembly/profiles';
import { UnbuildableDesignError } from './assembly/unbuildable-design-error';
import { listDesignAdvice } from './checks/design-advice';
import { listStockProblems } from './checks/stock-problems';
import { listSupportProblems } from './checks/support-problems';
import { validateDesign } from './checks/validate-design';
import { listMaterials } from './cutting/materials';
import type { Assembly } from './model/assembly';
import type { AssembledProject } from './model/calculation';
import type { Catalog } from './model/catalog';
import type { Design } from './model/design';
import type { BoqQuantity } from './model/pricing';
import type { DesignProblem } from './model/problems';
import { sumDecimals } from './pricing/money';
import { listFinishQuantities } from './quantities/finish-quantities';
import { listHardwareQuantities } from './quantities/hardware-quantities';
import { createMaterialQuantity, getInstalledWeightKg } from './quantities/material-quantities';
import { CALC_VERSION } from './version';

interface AssembledDesign extends Pick<AssembledProject, 'cutList' | 'quantities' | 'problems' | 'advice'> {
  assembly: Assembly;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. */
function getMarkPrefix(designIndex: number): string {
  const letter = ALPHABET.charAt(designIndex % ALPHABET.length);
  return designIndex < ALPHABET.length
    ? letter
    : getMarkPrefix(Math.floor(designIndex / ALPHABET.length) - 1) + letter;
}

function createUnbuiltDesign(design: Design, problems: DesignProblem[]): AssembledDesign {
  const assembly: Assembly = {
    designId: design.id,
    edges: [],
    diagonals: [],
    beamLines: [],
    heightMm: design.heightMm,
    areaM2: '0',
    roofType: design.roofType,
    openPct: null,
    bladeOpeningDeg: null,
    wallMaterial: design.wallMaterial,
    parts: [],
    posts: [],
    wallAnchors: [],
    cassettes: [],
    weightKg: '0',
  };
  return { assembly, cutList: [], quantities: [], problems, advice: [] };
}

function listHardwareWeightsKg(hardware: BoqQuantity[], catalog: Catalog): Big[] {
  return hardware.flatMap(({ itemId, qty }) => {
    const unitWeightKg = itemId && findItem(catalog.items, itemId)?.unitWeightKg;
    return unitWeightKg ? [new Big(unitWeightKg).times(qty)] : [];
  });
}

function assembleValidDesign(designContext: DesignContext, markPrefix: string): AssembledDesign {
  const built = buildAssembly(designContext, markPrefix);
  const { assembly, context } = built;
  const materials = listMaterials(context, assembly.parts);
  const hardware = listHardwareQuantities(context);
  const weightKg = sumDecimals([
    ...materials.map(getInstalledWeightKg),
    ...listHardwareWeightsKg(hardware, context.catalog),
  ]);
  return {
    assembly: { ...assembly, weightKg: weightKg.round(1).toFixed() },
    cutList: materials.flatMap(({ cutGroup }) => (cutGroup?.bars.length ? [cutGroup] : [])),
    quantities: [
      ...materials.map((material) => createMaterialQuantity(assembly.designId, material)),
      ...hardware,
      ...listFinishQuantities(context, materials),
    ],
    problems: [...listSupportProblems(context), ...listStockProblems(context, materials)],
    advice: listDesignAdvice(built),
  };
}

function assembleDesign(design: Design, catalog: Catalog, markPrefix: string): AssembledDesign {
  const problems = validateDesign(design, catalog);
  const series = catalog.series.find((candidate) => candidate.id === design.seriesId);
  if (series === undefined || problems.length > 0) return createUnbuiltDesign(design, problems);
  try {
    return assembleValidDesign({ design, series, catalog }, markPrefix);
  } catch (error) {
    if (!(error instanceof UnbuildableDesignError)) throw error;
    const { details, field, fixes } = error;
    return createUnbuiltDesign(design, [{ ...details, designId: design.id, field, fixes }]);
  }
}

/** Everything about a project's designs that needs no price. Each design is built and cut on its own. */
export function assembleProject(designs: Design[], catalog: Catalog): AssembledProject {
  const results = designs.map((design, index) => assembleDesign(design, catalog, getMarkPrefix(index)));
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
