import { getDocumentProxy } from 'unpdf';

/** A run of text, in points from the top left corner of its page. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  width: number;
}

/** Each page's size, its runs of text, and all of its text with a line break where the PDF has one. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const { width, height } = page.getViewport({ scale: 1 });
      const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
      const runs: PdfText[] = items
        .filter((item) => item.str.trim() !== '')
        .map((item) => ({
          text: item.str,
          x: item.transform[4],
          y: height - item.transform[5],
          width: item.width,
        }));
      return {
        width,
        height,
        runs,
        text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
      };
    }),
  );
}
