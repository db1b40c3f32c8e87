import type { Browser } from 'playwright-core';

import { findChromium } from './find-chromium';

export interface PdfRenderer {
  /** Prints self-contained HTML at its CSS page size, with scripts and the network off. */
  render(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

/** Keeps one Chromium running between documents, and starts another if it exits. */
export function createPdfRenderer(): PdfRenderer {
  let pendingBrowser: Promise<Browser> | null = null;

  async function launchBrowser(): Promise<Browser> {
    try {
      const { chromium } = await import('playwright-core');
      const browser = await chromium.launch({
        executablePath: findChromium(),
        handleSIGINT: false,
        handleSIGTERM: false,
      });
      return browser.on('disconnected', () => (pendingBrowser = null));
    } catch (error) {
      pendingBrowser = null;
      throw error;
    }
  }

  return {
    async render(html) {
      const browser = await (pendingBrowser ??= launchBrowser());
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return await page.pdf({ preferCSSPageSize: true, printBackground: true });
      } finally {
        await page.close();
      }
    },

    async close() {
      await (await pendingBrowser)?.close();
    },
  };
}
