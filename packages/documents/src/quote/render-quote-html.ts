import { getQuoteTitle, type QuoteDocument } from '@pergola/domain/quotes';

import { joinDetails, keepWithNext, renderDocument } from '../page';
import { layOutAcceptance } from './lay-out-acceptance';
import { layOutLetterhead } from './lay-out-letterhead';
import { layOutPergolas } from './lay-out-pergolas';
import { layOutChanges, layOutPrices } from './lay-out-prices';
import { layOutPaymentStages, layOutTerms } from './lay-out-terms';
import { quoteTexts } from './texts';

/** The customer's quote. Without an `issue` it is marked as a draft on every page. */
export function renderQuoteHtml(document: QuoteDocument): string {
  const { content, issue } = document;
  const { language } = content;
  const t = quoteTexts[language];
  const replacesQuoteId = content.replacedOrder?.quoteId ?? null;
  const title = getQuoteTitle({ number: issue?.number ?? null, replacesQuoteId }, language);
  return renderDocument({
    language,
    title,
    footer: joinDetails([title, content.company.name, t('notInvoice')]),
    stamp: issue === null ? t('draftStamp') : null,
    blocks: [
      ...layOutLetterhead(document, title),
      ...layOutChanges(content),
      ...layOutPergolas(document),
      ...layOutPrices(content),
      ...layOutPaymentStages(content),
      // The signature must share a page with terms that it accepts.
      ...keepWithNext(layOutTerms(content)),
      ...layOutAcceptance(document, title),
    ],
  });
}
