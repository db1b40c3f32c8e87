import type { ApiClient } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { Quote } from '@pergola/domain/quotes';
import { stripBidiMarks } from '@pergola/locale';

import { changeDesign, updateProject } from './projects';
import { createPdfBytes, createProjectWithSubtotal, createSentQuote } from './quotes';

/** The route parameters that address `option` through the link of `quote`. */
export function getLinkParams(quote: Quote, option = quote) {
  return { token: quote.linkUrl!.split('/').at(-1)!, number: option.number! };
}

export async function fetchCustomerPage(quote: Quote, option?: Quote) {
  const response = await fetch(option ? `${quote.linkUrl}/${option.number}` : quote.linkUrl!);
  return { status: response.status, html: stripBidiMarks(await response.text()) };
}

/** Two sent options in English: 4000 mm wide for ₪11,800.00, and 5000 mm wide for ₪14,750.00. */
export async function createTwoOptions(api: ApiClient) {
  const project = await createProjectWithSubtotal(api, '10000');
  const first = await createSentQuote(api, project.id, { language: 'en' });
  await updateProject(api, project.id, changeDesign({ widthMm: 5000 }));
  const second = await createSentQuote(api, project.id, { language: 'en', mode: 'option' });
  return { first, second };
}

/** Uploads a PDF as a device does, so that signing starts no Chromium. */
export async function uploadTestPdf(api: ApiClient, { id }: Quote) {
  const file = createPdfBytes(id);
  await api.call(quoteRoutes.uploadQuotePdf, { params: { id }, file });
  return file;
}
