import { html, type Markup } from '@pergola/documents/html';
import { commonTexts, getDirection, type Language } from '@pergola/locale';

import type { FileResponse } from '../http/handle';
import { PAGE_STYLES } from './page-styles';

const OTHER_LANGUAGE_LINKS: Record<Language, Markup> = {
  he: html`<a href="?language=en" lang="en">English</a>`,
  en: html`<a href="?language=he" lang="he">עברית</a>`,
};

/** A public page with no script. */
export function renderPage(language: Language, title: string, content: Markup): FileResponse {
  const page = html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${PAGE_STYLES}
        </style>
      </head>
      <body>
        <header>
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
        </main>
      </body>
    </html>`;
  return { bytes: Buffer.from(String(page)), contentType: 'text/html; charset=utf-8' };
}
