import type { Page } from 'playwright-core';

import { findChromium } from './find-chromium';

// A tab's memory grows with every document that it has held.
const DOCUMENTS_PER_TAB = 50;

export interface ChromiumPrinter {
  /** After a rejection, the printer must be closed. */
  print(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

/** Starts a Chromium with scripts and the network off. It reuses tabs, since opening one costs more than printing. */
export async function launchChromiumPrinter(): Promise<ChromiumPrinter> {
  const { chromium } = await import('playwright-core');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND', '--font-render-hinting=none', '--disable-gpu'],
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  const idleTabs: { page: Page; documentCount: number }[] = [];

  return {
    async print(html) {
      const { page, documentCount } = idleTabs.pop() ?? { page: await context.newPage(), documentCount: 0 };
      await page.setContent(html);
      const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
      if (documentCount < DOCUMENTS_PER_TAB) idleTabs.push({ page, documentCount: documentCount + 1 });
      else await page.close();
      return pdf;
    },
    close: () => browser.close(),
  };
}
