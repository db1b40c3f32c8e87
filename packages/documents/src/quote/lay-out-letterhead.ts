import { quoteFieldTexts, type QuoteDocument } from '@pergola/domain/quotes';
import { formatCalendarDate, isolateLtr } from '@pergola/locale';

import {
  CAPTION,
  createImageBlock,
  createRule,
  createSpace,
  joinDetails,
  layOutColumns,
  layOutGrid,
  layOutText,
  type Block,
} from '../page';
import { quoteTexts } from './texts';

const LOGO_SIZE = { width: 220, height: 54 };
const COMPANY_WIDTH = 390;
const TITLE_WIDTH = 280;

function layOutCompany({ content: { company, language }, images }: QuoteDocument): Block[] {
  const t = quoteTexts[language];
  const width = COMPANY_WIDTH;
  const numbers = joinDetails([
    company.dealerNumber && t('dealerNumber', { value: isolateLtr(company.dealerNumber) }),
    company.phone && t('phone', { value: isolateLtr(company.phone) }),
  ]);
  return [
    ...(images.logoDataUri === null ? [] : [createImageBlock(images.logoDataUri, LOGO_SIZE, 'start')]),
    createSpace(6),
    ...layOutText(company.name, { style: images.logoDataUri === null ? 'figure' : 'heading', width }),
    ...layOutText(company.address, { ...CAPTION, width }),
    ...layOutText(numbers, { ...CAPTION, width }),
  ];
}

function layOutTitle({ content: { language, validDays }, issue }: QuoteDocument, title: string): Block[] {
  const t = quoteTexts[language];
  const options = { width: TITLE_WIDTH, align: 'end' } as const;
  const dates =
    issue === null
      ? [t('validDays', { count: validDays })]
      : (['issuedOn', 'validUntil'] as const).map((key) =>
          t(key, { value: formatCalendarDate(issue[key], language) }),
        );
  return [
    ...layOutText(title, { ...options, style: 'title', color: 'accent' }),
    createSpace(4),
    ...dates.flatMap((date) => layOutText(date, options)),
  ];
}

/** The company, the quote's number and dates, and whom it is for. */
export function layOutLetterhead(document: QuoteDocument, title: string): Block[] {
  const { customer, projectName, language } = document.content;
  const t = quoteTexts[language];
  const addressees = [
    { label: t('customer'), name: customer.name, detail: customer.phone },
    { label: t('site'), name: customer.siteAddress },
    { label: quoteFieldTexts[language]('projectName'), name: projectName },
  ].filter(({ name, detail }) => name || detail);
  return [
    ...layOutColumns([
      { width: COMPANY_WIDTH, blocks: layOutCompany(document) },
      { width: TITLE_WIDTH, blocks: layOutTitle(document, title) },
    ]),
    createSpace(12),
    createRule('ink', 2),
    createSpace(10),
    ...layOutGrid(addressees, 3, ({ label, name, detail }, width) => [
      ...layOutText(label, { ...CAPTION, width }),
      ...layOutText(name, { style: 'strong', width }),
      ...layOutText(detail, { width }),
    ]),
  ];
}
