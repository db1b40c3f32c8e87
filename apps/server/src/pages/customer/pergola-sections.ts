import { customerLinkRoutes } from '@pergola/api/routes/customer-links';
import { html, type Markup } from '@pergola/documents/html';
import { quoteTexts } from '@pergola/documents/quote';
import { describeDesign } from '@pergola/domain/descriptions';
import { getPergolaName } from '@pergola/locale';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import { buildQuotePath, renderRows } from './page-parts';
import { customerTexts } from './texts';

/** The script sets `src` after the page has loaded, because a photo outweighs everything else on it. */
function renderPhoto(quote: CustomerQuote): Markup {
  const path = buildQuotePath(customerLinkRoutes.getCustomerPhoto, quote);
  return html`<figure><img class="snapshot" data-deferred-src="${path}" alt="" /></figure>`;
}

/** The plan and specification of each pergola. As in the PDF, the chosen snapshot belongs to the first. */
export function renderPergolas(quote: CustomerQuote): Markup[] {
  const { designs, priceList, language } = quote.copy.content;
  return designs.map((design, designIndex) => {
    const planParams = { designIndex, drawingName: 'plan' };
    const title =
      designs.length === 1
        ? customerTexts[language]('specification')
        : getPergolaName(designs, design.id, language);
    return html`<section>
      <h2>${title}</h2>
      ${designIndex === 0 && quote.picturePath !== null && renderPhoto(quote)}
      <figure>
        <img class="plan" loading="lazy" src="${buildQuotePath(customerLinkRoutes.getCustomerDrawing, quote, planParams)}" alt="" />
        <figcaption>${quoteTexts[language]('planCaption')}</figcaption>
      </figure>
      ${renderRows('specification', describeDesign(design, priceList, language))}
    </section>`;
  });
}
