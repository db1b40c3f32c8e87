import type { RouteOutput } from '@pergola/api';
import type { calculationRoutes } from '@pergola/api/routes/calculations';
import { describeProblem } from '@pergola/domain/descriptions';
import { calculateProject, completeDesign, EMPTY_ADJUSTMENTS, type Design } from '@pergola/engine';

import { loadPriceList, type CatalogContext } from '../catalog/load-price-list';

export async function calculateDesign(
  context: CatalogContext,
  design: Partial<Design>,
): Promise<RouteOutput<typeof calculationRoutes.calculateDesign>> {
  const priceList = await loadPriceList(context);
  const { calcVersion, assemblies, lines, subtotal, cutList, weightKg, problems, advice } = calculateProject(
    { designs: [completeDesign(design, priceList)], adjustments: EMPTY_ADJUSTMENTS },
    priceList,
  );
  return {
    calcVersion,
    parts: assemblies.flatMap((assembly) => assembly.parts),
    lines,
    subtotal,
    cutList,
    weightKg,
    problems: problems.map((problem) => ({ ...problem, message: describeProblem(problem, 'en') })),
    advice,
  };
}
