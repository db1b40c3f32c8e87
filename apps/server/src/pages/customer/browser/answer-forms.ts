import { countSignaturePoints, SIGNATURE_LIMITS } from '@pergola/domain/quotes';

import { queryElement } from './query-element';
import { createSignaturePad } from './signature-pad';

const REQUEST_TIMEOUT_MS = 30_000;
/** The link was revoked, or the quote is no longer open, perhaps through an answer whose reply was lost. */
const STALE_PAGE_STATUSES = [404, 409];

/** Shows the form's messages whose name is true in `errors`, and hides the rest. */
function showErrors(form: HTMLFormElement, errors: Record<string, boolean>): void {
  for (const message of form.querySelectorAll<HTMLElement>('[data-error]')) {
    message.hidden = !errors[String(message.dataset.error)];
  }
}

function readField(form: HTMLFormElement, name: string): string {
  return String(new FormData(form).get(name) ?? '').trim();
}

/** Reloads the page to show the outcome. After a failure the form stays as it is, ready to be sent again. */
async function submitAnswer(form: HTMLFormElement, body: object): Promise<void> {
  const submitButton = queryElement<HTMLButtonElement>('[type=submit]', form);
  submitButton.disabled = true;
  const response = await fetch(form.action, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => null);

  if (response !== null && (response.ok || STALE_PAGE_STATUSES.includes(response.status))) {
    // The outcome is at the top of the page.
    scrollTo({ top: 0, behavior: 'instant' });
    location.replace(location.pathname);
    return;
  }
  submitButton.disabled = false;
  const isRateLimited = response?.status === 429;
  showErrors(form, { 'rate-limited': isRateLimited, 'send-failed': !isRateLimited });
}

export function initializeAcceptForm(form: HTMLFormElement): void {
  const signaturePad = createSignaturePad(queryElement('.signature-pad', form));
  form.addEventListener('input', () => showErrors(form, {}));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const signerName = readField(form, 'signerName');
    const signature = signaturePad.getSignature();
    const hasName = signerName !== '';
    const hasSignature = countSignaturePoints(signature) >= SIGNATURE_LIMITS.minPointCount;
    showErrors(form, { 'name-required': !hasName, 'signature-required': !hasSignature });
    if (hasName && hasSignature) void submitAnswer(form, { signerName, signature });
  });
}

export function initializeDeclineForm(form: HTMLFormElement): void {
  form.addEventListener('input', () => showErrors(form, {}));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const reason = readField(form, 'reason');
    const comment = readField(form, 'comment');
    showErrors(form, { 'reason-required': reason === '' });
    if (reason !== '') void submitAnswer(form, { reason: comment === '' ? reason : `${reason}. ${comment}` });
  });
}
