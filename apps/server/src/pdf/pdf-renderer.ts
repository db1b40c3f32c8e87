import { embedFonts } from '@pergola/documents/fonts';
import { ProblemError } from '@pergola/domain/problems';
import pLimit from 'p-limit';
import pTimeout, { TimeoutError } from 'p-timeout';

import { launchChromiumPrinter, type ChromiumPrinter } from './chromium-printer';
import { readFonts } from './read-fonts';

const DEFAULT_LIMITS = { concurrency: 2, maxQueueLength: 64, timeoutMs: 30_000 };

export interface PdfRenderer {
  /**
   * Prints self-contained HTML at its CSS page size, with Heebo added and scripts and the network off.
   * Rejects with `printer-busy` when the queue is full.
   */
  render(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

/** Keeps one Chromium running between documents, and replaces it when it exits, crashes or hangs. */
export function createPdfRenderer(limits: Partial<typeof DEFAULT_LIMITS> = {}): PdfRenderer {
  const { concurrency, maxQueueLength, timeoutMs } = { ...DEFAULT_LIMITS, ...limits };
  const fonts = readFonts();
  const runLimited = pLimit(concurrency);
  let currentPrinter: Promise<ChromiumPrinter> | null = null;
  let isClosed = false;

  async function discardPrinter(pendingPrinter: Promise<ChromiumPrinter> | null): Promise<void> {
    if (currentPrinter === pendingPrinter) currentPrinter = null;
    // A launch error has already reached the caller that waited for it.
    const printer = await pendingPrinter?.catch(() => null);
    await printer?.close();
  }

  async function printOnce(html: string): Promise<Buffer> {
    if (isClosed) throw new Error('PdfRenderer.render was called after close');
    const pendingPrinter = (currentPrinter ??= launchChromiumPrinter());
    try {
      const printer = await pendingPrinter;
      return await pTimeout(printer.print(embedFonts(html, fonts)), { milliseconds: timeoutMs });
    } catch (error) {
      await discardPrinter(pendingPrinter);
      throw error;
    }
  }

  async function printWithRetry(html: string): Promise<Buffer> {
    try {
      return await printOnce(html);
    } catch (error) {
      if (error instanceof TimeoutError) throw error;
      return printOnce(html);
    }
  }

  return {
    async render(html) {
      if (runLimited.activeCount + runLimited.pendingCount >= concurrency + maxQueueLength) {
        throw new ProblemError('printer-busy');
      }
      return runLimited(printWithRetry, html);
    },

    async close() {
      isClosed = true;
      await discardPrinter(currentPrinter);
    },
  };
}
