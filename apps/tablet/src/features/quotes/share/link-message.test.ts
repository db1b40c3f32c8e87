import { expect, test } from 'vitest';

import { buildLinkMessage } from './link-message';

const QUOTE = {
  number: 41,
  customerName: 'Dana Cohen',
  replacesQuoteId: null,
  language: 'en' as const,
  linkUrl: 'https://pergola.example/q/ab12',
};

test.each([
  ['050-000 0000', '/972500000000'],
  ['+44 20 7946 0000', '/442079460000'],
  ['ask at the gate', '/'],
])('the phone number %j opens WhatsApp at %s', (phone, expectedPath) => {
  expect(new URL(buildLinkMessage(QUOTE, 'Shade', phone).whatsappUrl).pathname).toBe(expectedPath);
});

test.each([
  ['Dana Cohen', 'Hello Dana Cohen,'],
  ['', 'Quote 41 from Shade'],
])('the message to a customer named %j starts with %j', (customerName, expectedLine) => {
  const [firstLine] = buildLinkMessage({ ...QUOTE, customerName }, 'Shade', '').text.split('\n');
  expect(firstLine).toBe(expectedLine);
});

test("a company's name cannot add a field to the mail", () => {
  const { searchParams } = new URL(buildLinkMessage(QUOTE, 'Sun &cc=Shade', '').emailUrl);
  expect(Object.fromEntries(searchParams)).toEqual({
    subject: 'Quote 41 from Sun &cc=Shade',
    body: expect.stringContaining(QUOTE.linkUrl),
  });
});
