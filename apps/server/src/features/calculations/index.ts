import { calculationRoutes } from '@pergola/api/routes/calculations';

import { handle } from '../../http/handle';
import type { Feature } from '../feature';
import { calculateDesign } from './calculate-design';
import { createBoqSheet } from './create-boq-sheet';
import { createCutListSheet } from './create-cut-list-sheet';
import { exportProjectSheet } from './export-project-sheet';

export const calculationsFeature: Feature = {
  handlers: [
    handle(calculationRoutes.calculateDesign, (context) => calculateDesign(context, context.body.design)),
    handle(calculationRoutes.exportBoq, (context) => exportProjectSheet(context, createBoqSheet)),
    handle(calculationRoutes.exportCutList, (context) => exportProjectSheet(context, createCutListSheet)),
  ],
};
