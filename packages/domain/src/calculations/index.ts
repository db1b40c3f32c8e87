import {
  calculateProject,
  completeDesign,
  EMPTY_ADJUSTMENTS,
  type Calculation,
  type Design,
  type DesignProblem,
  type Part,
  type PriceList,
} from '@pergola/engine';

import { describeProblem } from '../descriptions';

interface DesignCalculation extends Pick<
  Calculation,
  'calcVersion' | 'lines' | 'subtotal' | 'cutList' | 'weightKg' | 'advice'
> {
  parts: Part[];
  problems: (DesignProblem & { message: string })[];
}

/** Calculates one design outside any project. Omitted fields of `design` take their defaults. */
export function calculateDesign(design: Partial<Design>, priceList: PriceList): DesignCalculation {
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
