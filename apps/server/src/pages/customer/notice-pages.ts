import { html, type HtmlValue, type Markup } from '@pergola/documents/html';
import { getQuoteTitle, type RejectionReason } from '@pergola/domain/quotes';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import type { RevokedLink } from '../../features/customer-links/find-revoked-link';
import {
  getPageTitle,
  renderCallButton,
  renderCurrentQuoteLinks,
  renderHeader,
  renderQuoteHeader,
} from './page-parts';
import type { CustomerPage } from './render-document';
import { customerTexts } from './texts';

const ILLUSTRATION = html`<svg class="illustration" viewBox="0 0 180 112" aria-hidden="true">
  <path d="M2 89l112 21 64-30L66 59z" fill="var(--surface-sunken)" stroke="none" />
  <path d="M22 25v62m91-45v62m45-83v61M67 33v32" stroke-width="3" />
  <path d="M21 22l92 17 46-21L67 1zm0 0v5l92 17 46-21v-5m-46 21v5" fill="var(--surface)" />
  <path d="M28.7 18.5l92 17M36.3 15l92 17M44 11.5l92 17M51.7 8l92 17M59.3 4.5l92 17" />
</svg>`;

interface NoticePage extends Pick<CustomerPage, 'statusCode' | 'language' | 'title'> {
  notice: RejectionReason | 'unavailable' | 'revoked';
  header: Markup;
  overline?: string;
  buttons: HtmlValue;
}

function renderNoticePage({ notice, header, overline, buttons, ...page }: NoticePage): CustomerPage {
  const t = customerTexts[page.language];
  const body = html`${header}
    <main class="notice-page">
      ${ILLUSTRATION} ${overline && html`<p class="overline">${overline}</p>`}
      <h1>${t(`${notice}Title`)}</h1>
      <p>${t(`${notice}Text`)}</p>
      <div class="buttons">${buttons}</div>
    </main>`;
  return { ...page, description: t(`${notice}Title`), hasScript: false, body };
}

/** Shows none of the quote's contents, nor the note that the workshop recorded when it closed. */
export function renderClosedQuotePage(
  quote: CustomerQuote,
  reason: RejectionReason,
  otherQuotes: CustomerQuote[],
): CustomerPage {
  const { company, language } = quote.copy.content;
  return renderNoticePage({
    statusCode: 200,
    language,
    title: getPageTitle(quote),
    notice: reason,
    header: renderQuoteHeader(quote),
    overline: getQuoteTitle(quote, language),
    buttons: [renderCurrentQuoteLinks(otherQuotes, language), renderCallButton(company.phone, language)],
  });
}

/** The same page for every number that the link does not reach, whether or not such a quote exists. */
export function renderUnavailableOptionPage(
  linkedQuote: CustomerQuote,
  reachableQuotes: CustomerQuote[],
): CustomerPage {
  const { company, language } = linkedQuote.copy.content;
  return renderNoticePage({
    statusCode: 404,
    language,
    title: company.name,
    notice: 'unavailable',
    header: renderQuoteHeader(linkedQuote),
    buttons: [renderCurrentQuoteLinks(reachableQuotes, language), renderCallButton(company.phone, language)],
  });
}

export function renderRevokedLinkPage({ language, ...company }: RevokedLink): CustomerPage {
  return renderNoticePage({
    statusCode: 410,
    language,
    title: company.name,
    notice: 'revoked',
    header: renderHeader(company),
    buttons: renderCallButton(company.phone, language),
  });
}

/** An unknown token has no company and no language, so the page is in both. */
export function renderUnknownLinkPage(): CustomerPage {
  const { he, en } = customerTexts;
  const title = he('unknownTitle');
  const body = html`<main class="notice-page">
    ${ILLUSTRATION}
    <h1>${title}</h1>
    <p>${he('unknownText')}</p>
    <h2 lang="en" dir="ltr">${en('unknownTitle')}</h2>
    <p lang="en" dir="ltr">${en('unknownText')}</p>
  </main>`;
  return { statusCode: 404, language: 'he', title, description: he('unknownText'), hasScript: false, body };
}
