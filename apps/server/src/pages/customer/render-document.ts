import { html, type Markup } from '@pergola/documents/html';
import { getDirection, type Language } from '@pergola/locale';

import type { FileResponse } from '../../http/handle';
import { getEntryPointPath, type PageAssets } from '../page-assets';

export interface CustomerPage {
  statusCode: number;
  language: Language;
  /** `title` and `description` appear in link previews, so they hold no price and no customer's name. */
  title: string;
  description: string;
  hasScript: boolean;
  body: Markup;
}

export function renderDocument(page: CustomerPage, assets: PageAssets): FileResponse {
  const { language, title, description, hasScript, body } = page;
  const document = html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${getEntryPointPath(assets, 'styles')}" />
        ${hasScript && html`<script type="module" src="${getEntryPointPath(assets, 'script')}"></script>`}
      </head>
      <body>${body}</body>
    </html>`;
  return { bytes: Buffer.from(String(document)), contentType: 'text/html; charset=utf-8' };
}
