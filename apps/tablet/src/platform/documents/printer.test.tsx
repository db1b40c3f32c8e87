import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

const printedFile = new File(Paths.cache, 'printed.pdf');

const DOCUMENT_HTML = '<html><head></head><body>הצעת מחיר</body></html>';
const PDF_BYTES = new Uint8Array([37, 80, 68, 70, 255]);

beforeEach(() => {
  printToFileAsync.mockReset().mockImplementation(async () => {
    printedFile.write(PDF_BYTES);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

test('the printed file is returned as bytes', async () => {
  expect(await printer.printToPdf(DOCUMENT_HTML)).toEqual(PDF_BYTES);
});

test('the page is A4', async () => {
  await printer.printToPdf(DOCUMENT_HTML);
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842 });
});

test('the font is inlined, so printing needs no network', async () => {
  await printer.printToPdf(DOCUMENT_HTML);
  expect(printToFileAsync.mock.calls[0][0].html).toContain('url("data:font/ttf;base64,Zm9udA==")');
});

test('no temporary file is left behind', async () => {
  await printer.printToPdf(DOCUMENT_HTML);
  expect(printedFile.exists).toBe(false);
});
