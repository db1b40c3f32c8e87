import { html, type Markup } from '@pergola/documents/html';
import { getDirection, type Language } from '@pergola/locale';

import type { FileResponse } from '../http/handle';

interface HtmlDocument {
  language: Language;
  title: string;
  head: Markup;
  body: Markup;
}

export function renderHtmlFile({ language, title, head, body }: HtmlDocument): FileResponse {
  const document = html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${head}
      </head>
      <body>${body}</body>
    </html>`;
  return { bytes: Buffer.from(String(document)), contentType: 'text/html; charset=utf-8' };
}
