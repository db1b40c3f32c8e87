import { createTransport, type Transporter } from 'nodemailer';

import { connectDatabase, type Database } from './db/database';
import { createStores, type Stores } from './features/billing/create-stores';
import { createDirectoryFileStore } from './files/directory-file-store';
import type { FileStore } from './files/file-store';
import { createTokenSigner, type TokenSigner } from './http/token-signer';
import type { PageAssets } from './pages/page-assets';
import { createPdfRenderer, type PdfRenderer } from './pdf/pdf-renderer';
import type { Settings } from './settings';
import { createWorkerPool, type WorkerPool } from './workers/worker-pool';

export interface Services {
  settings: Settings;
  /** Connects as the tables' owner, so row-level security does not apply. Prefer a company transaction. */
  database: Database;
  fileStore: FileStore;
  pdfRenderer: PdfRenderer;
  mailer: Transporter;
  stores: Stores;
  tokenSigner: TokenSigner;
  /** For tasks that a request waits for. */
  workerPool: WorkerPool;
  /** For the tasks of long-running jobs, which must not delay a request. */
  backgroundWorkerPool: WorkerPool;
  getCurrentTime(): Date;
  loadPageAssets(): Promise<PageAssets>;
}

interface ServiceOptions {
  /** The module that worker threads load; its default export is that of `workers/run-task`. */
  workerUrl: URL;
  getCurrentTime?: () => Date;
  loadPageAssets(): Promise<PageAssets>;
}

async function createFileStore({ s3, fileDirectory }: Settings): Promise<FileStore> {
  if (s3 === null) return createDirectoryFileStore(fileDirectory);
  const { createS3FileStore } = await import('./files/s3-file-store');
  return createS3FileStore(s3);
}

export async function createServices(settings: Settings, options: ServiceOptions): Promise<Services> {
  const { workerUrl, loadPageAssets, getCurrentTime = (): Date => new Date() } = options;
  return {
    settings,
    database: connectDatabase(settings.databaseUrl),
    fileStore: await createFileStore(settings),
    pdfRenderer: createPdfRenderer(),
    mailer: createTransport(settings.smtpUrl, { from: settings.mailFrom }),
    stores: await createStores(settings),
    tokenSigner: await createTokenSigner(settings.tokenSecret, getCurrentTime),
    workerPool: createWorkerPool(workerUrl),
    backgroundWorkerPool: createWorkerPool(workerUrl),
    getCurrentTime,
    loadPageAssets,
  };
}

export async function closeServices(services: Services): Promise<void> {
  services.mailer.close();
  await Promise.all([
    services.pdfRenderer.close(),
    services.workerPool.close(),
    services.backgroundWorkerPool.close(),
    services.database.destroy(),
  ]);
}
