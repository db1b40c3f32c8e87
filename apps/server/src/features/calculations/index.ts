import { calculationRoutes } from '@pergola/api/routes/calculations';
import { calculateDesign } from '@pergola/domain/calculations';

import { handle } from '../../http/handle';
import { loadPriceList } from '../catalog/load-price-list';
import type { Feature } from '../feature';
import { createBoqSheet } from './create-boq-sheet';
import { createCutListSheet } from './create-cut-list-sheet';
import { exportProjectSheet } from './export-project-sheet';

export const calculationsFeature: Feature = {
  handlers: [
    handle(calculationRoutes.calculateDesign, async (context) =>
      calculateDesign(context.body.design, await loadPriceList(context)),
    ),
    handle(calculationRoutes.exportBoq, (context) => exportProjectSheet(context, createBoqSheet)),
    handle(calculationRoutes.exportCutList, (context) => exportProjectSheet(context, createCutListSheet)),
  ],
};
