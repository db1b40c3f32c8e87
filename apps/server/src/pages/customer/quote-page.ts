import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import { joinDetails } from '@pergola/documents/details';
import { html, type Markup } from '@pergola/documents/html';
import { quoteTexts } from '@pergola/documents/quote';
import { getQuoteTitle } from '@pergola/domain/quotes';
import { formatCalendarDate, isolateLtr } from '@pergola/locale';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import { renderAnswerControls } from './answer-forms';
import { renderOptions } from './options-section';
import {
  buildQuotePath,
  getPageTitle,
  renderCallButton,
  renderPdfButton,
  renderQuoteHeader,
  renderRows,
  renderUserText,
} from './page-parts';
import { renderPergolas } from './pergola-sections';
import { renderChanges, renderPaymentStages, renderPrices, renderTerms } from './price-sections';
import type { CustomerPage } from './render-document';
import { renderStatusNotice } from './status-notice';
import { customerTexts } from './texts';
import { renderViewer } from './viewer-section';

function renderSummary({ content: { customer, language }, issue }: CustomerQuote['copy']): Markup {
  const rows = [
    { label: quoteTexts[language]('customer'), text: customer.name },
    { label: quoteTexts[language]('site'), text: customer.siteAddress },
    { label: customerTexts[language]('issuedOn'), text: formatCalendarDate(issue.issuedOn, language) },
    { label: customerTexts[language]('validUntil'), text: formatCalendarDate(issue.validUntil, language) },
  ];
  return renderRows(
    'summary',
    rows.flatMap(({ label, text }) => (text ? { label, value: renderUserText(text) } : [])),
  );
}

function renderContact(quote: CustomerQuote): Markup {
  const { company, language } = quote.copy.content;
  const t = customerTexts[language];
  const dealerNumber =
    company.dealerNumber && quoteTexts[language]('dealerNumber', { value: isolateLtr(company.dealerNumber) });
  const declineButton = html`<button class="button quiet" data-dialog-id="decline-dialog">${t('decline')}</button>`;
  return html`<section>
    <h2>${t('questions')}</h2>
    <div class="buttons">${renderCallButton(company.phone, language)} ${renderPdfButton(quote)}</div>
    ${quote.state === 'open' && declineButton}
    <p class="company-details">
      <strong>${renderUserText(company.name)}</strong>
      <span>${joinDetails([company.address, dealerNumber])}</span>
      <span>${t('illustrationNote')}. ${quoteTexts[language]('notInvoice')}.</span>
    </p>
  </section>`;
}

/** The page of a quote that is not rejected. `otherQuotes` are the others that its link reaches. */
export async function renderQuotePage(
  quote: CustomerQuote,
  otherQuotes: CustomerQuote[],
  publicUrl: string,
): Promise<CustomerPage> {
  const { content } = quote.copy;
  const { language } = content;
  const t = customerTexts[language];
  const isOpen = quote.state === 'open';
  const options = [quote, ...otherQuotes]
    .filter(({ state }) => state === 'open')
    .sort((first, second) => first.number - second.number);
  const hasOptions = isOpen && options.length > 1;

  const body = html`<div class="quote-page">
    ${renderQuoteHeader(quote)}
    <main data-opened-path="${buildQuotePath(customerLinkRoutes.reportQuoteOpened, quote)}">
      <div class="intro">
        ${renderStatusNotice(quote, otherQuotes)}
        <div>
          <p class="overline">${getQuoteTitle(quote, language)}</p>
          <h1>${t(content.designs.length === 1 ? 'heading' : 'headingOfSeveral')}</h1>
        </div>
        ${hasOptions && html`<a href="#options">${t('compareOptions', { count: options.length })}</a>`}
      </div>
      ${await renderViewer(quote, publicUrl)}
      <div class="sections">
        ${renderSummary(quote.copy)} ${hasOptions && renderOptions(quote, options)} ${renderChanges(content)}
        ${renderPergolas(quote)} ${renderPrices(content)} ${renderPaymentStages(content)} ${renderTerms(content)}
        ${renderContact(quote)}
      </div>
      ${isOpen && renderAnswerControls(quote)}
    </main>
  </div>`;
  const title = getPageTitle(quote);
  return { statusCode: 200, language, title, description: t('linkDescription'), hasScript: true, body };
}
