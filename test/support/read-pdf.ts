import { getDocumentProxy } from 'unpdf';

/** A run of text, in points from the top left corner of its page. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  right: number;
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
          right: item.transform[4] + item.width * Math.cos(Math.atan2(item.transform[1], item.transform[0])),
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

export function findRun(page: { runs: PdfText[] }, text: string): PdfText {
  const run = page.runs.find((candidate) => candidate.text.includes(text));
  if (run === undefined) throw new Error(`The page has no run that contains "${text}"`);
  return run;
}
