import { planRoutes } from '@pergola/api/routes/plans';
import { DXF_CONTENT_TYPE } from '@pergola/documents/dxf';

import { handleLongRunning } from '../../http/handle';
import type { Feature } from '../feature';
import { loadProjectPlans } from './load-project-plans';

export const plansFeature: Feature = {
  handlers: [
    handleLongRunning(planRoutes.getProjectPlansPdf, async ({ runTransaction, params, query, services }) => {
      const plans = await runTransaction((context) => loadProjectPlans(context, params.id));
      const html = await services.workerPool.run('renderProjectPlansHtml', { ...plans, ...query });
      const bytes = await services.pdfRenderer.render(html);
      return { bytes, contentType: 'application/pdf', fileName: 'plans.pdf' };
    }),

    handleLongRunning(planRoutes.getProjectPlansDxf, async ({ runTransaction, params, services }) => {
      const plans = await runTransaction((context) => loadProjectPlans(context, params.id));
      const { assemblies } = plans.assembledProject;
      const bytes = await services.workerPool.run('writePlansDxf', { assemblies, isReleased: false });
      return { bytes, contentType: DXF_CONTENT_TYPE, fileName: 'plans.dxf' };
    }),
  ],
};
