import type { Transaction } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';

export const removeQuoteFilesJob: Job<{ paths: string[] }> = {
  name: 'remove_quote_files',
  async run({ paths }, { fileStore }) {
    await Promise.all(paths.map((path) => fileStore.remove(path)));
  },
};

export async function enqueueQuoteFileRemoval(
  transaction: Transaction,
  quotes: { pdfPath: string | null; picturePath: string | null }[],
): Promise<void> {
  const paths = quotes.flatMap((quote) => [quote.pdfPath, quote.picturePath]).filter((path) => path !== null);
  if (paths.length > 0) await enqueueJob(transaction, removeQuoteFilesJob, { paths });
}
