import { html, type Markup } from '@pergola/documents/html';
import { commonTexts, type Language } from '@pergola/locale';

import type { FileResponse } from '../http/handle';
import { PAGE_STYLES } from './page-styles';
import { renderHtmlFile } from './render-html-file';

const OTHER_LANGUAGE_LINKS: Record<Language, Markup> = {
  he: html`<a href="?language=en" lang="en">English</a>`,
  en: html`<a href="?language=he" lang="he">עברית</a>`,
};

/** A public page with no script. */
export function renderPage(language: Language, title: string, content: Markup): FileResponse {
  const head = html`<meta name="robots" content="noindex" /><style>${PAGE_STYLES}</style>`;
  const body = html`<header>
      <svg aria-hidden="true" width="32" height="32" viewBox="0 0 32 32">
        <path d="M2 11h28v3h-3v14h-3V14H8v14H5V14H2z" fill="currentColor" />
        <path d="M4 9l3-5h3L7 9zm7 0l3-5h3l-3 5zm7 0l3-5h3l-3 5zm7 0l3-5h3l-3 5z" fill="var(--brand)" />
      </svg>
      <strong>${commonTexts[language]('appName')}</strong>
      ${OTHER_LANGUAGE_LINKS[language]}
    </header>
    <main>
      <h1>${title}</h1>
      ${content}
    </main>`;
  return renderHtmlFile({ language, title, head, body });
}
