import { buildPath } from '@pergola/api';
import { modelRoutes, type ModelFileName } from '@pergola/api/routes/models';
import { ProblemError } from '@pergola/domain/problems';
import { addSeconds } from 'date-fns/addSeconds';

import { runCompanyTransaction } from '../../db/database';
import { handle, handlePublic } from '../../http/handle';
import type { Feature } from '../feature';
import { loadAssembly, type DesignKey } from './load-assembly';

const TOKEN_AUDIENCE = 'model';
const LINK_LIFETIME_SECONDS = 30 * 60;

type ModelClaims = DesignKey & { companyId: string };

export const modelsFeature: Feature = {
  handlers: [
    handle(modelRoutes.getModelLinks, async (context) => {
      const { services, member, params, now } = context;
      // A system viewer cannot show an error, so a design that cannot be exported is refused here.
      await loadAssembly(context, params);
      const claims: ModelClaims = { ...params, companyId: member.companyId };
      const token = await services.tokenSigner.sign(TOKEN_AUDIENCE, claims, LINK_LIFETIME_SECONDS);
      const buildUrl = (fileName: ModelFileName): string =>
        services.settings.publicUrl + buildPath(modelRoutes.getModelFile, { token, fileName });
      return {
        glbUrl: buildUrl('pergola.glb'),
        usdzUrl: buildUrl('pergola.usdz'),
        expiresAt: addSeconds(now, LINK_LIFETIME_SECONDS).toISOString(),
      };
    }),

    handlePublic(modelRoutes.getModelFile, async ({ services, now, params: { token, fileName } }) => {
      const claims = await services.tokenSigner.verify<ModelClaims>(TOKEN_AUDIENCE, token);
      if (claims === null) throw new ProblemError('model-link-expired');
      const member = { companyId: claims.companyId, userId: null };
      const assembly = await runCompanyTransaction(services.database, claims.companyId, (transaction) =>
        loadAssembly({ transaction, member, now }, claims),
      );
      return services.workerPool.run('exportModel', { assembly, fileName });
    }),
  ],
};
