import { operationsRoutes } from '@pergola/api/routes/operations';
import { ProblemError } from '@pergola/domain/problems';
import { sql } from 'kysely';

import { handleLongRunning, handlePublic } from '../../http/handle';
import type { Feature } from '../feature';
import { buildOpenApiDocument } from './build-openapi-document';
import { exportCompanyData } from './export-company-data';
import { pruneIdempotencyKeysJob } from './prune-idempotency-keys';

export const operationsFeature: Feature = {
  handlers: [
    handlePublic(operationsRoutes.getHealth, async () => ({ status: 'ok' })),

    handlePublic(operationsRoutes.getReadiness, async ({ services }) => {
      try {
        await sql`select 1`.execute(services.database);
      } catch (cause) {
        throw new ProblemError('offline', {}, { cause });
      }
      return { status: 'ok' };
    }),

    handlePublic(operationsRoutes.getOpenApiDocument, async ({ services }) =>
      buildOpenApiDocument(services.settings.publicUrl),
    ),

    handleLongRunning(operationsRoutes.exportCompanyData, exportCompanyData),
  ],
  jobs: [pruneIdempotencyKeysJob],
};
