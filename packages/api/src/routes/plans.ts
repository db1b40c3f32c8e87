import { LANGUAGES } from '@pergola/locale';

import { defineRoute } from '../route';
import * as s from '../schema';

const params = s.object({ id: s.uuid() });

export const planRoutes = {
  getProjectPlansPdf: defineRoute({
    method: 'GET',
    path: '/projects/:id/plans.pdf',
    summary: "Print a project's drawings, parts and cut list, marked as not released",
    access: 'manufacturing.view',
    maxRequestsPerMinute: 60,
    params,
    query: s.object({ language: s.oneOf(LANGUAGES) }),
    response: 'file',
  }),
  getProjectPlansDxf: defineRoute({
    method: 'GET',
    path: '/projects/:id/plans.dxf',
    summary: "Export a project's drawings at full size, in millimetres",
    access: 'manufacturing.view',
    maxRequestsPerMinute: 60,
    params,
    response: 'file',
  }),
};
