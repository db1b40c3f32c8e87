import type { ApiClient } from '@pergola/api';
import { companyRoutes } from '@pergola/api/routes/company';
import type { QuoteDetails } from '@pergola/domain/quotes';

import { createClient } from '../../../dev/server/create-client';
import { createProjectWithSubtotal, createSentQuote } from '../../support/quotes';
import { test as serverTest } from '../../support/server-test';

export const CALL_LINK = 'href="tel:095550142"';

/** Adds the owner's client, a client with no account, and a sent English quote for ₪11,800.00. */
export const test = serverTest.extend<{ api: ApiClient; customer: ApiClient; quote: QuoteDetails }>({
  api: async ({ company }, provide) => {
    const api = await company.signIn('owner');
    await api.call(companyRoutes.updateCompany, { body: { phone: '09-555-0142' } });
    await provide(api);
  },
  customer: ({ server }, provide) => provide(createClient(server.url)),
  quote: async ({ api }, provide) => {
    const project = await createProjectWithSubtotal(api, '10000');
    await provide(await createSentQuote(api, project.id, { language: 'en', layout: 'summary' }));
  },
});
