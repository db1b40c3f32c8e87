import { ProblemError } from '@pergola/domain/problems';

import { runCompanyTransaction } from '../../db/database';
import type { RequestContext } from '../../http/handle';
import type { QuoteContext } from '../quotes/quote-context';
import { findQuoteByLinkToken } from '../quotes/quote-links';
import { loadCustomerQuote, type CustomerQuote, type LinkParams } from './customer-quotes';

export type LinkRequest = Pick<RequestContext, 'services' | 'now'> & { params: LinkParams };

/** The guard of every customer route: runs `callback` in the link's company, on a quote that the link reaches. */
export async function runAsCustomer<Result>(
  { services, now, params }: LinkRequest,
  callback: (context: QuoteContext, quote: CustomerQuote) => Promise<Result>,
): Promise<Result> {
  const link = await findQuoteByLinkToken(services.database, params.token);
  if (link === undefined) throw new ProblemError('quote-link-inactive');
  return runCompanyTransaction(services.database, link.companyId, async (transaction) => {
    const context = { services, now, transaction, member: { companyId: link.companyId, userId: null } };
    return callback(context, await loadCustomerQuote(context, params));
  });
}

export function loadRequestedQuote(request: LinkRequest): Promise<CustomerQuote> {
  return runAsCustomer(request, async (_context, quote) => quote);
}
