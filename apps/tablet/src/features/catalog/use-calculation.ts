import {
  assembleProject,
  calculateProject,
  type AssembledProject,
  type Calculation,
  type ProjectInput,
} from '@pergola/engine';
import { useMemo } from 'react';

import { useCatalog, usePriceList } from './use-catalog';

/**
 * The priced calculation with `boq.view`, and the price-free one otherwise; narrow it with `isPriced`.
 * Undefined until both the project and the catalog are loaded.
 */
export function useCalculation(
  project: ProjectInput | undefined,
): Calculation | AssembledProject | undefined {
  const { data: priceList, isEnabled: canViewPrices } = usePriceList();
  const { data: catalog } = useCatalog();
  const designs = project?.designs;
  const adjustments = project?.adjustments;
  return useMemo(() => {
    if (designs === undefined || adjustments === undefined) return undefined;
    if (canViewPrices) return priceList && calculateProject({ designs, adjustments }, priceList);
    return catalog && assembleProject(designs, catalog);
  }, [designs, adjustments, canViewPrices, priceList, catalog]);
}
