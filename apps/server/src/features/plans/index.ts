import { planRoutes } from '@pergola/api/routes/plans';
import { DXF_CONTENT_TYPE, writePlansDxf } from '@pergola/documents/dxf';
import { renderProjectPlansHtml } from '@pergola/documents/workshop';

import { handleLongRunning } from '../../http/handle';
import type { Feature } from '../feature';
import { loadProjectPlans } from './load-project-plans';

export const plansFeature: Feature = {
  handlers: [
    handleLongRunning(planRoutes.getProjectPlansPdf, async ({ runTransaction, params, query, services }) => {
      const plans = await runTransaction((context) => loadProjectPlans(context, params.id));
      const bytes = await services.pdfRenderer.render(
        renderProjectPlansHtml({ ...plans, language: query.language }),
      );
      return { bytes, contentType: 'application/pdf', fileName: 'plans.pdf' };
    }),

    handleLongRunning(planRoutes.getProjectPlansDxf, async ({ runTransaction, params }) => {
      const { assembledProject } = await runTransaction((context) => loadProjectPlans(context, params.id));
      const bytes = writePlansDxf({ assemblies: assembledProject.assemblies, isReleased: false });
      return { bytes, contentType: DXF_CONTENT_TYPE, fileName: 'plans.dxf' };
    }),
  ],
};
