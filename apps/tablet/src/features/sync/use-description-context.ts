import type { Catalog, PriceList } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import { useLanguage } from '../../ui';
import { useCatalog, usePriceList } from '../catalog/use-catalog';

/** What it takes to put a project's fields into words. */
export interface DescriptionContext {
  language: Language;
  catalog: Catalog | undefined;
  /** Undefined without `boq.view`. */
  priceList: PriceList | undefined;
}

export function useDescriptionContext(): DescriptionContext {
  return { language: useLanguage(), catalog: useCatalog().data, priceList: usePriceList().data };
}
