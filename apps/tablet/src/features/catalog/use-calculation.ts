import {
  assembleProject,
  calculateProject,
  type AssembledProject,
  type Calculation,
  type ProjectInput,
} from '@pergola/engine';
import { useMemo } from 'react';

import { useCatalog, usePriceList } from './use-catalog';

export type Calculator = (project: ProjectInput) => Calculation | AssembledProject;

/**
 * Calculates with prices for a member with `boq.view`, and without them otherwise; narrow the result with
 * `isPriced`. Undefined until the catalog is loaded.
 */
export function useCalculator(): Calculator | undefined {
  const { data: priceList, isEnabled: canViewPrices } = usePriceList();
  const { data: catalog } = useCatalog();
  return useMemo<Calculator | undefined>(() => {
    if (canViewPrices) return priceList && ((project) => calculateProject(project, priceList));
    return catalog && (({ designs }) => assembleProject(designs, catalog));
  }, [canViewPrices, priceList, catalog]);
}

/** Undefined until both the project and the catalog are loaded. */
export function useCalculation(project: ProjectInput | undefined): ReturnType<Calculator> | undefined {
  const calculate = useCalculator();
  const designs = project?.designs;
  const adjustments = project?.adjustments;
  return useMemo(
    () => designs && adjustments && calculate?.({ designs, adjustments }),
    [designs, adjustments, calculate],
  );
}
