import type { Browser, Page } from 'puppeteer-core';

import { findChromium } from './find-chromium';

// A tab's memory grows with every document that it has held.
const DOCUMENTS_PER_TAB = 50;

const CHROMIUM_ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--disable-component-update',
  '--disable-gpu',
  '--font-render-hinting=none',
  // Chromium refuses to start its sandbox as root.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

export interface ChromiumPrinter {
  /** After a rejection, the printer must be closed. */
  print(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

/** Each tab has its own context, and so its own window: a background tab does not finish loading fonts. */
async function openTab(browser: Browser): Promise<{ page: Page; documentCount: number }> {
  const page = await (await browser.createBrowserContext()).newPage();
  await page.setJavaScriptEnabled(false);
  return { page, documentCount: 0 };
}

/** Starts a Chromium with scripts and the network off. It reuses tabs, since opening one costs more than printing. */
export async function launchChromiumPrinter(): Promise<ChromiumPrinter> {
  const { default: puppeteer } = await import('puppeteer-core');
  const browser = await puppeteer.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
    // A pipe opens no debugging port, and Chromium exits when the server does.
    pipe: true,
    // Network events would copy every inlined font and picture back to the server.
    networkEnabled: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  const idleTabs: { page: Page; documentCount: number }[] = [];

  return {
    async print(html) {
      const { page, documentCount } = idleTabs.pop() ?? (await openTab(browser));
      await page.setContent(html);
      const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: false });
      if (documentCount < DOCUMENTS_PER_TAB) idleTabs.push({ page, documentCount: documentCount + 1 });
      else await page.browserContext().close();
      return Buffer.from(pdf);
    },
    close: () => browser.close(),
  };
}
