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

export interface AssembledDesign extends Pick<
  AssembledProject,
  'cutList' | 'quantities' | 'problems' | 'advice'
> {
  design: Design;
  assembly: Assembly;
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
  return { design, assembly, cutList: [], quantities: [], problems, advice: [] };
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
    design: context.design,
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

export function assembleDesign(design: Design, catalog: Catalog, markPrefix: string): AssembledDesign {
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
