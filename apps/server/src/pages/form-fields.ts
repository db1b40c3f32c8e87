import { html, type Markup } from '@pergola/documents/html';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@pergola/domain/accounts';
import type { Language } from '@pergola/locale';

import { accountPageTexts } from './account-page-texts';

interface FieldOptions {
  id: string;
  label: string;
  /** Further attributes of the input. */
  attributes: Markup;
  /** A hint, or with `isInvalid` the error. */
  note?: string;
  isInvalid?: boolean;
}

export function renderField({ id, label, attributes, note, isInvalid = false }: FieldOptions): Markup {
  const noteId = `${id}-note`;
  return html`<div class="field">
    <label for="${id}">${label}</label>
    <input
      id="${id}"
      aria-invalid="${String(isInvalid)}"
      ${note && html`aria-describedby="${noteId}"`}
      ${attributes}
    />
    ${note && html`<small id="${noteId}">${note}</small>`}
  </div>`;
}

/** Shows which account the form is for, to the person and to their password manager. It is not submitted. */
export function renderAccountEmailField(language: Language, email: string): Markup {
  return renderField({
    id: 'email',
    label: accountPageTexts[language]('email'),
    attributes: html`value="${email}" dir="ltr" autocomplete="username" readonly`,
  });
}

export function renderNewPasswordField(language: Language, isInvalid: boolean): Markup {
  const t = accountPageTexts[language];
  return renderField({
    id: 'password',
    label: t('newPassword'),
    attributes: html`name="password" type="password" dir="ltr" autocomplete="new-password"
    minlength="${MIN_PASSWORD_LENGTH}" maxlength="${MAX_PASSWORD_LENGTH}" required`,
    note: t('passwordRule', { limit: MIN_PASSWORD_LENGTH }),
    isInvalid,
  });
}
