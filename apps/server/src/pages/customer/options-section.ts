import { customerLinkRoutes as routes } from '@pergola/api/routes/customer-links';
import { html, type Markup } from '@pergola/documents/html';
import type { SpecificationRow } from '@pergola/domain/descriptions';
import { getQuoteTitle } from '@pergola/domain/quotes';
import { formatMoney } from '@pergola/locale';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import { listDifferences } from './list-differences';
import { buildQuotePath, renderIcon, renderRows } from './page-parts';
import { customerTexts } from './texts';

function renderOption(
  option: CustomerQuote,
  differences: SpecificationRow[],
  shownQuote: CustomerQuote,
): Markup {
  const { language } = shownQuote.copy.content;
  const t = customerTexts[language];
  const { totals, company } = option.copy.content;
  const title = getQuoteTitle(option, language);
  const isShown = option.id === shownQuote.id;
  const picturePath = buildQuotePath(routes.getCustomerDrawing, option, {
    designIndex: 0,
    drawingName: 'picture',
  });
  const action = isShown
    ? html`<span class="option-marker">${renderIcon('check')}${t('shownOption')}</span>`
    : html`<a class="button" href="${buildQuotePath(routes.getCustomerOptionPage, option)}"
        aria-label="${t('viewQuote', { title })}">${t('viewOption')}</a>`;
  return html`<li aria-current="${String(isShown)}">
    <div>
      <img loading="lazy" src="${picturePath}" alt="" />
      <h3>${title}</h3>
      <strong>${formatMoney(totals.total, company.currency)}</strong>
    </div>
    ${action} ${differences.length > 0 && renderRows('option-differences', differences)}
  </li>`;
}

/** The project's open quotes side by side. `options` includes `shownQuote`. */
export function renderOptions(shownQuote: CustomerQuote, options: CustomerQuote[]): Markup {
  const { language } = shownQuote.copy.content;
  const t = customerTexts[language];
  const contents = options.map(({ copy }) => copy.content);
  const differences = listDifferences(contents, language);
  return html`<section id="options">
    <h2>${t('options')}<small>${t('optionsNote')}</small></h2>
    <ul class="options" style="--difference-count: ${differences[0]?.length}">
      ${options.map((option, index) => renderOption(option, differences[index] ?? [], shownQuote))}
    </ul>
  </section>`;
}
