import { html } from '@pergola/documents/html';
import { getErrorMessage, ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';

import type { FileResponse, RequestContext } from '../http/handle';
import { accountPageTexts } from './account-page-texts';
import { renderPage } from './render-page';

/** The last page of a link's flow, which leads to the app. */
export function renderOutcomePage(language: Language, title: string, paragraphs: string[]): FileResponse {
  return renderPage(
    language,
    title,
    html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      <a class="button" href="/">${accountPageTexts[language]('openApp')}</a>`,
  );
}

/** Answers an expired, used or unknown link with a page that gives the advice in `adviceKey`. */
export function withExpiredLinkPage<Context extends RequestContext & { query: { language: Language } }>(
  adviceKey: 'expiredInvitation' | 'expiredPasswordReset',
  respond: (context: Context) => Promise<FileResponse>,
): (context: Context) => Promise<FileResponse> {
  return async (context) => {
    try {
      return await respond(context);
    } catch (error) {
      if (!(error instanceof ProblemError) || error.code !== 'account-link-expired') throw error;
      const { language } = context.query;
      const t = accountPageTexts[language];
      context.reply.status(error.status);
      return renderOutcomePage(language, t('expiredTitle'), [getErrorMessage(error, language), t(adviceKey)]);
    }
  };
}
