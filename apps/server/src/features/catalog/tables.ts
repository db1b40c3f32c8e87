import type { ItemCost, SetupStep } from '@pergola/domain/catalog';
import type { CatalogSettings, PricedItem, PricedSeries, Section } from '@pergola/engine';
import type { Generated } from 'kysely';

import type { JsonColumn } from '../../db/column-types';

type SeriesColumn = 'id' | 'code' | 'nameHe' | 'nameEn' | 'isRetired';

export interface CatalogTables {
  priceLists: CatalogSettings & {
    companyId: string;
    revision: Generated<string>;
    completedSetupSteps: Generated<SetupStep[]>;
  };
  catalogItems: Omit<PricedItem, 'section'> & { companyId: string; section: JsonColumn<Section | null> };
  itemCosts: ItemCost & { companyId: string };
  series: Pick<PricedSeries, SeriesColumn> & {
    companyId: string;
    sortOrder: Generated<number>;
    formatVersion: Generated<number>;
    definition: JsonColumn<Omit<PricedSeries, SeriesColumn>>;
  };
}
