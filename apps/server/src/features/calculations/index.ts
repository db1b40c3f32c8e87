import { calculationRoutes } from '@pergola/api/routes/calculations';
import { calculateDesign } from '@pergola/domain/calculations';

import { handle, handleLongRunning } from '../../http/handle';
import { loadPriceList } from '../catalog/load-price-list';
import type { Feature } from '../feature';
import { exportProjectSheet } from './export-project-sheet';

export const calculationsFeature: Feature = {
  handlers: [
    handle(calculationRoutes.calculateDesign, async (context) =>
      calculateDesign(context.body.design, await loadPriceList(context)),
    ),
    handleLongRunning(calculationRoutes.exportBoq, (context) => exportProjectSheet(context, 'boq')),
    handleLongRunning(calculationRoutes.exportCutList, (context) => exportProjectSheet(context, 'cut-list')),
  ],
};
