import { html, type HtmlValue } from '@pergola/documents/html';
import { quoteTexts } from '@pergola/documents/quote';
import { buildSignaturePath, SIGNATURE_BOX } from '@pergola/domain/quotes';
import { formatDateTime, isolateLtr, isolateText } from '@pergola/locale';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import { renderCallButton, renderCurrentQuoteLinks, renderIcon, renderPdfButton } from './page-parts';
import { customerTexts } from './texts';

function renderAcceptance({ acceptedAt, signedAcceptance, copy }: CustomerQuote): HtmlValue {
  if (acceptedAt === null) return null;
  const { company, language } = copy.content;
  const t = customerTexts[language];
  const time = isolateLtr(formatDateTime(acceptedAt, language, company.timeZone));
  const timeLine = html`<small>${t('acceptedOn', { time })}</small>`;
  if (signedAcceptance === null) return timeLine;
  return html`<div class="acceptance">
    <p>${t('signedBy', { name: isolateText(signedAcceptance.signerName) })}${timeLine}</p>
    <svg class="signature" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
      role="img" aria-label="${quoteTexts[language]('signature')}">
      <path d="${buildSignaturePath(signedAcceptance.signature)}" />
    </svg>
  </div>`;
}

/** Says why a quote takes no answer, and what the customer can do instead. */
export function renderStatusNotice(quote: CustomerQuote, otherQuotes: CustomerQuote[]): HtmlValue {
  const { state } = quote;
  if (state === 'open') return null;
  const { company, language } = quote.copy.content;
  const t = customerTexts[language];
  const isAccepted = state === 'accepted';
  const buttons = [
    renderCurrentQuoteLinks(otherQuotes, language),
    isAccepted ? renderPdfButton(quote) : renderCallButton(company.phone, language),
  ];
  return html`<div class="status-notice ${state}" role="status">
    <strong>${renderIcon(isAccepted ? 'check' : 'info')}${t(`${state}Title`)}</strong>
    <p>${t(`${state}Text`)}</p>
    ${renderAcceptance(quote)}
    <div class="buttons">${buttons}</div>
  </div>`;
}
