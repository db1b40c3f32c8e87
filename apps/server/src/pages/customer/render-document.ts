import { html, type Markup } from '@pergola/documents/html';
import type { Language } from '@pergola/locale';

import type { FileResponse } from '../../http/handle';
import { getEntryPointPath, type PageAssets } from '../page-assets';
import { renderHtmlFile } from '../render-html-file';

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
  const head = html`<meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <link rel="stylesheet" href="${getEntryPointPath(assets, 'styles')}" />
    ${hasScript && html`<script type="module" src="${getEntryPointPath(assets, 'script')}"></script>`}`;
  return renderHtmlFile({ language, title, head, body });
}
