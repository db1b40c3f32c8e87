import { buildPath, type Route } from '@pergola/api';
import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import { html, type HtmlValue, type Markup } from '@pergola/documents/html';
import { getQuoteTitle } from '@pergola/domain/quotes';
import { isolateLtr, isolateNumbers, type Language } from '@pergola/locale';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import { customerTexts } from './texts';

/** Each is a class in styles/controls.css. */
type IconName = 'phone' | 'download' | 'ar' | 'rotate' | 'check' | 'close' | 'info';

export function buildQuotePath(route: Route, { token, number }: CustomerQuote, params: object = {}): string {
  return buildPath(route, { token, number, ...params });
}

export function getPageTitle(quote: CustomerQuote): string {
  const { company, language } = quote.copy.content;
  return `${getQuoteTitle(quote, language)} · ${company.name}`;
}

export function renderIcon(name: IconName): Markup {
  return html`<span class="icon icon-${name}"></span>`;
}

/** Text that a user typed, in either language. */
export function renderUserText(text: string): Markup {
  return html`<bdi>${isolateNumbers(text)}</bdi>`;
}

/** Dials the first number, since a company may list several. */
function buildPhoneUrl(phone: string): string {
  const [firstNumber = ''] = /[+*]?\d[\d\s().-]*/.exec(phone) ?? [];
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

export function renderCallButton(phone: string, language: Language): HtmlValue {
  const label = customerTexts[language]('call', { phone: isolateLtr(phone) });
  return phone && html`<a class="button" href="${buildPhoneUrl(phone)}">${renderIcon('phone')}${label}</a>`;
}

export function renderPdfButton(quote: CustomerQuote): Markup {
  return html`<a class="button" href="${buildQuotePath(customerLinkRoutes.getCustomerPdf, quote)}">
    ${renderIcon('download')}${customerTexts[quote.copy.content.language]('downloadPdf')}
  </a>`;
}

export function renderHeader({ name, phone }: { name: string; phone: string }, logoPath?: string): Markup {
  const phoneLink = html`<a class="button" href="${buildPhoneUrl(phone)}" aria-label="${phone}">
    ${renderIcon('phone')}<span class="header-phone" dir="ltr">${phone}</span>
  </a>`;
  return html`<header class="header">
    ${logoPath && html`<img src="${logoPath}" alt="" />`}
    <strong>${renderUserText(name)}</strong>
    ${phone && phoneLink}
  </header>`;
}

export function renderQuoteHeader(quote: CustomerQuote): Markup {
  const { company } = quote.copy.content;
  return company.logoUrl === null
    ? renderHeader(company)
    : renderHeader(company, buildQuotePath(customerLinkRoutes.getCustomerLogo, quote));
}

/** Links to those of `quotes` that are open or accepted. */
export function renderCurrentQuoteLinks(quotes: CustomerQuote[], language: Language): Markup[] {
  return quotes
    .filter(({ state }) => state === 'open' || state === 'accepted')
    .map((quote) => {
      const path = buildQuotePath(customerLinkRoutes.getCustomerOptionPage, quote);
      const label = customerTexts[language]('viewQuote', { title: getQuoteTitle(quote, language) });
      return html`<a class="button primary" href="${path}">${label}</a>`;
    });
}

export function renderRows(className: string, rows: { label: HtmlValue; value: HtmlValue }[]): Markup {
  return html`<dl class="${className}">
    ${rows.map(({ label, value }) => html`<div><dt>${label}</dt><dd>${value}</dd></div>`)}
  </dl>`;
}

export function renderDialog(id: string, title: string, language: Language, content: Markup): Markup {
  return html`<dialog id="${id}" aria-labelledby="${id}-title">
    <form method="dialog" class="dialog-header">
      <h2 id="${id}-title">${title}</h2>
      <button class="button quiet" aria-label="${customerTexts[language]('close')}">${renderIcon('close')}</button>
    </form>
    ${content}
  </dialog>`;
}
