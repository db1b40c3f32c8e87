import { embedFonts } from '@pergola/documents/fonts';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintService } from '../../services/documents';
import { loadFonts } from './load-fonts';

// expo-print defaults to US Letter. The templates draw their own margins.
const A4_PAGE_PT = { width: 595, height: 842, margins: { top: 0, right: 0, bottom: 0, left: 0 } };

export const printer: PrintService | null = {
  async printToPdf(documentHtml) {
    const { uri } = await printToFileAsync({
      ...A4_PAGE_PT,
      html: embedFonts(documentHtml, await loadFonts()),
    });
    const pdfFile = new File(uri);
    const bytes = await pdfFile.bytes();
    pdfFile.delete();
    return bytes;
  },
};
