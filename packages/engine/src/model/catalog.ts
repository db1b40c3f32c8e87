import type { CatalogItem, PricedItem } from './item';
import type { PricedSeries, Series } from './series';

/** Whole numbers that apply to every series of a company. */
export interface CatalogSettings {
  /** Removed from each end of a new bar. */
  endTrimMm: number;
  permitMaxAreaM2: number;
  permitMinOpenPct: number;
}

/** All that geometry needs, without prices. `items` is indexed once per array, so never mutate it. */
export interface Catalog {
  items: CatalogItem[];
  series: Series[];
  settings: CatalogSettings;
}

export interface PriceList extends Catalog {
  items: PricedItem[];
  series: PricedSeries[];
}
