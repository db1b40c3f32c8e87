import { joinDetails } from '@pergola/documents/details';
import { html, type HtmlValue, type Markup } from '@pergola/documents/html';
import {
  groupPrintedLines,
  listChangeRows,
  listClauses,
  listTotalSteps,
  quoteTexts,
} from '@pergola/documents/quote';
import { getStageAmounts, quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import type { PrintedLine } from '@pergola/domain/quotes/prices';
import {
  formatDecimal,
  formatMoney,
  formatPct,
  formatUnitPrice,
  isolateLtr,
  isolateNumbers,
  unitTerms,
} from '@pergola/locale';
import Big from 'big.js';

import { renderRows, renderUserText } from './page-parts';

function renderLineLabel(line: PrintedLine, { layout, language, company }: QuoteContent): Markup {
  const isItemised = layout === 'itemised';
  const unitPrice = isolateLtr(formatUnitPrice(line.unitPrice, company.currency));
  const quantity = `${formatDecimal(line.qty)} ${unitTerms[language](line.unit)} × ${unitPrice}`;
  const details = joinDetails([
    (isItemised || !new Big(line.qty).eq(1)) && quantity,
    isItemised && line.itemCode,
  ]);
  return html`${isolateNumbers(line.name)}${details && html`<small>${details}</small>`}`;
}

function renderLines(lines: PrintedLine[], content: QuoteContent): Markup {
  const rows = lines.map((line) => ({
    label: renderLineLabel(line, content),
    value: formatMoney(line.lineTotal, content.company.currency),
  }));
  return renderRows('amounts ruled', rows);
}

export function renderPrices(content: QuoteContent): Markup {
  const { language, company, totals } = content;
  const groups = groupPrintedLines(content).map(
    ({ title, lines }) => html`${title && html`<h3>${title}</h3>`}${renderLines(lines, content)}`,
  );
  const steps = listTotalSteps(content).map(({ label, amount }) => ({
    label,
    value: formatMoney(amount, company.currency),
  }));
  const total = {
    label: quoteFieldTexts[language]('total'),
    value: formatMoney(totals.total, company.currency),
  };
  return html`<section>
    <h2>${quoteTexts[language]('price')}</h2>
    ${groups}
    ${renderRows('amounts steps', steps)} ${renderRows('amounts total', [total])}
  </section>`;
}

export function renderChanges(content: QuoteContent): HtmlValue {
  if (content.replacedOrder === null) return null;
  const t = quoteTexts[content.language];
  const { number } = content.replacedOrder;
  const rows = listChangeRows(content, content.replacedOrder).map(
    (cells) => html`<tr>${cells.map((cell) => html`<td>${isolateNumbers(cell)}</td>`)}</tr>`,
  );
  return html`<section>
    <h2>${t('changes', { number })}<small>${t('changesNote', { number })}</small></h2>
    <table class="changes">
      <thead><tr><th>${t('item')}</th><th>${t('before')}</th><th>${t('after')}</th></tr></thead>
      <tbody>${rows}</tbody>
    </table>
  </section>`;
}

export function renderPaymentStages({ terms, totals, language, company }: QuoteContent): Markup {
  const stages = getStageAmounts(terms.paymentStages, totals.total).map(
    ({ label, pct, amount }) => html`<li>
      <span class="stage-pct">${formatPct(pct)}</span>
      <span>${renderUserText(label)}</span>
      <strong>${formatMoney(amount, company.currency)}</strong>
    </li>`,
  );
  return html`<section>
    <h2>${quoteFieldTexts[language]('paymentStages')}</h2>
    <ol class="payment-stages">${stages}</ol>
  </section>`;
}

export function renderTerms(content: QuoteContent): Markup {
  const clauses = listClauses(content).map(({ label, text }) => ({ label, value: renderUserText(text) }));
  return html`<section>
    <h2>${quoteTexts[content.language]('terms')}</h2>
    ${renderRows('terms', clauses)}
  </section>`;
}
