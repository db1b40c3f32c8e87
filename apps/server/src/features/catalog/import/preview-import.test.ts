import { planImport } from '@pergola/domain/catalog-import';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { previewImport } from './preview-import';

const STORED_BEAM = {
  id: 'beam-id',
  code: '00120',
  nameHe: 'קורה',
  nameEn: 'Beam',
  category: 'profiles',
  unit: 'm',
  stockLengthMm: 6000,
  otherStockLengthsMm: [],
  unitWeightKg: '1.632',
  unitPrice: '50.00',
  unitCost: '40.00',
};

function previewFile(file, options = {}) {
  return previewImport({
    file: Buffer.from(file),
    options: { currency: 'ILS', defaultVatPct: '18', ...options },
    snapshot: { revision: 'r1', itemsJson: JSON.stringify([STORED_BEAM]), seriesItemIds: [STORED_BEAM.id] },
  });
}

async function readFirstItem(file, options) {
  return (await previewFile(file, options)).items[0];
}

async function listProblems(file, options) {
  const { problems } = await previewFile(file, options);
  return problems
    .filter(({ code }) => code !== 'incomplete-rows')
    .map(({ rowNumber, code }) => [rowNumber, code]);
}

async function createWorkbook(editSheetXml) {
  const files = unzipSync(
    await writeXlsxFile([
      ['code', 'price'],
      ['A-1', 5],
    ]).toBuffer(),
  );
  const sheetPath = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...files, [sheetPath]: strToU8(editSheetXml(strFromU8(files[sheetPath]))) });
}

describe('numbers', () => {
  test.each([
    ['1.234,50', '1234.50'],
    ['1 234,5', '1234.50'],
    ['52.2 ש"ח', '52.20'],
    ['0.455', '0.46'],
    ['5.22E+01', '52.20'],
  ])('the price %s is %s', async (text, unitPrice) => {
    expect(await readFirstItem(`code\tprice\n00120\t${text}`)).toMatchObject({ unitPrice });
  });

  test.each(['1,234', '1.234'])('%s with no other hint is flagged', async (text) => {
    expect(await listProblems(`code;price\nA-1;7\n00120;${text}`)).toEqual([[3, 'ambiguous-number']]);
  });

  test.each([
    ['52.20', '1234.00'],
    ['52,20', '1.23'],
  ])('beside %s, the price 1,234 is %s', async (hint, unitPrice) => {
    expect(await readFirstItem(`code;price\n00120;1,234\nA-1;${hint}`)).toMatchObject({ unitPrice });
  });

  test('hints that disagree leave 1,234 flagged', async () => {
    expect(await listProblems('code;price\n00120;1,234\nA;1,5\nB;1.5')).toEqual([[2, 'ambiguous-number']]);
  });

  test('the chosen decimal separator decides an ambiguous price', async () => {
    const item = await readFirstItem('code;price\n00120;1,234', { decimalSeparator: 'point' });
    expect(item.unitPrice).toBe('1234.00');
  });

  test.each([
    ['-5', 'invalid-value'],
    ['15%', 'invalid-value'],
    ['0.004', 'invalid-value'],
    ['99999999', 'invalid-value'],
    ['$52', 'other-currency'],
    ['', 'missing-value'],
    ['1,234.50', 'extra-cells'],
  ])('the unquoted price "%s" is reported as %s', async (text, code) => {
    expect(await listProblems(`code,price\n00120,${text}`)).toEqual([[2, code]]);
  });

  test.each([
    ['Length', '6.5'],
    ['Length', '6,500'],
    ['Length', '650 cm'],
    ['Length (mm)', '6.500'],
    ['Length (mm)', '6500.00'],
    ['Length (mm)', '6.500E+03'],
    ['אורך (ס"מ)', '650'],
  ])('under "%s", %s is a bar of 6500', async (heading, text) => {
    expect((await readFirstItem(`code;price;${heading}\n00120;50;${text}`)).stockLengthMm).toBe(6500);
  });

  test('a bar length of 650 with no unit is flagged', async () => {
    expect(await listProblems('code,price,length\n00120,50,650')).toEqual([[2, 'ambiguous-length']]);
  });
});

describe('price options', () => {
  test('a price per kg is multiplied by the weight per metre', async () => {
    expect((await readFirstItem('code,price\n00120,32', { priceBasis: 'kg' })).unitPrice).toBe('52.22');
  });

  test('a price per bar is divided by the bar length', async () => {
    expect((await readFirstItem('code,price\n00120,313.20', { priceBasis: 'bar' })).unitPrice).toBe('52.20');
  });

  test('a price basis leaves an item that is sold by the piece as it is', async () => {
    expect((await readFirstItem('code,unit,price\nSC-1,pc,3', { priceBasis: 'bar' })).unitPrice).toBe('3.00');
  });

  test.each(['מק"ט,מחיר לק"ג\n00120,32', 'code,unit,price\n00120,kg,32'])(
    'the file itself can say per kg: %j',
    async (file) => {
      expect(await readFirstItem(file)).toMatchObject({ unit: 'm', unitPrice: '52.22' });
    },
  );

  test('costs leave the selling price as it is', async () => {
    const item = await readFirstItem('code,price\n00120,45', { priceKind: 'cost' });
    expect(item).toMatchObject({ unitPrice: '50.00', unitCost: '45.00' });
  });

  test('a heading that includes VAT is asked about', async () => {
    expect(await listProblems('מק"ט,מחיר כולל מע"מ\n00120,118')).toEqual([[null, 'vat-included']]);
  });

  test('included VAT is removed', async () => {
    expect((await readFirstItem('code,price\n00120,118', { includesVat: true })).unitPrice).toBe('100.00');
  });

  test('the column before VAT is preferred to the one with it', async () => {
    const item = await readFirstItem('מק"ט,מחיר כולל מע"מ,מחיר לא כולל מע"מ\n00120,118,100');
    expect(item.unitPrice).toBe('100.00');
  });

  test('a cost per kg beside a price per metre is refused', async () => {
    expect(await listProblems('code,cost per kg,price\n00120,26,60')).toEqual([[null, 'mixed-price-terms']]);
  });
});

describe('columns and rows', () => {
  test('two price columns are not guessed between', async () => {
    expect(await listProblems('code,list price,net price\n00120,60,55')).toEqual([
      [null, 'ambiguous-column'],
    ]);
  });

  test('a file with no header row is read through the chosen columns', async () => {
    const item = await readFirstItem('61;x;00120\n7;y;A-1', { columns: 'unitPrice,,code' });
    expect(item).toMatchObject({ code: '00120', unitPrice: '61.00' });
  });

  test('a price that a comma splits into an empty last column is reported', async () => {
    expect(await listProblems('code,price,notes\n00120,1,234.50,')).toEqual([[2, 'extra-cells']]);
  });

  test('a description column yields to the names in each language', async () => {
    const item = await readFirstItem('code,description,nameHe,nameEn,price\nA-1,Long text,ציר,Pin,5');
    expect(item).toMatchObject({ nameHe: 'ציר', nameEn: 'Pin' });
  });

  test('row numbers count titles and empty rows', async () => {
    expect(await listProblems('Prices\n\ncode,price\n\n00120,ask')).toEqual([[5, 'invalid-value']]);
  });

  test('a section title gives the category of the rows under it', async () => {
    expect((await readFirstItem('code,price\nברגים,\nSC-1,2')).category).toBe('fasteners');
  });

  test('a row with another delimiter is reported', async () => {
    expect(await listProblems('code,price\n00120,5\nA-1;7')).toEqual([[3, 'missing-value']]);
  });

  test('rows that disagree on one code are all reported', async () => {
    expect(await listProblems('code,price\nA-1,5\na-1,6')).toEqual([
      [2, 'duplicate-code'],
      [3, 'duplicate-code'],
    ]);
  });

  test.each(['120', '7.29E+12'])('the code %s is reported as altered by a spreadsheet', async (code) => {
    expect(await listProblems(`code,price\n${code},5`)).toEqual([[2, 'altered-code']]);
  });

  test("the unit of a series' item cannot change", async () => {
    expect(await listProblems('code,unit,price\n00120,pc,300')).toEqual([[2, 'unit-in-use']]);
  });

  test('a changed row carries the stored item', async () => {
    const { rows } = await previewFile('code,price\n00120,60');
    expect(rows).toEqual([{ rowNumber: 2, status: 'changed', previous: STORED_BEAM }]);
  });

  test('an unclosed quote names its row', async () => {
    await expect(previewFile('code,name,price\nA-1,"Beam,5\nA-2,Post,6')).rejects.toMatchObject({
      code: 'import-unclosed-quote',
      details: { rowNumber: 2 },
    });
  });
});

describe('new items', () => {
  const COST_LIST = 'code,cost per kg\nN-1,20';

  test('an incomplete item is skipped', async () => {
    const plan = planImport(await previewFile(COST_LIST), { forAllRows: {}, byCode: new Map() });
    expect(plan).toMatchObject({ items: [], skippedRowCount: 1 });
  });

  test('answers complete an item and convert its cost', async () => {
    const { items } = planImport(await previewFile(COST_LIST), {
      forAllRows: { category: 'profiles', unit: 'm', markupPct: '50' },
      byCode: new Map([['N-1', { nameHe: 'קורה', unitWeightKg: '2' }]]),
    });
    expect(items).toMatchObject([
      { nameEn: 'קורה', unitWeightKg: '2', unitCost: '40.00', unitPrice: '60.00' },
    ]);
  });
});

describe('workbooks and limits', () => {
  test('a cover sheet is skipped, and a second list is reported', async () => {
    const data = [
      ['code', 'price'],
      ['00120', 0.1 + 0.2],
    ];
    const workbook = await writeXlsxFile([
      { sheet: 'Cover', data: [['Prices']] },
      { sheet: 'Profiles', data },
      { sheet: 'Screws', data },
    ]).toBuffer();
    expect(await previewFile(workbook)).toMatchObject({
      sheetIndex: 1,
      items: [{ unitPrice: '0.30' }],
      problems: [{ code: 'other-sheets', value: 'Screws' }],
    });
  });

  test('more than 50,000 rows are refused', async () => {
    await expect(previewFile(`code,price\n${'A,1\n'.repeat(50_001)}`)).rejects.toThrow(
      'import-too-many-rows',
    );
  });

  test('a workbook that unpacks past 10 MB is refused', async () => {
    const workbook = await createWorkbook((xml) => xml + ' '.repeat(10 * 1024 * 1024));
    await expect(previewFile(workbook)).rejects.toThrow('import-unpacked-too-large');
  });

  test('a workbook with a row number in the billions is refused', async () => {
    const workbook = await createWorkbook((xml) => xml.replace('<row r="2"', '<row r="4000000000"'));
    await expect(previewFile(workbook)).rejects.toThrow('import-too-many-rows');
  });

  test('a truncated workbook is refused', async () => {
    const workbook = await createWorkbook((xml) => xml);
    await expect(previewFile(workbook.slice(0, 500))).rejects.toThrow('import-unsupported-format');
  });
});
