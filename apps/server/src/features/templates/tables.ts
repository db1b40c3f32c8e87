import type { Design } from '@pergola/engine';

import type { JsonColumn } from '../../db/column-types';

export interface TemplateTables {
  designTemplates: { companyId: string; id: string; name: string; design: JsonColumn<Design> };
}
