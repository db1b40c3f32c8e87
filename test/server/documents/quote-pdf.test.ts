import { renderQuoteHtml } from '@pergola/documents/quote';
import { EMPTY_ADJUSTMENTS } from '@pergola/engine';
import { createPdfRenderer } from '@pergola/server/pdf/pdf-renderer';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createFreeLines, createQuoteDocument } from '../../support/quote-documents';
import { findRun, readPdf } from '../../support/read-pdf';

// The side margins and the rule above the footer, in points.
const MARGIN_PT = 38;
const FOOTER_RULE_PT = 800;

const renderer = createPdfRenderer();
afterAll(() => renderer.close());

async function printQuote(document) {
  return readPdf(await renderer.render(renderQuoteHtml(document)));
}

/** The runs on the baseline of `text`, from left to right, without spaces. */
function readLineLeftToRight(pages, text) {
  const page = pages.find((candidate) => candidate.text.includes(text));
  const { y } = findRun(page, text);
  const runs = page.runs.filter((run) => Math.abs(run.y - y) < 1).sort((first, second) => first.x - second.x);
  return runs
    .map((run) => run.text)
    .join('')
    .replace(/\s/g, '');
}

describe('a Hebrew quote', () => {
  let pdf;
  let pages;
  beforeAll(async () => {
    const notes = [
      'הערות לביצוע',
      'קורה RAL 9016 לבן',
      'משטח 4000 × 3000 מרוצף',
      'לתיאום +972-50-0000000 בבוקר',
      'gap <20 mm & level',
    ];
    pdf = await renderer.render(
      renderQuoteHtml(createQuoteDocument({ language: 'he', notes: notes.join('\n') })),
    );
    pages = await readPdf(pdf);
  });

  test('is printed on A4', () => {
    expect([pages[0].width, pages[0].height]).toEqual([expect.closeTo(595, -0.5), expect.closeTo(842, -0.5)]);
  });

  test('uses no font but the embedded Heebo', () => {
    const fontNames = [...pdf.toString('latin1').matchAll(/\/FontName \/\w+\+([\w-]+)/g)].map(
      ([, name]) => name,
    );
    expect(new Set(fontNames)).toEqual(new Set(['Heebo-Regular', 'Heebo-Bold']));
  });

  test('has its amounts to the left of their descriptions', () => {
    expect(readLineLeftToRight(pages, 'תיאור')).toBe('סכום' + 'תיאור');
  });

  test('keeps a colour code in order between Hebrew words', () => {
    expect(readLineLeftToRight(pages, '9016')).toBe(['לבן', 'RAL9016', 'קורה'].join(''));
  });

  test('keeps a size in order between Hebrew words', () => {
    expect(readLineLeftToRight(pages, 'מרוצף')).toBe(['מרוצף', '4000×3000', 'משטח'].join(''));
  });

  test('keeps a phone number in order between Hebrew words', () => {
    expect(readLineLeftToRight(pages, 'בבוקר')).toBe(['בבוקר', '+972-50-0000000', 'לתיאום'].join(''));
  });

  test("keeps the customer's phone number in order", () => {
    expect(readLineLeftToRight(pages, '+972')).toBe('+972-50-0000000');
  });

  test('prints a line of notes with markup characters literally, on its own line', () => {
    expect(readLineLeftToRight(pages, 'level')).toBe('gap<20mm&level');
  });

  test("links its QR code to the customer's page", () => {
    expect(pdf.toString('latin1')).toContain(`/URI (${createQuoteDocument().linkUrl})`);
  });
});

describe('an English quote of 10,200 less 10%', () => {
  let pages;
  beforeAll(async () => {
    pages = await printQuote(createQuoteDocument({ language: 'en', discountPct: '10' }));
  });

  test("draws the customer's Hebrew name", () => {
    expect(pages[0].text).toContain('דנה לוי');
  });

  test('shows totals in shekels that add up', () => {
    const labels = ['Subtotal', 'Discount', 'Before VAT', 'VAT 18%', 'Total with VAT'];
    expect(labels.map((label) => readLineLeftToRight(pages, label))).toEqual([
      'Subtotal₪10,200.00',
      'Discount10%−₪1,020.00',
      'BeforeVAT₪9,180.00',
      'VAT18%₪1,652.40',
      'TotalwithVAT₪10,832.40',
    ]);
  });

  test('splits the total into its payment stages', () => {
    expect(readLineLeftToRight(pages, '5,416.20')).toBe('₪5,416.20₪4,332.96₪1,083.24');
  });
});

describe.each([
  { language: 'en', heading: 'Unit price', itemName: 'Item', pageWord: 'Page' },
  { language: 'he', heading: 'מחיר ליחידה', itemName: 'פריט', pageWord: 'מתוך' },
])('a quote of 120 lines in $language', ({ language, heading, itemName, pageWord }) => {
  const codes = Array.from({ length: 120 }, (_, index) => `LN${1000 + index}`);
  let pages;
  beforeAll(async () => {
    const freeLines = createFreeLines(
      codes.map((code, index) => `${itemName} `.repeat(1 + (index % 20)) + code),
    );
    const adjustments = { ...EMPTY_ADJUSTMENTS, freeLines };
    pages = await printQuote(createQuoteDocument({ language, layout: 'itemised' }, { adjustments }));
  });

  test('prints every line once, in order', () => {
    expect(pages.flatMap((page) => page.text.match(/LN\d{4}/g) ?? [])).toEqual(codes);
  });

  test('repeats the headings above the lines of each page', () => {
    const linePages = pages.filter((page) => page.text.includes('LN1'));
    expect(linePages.length).toBeGreaterThan(3);
    for (const page of linePages) expect(findRun(page, heading).y).toBeLessThan(findRun(page, 'LN1').y);
  });

  test('numbers each printed page in its footer', () => {
    pages.forEach((page, index) => {
      const footerText = page.runs
        .filter((run) => run.y > FOOTER_RULE_PT)
        .map((run) => run.text)
        .join(' ');
      expect(footerText).toContain(pageWord);
      expect(
        footerText
          .match(/\d+/g)
          .map(Number)
          .sort((a, b) => a - b),
      ).toEqual([index + 1, pages.length, 41]);
    });
  });
});

describe('a draft with very long text', () => {
  let pages;
  beforeAll(async () => {
    const notes = `${'W'.repeat(600)}\n${'clause '.repeat(1500)}`;
    const document = createQuoteDocument(
      { notes },
      { customerName: 'M'.repeat(200), siteAddress: 'רחוב '.repeat(100) },
    );
    pages = await printQuote({ ...document, issue: null, linkUrl: null });
  });

  test('prints every word above the footer', () => {
    const bodyRuns = pages.flatMap((page) => page.runs).filter((run) => run.y < FOOTER_RULE_PT);
    expect(bodyRuns.flatMap((run) => run.text.match(/clause/g) ?? [])).toHaveLength(1500);
  });

  test('keeps all text inside the margins', () => {
    for (const { runs, width } of pages) {
      expect(runs.filter((run) => run.x < MARGIN_PT || run.right > width - MARGIN_PT)).toEqual([]);
    }
  });

  test('is marked as a draft on every page', () => {
    for (const page of pages) expect(page.text).toContain('Draft for review');
  });
});
