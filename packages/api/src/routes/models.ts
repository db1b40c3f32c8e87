import { defineRoute } from '../route';
import * as s from '../schema';

export const MODEL_FILE_NAMES = ['pergola.glb', 'pergola.usdz'] as const;
export type ModelFileName = (typeof MODEL_FILE_NAMES)[number];

export const modelRoutes = {
  getModelLinks: defineRoute({
    method: 'GET',
    path: '/projects/:projectId/designs/:designId/model-links',
    summary: 'Expiring addresses of a design as GLB and USDZ, for Scene Viewer and Quick Look',
    access: 'design.ar',
    params: s.object({ projectId: s.uuid(), designId: s.uuid() }),
    response: s.object({ glbUrl: s.text(2000), usdzUrl: s.text(2000), expiresAt: s.timestamp() }),
  }),
  getModelFile: defineRoute({
    method: 'GET',
    path: '/models/:token/:fileName',
    summary: 'A design at true scale. The token is the credential, because system viewers send no headers',
    access: 'public',
    maxRequestsPerMinute: 30,
    params: s.object({ token: s.nonBlankText(1000), fileName: s.oneOf(MODEL_FILE_NAMES) }),
    response: 'file',
  }),
};
