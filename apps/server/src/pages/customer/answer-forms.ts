import { customerLinkRoutes, MAX_DECLINE_REASON_LENGTH } from '@pergola/api/routes/customer-links';
import { MAX_SIGNER_NAME_LENGTH } from '@pergola/api/routes/quote-schemas';
import { html, type Markup } from '@pergola/documents/html';
import { quoteTexts } from '@pergola/documents/quote';
import { getErrorMessage, ProblemError } from '@pergola/domain/problems';
import { getQuoteTitle, quoteFieldTexts, SIGNATURE_BOX } from '@pergola/domain/quotes';
import { formatMoney, type Language } from '@pergola/locale';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import { buildQuotePath, renderDialog, renderRows } from './page-parts';
import { customerTexts } from './texts';

const DECLINE_REASONS = [
  'priceReason',
  'designReason',
  'timingReason',
  'supplierReason',
  'otherReason',
] as const;
/** The script sends the chosen reason and the comment as one text. */
const MAX_COMMENT_LENGTH = MAX_DECLINE_REASON_LENGTH - 100;

/** The script holds no text: it reveals these messages by `name`. */
function renderError(name: string, message: string): Markup {
  return html`<p class="error" role="alert" data-error="${name}" hidden>${message}</p>`;
}

function renderSubmitButton(label: string, language: Language): Markup {
  return html`${renderError('send-failed', customerTexts[language]('sendFailed'))}
    ${renderError('rate-limited', getErrorMessage(new ProblemError('too-many-requests'), language))}
    <button type="submit" class="button primary">${label}</button>`;
}

function renderAcceptDialog(quote: CustomerQuote): Markup {
  const { language, totals, company } = quote.copy.content;
  const t = customerTexts[language];
  const getPrintedText = quoteTexts[language];
  const total = {
    label: html`${getQuoteTitle(quote, language)}<small>${quoteFieldTexts[language]('total')}</small>`,
    value: formatMoney(totals.total, company.currency),
  };
  const action = buildQuotePath(customerLinkRoutes.acceptQuoteAsCustomer, quote);
  const form = html`<form id="accept-form" class="answer-form" action="${action}" novalidate>
    ${renderRows('amounts total', [total])}
    <div class="field">
      <label for="signer-name">${getPrintedText('signerName')}</label>
      <input id="signer-name" name="signerName" autocomplete="name" maxlength="${MAX_SIGNER_NAME_LENGTH}" required />
      ${renderError('name-required', t('nameRequired'))}
    </div>
    <div class="field">
      <div class="signature-pad">
        <span>${t('signHere')}</span>
        <svg class="signature" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
          role="img" aria-label="${getPrintedText('signature')}"><path /></svg>
        <button type="button" class="button quiet">${t('clearSignature')}</button>
      </div>
      ${renderError('signature-required', t('signatureRequired'))}
    </div>
    <p>${getPrintedText('acceptanceText')}</p>
    ${renderSubmitButton(t('sendSignature'), language)}
  </form>`;
  return renderDialog('accept-dialog', t('accept'), language, form);
}

function renderDeclineDialog(quote: CustomerQuote): Markup {
  const { language } = quote.copy.content;
  const t = customerTexts[language];
  const reasons = DECLINE_REASONS.map(
    (key) =>
      html`<label class="choice"><input type="radio" name="reason" value="${t(key)}" />${t(key)}</label>`,
  );
  const action = buildQuotePath(customerLinkRoutes.declineQuoteAsCustomer, quote);
  const form = html`<form id="decline-form" class="answer-form" action="${action}" novalidate>
    <fieldset>
      <legend>${t('declineQuestion')}</legend>
      ${reasons} ${renderError('reason-required', t('reasonRequired'))}
    </fieldset>
    <div class="field">
      <label for="comment">${t('declineComment')}</label>
      <textarea id="comment" name="comment" rows="2" maxlength="${MAX_COMMENT_LENGTH}"></textarea>
    </div>
    ${renderSubmitButton(t('sendDecline'), language)}
  </form>`;
  return renderDialog('decline-dialog', t('decline'), language, form);
}

/** The bar that keeps the total and the main action in sight, and the forms of both answers. */
export function renderAnswerControls(quote: CustomerQuote): Markup {
  const { language, totals, company } = quote.copy.content;
  return html`<div class="action-bar">
      <p>
        <small>${quoteFieldTexts[language]('total')}</small>
        <strong>${formatMoney(totals.total, company.currency)}</strong>
      </p>
      <button class="button primary" data-dialog-id="accept-dialog">${customerTexts[language]('accept')}</button>
    </div>
    ${renderAcceptDialog(quote)} ${renderDeclineDialog(quote)}`;
}
