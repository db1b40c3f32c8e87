import { companyRoutes } from '@pergola/api/routes/company';

import { handle, handleLongRunning } from '../../http/handle';
import type { Feature } from '../feature';
import { listTimeZones } from './list-time-zones';
import { readLogo, storeLogo } from './logo-files';
import { updateCompany } from './update-company';

export const companyFeature: Feature = {
  handlers: [
    handle(companyRoutes.updateCompany, (context) => updateCompany(context, context.body)),

    handle(companyRoutes.listTimeZones, async ({ transaction }) => ({
      items: await listTimeZones(transaction),
    })),

    handleLongRunning(companyRoutes.uploadLogo, async ({ services, member, file, runTransaction }) => {
      const logoUrl = await storeLogo(services.fileStore, member.companyId, file);
      return runTransaction((context) => updateCompany(context, { logoUrl }));
    }),

    handle(companyRoutes.removeLogo, (context) => updateCompany(context, { logoUrl: null })),

    handleLongRunning(companyRoutes.getLogo, async ({ services, member, params }) => ({
      bytes: await readLogo(services.fileStore, member.companyId, params.hash),
      contentType: 'image/png',
    })),
  ],
};
