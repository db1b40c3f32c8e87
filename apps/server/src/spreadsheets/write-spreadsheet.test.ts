import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { escapeFormula, unescapeFormula } from './formula-escape';
import { writeSpreadsheet } from './write-spreadsheet';

const sheet = {
  title: 'Lines',
  language: 'he',
  columns: [
    { heading: 'Name', type: 'text', getValue: (row) => row.name },
    { heading: 'Amount', type: 'money', getValue: (row) => row.amount },
    { heading: 'Date', type: 'date', getValue: (row) => row.date },
  ],
  rows: [{ name: '=1+1', amount: '-52.20', date: '2027-01-21' }],
};

test('a CSV file starts with a UTF-8 byte order mark', async () => {
  const { bytes } = await writeSpreadsheet(sheet, 'csv');
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a CSV file escapes formula text but not a negative amount', async () => {
  const { bytes } = await writeSpreadsheet(sheet, 'csv');
  expect(new TextDecoder().decode(bytes)).toBe("Name,Amount,Date\r\n'=1+1,-52.20,2027-01-21\r\n");
});

test('a workbook has typed cells', async () => {
  const { bytes } = await writeSpreadsheet(sheet, 'xlsx');
  const [, row] = await readSheet(Buffer.from(bytes));
  expect(row).toEqual(['=1+1', -52.2, new Date('2027-01-21')]);
});

test('a workbook with no rows has its headings', async () => {
  const { bytes } = await writeSpreadsheet({ ...sheet, rows: [] }, 'xlsx');
  expect(await readSheet(Buffer.from(bytes))).toEqual([['Name', 'Amount', 'Date']]);
});

test.each(['=A1', "'=A1", "'quoted", '-5 mm', 'plain'])('unescaping restores %s', (text) => {
  expect(unescapeFormula(escapeFormula(text))).toBe(text);
});
