import { hasProblemCode } from '@pergola/domain/problems';

import type { FileResponse, RequestContext } from '../../http/handle';
import {
  renderClosedQuotePage,
  renderRevokedLinkPage,
  renderUnavailableOptionPage,
  renderUnknownLinkPage,
} from '../../pages/customer/notice-pages';
import { renderQuotePage } from '../../pages/customer/quote-page';
import { renderDocument, type CustomerPage } from '../../pages/customer/render-document';
import { listCustomerQuotes } from './customer-quotes';
import { findRevokedLink } from './find-revoked-link';
import { runAsCustomer, type LinkRequest } from './run-as-customer';

async function renderActiveLink({
  services,
  now,
  params: { token, number },
}: LinkRequest): Promise<CustomerPage> {
  const { linkedQuote, quotes } = await runAsCustomer(
    { services, now, params: { token } },
    async (context, quote) => ({
      linkedQuote: quote,
      quotes: await listCustomerQuotes(context, token),
    }),
  );
  const quote = number === undefined ? linkedQuote : quotes.find((candidate) => candidate.number === number);
  if (quote === undefined) return renderUnavailableOptionPage(linkedQuote, quotes);

  const otherQuotes = quotes.filter(({ id }) => id !== quote.id);
  return quote.rejectionReason === null
    ? renderQuotePage(quote, otherQuotes, services.settings.publicUrl)
    : renderClosedQuotePage(quote, quote.rejectionReason, otherQuotes);
}

async function renderLink(request: LinkRequest): Promise<CustomerPage> {
  try {
    return await renderActiveLink(request);
  } catch (error) {
    if (!hasProblemCode(error, 'quote-link-inactive')) throw error;
    const revokedLink = await findRevokedLink(request.services.database, request.params.token);
    return revokedLink === undefined ? renderUnknownLinkPage() : renderRevokedLinkPage(revokedLink);
  }
}

/** Records nothing, because link previews and mail scanners fetch the page too. */
export async function serveCustomerPage(request: RequestContext & LinkRequest): Promise<FileResponse> {
  const page = await renderLink(request);
  request.reply.status(page.statusCode);
  return renderDocument(page, await request.services.loadPageAssets());
}
